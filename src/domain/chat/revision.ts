import { CARD_LIMITS, type CardContent, type Step, type VideoCard } from '@/domain/cards/card'
import { setScript } from '@/domain/cards/status'
import { isBlankStep } from '@/domain/cards/steps'
import { countCharacters } from '@/domain/text'

import type { CardPreview, ChatMessage } from './message'

export const CONTENT_FIELD_NAMES = [
  'title',
  'hook',
  'script',
  'steps',
  'caption',
  'hashtags',
] as const

export type ContentFieldName = (typeof CONTENT_FIELD_NAMES)[number]

export interface ExceededLimit {
  name: keyof typeof CARD_LIMITS
  count: number
}

/** Copies the fields that the model may see. Notes are never among them. */
export function convertToPreview(card: VideoCard): CardPreview {
  const { id, title, hook, script, caption, hashtags } = card
  const steps = card.steps.filter((step) => !isBlankStep(step)).map((step) => step.text.trim())
  return { id, title, hook, steps, script, caption, hashtags }
}

/** Returns `preview` with the text that it has in the library now, if it is there. */
export function getCurrentText(
  preview: CardPreview,
  savedCard: VideoCard | undefined,
): CardPreview {
  return savedCard ? convertToPreview(savedCard) : preview
}

/** Returns the first limit on AI output that `card` exceeds. */
export function findExceededLimit(card: CardContent): ExceededLimit | undefined {
  const sizes: ExceededLimit[] = [
    { name: 'script', count: countCharacters(card.script.trim()) },
    { name: 'title', count: countCharacters(card.title.trim()) },
    { name: 'hook', count: countCharacters(card.hook.trim()) },
    { name: 'caption', count: countCharacters(card.caption.trim()) },
    { name: 'stepCount', count: card.steps.length },
    { name: 'step', count: Math.max(0, ...card.steps.map(countCharacters)) },
    { name: 'hashtagCount', count: card.hashtags.length },
    { name: 'hashtag', count: Math.max(0, ...card.hashtags.map(countCharacters)) },
  ]
  return sizes.find(({ name, count }) => count > CARD_LIMITS[name])
}

export function getFieldText(card: CardContent, field: ContentFieldName): string {
  if (field === 'steps') return card.steps.map((step) => `• ${step}`).join('\n')
  return field === 'hashtags' ? card.hashtags.join(' ') : card[field].trim()
}

export function listChangedFields(oldCard: CardContent, newCard: CardContent): ContentFieldName[] {
  return CONTENT_FIELD_NAMES.filter(
    (field) => getFieldText(oldCard, field) !== getFieldText(newCard, field),
  )
}

export function matchesContent(card: VideoCard, content: CardContent): boolean {
  return listChangedFields(convertToPreview(card), content).length === 0
}

/** Replaces the text. Everything else stays, including the id and tick of an unchanged step. */
export function applyRevision(
  card: VideoCard,
  revision: CardPreview,
  createId: () => string,
): VideoCard {
  const { title, hook, script, caption, hashtags } = revision
  const spareHooks = revision.spareHooks?.length ? revision.spareHooks : card.spareHooks

  const unmatchedSteps = new Set(card.steps)
  const steps = revision.steps.map((text, order): Step => {
    const step = [...unmatchedSteps].find((candidate) => candidate.text.trim() === text)
    if (step === undefined) return { id: createId(), text, done: false, order }
    unmatchedSteps.delete(step)
    return { ...step, order }
  })
  return { ...setScript(card, script), title, hook, spareHooks, steps, caption, hashtags }
}

/** Completes an idea card from `preview`, and keeps each field that the user has filled in. */
export function fillEmptyFields(
  card: VideoCard,
  preview: CardPreview,
  createId: () => string,
): VideoCard {
  const { title, hook, steps, script, caption, hashtags } = convertToPreview(card)
  const content = {
    ...preview,
    title: title.trim() || preview.title,
    hook: hook.trim() || preview.hook,
    steps: steps.length > 0 ? steps : preview.steps,
    script: script.trim() || preview.script,
    caption: caption.trim() || preview.caption,
    hashtags: hashtags.length > 0 ? hashtags : preview.hashtags,
  }
  return applyRevision(card, content, createId)
}

/** Returns a library card from the latest reply whose current text the model has not seen. */
export function findEditedCard(
  conversation: readonly ChatMessage[],
  cards: ReadonlyMap<string, VideoCard>,
): VideoCard | undefined {
  const reply = conversation.findLast((message) => message.role === 'assistant')
  if (reply === undefined) return undefined

  const task = conversation.findLast((message) => message.id === reply.promptId)?.task
  const knownVersions = task?.type === 'revision' ? [task.card, ...reply.cards] : reply.cards
  return knownVersions
    .flatMap(({ id }) => cards.get(id) ?? [])
    .find((card) => !knownVersions.some((version) => matchesContent(card, version)))
}
