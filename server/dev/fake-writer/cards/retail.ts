import type { GeneratedCard } from '../../../src/generation/card-schemas.js'

export function buildRetailCards(brandName: string): GeneratedCard[] {
  return [
    {
      title: 'Unbox the new delivery',
      hook: 'I’ve waited weeks for this box. Let’s open it together.',
      spareHooks: ['Guess what just arrived?', 'You’re seeing this before it reaches the shelf.'],
      steps: [
        'Medium shot: put the sealed box on the counter',
        'Overhead: cut the tape and fold back the paper',
        'Close-up by a window: turn the first item slowly',
        'Medium shot: hold up your favourite',
        'Wide shot: put it on the shelf',
      ],
      script: [
        '[Cut the tape] You never really know until you hold it.',
        '[Lift the first item] Oh, that’s even better than the photos. Look at the finish.',
        '[Hold up your favourite] But this is the one I ordered the whole box for. I’m trying very hard not to keep it.',
        `[Put it on the shelf] It’s now at ${brandName}. Comment with the one you’d take home.`,
      ].join('\n\n'),
      caption: `A new delivery, opened on camera, and already one favourite. Now on the shelf at ${brandName}.`,
      hashtags: ['#newarrivals', '#shopunboxing', '#independentshop', '#shoplocal'],
    },
    {
      title: 'Three gifts for difficult people',
      hook: 'Here are three gifts for the person who wants nothing.',
      spareHooks: ['Who’s the hardest person on your list?', 'Put the gift voucher down.'],
      steps: [
        'Medium shot: stand behind three covered items',
        'Close-up: uncover the practical gift',
        'Close-up: uncover the small luxury',
        'Close-up: uncover the surprise',
        'Overhead: wrap one and tie the ribbon',
      ],
      script: [
        '[Uncover the first] A better version of something they use every day.',
        '[Uncover the second] The little luxury they always pick up and put back.',
        '[Uncover the third] And the one that says, “I saw this and thought of you.”',
        `[Tie the ribbon] Still stuck? Describe them in three words below, and ${brandName} will pick for you.`,
      ].join('\n\n'),
      caption: `Something useful, something indulgent, something unexpected. Three ways to choose a gift at ${brandName}.`,
      hashtags: ['#giftideas', '#giftguide', '#thoughtfulgifts'],
    },
    {
      title: 'Pack an order with me',
      hook: 'Somebody just made my day, so let’s pack their order.',
      spareHooks: ['Is this one yours?', 'No robot packs a parcel like this.'],
      steps: [
        'Wide shot: take the items from the shelf',
        'Overhead: line the box with tissue paper',
        'Close-up: write a thank-you note',
        'Close-up: seal the box, with the address out of frame',
      ],
      script: [
        '[Take the items] Good choice. And another good choice. I like this person already.',
        '[Fold the paper] I check every piece, then wrap it the way I’d want to open it.',
        '[Write the note] This part matters most, because they could have shopped anywhere.',
        `[Seal the box] Off it goes. Follow ${brandName} to see if the next one is yours.`,
      ].join('\n\n'),
      caption: `From our shelf to your door, one fold at a time. Thank you for shopping with ${brandName}.`,
      hashtags: ['#packanorder', '#smallshop', '#orderpacking', '#shopsmall'],
    },
  ]
}
