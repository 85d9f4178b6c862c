import type { Brand, GenerateRequest } from '../src/generation/schemas.js'

const SALON: Omit<Brand, 'outputLanguage'> = {
  name: 'Studio Luna',
  description: 'A two-chair salon that specialises in natural-looking colour.',
  audience: 'Busy people over 30 who colour their hair',
  tone: 'friendly',
  sector: 'hairdresser',
  businessDetails: 'A gloss costs 45 euros. Open Tuesday to Saturday, 9:00 to 18:00.',
}

function buildBrief(
  outputLanguage: string,
  text: string,
  options: Partial<GenerateRequest> = {},
): GenerateRequest {
  return { brand: { ...SALON, outputLanguage }, messages: [{ role: 'user', text }], ...options }
}

/** The requests of `npm run check:model`, by description. */
export const MODEL_BRIEFS: Record<string, GenerateRequest> = {
  'English, a price to quote, 30 s': buildBrief('English', 'What a gloss is, and what it costs'),
  'Italian, three cards, 90 s': buildBrief('Italian', 'Perché il colore sbiadisce?', {
    cardCount: 3,
    targetDurationSec: 90,
  }),
  'Chinese, 90 s': buildBrief('Chinese', '染发后怎么护理头发？', { targetDurationSec: 90 }),
  'Arabic, 15 s': buildBrief('Arabic', 'One tip against frizz', { targetDurationSec: 15 }),
  'Spanish, 12 ideas': buildBrief('Spanish', 'Ideas para enero', { ideaCount: 12 }),
  'Japanese, two topics, 30 s': buildBrief('Japanese', 'Write these ideas', {
    topics: [
      { title: '冬の静電気対策', format: 'Quick tip' },
      { title: 'サロンの一日', format: 'Behind the scenes' },
    ],
  }),
  'German, an idea without a script, 30 s': buildBrief('German', 'Write this card', {
    attachedCard: {
      title: 'Graue Haare natürlich kaschieren',
      hook: '',
      steps: [],
      script: '',
      caption: '',
      hashtags: [],
    },
  }),
  'English, a revision': buildBrief('English', 'Make it shorter', {
    attachedCard: {
      title: 'Why your colour fades',
      hook: 'Your shower is stealing your colour.',
      steps: ['Close-up of faded ends', 'You, by the window, to camera'],
      script:
        'Hot water lifts the cuticle, and the colour you paid for goes down the drain. Here is what I tell every client. Wait two days before the first wash. Then finish with a cool rinse.',
      caption: 'Two habits that keep your colour for longer.',
      hashtags: ['#haircolour', '#salontips'],
    },
  }),
}
