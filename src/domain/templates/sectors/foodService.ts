import type { Template } from '@/domain/templates/template'

export const FOOD_SERVICE_TEMPLATES: readonly Template[] = [
  {
    id: 'food-service-signature-dish',
    sector: 'food_service',
    name: 'Signature dish',
    description: 'From the first cut to the first bite.',
    exampleHook: 'We make 200 of these buns a day. Here’s why.',
    icon: 'award',
    proOnly: false,
    promptSeed:
      'Show our signature dish being made. Open on the most tempting moment, name the one detail that makes it ours, and end with when and where to get it.',
    outline: {
      hook: 'We make {number} of these a day. Here’s why.',
      steps: [
        'The pour, pull or crunch, as close as you can get',
        'Raw ingredients on the board, from above',
        'The pan or oven, with the real sound',
        'The plate landing on the table',
      ],
      script: [
        'This is our {dish}. It starts with {the key ingredient}.',
        'Most places {the shortcut}. We {what you do instead}, which takes {how long}.',
        '[Let it sizzle]',
        'That’s how you get {the texture or flavour}.',
        'Finish with {the last touch}, and it’s yours. Find us at {place}, from {time}.',
      ].join('\n'),
      caption:
        '{Dish}: {three main ingredients}. {Price}, served {days and times} at {place}. Who are you bringing?',
      hashtags: ['#signaturedish', '#eatlocal', '#foodie'],
    },
  },
  {
    id: 'food-service-todays-special',
    sector: 'food_service',
    name: 'Today’s special',
    description: 'Sell out a dish before service ends.',
    exampleHook: 'There are only twelve of these pies today.',
    icon: 'clock',
    proOnly: true,
    promptSeed:
      'Write a very short video for today’s special: why it’s on the menu now, how it tastes, and how to get one before it goes.',
    outline: {
      hook: 'There are only {number} of these today.',
      steps: [
        'The finished plate, turning in window light',
        'The star ingredient in your hands',
        'Chalking it on the board',
      ],
      script: [
        '{The ingredient} came in this morning, and it was too good to leave.',
        'So we’ve {how you cooked it}, with {what goes with it}.',
        '[Cut into it]',
        'It’s {two words for the taste}, it’s {price}, and it’s on from {time}. When it’s gone, we wipe the board.',
      ].join('\n'),
      caption: 'Today only: {dish}, {price}. From {time} until it runs out. Allergens: {list}.',
      hashtags: ['#todaysspecial', '#seasonalfood', '#lunchtime'],
    },
  },
  {
    id: 'food-service-morning-prep',
    sector: 'food_service',
    name: 'Morning prep',
    description: 'The hours of work behind one order.',
    exampleHook: 'Gone in five minutes. We started it at 4 a.m.',
    icon: 'sunrise',
    proOnly: true,
    promptSeed:
      'Write a voice-over for our kitchen before opening, told by the clock. Show what we make from scratch, and finish on the first order.',
    outline: {
      hook: 'You’ll finish this {dish} in five minutes. We started it at {time}.',
      steps: [
        'The dark kitchen and the clock',
        'Three quick cuts: chopping, mixing, stirring',
        'Tasting from a clean spoon',
        'The door sign turning to Open',
      ],
      script: [
        '{Time}: ovens on, and {the first job}.',
        '{Time}: {quantity} of {ingredient}, all by hand.',
        '[Let the sounds play]',
        '{Time}: we taste everything. Today the {item} needed {the adjustment}.',
        'We could buy it in. But then it would taste like everyone else’s.',
        'Doors open. What are you having?',
      ].join('\n'),
      caption: '{Number} hours of prep before the first order. Open from {time} at {place}.',
      hashtags: ['#kitchenlife', '#madefromscratch', '#behindthescenes'],
    },
  },
  {
    id: 'food-service-what-to-order',
    sector: 'food_service',
    name: 'What to order',
    description: 'A first visit, chosen by your staff.',
    exampleHook: 'First time eating here? Order exactly this.',
    icon: 'clipboard',
    proOnly: true,
    promptSeed:
      'Tell a first-time guest what to order: the best seller, the staff favourite, and the one that people overlook. Give each dish one tempting line.',
    outline: {
      hook: 'First time here? Order exactly this.',
      steps: [
        'Walking in, from a guest’s point of view',
        'The best seller being set down',
        'One of the team eating their favourite',
        'All three dishes, from above',
      ],
      script: [
        'Start with the {best seller}. It’s what we’re known for, because {the reason}.',
        'Then the {staff favourite}. That’s what we eat after a shift.',
        '[Lean in]',
        'And almost nobody orders the {overlooked dish}, which is a mistake: {how it tastes}.',
        'All three come to {price}. Regulars, what did I miss?',
      ].join('\n'),
      caption:
        'The first-visit order:\n1. {Best seller}\n2. {Staff favourite}\n3. {Overlooked dish}\nSave it for when you’re in {area}.',
      hashtags: ['#whattoorder', '#staffpicks', '#wheretoeat'],
    },
  },
  {
    id: 'food-service-kitchen-secret',
    sector: 'food_service',
    name: 'Kitchen secret',
    description: 'One chef’s trick to try at home.',
    exampleHook: 'This is why your pasta never tastes like ours.',
    icon: 'key',
    proOnly: true,
    promptSeed:
      'Share one professional kitchen trick that people can use at home tonight. Compare the usual way with ours side by side, and explain why it works.',
    outline: {
      hook: 'This is why your {food} never tastes like ours.',
      steps: [
        'Both results side by side',
        'The usual way, quickly',
        'Your way, slowly and close up',
        'Cutting or tasting both',
      ],
      script: [
        'At home, you probably {the usual way}.',
        'In our kitchen, we {the trick}, for {time or temperature}.',
        'It works because {the reason, in plain words}.',
        '[Show both]',
        'Same ingredients. Look at the difference.',
        'Try it tonight. Or come in, and we’ll do the washing-up.',
      ].join('\n'),
      caption: 'The trick: {one line, with quantities}. Tell us how it turns out.',
      hashtags: ['#cheftips', '#cookingtips', '#kitchensecrets'],
    },
  },
  {
    id: 'food-service-meet-the-supplier',
    sector: 'food_service',
    name: 'Meet the supplier',
    description: 'Follow one ingredient to the plate.',
    exampleHook: 'This egg travelled two miles to reach your plate.',
    icon: 'truck',
    proOnly: true,
    promptSeed:
      'Follow one ingredient from our supplier to the plate. Say who makes it, why we chose it over a cheaper one, and which dish to taste it in.',
    outline: {
      hook: 'This {ingredient} travelled {distance} to reach your plate.',
      steps: [
        'The delivery arriving, or the place it comes from',
        'Opening the crate, close up',
        'The supplier’s hands or face, with permission',
        'The ingredient in the finished dish',
      ],
      script: [
        'It comes from {supplier} in {place}, who {what they do differently}.',
        'We tried {number} others first. Some cost half as much.',
        '[Show it close up]',
        'But none had this {flavour or texture}.',
        'So we do very little to it: {how you prepare it}. Taste it in our {dish} until {end of season}.',
      ].join('\n'),
      caption: 'From {tag your supplier} to our {dish}. On the menu until {date}.',
      hashtags: ['#localproduce', '#farmtotable', '#supportlocal'],
    },
  },
]
