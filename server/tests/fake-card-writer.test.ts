import { describe, expect, it } from 'vitest'
import { fakeCardWriter } from '../dev/fake-card-writer.js'
import { parseModelOutput } from '../src/generation/model-output.js'
import { buildBrand, buildGenerateRequest, buildUserMessage } from './helpers/factories.js'

async function writeCards(overrides) {
  return parseModelOutput(await fakeCardWriter.writeCards(buildGenerateRequest(overrides))).cards
}

describe('fakeCardWriter', () => {
  it.for(['hairdresser', 'coach', 'food_service', 'fitness', 'retail', 'other'])(
    'writes three valid %s cards with the longest brand name',
    async (sector) => {
      const name = 'x'.repeat(80)

      const cards = await writeCards({ brand: buildBrand({ name, sector }), cardCount: 3 })

      expect(cards.filter((card) => card.script.includes(name))).toHaveLength(3)
    },
  )

  it('writes a different card after the latest one in the chat', async () => {
    const cards = await writeCards({ cardCount: 1 })
    const messages = [{ role: 'assistant', text: 'Here you are.', cards }, buildUserMessage()]

    expect(await writeCards({ cardCount: 1, messages })).not.toEqual(cards)
  })
})
