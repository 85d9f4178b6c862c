import type { CardPreview, ChatMessage } from '@/domain/chat/message'

import { BAKERY_BRAND_ID, SALON_BRAND_ID } from './brands'
import { STALE_LOAF_CARD } from './cards/bakery'
import { COLOUR_FADE_CARD } from './cards/salonScheduled'
import type { SampleCard } from './sampleCard'
import { createSampleId, createTimestamp } from './sampleValues'

/** A prompt and its reply, sent on the day that the card was created. */
interface SampleExchange {
  brandId: string
  prompt: string
  reply: string
  card: Pick<SampleCard, 'idNumber' | 'templateId' | 'dayOffsets' | 'content'>
  isSaved: boolean
}

const EXCHANGES: SampleExchange[] = [
  {
    brandId: SALON_BRAND_ID,
    prompt: 'Clients keep asking why their colour fades so fast',
    reply: 'Here is one you can film alone, between two clients.',
    card: COLOUR_FADE_CARD,
    isSaved: true,
  },
  {
    brandId: SALON_BRAND_ID,
    prompt: 'Love it. Now something about dry shampoo',
    reply: 'This one opens with a surprise, and all you need is the can.',
    card: {
      idNumber: 21,
      dayOffsets: { created: -1 },
      content: {
        title: 'Dry shampoo at night',
        hook: 'You’re using dry shampoo eight hours late.',
        steps: ['You, yawning, with the can', 'Spraying the roots', 'Brushing it out by a window'],
        script:
          'By morning the oil is already there, and powder just sits on top. So spray it before bed, at the roots, from a hand’s length away.\n[Brush it out]\nIt works while you sleep, and you wake up with volume and no white patches.',
        caption: 'Same can, better timing. Try it tonight.',
        hashtags: ['#dryshampoo', '#hairhack', '#hairtips'],
      },
    },
    isSaved: false,
  },
  {
    brandId: BAKERY_BRAND_ID,
    prompt: 'People tell us they throw away half a loaf. Can we help?',
    reply: 'Lead with the part that sounds wrong. Keep the sound of the crust in.',
    card: STALE_LOAF_CARD,
    isSaved: true,
  },
]

export function createSampleMessages(now: Date): ChatMessage[] {
  return EXCHANGES.flatMap(({ brandId, prompt, reply, card, isSaved }, index) => {
    const preview: CardPreview = { ...card.content, id: createSampleId('card', card.idNumber) }
    const promptNumber = index * 2 + 1
    const replyNumber = promptNumber + 1
    const userMessage: ChatMessage = {
      id: createSampleId('message', promptNumber),
      brandId,
      role: 'user',
      text: prompt,
      templateId: card.templateId ?? null,
      cardIds: [],
      cards: [],
      status: 'sent',
      createdAt: createTimestamp(now, card.dayOffsets.created, `19:${promptNumber}`),
    }
    const assistantMessage: ChatMessage = {
      ...userMessage,
      id: createSampleId('message', replyNumber),
      role: 'assistant',
      text: reply,
      cardIds: isSaved ? [preview.id] : [],
      cards: [preview],
      createdAt: createTimestamp(now, card.dayOffsets.created, `19:${replyNumber}`),
    }
    return [userMessage, assistantMessage]
  })
}
