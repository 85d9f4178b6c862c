import type { CardPreview, ChatMessage, Idea } from '@/domain/chat/message'

import { BAKERY_BRAND_ID, SALON_BRAND_ID } from './brands'
import { STALE_LOAF_CARD } from './cards/bakery'
import { COLOUR_FADE_CARD } from './cards/salonScheduled'
import type { SampleCard } from './sampleCard'
import { createSampleId } from './sampleValues'

/** A prompt and its reply. */
interface SampleExchange extends Pick<ChatMessage, 'brandId' | 'task' | 'ideas'> {
  dayOffset: number
  prompt: string
  templateId?: string
  reply: string
  preview?: CardPreview
  isSaved?: boolean
}

/** An `idNumber` below 40 is also a sample card's, so the list shows that idea as written or saved. */
const SALON_IDEAS: Idea[] = [
  { idNumber: 40, title: 'Winter static, solved', format: 'Quick tip' },
  { idNumber: 8, title: 'How often should you wash?', format: 'Question' },
  { idNumber: 41, title: 'What a toner really does', format: 'Explainer' },
  { idNumber: 19, title: 'What’s in my kit bag', format: 'Behind the scenes' },
  { idNumber: 42, title: 'Grey blending in one visit', format: 'Before and after' },
  { idNumber: 43, title: 'The brush that breaks hair', format: 'Mistake' },
  { idNumber: 10, title: 'Bring the right photo', format: 'Quick tip' },
  { idNumber: 44, title: 'Trims don’t make hair grow', format: 'Myth' },
  { idNumber: 15, title: 'Balayage or highlights?', format: 'Comparison' },
  { idNumber: 45, title: 'Why we only have two chairs', format: 'Story' },
  { idNumber: 46, title: 'A salon blow-dry at home', format: 'Tutorial' },
  { idNumber: 47, title: 'Three shades for spring', format: 'List' },
].map(({ idNumber, ...idea }) => ({ ...idea, id: createSampleId('card', idNumber) }))

export const EXCHANGES: SampleExchange[] = [
  {
    brandId: SALON_BRAND_ID,
    dayOffset: -17,
    prompt: 'Ideas for my next videos',
    task: { type: 'ideas' },
    reply: 'Here is a month of ideas. Tick the ones you like.',
    ideas: SALON_IDEAS,
  },
  {
    brandId: SALON_BRAND_ID,
    dayOffset: COLOUR_FADE_CARD.dayOffsets.created,
    prompt: 'Clients keep asking why their colour fades so fast',
    templateId: COLOUR_FADE_CARD.templateId,
    reply: 'Here is one you can film alone, between two clients.',
    preview: createPreview(COLOUR_FADE_CARD),
    isSaved: true,
  },
  {
    brandId: SALON_BRAND_ID,
    dayOffset: -1,
    prompt: 'Make it shorter',
    task: { type: 'revision', card: createPreview(COLOUR_FADE_CARD) },
    reply: 'I kept the three habits and cut the rest.',
    preview: {
      ...COLOUR_FADE_CARD.content,
      id: createSampleId('card', 38),
      script:
        'Hot water lifts the cuticle, and your colour rinses out.\n[Show the ends]\nWait two days before the first wash. Shampoo your roots, and leave the lengths alone. Then turn the tap to cool for the last thirty seconds.\n[Turn the tap]\nTry it tonight.',
    },
  },
  {
    brandId: SALON_BRAND_ID,
    dayOffset: -1,
    prompt: 'Love it. Now something about dry shampoo',
    reply: 'This one opens with a surprise, and all you need is the can.',
    preview: {
      id: createSampleId('card', 21),
      title: 'Dry shampoo at night',
      hook: 'You’re using dry shampoo eight hours late.',
      spareHooks: ['White patches at your roots again?', 'Ten seconds tonight buys you a lie-in.'],
      steps: ['You, yawning, with the can', 'Spraying the roots', 'Brushing it out by a window'],
      script:
        'By morning the oil is already there, and powder just sits on top. So spray it before bed, at the roots, from a hand’s length away.\n[Brush it out]\nIt works while you sleep, and you wake up with volume and no white patches.',
      caption: 'Same can, better timing. Try it tonight.',
      hashtags: ['#dryshampoo', '#hairhack', '#hairtips'],
    },
  },
  {
    brandId: BAKERY_BRAND_ID,
    dayOffset: STALE_LOAF_CARD.dayOffsets.created,
    prompt: 'People tell us they throw away half a loaf. Can we help?',
    templateId: STALE_LOAF_CARD.templateId,
    reply: 'Lead with the part that sounds wrong. Keep the sound of the crust in.',
    preview: createPreview(STALE_LOAF_CARD),
    isSaved: true,
  },
]

function createPreview({ idNumber, content, spareHooks }: SampleCard): CardPreview {
  return { ...content, id: createSampleId('card', idNumber), spareHooks }
}
