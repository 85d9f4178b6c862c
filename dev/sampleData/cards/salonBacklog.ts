import type { SampleCard } from '@dev/sampleData/sampleCard'

export const SALON_BACKLOG_CARDS: SampleCard[] = [
  {
    idNumber: 6,
    status: 'shot',
    templateId: 'hairdresser-three-mistakes',
    dayOffsets: { created: -8, shoot: -2, post: 0 },
    stepClipDurationsSec: [[7, 6], [14], [12, 11], [13]],
    spareHooks: [
      'Thinking of cutting your own fringe tonight?',
      'A wet fringe is two centimetres longer than you think.',
    ],
    notes: 'On-screen text: Dry. Loose. Pointing up.',
    content: {
      title: 'Three fringe mistakes',
      hook: 'Put the kitchen scissors down.',
      steps: [
        'You, confiscating the scissors',
        'A wet fringe springing up as it dries',
        'Point cutting, close up',
        'The finished fringe',
      ],
      script:
        'If you really must trim your own fringe, avoid these three things.\nOne: cutting it wet. Hair springs up as it dries, and so does your fringe, by a good two centimetres.\nTwo: pulling it tight. Let it fall where it lives, and hold it loosely in a comb.\n[Move closer]\nThree: cutting straight across. Point the scissors upwards and take tiny snips, so a slip never shows.\nOr skip all of that. Fringe trims are free between appointments, they take five minutes, and you don’t need to book. Just come in and wave.',
      caption: 'Dry, loose and pointing up. Or pop in and I’ll do it for free.',
      hashtags: ['#fringe', '#curtainbangs', '#hairmistakes'],
    },
  },
  {
    idNumber: 14,
    status: 'shot',
    templateId: 'hairdresser-one-minute-style',
    dayOffsets: { created: -13, shoot: -6 },
    doneStepCount: 2,
    stepClipDurationsSec: [[5, 4], [11]],
    content: {
      title: 'Waves while you sleep',
      hook: 'I did these waves with a dressing-gown belt.',
      steps: ['Shaking out the waves', 'Wrapping one side, slowly', 'Tying off the ends'],
      script:
        'Start with hair that’s almost dry. Lay the belt over your head and wrap each side away from your face.\n[Tie the ends]\nSleep on it. In the morning, slide the belt out and use your fingers, never a brush.',
      caption: 'No heat, no damage, two minutes before bed.',
      hashtags: ['#heatlesswaves', '#overnighthair'],
    },
  },
  {
    idNumber: 3,
    status: 'idea',
    source: 'manual',
    dayOffsets: { created: -6 },
    notes: 'Starts on the first of next month. Keep it under 20 seconds.',
    content: {
      title: 'Meet our new stylist',
      hook: '',
      steps: ['Ask about a favourite cut', 'Film the first day'],
      script: '',
      caption: '',
      hashtags: [],
    },
  },
  {
    idNumber: 19,
    status: 'idea',
    source: 'manual',
    dayOffsets: { created: -15 },
    content: {
      title: 'What’s in my kit bag',
      hook: 'Five things I’d rescue from a fire.',
      steps: [],
      script: '',
      caption: '',
      hashtags: ['#behindthechair'],
    },
  },
  {
    idNumber: 8,
    status: 'scripted',
    templateId: 'hairdresser-chair-question',
    dayOffsets: { created: -10 },
    favourite: true,
    spareHooks: [
      'Is washing your hair every day really so bad?',
      'Your scalp already knows when wash day is.',
    ],
    content: {
      title: 'How often should you wash?',
      hook: 'There is no prize for washing your hair less.',
      steps: [
        'You, at the basin, to camera',
        'Close-up of a parting',
        'A coin-sized amount of shampoo',
      ],
      script:
        'Fine hair or an oily scalp? Every day or two is fine. Thick, curly or coloured? Twice a week is plenty.\n[Show the parting]\nYour scalp is skin. If it itches or feels heavy, wash it, whatever the internet says.',
      caption: 'Wash for your scalp, condition for your ends.',
      hashtags: ['#haircare', '#scalpcare', '#washday'],
    },
  },
  {
    idNumber: 10,
    status: 'scripted',
    dayOffsets: { created: -16 },
    content: {
      title: 'Bring the right photo',
      hook: 'Bring me one photo that you hate.',
      steps: [
        'Scrolling through saved photos',
        'You, to camera',
        'Two shades of caramel side by side',
      ],
      script:
        'Everyone brings the colour they love. But your caramel might be my copper.\n[Show both shades]\nSo bring two photos you like, and one you really don’t. That last one tells me more than ten minutes of talking.',
      caption: 'Two yeses and one no. That’s the perfect consultation.',
      hashtags: ['#hairconsultation', '#hairinspo'],
    },
  },
  {
    idNumber: 12,
    status: 'archived',
    templateId: 'hairdresser-free-slot',
    dayOffsets: { created: -70 },
    content: {
      title: 'Late opening on Thursdays',
      hook: 'Roots done, and no day off needed.',
      steps: ['The salon window after dark', 'You, to camera'],
      script:
        'For the next four Thursdays we’re open until nine. Come straight from work, and we’ll have the kettle on.',
      caption: 'Four late Thursdays. Book from the link in our profile.',
      hashtags: ['#hairsalon', '#lateopening'],
    },
  },
]
