import type { Template } from '@/domain/templates/template'

export const RETAIL_TEMPLATES: readonly Template[] = [
  {
    id: 'retail-just-arrived',
    sector: 'retail',
    name: 'Just arrived',
    description: 'Unbox new stock with your customers.',
    exampleHook: 'I’ve waited three months to open this box.',
    icon: 'package',
    proOnly: false,
    promptSeed:
      'Unbox a new arrival in my shop. Build a little suspense, show the detail that made me order it, and say the price and how to get one.',
    outline: {
      hook: 'I’ve waited {how long} for this box.',
      steps: [
        'Cutting the tape, with the real sound',
        'Lifting the first one out',
        'Close-up of the best detail, in daylight',
        'Putting it in its place in the shop',
      ],
      script: [
        'I first saw these at {where}, and ordered them on the spot.',
        '[Lift it out]',
        'It’s the {product}, by {maker}. Look at {the detail}. What a photo can’t show you is {how it feels}.',
        'We have {number}, in {colours or sizes}, at {price}.',
        'They’re on the shelf now. Message me and I’ll put one aside.',
      ].join('\n'),
      caption:
        'Just in: {product} by {maker}, {price}. In the shop now, or message us to reserve one.',
      hashtags: ['#newin', '#unboxing', '#shopsmall'],
    },
  },
  {
    id: 'retail-three-ways',
    sector: 'retail',
    name: 'Three ways',
    description: 'One product, worn or used three ways.',
    exampleHook: 'One scarf, three ways. Nobody thinks of the third.',
    icon: 'shuffle',
    proOnly: true,
    promptSeed:
      'Show three ways to wear or use one product from my shop: an everyday one, a special one, and one that nobody expects.',
    outline: {
      hook: 'One {product}, three ways. Nobody thinks of the third.',
      steps: [
        'The product alone, on a plain background',
        'Way one, with the phone fixed in place',
        'Way two, from the same spot',
        'Way three, then a close-up',
      ],
      script: [
        'For every day: {the first way}.',
        'For {the occasion}: add {what changes it}, and it looks completely different.',
        '[Cover the lens, then reveal]',
        'And my favourite, which a customer showed me: {the surprising way}.',
        'That’s three uses for {price}. One, two or three?',
      ].join('\n'),
      caption: 'The {product}, {price}, three ways. Which is yours: 1, 2 or 3?',
      hashtags: ['#threeways', '#stylingtips', '#independentshop'],
    },
  },
  {
    id: 'retail-gift-guide',
    sector: 'retail',
    name: 'Gift guide',
    description: 'Three ideas for a tricky person.',
    exampleHook: 'Three gifts for the dad who wants nothing.',
    icon: 'gift',
    proOnly: true,
    promptSeed:
      'Write a gift guide for one hard-to-buy-for person, with three things from my shop at rising prices. Say why they would love each one.',
    outline: {
      hook: 'Three gifts for the {person} who says they want nothing.',
      steps: [
        'You, with an empty basket',
        'Taking each gift off the shelf, price tag showing',
        'All three together on the counter',
        'Tying the ribbon',
      ],
      script: [
        'Under {price}: the {first gift}. They’d never buy it for themselves, and they’ll use it daily.',
        'Under {price}: the {second gift}, for someone who {their habit}.',
        'And if you really like them: the {third gift}, because {the reason}.',
        '[Tie the ribbon]',
        'Order by {date}. Who should I shop for next?',
      ].join('\n'),
      caption:
        'For the {person}:\n1. {Gift}, {price}\n2. {Gift}, {price}\n3. {Gift}, {price}\nOrder by {date}.',
      hashtags: ['#giftguide', '#giftideas', '#shoplocal'],
    },
  },
  {
    id: 'retail-pack-an-order',
    sector: 'retail',
    name: 'Pack an order',
    description: 'The care that goes into every parcel.',
    exampleHook: 'Someone in Leeds has excellent taste.',
    icon: 'box',
    proOnly: true,
    promptSeed:
      'Write a relaxed voice-over for packing a customer’s order. Say why each item is a good choice, and show the small touch we add to every parcel.',
    outline: {
      hook: 'Someone in {town} has excellent taste. Let’s pack their order.',
      steps: [
        'Picking the items off the shelves',
        'From above: tissue, fold and sticker, with the real sound',
        'Writing the note',
        'The sealed parcel, with the address hidden',
      ],
      script: [
        'First, the {item}. Good choice: {why you love it}.',
        'They’ve added the {second item}, which goes with it because {the reason}.',
        '[Let the paper rustle]',
        'Every parcel gets {your small touch}, however small the order.',
        'It leaves at {time} today. Shall I pack yours next?',
      ].join('\n'),
      caption: 'In this parcel: {item} and {item}. Order by {time} and we post it {when}.',
      hashtags: ['#packanorder', '#smallbusiness', '#packingorders'],
    },
  },
  {
    id: 'retail-this-or-that',
    sector: 'retail',
    name: 'This or that',
    description: 'Help shoppers choose between two.',
    exampleHook: '£20 or £60: is the dearer pan really worth it?',
    icon: 'columns',
    proOnly: true,
    promptSeed:
      'Compare two products that my customers often hesitate between. Be honest about who each one suits, including when the cheaper one is the better buy.',
    outline: {
      hook: '{Price} or {price}: is the dearer one worth it?',
      steps: [
        'You, with one in each hand',
        'Close-up of the main difference',
        'The same quick test on both',
        'You, holding up your own choice',
      ],
      script: [
        'They look alike. The real difference is {the difference}.',
        '[Test both]',
        'If you {the first need}, get the {cheaper one} and keep the change.',
        'If you {the second need}, the {dearer one} earns its price, because {the reason}.',
        'The one I took home? {Your choice}. Come in and try both.',
      ].join('\n'),
      caption:
        '{First product} for {need}. {Second product} for {need}. Still torn? Tell us how you’d use it.',
      hashtags: ['#thisorthat', '#honestreview', '#buyingguide'],
    },
  },
  {
    id: 'retail-back-in-stock',
    sector: 'retail',
    name: 'Back in stock',
    description: 'Let a customer’s review do the selling.',
    exampleHook: 'It sold out in one weekend. Now it’s back.',
    icon: 'refresh-cw',
    proOnly: true,
    promptSeed:
      'Announce that a best seller is back in stock. Leave a gap for a real customer review, show the feature that people love, and say how to reserve one.',
    outline: {
      hook: 'It sold out in {how long}. It’s back.',
      steps: [
        'The gap on the shelf',
        'Filling it, speeded up',
        'The product in use',
        'A real review on screen, with the name hidden',
      ],
      script: [
        'You asked for the {product} nearly every day.',
        'One of you wrote: “{a real review}”.',
        '[Show it in use]',
        'And this is why: {the feature people love}.',
        'We have {number} this time, and the next delivery isn’t until {date}. Message me to reserve yours.',
      ].join('\n'),
      caption: 'The {product} is back: {price}, in {colours or sizes}. Next delivery: {date}.',
      hashtags: ['#backinstock', '#bestseller', '#restock'],
    },
  },
]
