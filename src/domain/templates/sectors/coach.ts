import type { Template } from '@/domain/templates/template'

export const COACH_TEMPLATES: readonly Template[] = [
  {
    id: 'coach-one-question',
    sector: 'coach',
    name: 'One question',
    description: 'Coach the viewer in thirty seconds.',
    exampleHook: 'If you keep putting it off, ask yourself this.',
    icon: 'help-circle',
    proOnly: false,
    promptSeed:
      'Share one question that I ask clients who feel stuck. Name the situation, ask the question, leave a pause, and say what to do with the answer.',
    outline: {
      hook: 'If you keep putting off {the goal}, ask yourself this.',
      steps: [
        'You, seated at eye level, as in a session',
        'Your hand writing the question on a card',
        'Closer, to camera, for the last line',
      ],
      script: [
        'When a client tells me “{what they say}”, I don’t give advice. I ask:',
        '{Your question}',
        '[Pause for three seconds]',
        'Your first answer is usually the polite one. Ask again, and write down the second.',
        'Then do one small thing about it today, like {an example}.',
      ].join('\n'),
      caption: 'The question: {your question}. Save it for the next time you feel stuck.',
      hashtags: ['#coaching', '#journalprompt', '#mindset'],
    },
  },
  {
    id: 'coach-client-turning-point',
    sector: 'coach',
    name: 'The turning point',
    description: 'A client story that viewers recognise.',
    exampleHook: '“I’m just not a leader”, they told me on day one.',
    icon: 'trending-up',
    proOnly: true,
    promptSeed:
      'Tell an anonymous client story: where they were stuck, the moment it shifted, and what they do now. Leave gaps for the real details and promise no results.',
    outline: {
      hook: '“{What your client said}”, they told me in our first session.',
      steps: [
        'Get your client’s consent, and remove what identifies them',
        'You, to camera, telling the start',
        'A notebook or an empty chair, for the turning point',
        'You, closer, with the lesson',
      ],
      script: [
        'They had already tried {what didn’t work}, and thought the problem was {their belief}.',
        'In week {number}, we noticed {the real pattern}.',
        '[Slow down]',
        'So they changed one thing: {the change}. Today, {what is different}.',
        'If the start of that story sounds like you, begin with {the first step}.',
      ].join('\n'),
      caption:
        'Shared with permission. The problem looked like {belief}. It turned out to be {pattern}.',
      hashtags: ['#clientstory', '#coachingjourney', '#personalgrowth'],
    },
  },
  {
    id: 'coach-bad-advice',
    sector: 'coach',
    name: 'Advice to ignore',
    description: 'Take a stand on a popular myth.',
    exampleHook: '“Follow your passion” is keeping you stuck.',
    icon: 'x-circle',
    proOnly: true,
    promptSeed:
      'Challenge a piece of popular advice in my field. Be fair about why people believe it, show where it fails, and give a better rule.',
    outline: {
      hook: '“{Popular advice}” is keeping you stuck.',
      steps: [
        'The advice on a sticky note, held to the lens',
        'You, to camera, making the case',
        'Crossing it out and writing the better rule',
      ],
      script: [
        'I see why it’s popular. It works when {the case where it helps}.',
        'But if you’re {your audience’s situation}, it leads to {what goes wrong}.',
        '[Cross it out]',
        'Try this instead: {your better rule}.',
        'Tomorrow, that looks like {one concrete example}. Agree, or am I wrong?',
      ].join('\n'),
      caption:
        'Out: {popular advice}. In: {your better rule}. Which advice did you have to unlearn?',
      hashtags: ['#mindsetshift', '#coachingtips', '#unlearning'],
    },
  },
  {
    id: 'coach-say-this-instead',
    sector: 'coach',
    name: 'Say this instead',
    description: 'Exact words for a hard conversation.',
    exampleHook: 'Next time someone talks over you, say this.',
    icon: 'message-circle',
    proOnly: true,
    promptSeed:
      'Give my audience exact words for a conversation they dread. Act out what people usually say, then a better version, and explain why it works.',
    outline: {
      hook: 'Next time {the awkward moment}, say this.',
      steps: [
        'Facing left: the usual reply',
        'Facing right: the better reply',
        'To camera: why it works, with the words on screen',
      ],
      script: [
        '[Face left]',
        'Most of us say: “{the usual reply}”. What they hear is {the unintended message}.',
        '[Face right]',
        'Try: “{the better reply}”. And then stop talking.',
        '[To camera]',
        'It works because {the reason}. Say it out loud once now, so it’s there when you need it.',
      ].join('\n'),
      caption:
        'Copy this into your notes: “{the better reply}”. Which conversation should I script next?',
      hashtags: ['#communicationskills', '#boundaries', '#confidence'],
    },
  },
  {
    id: 'coach-two-minute-exercise',
    sector: 'coach',
    name: 'Pen and paper',
    description: 'A two-minute exercise from your sessions.',
    exampleHook: 'Feeling stuck? Get a pen. This takes two minutes.',
    icon: 'edit-3',
    proOnly: true,
    promptSeed:
      'Walk viewers through a two-minute pen-and-paper exercise from my coaching, in three steps, with a worked example and a way to read the result.',
    outline: {
      hook: 'Feeling {the feeling}? Get a pen. This takes two minutes.',
      steps: [
        'You, to camera, holding a blank page',
        'From above: drawing the layout',
        'From above: filling in your own example',
        'Circling the one thing that matters',
      ],
      script: [
        'Draw {the layout: two columns, a circle, a line}.',
        'First, write down {prompt one}. Don’t tidy it up.',
        'Next, {prompt two}. Here’s mine.',
        '[Show your page]',
        'Now circle {what to look for}. That’s where to start, and the rest can wait until next week.',
      ].join('\n'),
      caption:
        '1. {Prompt one}\n2. {Prompt two}\n3. Circle {what to look for}\nWhat did you circle?',
      hashtags: ['#selfcoaching', '#clarity', '#journaling'],
    },
  },
  {
    id: 'coach-first-session',
    sector: 'coach',
    name: 'The first session',
    description: 'Take the nerves out of booking a call.',
    exampleHook: 'Here’s what happens on a first call with me.',
    icon: 'calendar',
    proOnly: true,
    promptSeed:
      'Show what happens in a first session with me, from start to finish. Answer the worry that stops people booking, and say who it isn’t for.',
    outline: {
      hook: 'Here’s exactly what happens on a first call with me.',
      steps: [
        'Your desk or room, as a client sees it',
        'You, to camera, counting the three parts',
        'A blank copy of the notes that a client takes away',
      ],
      script: [
        'You don’t need to prepare, and you won’t have to {the common worry}.',
        'For the first {number} minutes, you talk and I listen.',
        'Then we pick one thing and {what you do together}.',
        '[Show the notes]',
        'You leave with {the takeaway}, whether or not we carry on.',
        'It isn’t for you if {an honest limit}. If it is, the link’s in my profile.',
      ].join('\n'),
      caption:
        '{Length}, {price}, {online or in person}. You leave with {the takeaway}. Book from the link in my profile.',
      hashtags: ['#discoverycall', '#workwithme', '#coach'],
    },
  },
]
