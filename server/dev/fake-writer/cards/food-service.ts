import type { GeneratedCard } from '../../../src/generation/card-schemas.js'

export function buildFoodServiceCards(brandName: string): GeneratedCard[] {
  return [
    {
      title: 'Before the doors open',
      hook: 'This is what happens here while you’re still asleep.',
      spareHooks: [
        'Ever wondered what time your lunch gets up?',
        'Give me thirty seconds and I’ll show you our morning.',
      ],
      steps: [
        'Wide shot of the dark kitchen: walk in and switch on the lights',
        'Overhead: lay out the day’s ingredients',
        'Close-up: chop, with the phone near enough for the sound',
        'Close-up: taste from a spoon and nod',
        'Medium shot from inside: turn the door sign to open',
      ],
      script: [
        '[Switch on the lights] Lights first. Then the oven. Then, finally, my own coffee.',
        '[Lay out the ingredients] Everything you’ll eat today starts on this counter.',
        '[Taste] Nothing goes out until I’ve tasted it. Sometimes twice, just to be safe.',
        `[Turn the sign] And that’s ${brandName}, ready for you. Come in and tell me you saw the kitchen first.`,
      ].join('\n\n'),
      caption: `The quiet hour you never see, from lights on to doors open. Good morning from ${brandName}.`,
      hashtags: ['#kitchenprep', '#behindthecounter', '#openingroutine', '#eatlocal'],
    },
    {
      title: 'What the staff order',
      hook: 'I work here every day, and this is what I order.',
      spareHooks: [
        'Can’t decide what to order?',
        'The best thing on our menu is the one you skip.',
      ],
      steps: [
        'Medium shot at the counter: hide the plate behind a menu',
        'Overhead: build the dish one layer at a time',
        'Close-up: add the finishing touch',
        'Close-up by a window: cut it open',
        'Medium shot: take the first bite',
      ],
      script: [
        '[Lower the menu] People ask me all the time, so here it is.',
        '[Build the dish] You want something soft, something crunchy, and something sharp to wake it all up.',
        '[Cut it open] Look at that. I’ve made it more times than I can count, and I still get hungry.',
        `[Take a bite] Next time you’re at ${brandName}, ask for the staff favourite.`,
      ].join('\n\n'),
      caption: `The dish we make for ourselves when the rush is over. Ask for the staff favourite at ${brandName}.`,
      hashtags: ['#staffpick', '#whattoorder', '#localfoodspot'],
    },
    {
      title: 'One order, start to finish',
      hook: 'Your order just came in. Follow it to the table.',
      spareHooks: ['What happens after you order?', 'One ticket, one pan, no second chances.'],
      steps: [
        'Close-up: pick up the order ticket',
        'Low angle beside the hob: drop the ingredients into the pan',
        'Overhead: plate the dish',
        'Close-up: wipe the rim of the plate',
        'From the guest’s seat: set the plate in front of the lens',
      ],
      script: [
        '[Pick up the ticket] Hot pan first. If it doesn’t sizzle, we wait.',
        '[Pause for the sound] There it is.',
        '[Plate the dish] Now we move fast, because this is at its best right now. One last check, one clean edge.',
        `[Set it down] And it’s yours. Tag the person you’d bring to ${brandName}.`,
      ].join('\n\n'),
      caption: `From ticket to table, with the sound on. This seat at ${brandName} is yours.`,
      hashtags: ['#kitchensounds', '#plating', '#restaurantlife', '#madetoorder'],
    },
  ]
}
