import type { GeneratedCard, Idea } from './card-schemas.js'

export function formatCard(card: GeneratedCard): string {
  return [
    `Card: ${card.title}`,
    `Hook: ${card.hook}`,
    ...(card.spareHooks ?? []).map((hook) => `Spare hook: ${hook}`),
    ...card.steps.map((step, index) => `Step ${index + 1}: ${step}`),
    `Script: ${card.script}`,
    `Caption: ${card.caption}`,
    `Hashtags: ${card.hashtags.join(' ')}`,
  ].join('\n')
}

export function formatIdea({ title, format }: Idea): string {
  return `Idea: ${title}\nFormat: ${format}`
}
