import type { Idea } from '../../src/generation/card-schemas.js'
import type { IdeasInput } from '../../src/generation/card-writer.js'
import TOPICS_BY_SECTOR from './topics.json' with { type: 'json' }

const MAX_THEME_LENGTH = 30

/** Returns "January" for that prompt or for "Ideas for January", and none for a general request. */
function findTheme(prompt = ''): string | undefined {
  const theme = prompt.replace(/^.*ideas(?: for| about| on|:) /i, '').replace(/[.!?]$/, '')
  return theme.length > MAX_THEME_LENGTH || /idea|video/i.test(theme) ? undefined : theme
}

function buildThemeIdeas(theme: string): Idea[] {
  return [
    { title: `Three things to know about ${theme}`, format: 'List' },
    { title: `The biggest myth about ${theme}`, format: 'Myth' },
    { title: `My best tip for ${theme}`, format: 'Quick tip' },
  ]
}

/** Returns the ideas that `messages` does not name first. */
export function selectIdeas({ brand, messages, ideaCount }: IdeasInput): Idea[] {
  const theme = findTheme(messages.at(-1)?.text)
  const topics = new Set([...TOPICS_BY_SECTOR[brand.sector], ...TOPICS_BY_SECTOR.other])
  const offeredTitles = new Set(messages.flatMap((message) => message.titles ?? []))

  return [...(theme ? buildThemeIdeas(theme) : []), ...topics]
    .sort((a, b) => Number(offeredTitles.has(a.title)) - Number(offeredTitles.has(b.title)))
    .slice(0, ideaCount)
    .map(({ title, format }) => ({ title, format }))
}
