import type { SampleCard } from '@dev/sampleData/sampleCard'

export const SALON_PUBLISHED_EARLIER_CARDS: SampleCard[] = [
  {
    idNumber: 26,
    status: 'published',
    templateId: 'hairdresser-chair-question',
    dayOffsets: { created: -44, shoot: -33, published: -32 },
    content: {
      title: 'Do trims speed up growth?',
      hook: 'Trims don’t make your hair grow.',
      steps: ['A split end, close up', 'Dusting the tips'],
      script:
        'Hair grows from the root, and the root has no idea what I’m doing down here.\n[Show the split]\nBut splits travel, and then they snap. A tiny trim keeps the length you grow.',
      caption: 'Growing it out? One centimetre, every twelve weeks.',
      hashtags: ['#hairgrowth', '#splitends'],
    },
  },
  {
    idNumber: 27,
    status: 'published',
    source: 'manual',
    dayOffsets: { created: -48, shoot: -40, published: -38 },
    content: {
      title: 'Gift cards are here',
      hook: 'The present that nobody returns.',
      steps: ['Writing a card', 'Sealing the envelope'],
      script:
        'Pick any amount, or a cut and blow-dry. We’ll wrap it, write your message by hand, and it lasts a whole year.',
      caption: 'At the desk, or by post.',
      hashtags: ['#giftcard', '#shoplocal'],
    },
  },
  {
    idNumber: 28,
    status: 'published',
    templateId: 'hairdresser-before-after',
    dayOffsets: { created: -58, shoot: -46, published: -45 },
    content: {
      title: 'Curls, cut dry',
      hook: 'She thought her hair was just frizzy.',
      steps: ['Before: brushed out', 'Cutting curl by curl'],
      script:
        'It had been brushed straight for twenty years. We cut it dry, one curl at a time, and added nothing but water and gel.\n[Shake it out]\nThey were there all along.',
      caption: 'If it frizzes when you brush it, it may be a curl.',
      hashtags: ['#curlyhair', '#curlycut'],
    },
  },
  {
    idNumber: 29,
    status: 'published',
    templateId: 'hairdresser-three-mistakes',
    dayOffsets: { created: -66, shoot: -47, published: -43 },
    content: {
      title: 'Straightener mistakes',
      hook: 'If it sizzles, stop.',
      steps: ['The temperature dial', 'One slow pass'],
      script:
        'That sound is water boiling inside your hair. Dry it fully, turn the heat down to one-eighty, and make one slow pass instead of five fast ones.',
      caption: 'Dry hair, lower heat, one pass.',
      hashtags: ['#heatdamage', '#hairtips'],
    },
  },
  {
    idNumber: 30,
    status: 'published',
    templateId: 'hairdresser-free-slot',
    dayOffsets: { created: -88, shoot: -87, published: -86 },
    content: {
      title: 'A rainy Tuesday slot',
      hook: 'It’s raining, and I have a warm chair free.',
      steps: ['Rain on the window', 'A coffee by the mirror'],
      script:
        'Tomorrow at eleven: a head massage, a cut and a very good coffee. Message me and it’s yours.',
      caption: 'Tuesday at 11. Umbrella stand provided.',
      hashtags: ['#hairsalon', '#booknow'],
    },
  },
  {
    idNumber: 31,
    status: 'published',
    templateId: 'hairdresser-chair-question',
    dayOffsets: { created: -98, shoot: -94, published: -92 },
    content: {
      title: 'Hair after a holiday',
      hook: 'The pool turned your blonde green.',
      steps: ['A tinted swatch', 'Rinsing at the basin'],
      script:
        'It’s copper in the water, and it comes out in one treatment.\n[Rinse]\nNext time, soak your hair in the shower first. Wet hair takes in far less of the pool.',
      caption: 'Wet it before you swim.',
      hashtags: ['#blondehair', '#holidayhair'],
    },
  },
  {
    idNumber: 32,
    status: 'published',
    templateId: 'hairdresser-before-after',
    dayOffsets: { created: -122, shoot: -118, published: -117 },
    content: {
      title: 'Brunette, but brighter',
      hook: 'You don’t have to go blonde to go lighter.',
      steps: ['Before, in daylight', 'Ribbons of colour, moving'],
      script:
        'Twelve painted pieces, two shades up, all around the face.\n[Turn to the light]\nShe’s still a brunette. She just looks as if she’s been away.',
      caption: 'Two shades make all the difference.',
      hashtags: ['#brunettebalayage', '#haircolour'],
    },
  },
  {
    idNumber: 33,
    status: 'published',
    dayOffsets: { created: -150, shoot: -147, published: -146 },
    content: {
      title: 'Welcome to Studio Luna',
      hook: 'Two chairs, and nobody rushing you.',
      steps: ['Walking in from the street', 'You, to camera'],
      script:
        'I opened Studio Luna to do colour slowly: one client at a time, with honest advice and a result that grows out well. Come in and say hello.',
      caption: 'New here? This is us.',
      hashtags: ['#colourstudio', '#meetyourstylist'],
    },
  },
]
