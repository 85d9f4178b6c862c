import type { GeneratedCard } from '../../../src/generation/card-schemas.js'

export function buildGeneralCards(brandName: string): GeneratedCard[] {
  return [
    {
      title: 'The question to ask first',
      hook: 'Before you hire anyone like me, ask them this question.',
      spareHooks: [
        'How can you tell advice from a sales pitch?',
        'The lowest quote isn’t the one to look for.',
      ],
      steps: [
        'Medium shot where you work: say the hook to the lens',
        'Close-up: write the question on a card',
        'Over the shoulder: show a piece of work in progress',
        'Medium shot: hold the card up beside your face',
      ],
      script: [
        '[Hold up the card] “What would you do if this were yours?”',
        'A good answer starts with more questions about you. It might even be the cheaper option.',
        '[Show your work] If you get a sales pitch instead, keep looking.',
        `It’s our favourite question at ${brandName}. Try it on us in the comments.`,
      ].join('\n\n'),
      caption: `One question tells you whether you’re getting advice or a sales pitch. Try it on ${brandName}.`,
      hashtags: ['#hiringtips', '#honestadvice', '#smallbusinessowner'],
    },
    {
      title: 'A day behind the scenes',
      hook: 'You see the finished result. Here’s everything that comes first.',
      spareHooks: [
        'What do I actually do all day?',
        'Here’s a whole working day in thirty seconds.',
      ],
      steps: [
        'Wide shot: arrive and set up your workspace',
        'Overhead: write today’s three jobs',
        'Close-up: show your hands at work',
        'Close-up: spot a detail and redo it',
        'Medium shot: show the finished work',
      ],
      script: [
        '[Write the list] Every day starts with a plan. It usually lasts about an hour.',
        '[Work with your hands] This is the slow part, and it’s the part I love.',
        '[Redo the detail] Would anyone notice this? Maybe not. I would.',
        `[Show the result] And there it is. Follow ${brandName} to see what we work on next.`,
      ].join('\n\n'),
      caption: `The plan, the slow part and the detail nobody else would notice. A working day at ${brandName}.`,
      hashtags: ['#behindthescenes', '#dayinthelife', '#workinprogress', '#smallbusinesslife'],
    },
    {
      title: 'Three lessons from starting out',
      hook: 'I wish someone had told me these three things earlier.',
      spareHooks: [
        'What would I do differently if I started today?',
        'My first attempt was terrible. Good.',
      ],
      steps: [
        'Medium shot: sit down with a mug and face the lens',
        'Close-up: hold up a piece of your early work',
        'Over the shoulder: take notes in a notebook',
        'Close-up: put your latest work beside the early piece',
      ],
      script: [
        '[Show the early work] One: start before you feel ready. This was my best at the time.',
        '[Open the notebook] Two: write down the questions people ask. They’re telling you what they need.',
        '[Show both pieces] Three: compare yourself with last year’s you, and nobody else.',
        `That’s what ${brandName} has taught me. Share this with someone who’s just starting.`,
      ].join('\n\n'),
      caption: `Start early, listen closely and measure against yourself. Three lessons from building ${brandName}.`,
      hashtags: ['#founderlessons', '#startingabusiness', '#thenandnow'],
    },
  ]
}
