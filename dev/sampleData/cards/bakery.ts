import type { SampleCard } from '@dev/sampleData/sampleCard'

export const STALE_LOAF_CARD: SampleCard = {
  idNumber: 35,
  status: 'scripted',
  templateId: 'food-service-kitchen-secret',
  dayOffsets: { created: -9 },
  favourite: true,
  spareHooks: ['About to bin half a loaf?', 'Eight minutes turn a brick back into bread.'],
  notes: 'No music. Hold the phone close to the crust.',
  content: {
    title: 'Bring back a stale loaf',
    hook: 'Run your bread under the tap. Really.',
    steps: ['Knocking on a hard loaf', 'Under the tap', 'The crust cracking, close up'],
    script:
      'Wet the crust all over, then give it eight minutes in a hot oven.\n[Squeeze it]\nThe water turns to steam, the middle goes soft, and the crust sings again.',
    caption: 'A quick rinse, then 8 minutes at 200 °C.',
    hashtags: ['#sourdough', '#nowaste'],
  },
}

export const BAKERY_CARDS: SampleCard[] = [
  {
    idNumber: 34,
    status: 'scheduled',
    templateId: 'food-service-morning-prep',
    dayOffsets: { created: -4, shoot: 5, post: 7 },
    shootTime: '06:00',
    reminderOffsetMin: 1440,
    content: {
      title: 'The 4 a.m. shift',
      hook: 'Your croissant has been up since four.',
      steps: [
        'The dark street and the lit window',
        'Rolling the dough',
        'The first tray coming out',
      ],
      script:
        'Four o’clock, ovens on. Five, two hundred croissants rolled by hand. Six, the whole street smells of butter.\n[Tear one open]\nSeven, doors open. You just have to get out of bed.',
      caption: 'Warm from 7, gone by 10.',
      hashtags: ['#bakerylife', '#croissant'],
    },
  },
  STALE_LOAF_CARD,
  {
    idNumber: 36,
    status: 'published',
    templateId: 'food-service-signature-dish',
    dayOffsets: { created: -27, shoot: -22, published: -21 },
    clipDurationsSec: [17],
    content: {
      title: 'The cardamom bun',
      hook: 'We tried taking this off the menu. Once.',
      steps: ['Pulling a bun apart', 'Grinding the seeds', 'Tying the knot'],
      script:
        'We grind the cardamom every morning, use an unreasonable amount of butter, and tie each knot by hand.\n[Pull it apart]\nThere were letters. It’s staying.',
      caption: 'Every day, until they run out.',
      hashtags: ['#cardamombun', '#eatlocal'],
    },
  },
  {
    idNumber: 37,
    status: 'idea',
    source: 'manual',
    dayOffsets: { created: -14 },
    content: {
      title: 'Meet the starter',
      hook: 'Our oldest employee lives in a jar.',
      steps: [],
      script: '',
      caption: '',
      hashtags: ['#sourdoughstarter'],
    },
  },
]
