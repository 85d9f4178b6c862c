import type { Template } from '@/domain/templates/template'

export const HAIRDRESSER_TEMPLATES: readonly Template[] = [
  {
    id: 'hairdresser-before-after',
    sector: 'hairdresser',
    name: 'Before and after',
    description: 'Show the result, then how you got there.',
    exampleHook: 'Four hours ago, this was six years of box dye.',
    icon: 'repeat',
    proOnly: false,
    promptSeed:
      'Write a before-and-after of a recent cut or colour. Open on the result, explain the one decision that made it work, and end with the upkeep.',
    outline: {
      hook: '{Number} hours ago, this was {the starting point}.',
      steps: [
        'Before: a slow circle round the chair, in daylight',
        'Close-up of your hands on the key technique',
        'After: the same circle, in the same light',
        'The first look in the mirror, with your client’s permission',
      ],
      script: [
        '[Cut to the before]',
        'My client came in with {the problem} and asked for {their words}.',
        'The obvious answer was {the usual fix}. I chose {your technique} instead, because {the reason}.',
        '[Show the mirror moment]',
        'It needs a visit every {number} weeks. If your hair looks like the before, send me a photo and I’ll tell you what’s possible.',
      ].join('\n'),
      caption:
        'From {before} to {after} in {number} hours. Upkeep: every {number} weeks. Send a photo in daylight for an honest opinion.',
      hashtags: ['#hairtransformation', '#beforeandafter', '#hairdresser'],
    },
  },
  {
    id: 'hairdresser-chair-question',
    sector: 'hairdresser',
    name: 'Chair question',
    description: 'Answer what clients ask you every week.',
    exampleHook: '“Will a fringe suit me?” I hear it every week.',
    icon: 'help-circle',
    proOnly: true,
    promptSeed:
      'Answer a question that clients ask in my chair every week. Give the short answer first, show why on real hair, and end with one thing to try at home.',
    outline: {
      hook: '“{The question}?” I hear it in this chair every week.',
      steps: [
        'You, sitting in the client’s chair, to camera',
        'Close-up of a strand that shows the problem',
        'Your hands showing the fix',
      ],
      script: [
        'The short answer is {one sentence}.',
        '[Show the strand]',
        'See this? That’s what happens when {the cause}.',
        'So next wash day, {one thing to change}. Give it {number} weeks and you’ll notice {the result}.',
        'What have you always wanted to ask your hairdresser?',
      ].join('\n'),
      caption:
        '{The question}? {The answer in one line}. Leave yours below and I’ll answer it from the chair.',
      hashtags: ['#hairtips', '#askyourstylist', '#haircare'],
    },
  },
  {
    id: 'hairdresser-three-mistakes',
    sector: 'hairdresser',
    name: 'Three mistakes',
    description: 'What clients get wrong at home.',
    exampleHook: 'Three habits that are ruining your curls.',
    icon: 'list',
    proOnly: true,
    promptSeed:
      'List three mistakes that people make with their hair at home, each with a quick fix. Keep the most surprising for last, and don’t make anyone feel silly.',
    outline: {
      hook: 'Three habits that are ruining your {colour, curls or fringe}.',
      steps: [
        'You, to camera, holding up three fingers',
        'Mistake one acted out, then the fix',
        'Mistake two acted out, then the fix',
        'Close-up of mistake three, then the fix',
      ],
      script: [
        'One: {the common mistake}. Try {the fix} instead.',
        'Two: {the second mistake}. It feels right, but it {what it does to hair}.',
        '[Move closer]',
        'And three, the one I can spot as you walk in: {the surprising mistake}. All you need to do is {the fix}.',
        'Be honest. How many are you doing?',
      ].join('\n'),
      caption: 'No judgement: I see all three every day. Save this for your next wash day.',
      hashtags: ['#hairmistakes', '#healthyhair', '#hairtips'],
    },
  },
  {
    id: 'hairdresser-before-we-open',
    sector: 'hairdresser',
    name: 'Before we open',
    description: 'The salon that clients never see.',
    exampleHook: 'This is the salon at seven, before anyone sees it.',
    icon: 'eye',
    proOnly: true,
    promptSeed:
      'Write a calm voice-over for the hour before my salon opens. Use small details and real sounds to show the care that goes into every appointment.',
    outline: {
      hook: 'This is the salon at {time}, before anyone sees it.',
      steps: [
        'Key in the door, lights coming on',
        'Towels folded and tools laid out, with the real sound',
        'Mixing the first colour of the day',
        'Turning the chair towards the door',
      ],
      script: [
        'First, always, {your opening ritual}.',
        'Then I read the notes for everyone coming in: what we mixed last time, and what they’d like to change.',
        '[Let the sounds play]',
        'Nobody notices {a small thing you do}, but they’d notice if I stopped.',
        'First up today: {the appointment}. The chair’s ready.',
      ].join('\n'),
      caption: 'The quiet hour. Today in the diary: {two or three appointments}.',
      hashtags: ['#salonlife', '#behindthechair', '#openwithme'],
    },
  },
  {
    id: 'hairdresser-one-minute-style',
    sector: 'hairdresser',
    name: 'One-minute style',
    description: 'A look anyone can copy tonight.',
    exampleHook: 'A French twist in one minute, with just a claw clip.',
    icon: 'zap',
    proOnly: true,
    promptSeed:
      'Teach a hairstyle that anyone can do alone in a minute, in three moves. Say which hair it suits, and include the trick that makes it hold.',
    outline: {
      hook: '{The style} in one minute, with just {the tool}.',
      steps: [
        'The finished look, turning your head slowly',
        'What you need, laid on the counter',
        'All three moves in one take, from behind',
        'Close-up of the finishing trick',
      ],
      script: [
        'This works best on {hair type and length}.',
        'First, {move one}.',
        'Now {move two}. It should look messy at this point, so keep going.',
        'Last, {move three}.',
        '[Show the detail]',
        'And here’s what I do in the salon to make it hold: {your trick}. Try it tonight.',
      ].join('\n'),
      caption:
        'You need: {the tool} and one minute. Best on {hair type}. Save it for the next time you’re running late.',
      hashtags: ['#easyhairstyles', '#hairtutorial', '#quickhair'],
    },
  },
  {
    id: 'hairdresser-free-slot',
    sector: 'hairdresser',
    name: 'Fill a free slot',
    description: 'Turn a cancellation into a booking.',
    exampleHook: 'Someone just cancelled. Who wants Friday?',
    icon: 'tag',
    proOnly: true,
    promptSeed:
      'I have a cancellation this week. Write a very short video that says what fits in the slot and how to claim it, without offering a discount.',
    outline: {
      hook: 'Someone just cancelled. Who wants new hair on {day}?',
      steps: [
        'The empty chair, turning slowly',
        'A recent result that fits the slot',
        'You, to camera, with the day and time on screen',
      ],
      script: [
        'I have one chair free on {day} at {time}.',
        '[Show the result]',
        'That’s long enough for {service} or {service}.',
        'After that, my next space is {date}. Message me the word “chair”, and if you’re first, it’s yours.',
      ].join('\n'),
      caption: 'One cancellation: {day}, {time}, in {your area}. Message “chair” to take it.',
      hashtags: ['#lastminuteappointment', '#hairsalon', '#booknow'],
    },
  },
]
