import type { CardContent, VideoCard } from './card'

export interface NewCard {
  brandId: string
  source: VideoCard['source']
  /** A chat preview passes its own id, so saving it twice makes one card. */
  id?: string
  templateId?: string | null
  content?: CardContent & Partial<Pick<VideoCard, 'notes' | 'spareHooks'>>
}

const EMPTY_CONTENT: CardContent = {
  title: '',
  hook: '',
  steps: [],
  script: '',
  caption: '',
  hashtags: [],
}

export function createCard(newCard: NewCard, now: Date, createId: () => string): VideoCard {
  const { title, hook, steps, script, caption, hashtags } = newCard.content ?? EMPTY_CONTENT
  return {
    id: newCard.id ?? createId(),
    brandId: newCard.brandId,
    title,
    hook,
    steps: steps.map((text, order) => ({ id: createId(), text, done: false, order })),
    script,
    caption,
    hashtags,
    spareHooks: newCard.content?.spareHooks ?? [],
    notes: newCard.content?.notes ?? '',
    fitDurationSec: null,
    status: script.trim() === '' ? 'idea' : 'scripted',
    favourite: false,
    scheduledAt: null,
    reminderOffsetMin: null,
    reminderSetAt: null,
    shootOrder: 0,
    shotAt: null,
    postAt: null,
    publishedAt: null,
    templateId: newCard.templateId ?? null,
    source: newCard.source,
    createdAt: now.toISOString(),
    updatedAt: now.toISOString(),
  }
}

/** Copies the content only: the status, the dates, `favourite` and each step's `done` are reset. */
export function createDuplicate(card: VideoCard, now: Date, createId: () => string): VideoCard {
  const title = card.title.trim()
  const content = {
    ...card,
    title: title === '' ? '' : `${title} (copy)`,
    steps: card.steps.map((step) => step.text),
  }
  return createCard({ brandId: card.brandId, source: 'duplicate', content }, now, createId)
}
