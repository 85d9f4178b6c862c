import type { VideoCard } from '@/domain/cards/card'
import type { ChatMessage } from '@/domain/chat/message'
import { findTemplate, type Template } from '@/domain/templates'

const MAX_RANKED_TEMPLATES = 5

export type CardCreation = Pick<VideoCard, 'source' | 'templateId' | 'createdAt'>

interface TemplateUsage {
  template: Template
  count: number
}

/**
 * Lists every card that was made, including AI cards that were never saved to the library. A saved
 * one appears once, with the time of its generation.
 */
export function listCardCreations(
  cards: readonly VideoCard[],
  messages: readonly ChatMessage[],
): CardCreation[] {
  const creationsById = new Map<string, CardCreation>(cards.map((card) => [card.id, card]))
  for (const { cards: previews, templateId, createdAt } of messages) {
    for (const { id } of previews) creationsById.set(id, { source: 'ai', templateId, createdAt })
  }
  return [...creationsById.values()]
}

/** Returns the templates that most cards were made from. A duplicate is not a further use. */
export function rankTemplates(creations: readonly CardCreation[]): TemplateUsage[] {
  const countsById = new Map<string | null, number>()
  for (const { source, templateId } of creations) {
    if (source !== 'duplicate') countsById.set(templateId, (countsById.get(templateId) ?? 0) + 1)
  }

  return [...countsById]
    .flatMap(([templateId, count]) => {
      const template = findTemplate(templateId)
      return template ? [{ template, count }] : []
    })
    .sort((a, b) => b.count - a.count || a.template.name.localeCompare(b.template.name))
    .slice(0, MAX_RANKED_TEMPLATES)
}
