import type { GeneratedCard, Idea } from '../../src/generation/card-schemas.js'
import type { Brand, Sector } from '../../src/generation/schemas.js'
import { getOutline } from './outlines.js'
import TOPICS_BY_SECTOR from './topics.json' with { type: 'json' }

const TOPICS = Object.values(TOPICS_BY_SECTOR).flat()

const DEFAULT_POINT =
  'Most people try to change everything at once, and then they can’t tell what worked. Start with one thing, give it two weeks, and only then add the next.'

const HASHTAGS: Record<Sector, string[]> = {
  hairdresser: ['#salontips', '#haircare'],
  coach: ['#coachingtips', '#smallhabits'],
  food_service: ['#kitchenlife', '#eatlocal'],
  fitness: ['#trainingtips', '#beginnerfitness'],
  retail: ['#shopsmall', '#independentshop'],
  other: ['#smallbusinesstips', '#honestadvice'],
}

/** Combines the text of a known topic, or general text, with the outline of its format. */
export function buildTopicCard({ title, format }: Idea, brand: Brand): GeneratedCard {
  const topic = TOPICS.find((candidate) => candidate.title === title)
  const hook = topic?.hook ?? `${title}. Here’s the short version.`
  const outline = getOutline(topic?.format ?? format)

  return {
    title,
    hook,
    spareHooks: outline.spareHooks,
    steps: outline.steps,
    script: [
      outline.opening,
      topic?.point ?? `[Show the title: ${title}] ${DEFAULT_POINT}`,
      `${outline.closing} Follow ${brand.name} for more.`,
    ].join('\n\n'),
    caption: `${hook} Got a question? Ask ${brand.name} in the comments.`,
    hashtags: [...HASHTAGS[brand.sector], outline.hashtag],
  }
}
