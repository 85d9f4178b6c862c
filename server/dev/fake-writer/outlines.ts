/** The parts of a card that depend only on the format of its video. */
interface Outline {
  spareHooks: string[]
  steps: string[]
  opening: string
  closing: string
  hashtag: string
}

const EXPLAINER: Outline = {
  spareHooks: [
    'Has anyone ever actually explained this to you?',
    'In thirty seconds, this will finally make sense.',
  ],
  steps: [
    'Medium shot: say the hook to the lens',
    'Close-up: point to what you are explaining',
    'Over the shoulder: show one example',
    'Medium shot: sum it up',
  ],
  opening: '[Look at the lens] I explain this several times a week, so here is the simple version.',
  closing: '[Show the example] Once you understand that, the rest is easy.',
  hashtag: '#explained',
}

const OUTLINES_BY_FORMAT = new Map<string, Outline>(
  Object.entries({
    'Quick tip': {
      spareHooks: [
        'Got ten seconds? That’s all this takes.',
        'Try this once and you’ll never go back.',
      ],
      steps: [
        'Medium shot: say the hook to the lens',
        'Close-up: show the problem',
        'Close-up: do the tip slowly',
        'Medium shot: show the result',
      ],
      opening: '[Show the problem] This one is small, but you’ll notice it immediately.',
      closing: '[Show the result] That’s really all there is to it.',
      hashtag: '#quicktip',
    },
    Mistake: {
      spareHooks: [
        'Are you doing this without noticing?',
        'Fix one habit and the problem goes away.',
      ],
      steps: [
        'Medium shot: shake your head at the lens',
        'Close-up: act out the mistake',
        'Same close-up: do it the right way',
        'Medium shot: nod and sum it up',
      ],
      opening: '[Act it out] I see this constantly, and I used to do it myself.',
      closing: '[Do it the right way] It takes the same effort, and it works.',
      hashtag: '#commonmistakes',
    },
    Myth: {
      spareHooks: ['Who told you this was true?', 'Here’s one rule you can stop following today.'],
      steps: [
        'Close-up: hold up the myth on a card',
        'Medium shot: tear the card in half',
        'Close-up: show what really happens',
        'Medium shot: say what to do instead',
      ],
      opening: '[Tear the card] You’ve probably heard the opposite, but stay with me.',
      closing: '[Look at the lens] So that’s one less thing to worry about.',
      hashtag: '#mythbusting',
    },
    'Before and after': {
      spareHooks: ['Would you guess where this started?', 'Wait for the last three seconds.'],
      steps: [
        'Wide shot: show the starting point',
        'Close-up: the first change',
        'Over the shoulder: the finishing touch',
        'Same wide shot: reveal the result',
      ],
      opening: '[Show the starting point] This is where we began, so remember this picture.',
      closing: '[Reveal the result] And here is the difference.',
      hashtag: '#beforeandafter',
    },
    'Behind the scenes': {
      spareHooks: [
        'Ever wondered what happens when you’re not here?',
        'We don’t usually show this part.',
      ],
      steps: [
        'Handheld: walk in through the door',
        'Close-up: your hands at work',
        'Wide shot: the room at its busiest',
        'Medium shot: smile at the lens',
      ],
      opening: '[Walk in] Come with me, and I’ll show you the part you never see.',
      closing: '[Smile at the lens] Tomorrow we do it all again.',
      hashtag: '#behindthescenes',
    },
    List: {
      spareHooks: [
        'How many of these three do you know?',
        'The third one makes the biggest difference.',
      ],
      steps: [
        'Medium shot: hold up three fingers',
        'Close-up: show the first',
        'Close-up: show the second',
        'Medium shot: finish with the third',
      ],
      opening: '[Count on your fingers] There are only three, so they’re easy to remember.',
      closing: '[Look at the lens] Choose one and try it this week.',
      hashtag: '#topthree',
    },
  }),
)

export function getOutline(format: string): Outline {
  return OUTLINES_BY_FORMAT.get(format) ?? EXPLAINER
}
