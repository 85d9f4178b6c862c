import type { Idea } from '../../src/generation/card-schemas.js'
import type { IdeasInput } from '../../src/generation/card-writer.js'
import TOPICS_BY_SECTOR from './topics.json' with { type: 'json' }

/** Captures "January" in "Ideas for January". */
const THEME_PATTERN = /ideas(?: for| about| on|:) (.{1,60}?)[.!?]?$/i

function buildThemeIdeas(theme: string): Idea[] {
  return [
    { title: `Three things to know about ${theme}`, format: 'List' },
    { title: `The biggest myth about ${theme}`, format: 'Myth' },
    { title: `My best tip for ${theme}`, format: 'Quick tip' },
  ]
}

/** Returns the ideas that `messages` does not name first. */
export function selectIdeas({ brand, messages, ideaCount }: IdeasInput): Idea[] {
  const theme = messages.at(-1)?.text.match(THEME_PATTERN)?.[1]
  const topics = new Set([...TOPICS_BY_SECTOR[brand.sector], ...TOPICS_BY_SECTOR.other])
  const offeredTitles = new Set(messages.flatMap((message) => message.titles ?? []))

  return [...(theme ? buildThemeIdeas(theme) : []), ...topics]
    .sort((a, b) => Number(offeredTitles.has(a.title)) - Number(offeredTitles.has(b.title)))
    .slice(0, ideaCount)
    .map(({ title, format }) => ({ title, format }))
}
