import type { SampleCard } from '@dev/sampleData/sampleCard'

export const COLOUR_FADE_CARD: SampleCard = {
  idNumber: 2,
  status: 'scheduled',
  templateId: 'hairdresser-chair-question',
  dayOffsets: { created: -1, shoot: 0, post: 4 },
  favourite: true,
  shootTime: '16:30',
  reminderOffsetMin: 60,
  doneStepCount: 1,
  spareHooks: [
    'Still rinsing with hot water?',
    'Three habits make your colour last twice as long.',
  ],
  notes: 'Film before 5, while the window light is good. Music: something calm.',
  content: {
    title: 'Why your colour fades',
    hook: 'Your shower is stealing your colour.',
    steps: [
      'Close-up of faded ends',
      'You, by the window, to camera',
      'Hands turning the tap to cool',
    ],
    script:
      'Hot water lifts the cuticle, and the colour you paid for goes down the drain.\n[Show the ends]\nHere is what I tell every client. Wait two days before the first wash. Shampoo your roots, and leave the lengths alone. Then turn the tap to cool for the last thirty seconds.\n[Turn the tap]\nIt isn’t fun, I know. But your colour will still look fresh in week six. Try it tonight, and tell me how you get on.',
    caption: 'Three habits that make your colour last twice as long. Save this for wash day.',
    hashtags: ['#haircolour', '#balayage', '#hairtips'],
  },
}

export const SALON_SCHEDULED_CARDS: SampleCard[] = [
  COLOUR_FADE_CARD,
  {
    idNumber: 5,
    status: 'scheduled',
    templateId: 'hairdresser-before-after',
    dayOffsets: { created: -2, shoot: 3, post: 6 },
    shootTime: '09:00',
    reminderOffsetMin: 60,
    spareHooks: [
      'Can six years of box dye come out in a day?',
      'Four hours ago, this was box-dye black.',
    ],
    notes: 'She is happy to be filmed. Ask again before tagging her.',
    content: {
      title: 'Box dye to balayage',
      hook: 'She almost cancelled this appointment.',
      steps: [
        'The finished colour, turning in daylight',
        'Before: the dark band at the ends',
        'The strand test, close up',
        'Painting the front sections',
        'Her first look in the mirror',
      ],
      script:
        'Six years of box dye, and she thought I’d tell her off.\n[Show the before]\nI never do. We tested one strand, lifted slowly, and kept her own colour at the root so it grows out softly.\n[Mirror moment]\nFour hours later, this. If you’ve been putting it off, send me a photo. No lecture, I promise.',
      caption: 'Six years of box dye, one careful afternoon. Next visit: four months from now.',
      hashtags: ['#balayage', '#colourcorrection', '#beforeandafter'],
    },
  },
  {
    idNumber: 1,
    status: 'scheduled',
    templateId: 'hairdresser-free-slot',
    dayOffsets: { created: -6, shoot: 3, post: 9 },
    shootTime: '09:00',
    shootOrder: 1,
    reminderOffsetMin: 60,
    content: {
      title: 'One chair free on Friday',
      hook: 'Someone just gave you their Friday.',
      steps: ['The empty chair, turning slowly', 'You, to camera, with the time on screen'],
      script:
        'I have one chair free this Friday at two. That’s long enough for a gloss, a trim and a proper blow-dry.\n[Pat the chair]\nMessage me the word “chair”, and it’s all yours.',
      caption: 'One cancellation: Friday at 2 pm. First message gets it.',
      hashtags: ['#lastminuteappointment', '#hairsalon'],
    },
  },
  {
    idNumber: 9,
    status: 'scheduled',
    templateId: 'hairdresser-one-minute-style',
    dayOffsets: { created: -7, shoot: 3, post: 11 },
    shootTime: '09:00',
    shootOrder: 2,
    reminderOffsetMin: 60,
    spareHooks: [
      'Does your claw clip slide out by lunch?',
      'You’re closing your claw clip too early.',
    ],
    content: {
      title: 'The one-minute French twist',
      hook: 'One clip, one minute, no mirror.',
      steps: [
        'The finished twist, from behind',
        'All three moves in one take',
        'Close-up of the clip going in',
      ],
      script:
        'Gather it low, as if you were making a ponytail. Twist upwards until it feels snug, then tuck the ends inside.\n[Show the clip]\nNow the salon trick: catch a little hair from the scalp side as you close the clip. That’s what holds it until dinner.',
      caption: 'Best on second-day hair, shoulder length or longer.',
      hashtags: ['#frenchtwist', '#clawclip', '#easyhairstyles'],
    },
  },
  {
    idNumber: 13,
    status: 'scheduled',
    templateId: 'hairdresser-three-mistakes',
    dayOffsets: { created: -9, shoot: -1 },
    shootTime: '17:00',
    reminderOffsetMin: 60,
    content: {
      title: 'Purple shampoo mistakes',
      hook: 'Purple shampoo is making your blonde darker.',
      steps: [
        'Two swatches side by side',
        'You, to camera, with the bottle',
        'Setting a three-minute timer',
      ],
      script:
        'One: you use it every wash. Once a week is plenty.\nTwo: you put it on dry hair, so the ends grab all the violet.\n[Show the swatches]\nThree: you expect it to fix orange. It only cancels yellow. For orange, come and see me for a toner.',
      caption: 'Once a week, on wet hair, for three minutes. That’s all it needs.',
      hashtags: ['#purpleshampoo', '#blondehair', '#hairtips'],
    },
  },
  {
    idNumber: 15,
    status: 'scheduled',
    templateId: 'hairdresser-chair-question',
    dayOffsets: { created: -8, shoot: 8, post: 13 },
    shootTime: '11:00',
    reminderOffsetMin: 1440,
    spareHooks: [
      'How often do you want to see your colourist?',
      'Eight weeks or four months: that’s the real difference.',
    ],
    content: {
      title: 'Balayage or highlights?',
      hook: 'You might be booking the wrong appointment.',
      steps: [
        'You, holding a foil and a brush',
        'A highlights result, at the parting',
        'A balayage result, from behind',
      ],
      script:
        'Highlights start at the root. They’re brighter, and you’ll see me every eight weeks.\n[Swap to the brush]\nBalayage is painted lower down. It’s softer, and it can go four months.\nSo don’t start with the photo. Start with how often you want to come in.',
      caption:
        'Bright and regular, or soft and easy? Tell me your routine and I’ll tell you which.',
      hashtags: ['#balayage', '#highlights', '#askyourstylist'],
    },
  },
  {
    idNumber: 16,
    status: 'scheduled',
    templateId: 'hairdresser-before-we-open',
    dayOffsets: { created: -11, shoot: 13 },
    shootTime: '08:30',
    reminderOffsetMin: 60,
    content: {
      title: 'Mixing your formula',
      hook: 'No two clients get the same bowl.',
      steps: [
        'The wall of colour tubes',
        'The scales, from above',
        'Whisking, with the real sound',
      ],
      script:
        'Twenty grams of this for warmth. Ten of this, so it never turns brassy.\n[Whisk]\nAnd two grams of violet, because last time you said it looked golden by week five. I write it all down. That’s why it gets better every visit.',
      caption: 'Your colour has its own recipe card.',
      hashtags: ['#behindthechair', '#colourist', '#salonlife'],
    },
  },
]
