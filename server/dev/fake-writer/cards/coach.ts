import type { GeneratedCard } from '../../../src/generation/card-schemas.js'

export function buildCoachCards(brandName: string): GeneratedCard[] {
  return [
    {
      title: 'The two-minute start',
      hook: 'You’re not lazy. Your first step is just too big.',
      spareHooks: [
        'What have you been putting off all week?',
        'Two minutes from now, you’ll have started.',
      ],
      steps: [
        'Medium shot at your desk: say the hook to the lens',
        'Overhead: write a big goal on a sticky note',
        'Close-up: cross it out and write a tiny first step',
        'Close-up: set a timer for two minutes',
        'Medium shot: hold up the new note',
      ],
      script: [
        '[Show the note] “Launch the website.” Nobody can sit down and do that. So you check your email instead.',
        '[Cross it out] Try this: “Write one headline.”',
        '[Start the timer] Give it two minutes. You’re allowed to stop when it rings. Most days, you won’t want to.',
        `At ${brandName}, we always start this small. Comment with your two-minute step.`,
      ].join('\n\n'),
      caption: `Stuck on a task? Shrink the first step until it takes two minutes. A small exercise from ${brandName}.`,
      hashtags: ['#procrastinationtips', '#tinyhabits', '#coachingtools', '#getstarted'],
    },
    {
      title: 'Say no in one sentence',
      hook: 'If you say yes and regret it, borrow this sentence.',
      spareHooks: [
        'Why did you just agree to that?',
        'One sentence will give you your evenings back.',
      ],
      steps: [
        'Close-up: read a message and wince',
        'Medium shot: lean in and say the sentence slowly',
        'Overhead: open a full week in your diary',
        'Medium shot: close the diary and smile',
      ],
      script: [
        '[Lean in] “Let me check, and I’ll tell you tomorrow.”',
        'That’s it. You haven’t refused. You’ve bought time to think.',
        '[Open the diary] Now ask yourself: if this were happening tonight, would I want to go? If not, it’s a no next month too.',
        `It’s a favourite here at ${brandName}. Send it to the friend who always says yes.`,
      ].join('\n\n'),
      caption: `One sentence that stops the automatic yes, and one question that makes the decision for you. From ${brandName}.`,
      hashtags: ['#settingboundaries', '#peoplepleasing', '#sayingno'],
    },
    {
      title: 'The Friday review',
      hook: 'Three questions on Friday will give you your weekend back.',
      spareHooks: [
        'Still thinking about work on Saturday?',
        'Your week doesn’t end until you close it.',
      ],
      steps: [
        'Wide shot: close the laptop and pick up a notebook',
        'Overhead: draw three columns',
        'Close-up: write one answer in each column',
        'Medium shot: shut the notebook and switch off the lamp',
      ],
      script: [
        '[Draw three columns] What moved forward this week? Write it down, however small.',
        'What drained me? That’s the thing to drop, shorten or hand over.',
        '[Tap the last column] And what comes first on Monday? Once it’s on paper, you can stop carrying it around.',
        `[Switch off the lamp] That’s the ${brandName} Friday review. Save it for this week.`,
      ].join('\n\n'),
      caption: `Close the week in five minutes: what moved, what drained you and what comes first on Monday. A routine from ${brandName}.`,
      hashtags: ['#weeklyreview', '#worklifebalance', '#journalprompts', '#fridayroutine'],
    },
  ]
}
