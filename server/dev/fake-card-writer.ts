import type { CardWriter } from '../src/generation/card-writer.js'
import type { GeneratedCard } from '../src/generation/card-schemas.js'
import type { Message, Sector } from '../src/generation/schemas.js'
import { buildCoachCards } from './cards/coach.js'
import { buildFitnessCards } from './cards/fitness.js'
import { buildFoodServiceCards } from './cards/food-service.js'
import { buildGeneralCards } from './cards/general.js'
import { buildHairdresserCards } from './cards/hairdresser.js'
import { buildRetailCards } from './cards/retail.js'

const CARD_BUILDERS: Record<Sector, (brandName: string) => GeneratedCard[]> = {
  hairdresser: buildHairdresserCards,
  coach: buildCoachCards,
  food_service: buildFoodServiceCards,
  fitness: buildFitnessCards,
  retail: buildRetailCards,
  other: buildGeneralCards,
}

/** Starts after the latest card in `messages`, so that consecutive prompts get different cards. */
function rotateCards(cards: GeneratedCard[], messages: Message[]): GeneratedCard[] {
  const latestCard = messages.flatMap((message) => message.cards ?? []).at(-1)
  const startIndex = cards.findIndex((card) => card.title === latestCard?.title) + 1
  return [...cards.slice(startIndex), ...cards.slice(0, startIndex)]
}

/** Returns fixed English cards for the brand's sector, whatever the prompt says. */
export const fakeCardWriter: CardWriter = {
  writeCards({ brand, messages, cardCount }) {
    const cards = rotateCards(CARD_BUILDERS[brand.sector](brand.name), messages).slice(0, cardCount)
    const reply =
      cardCount === 1
        ? `Here’s a video for ${brand.name} that you can film on your own today.`
        : `Here are ${cardCount} videos for ${brand.name}, each from a different angle.`
    return Promise.resolve(JSON.stringify({ reply, cards }))
  },
}

export const malformedCardWriter: CardWriter = {
  writeCards: () => Promise.resolve('{"reply": "Here is your video", "cards": [{"title": '),
}
