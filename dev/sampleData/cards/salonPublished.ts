import type { SampleCard } from '@dev/sampleData/sampleCard'

export const SALON_PUBLISHED_CARDS: SampleCard[] = [
  {
    idNumber: 4,
    status: 'published',
    templateId: 'hairdresser-before-we-open',
    dayOffsets: { created: -12, shoot: -7, published: -5 },
    favourite: true,
    clipDurationsSec: [19],
    content: {
      title: 'Saturday before we open',
      hook: 'This is the salon at 7 a.m.',
      steps: [
        'Key in the door, lights on',
        'Towels folded, with the real sound',
        'Turning the chair to the door',
      ],
      script:
        'Coffee first. Then forty towels, two trolleys and the notes for everyone coming in.\n[Let the sounds play]\nBy nine you won’t hear yourself think in here, and I love that too. But this hour is mine. Right. The chair’s ready.',
      caption: 'The quiet hour before our busiest day.',
      hashtags: ['#salonlife', '#openwithme'],
    },
  },
  {
    idNumber: 11,
    status: 'published',
    templateId: 'hairdresser-before-after',
    dayOffsets: { created: -20, shoot: -12, published: -10 },
    clipDurationsSec: [21, 18],
    content: {
      title: 'Growing out grey',
      hook: 'She hasn’t covered her roots since spring.',
      steps: ['The blend in daylight', 'Before: the line at the parting'],
      script:
        'She was tired of coming in every three weeks. So we stopped hiding the silver and matched it, with very fine, cool highlights.\n[Show the parting]\nNo line, and no rush to come back.',
      caption: 'Grey blending: three visits a year instead of seventeen.',
      hashtags: ['#greyblending', '#silverhair'],
    },
  },
  {
    idNumber: 18,
    status: 'published',
    templateId: 'hairdresser-one-minute-style',
    dayOffsets: { created: -24, shoot: -17, published: -16 },
    content: {
      title: 'A fuller ponytail',
      hook: 'Your ponytail needs a second hairband.',
      steps: ['Before and after, from the side', 'Tying both sections'],
      script:
        'Split your hair into top and bottom. Tie the top high, and the bottom just beneath it.\n[Let it fall]\nOne hides the other, and it looks twice as long.',
      caption: 'Two bands, twenty seconds.',
      hashtags: ['#ponytail', '#hairhack'],
    },
  },
  {
    idNumber: 22,
    status: 'published',
    templateId: 'hairdresser-chair-question',
    dayOffsets: { created: -26, shoot: -17, published: -14 },
    content: {
      title: 'What is a gloss?',
      hook: 'It’s a top coat, for your hair.',
      steps: ['Dull lengths, then shine', 'Applying it at the basin'],
      script:
        'Twenty minutes at the basin, no bleach and no regrowth.\n[Show the shine]\nIt refreshes your tone for about six weeks, so book one halfway between colours.',
      caption: 'The smallest appointment with the biggest shine.',
      hashtags: ['#hairgloss', '#shinyhair'],
    },
  },
  {
    idNumber: 23,
    status: 'published',
    templateId: 'hairdresser-before-after',
    dayOffsets: { created: -33, shoot: -19, published: -18 },
    favourite: true,
    clipDurationsSec: [26],
    content: {
      title: 'The big chop',
      hook: 'Thirty centimetres, gone in one cut.',
      steps: ['The plait and the scissors', 'The bob, swinging'],
      script:
        'She’d thought about it for two years. I asked three times if she was sure.\n[The cut, with its sound]\nThe plait is off to a wig charity, and she can’t stop touching her neck.',
      caption: 'Long to bob, for a good cause.',
      hashtags: ['#bigchop', '#bobhaircut'],
    },
  },
  {
    idNumber: 24,
    status: 'published',
    templateId: 'hairdresser-three-mistakes',
    dayOffsets: { created: -36, shoot: -25, published: -23 },
    content: {
      title: 'Blow-dry mistakes',
      hook: 'You’re blow-drying the frizz in.',
      steps: ['Rough drying, acted out', 'The nozzle pointing down'],
      script:
        'Don’t start on dripping hair. Don’t lose the nozzle. And always point the air from root to tip.\n[Cool shot]\nFinish cold, and it stays smooth until the next wash.',
      caption: 'Damp, nozzle on, pointing down.',
      hashtags: ['#blowdry', '#frizzfree'],
    },
  },
  {
    idNumber: 25,
    status: 'published',
    templateId: 'hairdresser-before-after',
    dayOffsets: { created: -40, shoot: -31, published: -30 },
    content: {
      title: 'First-time copper',
      hook: 'She said “surprise me”, and meant it.',
      steps: ['Swatches against her skin', 'The reveal by the window'],
      script:
        'Green eyes, freckles and a warm base. It was always going to be copper.\n[Reveal]\nIt needs a gloss every six weeks, and it’s worth every one.',
      caption: 'Soft copper for a first-timer.',
      hashtags: ['#copperhair', '#hairtransformation'],
    },
  },
]
