import type { GeneratedCard } from '../../src/generation/card-schemas.js'
import type { CardInput, CardWriter, Conversation } from '../../src/generation/card-writer.js'
import type { CardOutput } from '../../src/generation/model-output.js'
import type { Sector } from '../../src/generation/schemas.js'
import { buildCoachCards } from './cards/coach.js'
import { buildFitnessCards } from './cards/fitness.js'
import { buildFoodServiceCards } from './cards/food-service.js'
import { buildGeneralCards } from './cards/general.js'
import { buildHairdresserCards } from './cards/hairdresser.js'
import { buildRetailCards } from './cards/retail.js'
import { selectIdeas } from './ideas.js'
import { reviseCard } from './revisions.js'
import { buildTopicCard } from './topic-card.js'
import TOPICS_BY_SECTOR from './topics.json' with { type: 'json' }

/** A shorter prompt is answered with a question. */
const MIN_PROMPT_LENGTH = 3

const CARD_BUILDERS: Record<Sector, (brandName: string) => GeneratedCard[]> = {
  hairdresser: buildHairdresserCards,
  coach: buildCoachCards,
  food_service: buildFoodServiceCards,
  fitness: buildFitnessCards,
  retail: buildRetailCards,
  other: buildGeneralCards,
}

/** Counts from the latest card in `messages`, so that consecutive prompts get different cards. */
function selectSectorCard(
  { brand, messages }: Conversation,
  cardIndex: number,
): GeneratedCard | null {
  const cards = [
    ...CARD_BUILDERS[brand.sector](brand.name),
    ...TOPICS_BY_SECTOR[brand.sector].map((topic) => buildTopicCard(topic, brand)),
  ]
  const latestCard = messages.flatMap((message) => message.cards ?? []).at(-1)
  const startIndex = cards.findIndex((card) => card.title === latestCard?.title) + 1
  return cards[(startIndex + cardIndex) % cards.length] ?? null
}

function buildCardOutput(input: CardInput): CardOutput {
  const { brand, messages, source, isCardRequired } = input
  const prompt = messages.at(-1)?.text ?? ''
  if (prompt.length < MIN_PROMPT_LENGTH && !isCardRequired) {
    return { reply: 'What would you like this video to be about?', card: null }
  }

  switch (source.kind) {
    case 'attachment':
      return reviseCard(source.attachedCard, prompt, brand)
    case 'topic':
      return { reply: 'Written and ready to film.', card: buildTopicCard(source.topic, brand) }
    case 'prompt': {
      const reply =
        source.cardCount === 1
          ? `Here’s a video for ${brand.name} that you can film on your own today.`
          : `Here are ${source.cardCount} videos for ${brand.name}, each from a different angle.`
      return { reply, card: selectSectorCard(input, source.cardIndex) }
    }
  }
}

/** Assembles English output from fixed text, in place of a model. */
export const fakeCardWriter: CardWriter = {
  writeCard: (input) => Promise.resolve(JSON.stringify(buildCardOutput(input))),
  writeIdeas(input) {
    const reply = `Here are some ideas for ${input.brand.name}. Tick the ones you’d like to film.`
    return Promise.resolve(JSON.stringify({ reply, ideas: selectIdeas(input) }))
  },
}

const MALFORMED_JSON = '{"reply": "Here is your video", "card": {"title": '

export const malformedCardWriter: CardWriter = {
  writeCard: () => Promise.resolve(MALFORMED_JSON),
  writeIdeas: () => Promise.resolve(MALFORMED_JSON),
}
