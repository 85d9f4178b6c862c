import type { Template } from '@/domain/templates/template'

export const OTHER_TEMPLATES: readonly Template[] = [
  {
    id: 'other-introduce-yourself',
    sector: 'other',
    name: 'Say hello',
    description: 'Who you help, and why you started.',
    icon: 'smile',
    proOnly: false,
    promptSeed:
      'Introduce me to people who have just found my page. Open with the problem I solve, not my name, then say why I started and what they’ll get by following.',
    outline: {
      hook: 'If you’ve ever {your audience’s problem}, you’re why I do this.',
      steps: [
        'You, to camera, where you work',
        'Your hands doing the work',
        'An early photo or your first piece of work',
        'A result that you’re proud of',
      ],
      script: [
        'I’m {name}, and I help {who} to {the result}.',
        'I started in {year}, after {the moment that began it}.',
        '[Show the work]',
        'What I do differently is {one specific thing}.',
        'Follow along for {what you post}, and tell me: what brought you here?',
      ].join('\n'),
      caption: 'New here? I’m {name}. I help {who} to {the result}, from {place}. Say hello below.',
      hashtags: ['#meetthefounder', '#smallbusiness', '#introduction'],
    },
  },
  {
    id: 'other-top-question',
    sector: 'other',
    name: 'The top question',
    description: 'Answer it once, for everyone.',
    icon: 'help-circle',
    proOnly: true,
    promptSeed:
      'Answer the question that customers ask me most. Give a straight answer in the first sentence, then one example and one exception.',
    outline: {
      hook: '“{The question}?” Here’s the straight answer.',
      steps: [
        'The question on screen, with you pointing at it',
        'You, to camera, answering',
        'An example that proves it',
      ],
      script: [
        '{The answer, in one sentence}',
        'The reason is {why}.',
        '[Show the example]',
        'Last {week or month}, for instance, {a real case}.',
        'The one exception is when {the exception}. Then you’re better off with {the alternative}.',
        'What should I answer next?',
      ].join('\n'),
      caption: '{The question}? {The short answer}. Ask yours below.',
      hashtags: ['#faq', '#askmeanything', '#expertadvice'],
    },
  },
  {
    id: 'other-start-to-finish',
    sector: 'other',
    name: 'Start to finish',
    description: 'Hours of work in thirty seconds.',
    icon: 'fast-forward',
    proOnly: true,
    promptSeed:
      'Show one job from start to finish. Open on the result, go through three stages, and slow down on the difficult part that customers never see.',
    outline: {
      hook: '{Number} hours of work, in thirty seconds.',
      steps: [
        'The starting point, from a spot that you can return to',
        'A time-lapse of the main work',
        'Close-up of the difficult part, at normal speed',
        'The result, from the first spot',
      ],
      script: [
        'The brief was {what the customer wanted}.',
        'First, {stage one}. Then {stage two}.',
        '[Slow down]',
        'This is the part that nobody sees: {the difficult detail}. Get it wrong and {what would happen}.',
        'Finally, {stage three}.',
        '[Hold on the result]',
        'Worth every hour.',
      ].join('\n'),
      caption:
        '{The job}, from {starting point} to {result}, in {number} hours. Message me to talk about yours.',
      hashtags: ['#process', '#behindthescenes', '#howitsmade'],
    },
  },
  {
    id: 'other-what-it-costs',
    sector: 'other',
    name: 'What it costs',
    description: 'Explain your price with confidence.',
    icon: 'pie-chart',
    proOnly: true,
    promptSeed:
      'Explain what goes into the price of my main product or service, in three parts. Sound open, not defensive, and leave gaps for my real figures.',
    outline: {
      hook: 'Why does {product or service} cost {price}? Let’s add it up.',
      steps: [
        'The price written on a sheet of paper',
        'The materials or tools, laid out',
        'You at work',
        'From above: the finished sum',
      ],
      script: [
        '{Amount} goes on {materials or tools}, because the cheap kind {what goes wrong}.',
        '{Amount} is time: {number} hours, including {the hidden work}.',
        '{Amount} keeps the lights on.',
        '[Show the total]',
        'What you get is {the lasting benefit}. And on a smaller budget, I’d suggest {an honest alternative}.',
      ].join('\n'),
      caption: 'Where your {price} goes. Questions about pricing are always welcome.',
      hashtags: ['#pricetransparency', '#smallbusinessowner', '#behindtheprice'],
    },
  },
  {
    id: 'other-lesson-learnt',
    sector: 'other',
    name: 'The hard lesson',
    description: 'Own a mistake and earn trust.',
    icon: 'book-open',
    proOnly: true,
    promptSeed:
      'Tell the story of a mistake I made early on: what happened, what it cost, and the rule I work by now. Leave gaps for the real details.',
    outline: {
      hook: 'This mistake cost me {what it cost}. You can have the lesson for free.',
      steps: [
        'You, seated, to camera, in one take',
        'An object or photo from that time',
        'How you do it today',
      ],
      script: [
        'In {year}, I {the mistake}. It seemed sensible, because {why}.',
        'Then {the moment it went wrong}.',
        '[Pause]',
        'I put it right by {what you did}. And I’ve had one rule ever since: {your rule}.',
        'If you’re about to {the same situation}, check {one thing} first.',
      ].join('\n'),
      caption: 'The rule I work by now: {your rule}. What did you learn the hard way?',
      hashtags: ['#lessonslearned', '#businesstips', '#founderstory'],
    },
  },
  {
    id: 'other-announcement',
    sector: 'other',
    name: 'The big reveal',
    description: 'Launch something with one clear next step.',
    icon: 'radio',
    proOnly: true,
    promptSeed:
      'Announce something new that I’m launching. Start from the request that led to it, say who it’s for and when it starts, and end with one thing to do.',
    outline: {
      hook: 'You kept asking for {the request}. It’s nearly here.',
      steps: [
        'A close-up that gives almost nothing away',
        'Two quick clips of the preparation',
        'The full reveal',
        'You, to camera, with the date on screen',
      ],
      script: [
        'For {how long}, I’ve been working on something for people who {the need}.',
        '[Reveal it]',
        'This is {its name}. It lets you {the main benefit}, without {the usual drawback}.',
        'It starts on {date}, at {price}.',
        'To hear first, {one action}.',
      ].join('\n'),
      caption: '{Its name} arrives on {date}. Made for {who}. To hear first, {one action}.',
      hashtags: ['#comingsoon', '#newlaunch', '#announcement'],
    },
  },
]
