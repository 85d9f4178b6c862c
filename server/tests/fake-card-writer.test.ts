import { describe, expect, it } from 'vitest'
import { fakeCardWriter } from '../dev/fake-writer/fake-card-writer.js'
import { devLogger } from '../dev/logger.js'
import { writeReply } from '../src/generation/write-reply.js'
import {
  buildBrand,
  buildCard,
  buildGenerateRequest,
  buildIdeaCard,
  buildUserMessage,
} from './helpers/factories.js'

const SECTORS = ['hairdresser', 'coach', 'food_service', 'fitness', 'retail', 'other']

function writeFakeReply(overrides) {
  const context = { cardWriter: fakeCardWriter, logger: devLogger }
  return writeReply(context, buildGenerateRequest(overrides), {
    maxCardCount: 3,
    isRedelivery: false,
  })
}

async function reviseCard(attachedCard, instruction) {
  const { cards } = await writeFakeReply({
    attachedCard,
    messages: [buildUserMessage(instruction)],
  })
  return cards[0]
}

describe.for(SECTORS)('fakeCardWriter for sector %s and the longest brand name', (sector) => {
  const brand = buildBrand({ name: 'x'.repeat(80), sector })

  it('writes three cards with two spare hooks each', async () => {
    const { cards } = await writeFakeReply({ brand, cardCount: 3 })

    expect(cards.map((card) => card.spareHooks.length)).toEqual([2, 2, 2])
  })

  it('suggests ideas in at least six formats', async () => {
    const { ideas } = await writeFakeReply({ brand, ideaCount: 12 })

    expect(new Set(ideas.map((idea) => idea.format)).size).toBeGreaterThanOrEqual(6)
  })

  it.for(['Give me ideas', 'Ideas for January'])(
    'writes 12 different scripts for the ideas of "%s"',
    async (prompt) => {
      const { ideas } = await writeFakeReply({
        brand,
        ideaCount: 12,
        messages: [buildUserMessage(prompt)],
      })

      const replies = await Promise.all(
        ideas.map((idea) => writeFakeReply({ brand, topics: [idea] })),
      )

      expect(new Set(replies.map(({ cards }) => cards[0].script)).size).toBe(12)
    },
  )
})

describe('fakeCardWriter', () => {
  it.for([1, 3])('writes a new card after a reply with cardCount %i', async (cardCount) => {
    const { cards } = await writeFakeReply({ cardCount })
    const messages = [{ role: 'assistant', text: 'Here you are.', cards }, buildUserMessage()]

    const reply = await writeFakeReply({ messages })

    expect(cards).not.toContainEqual(reply.cards[0])
  })

  it('suggests other ideas than those in the chat', async () => {
    const titles = (await writeFakeReply({ ideaCount: 12 })).ideas.map((idea) => idea.title)
    const messages = [{ role: 'assistant', text: 'Some ideas.', titles }, buildUserMessage()]

    const { ideas } = await writeFakeReply({ ideaCount: 12, messages })

    expect(ideas.filter((idea) => !titles.includes(idea.title))).toHaveLength(12)
  })

  it.for([
    ['Ideas for my next videos', 'Winter static, solved'],
    ['Ideas for January', 'Three things to know about January'],
    ['curly hair', 'Three things to know about curly hair'],
  ])('starts the ideas of "%s" with "%s"', async ([prompt, expected]) => {
    const { ideas } = await writeFakeReply({ ideaCount: 12, messages: [buildUserMessage(prompt)] })

    expect(ideas[0].title).toBe(expected)
  })

  it('writes a card for each unknown topic of one format', async () => {
    const topics = ['a', 'b', 'c'].map((letter) => ({ title: letter.repeat(120), format: '' }))

    expect((await writeFakeReply({ topics })).cards).toHaveLength(3)
  })

  it('asks a question for a prompt of two characters', async () => {
    const reply = await writeFakeReply({ messages: [buildUserMessage('Hi')] })

    expect(reply).toEqual({ reply: expect.stringMatching(/\?$/), cards: [] })
  })

  it.for([
    ['Shorter', 'Use low heat. Keep it still.', 'Use low heat.'],
    ['Shorter', 'One.\n\nTwo.\n\nThree.', 'One.\n\nThree.'],
    ['Simpler words', 'Rinse it, and dry it immediately.', 'Rinse it. And dry it at once.'],
  ])('follows "%s" for the script %j', async ([instruction, script, expected]) => {
    const card = await reviseCard(buildCard({ script }), instruction)

    expect(card).toMatchObject({ script: expected, hook: buildCard().hook })
  })

  it('changes the hook and keeps the script for "Stronger hook"', async () => {
    const card = await reviseCard(buildCard(), 'Stronger hook')

    expect(card.hook).not.toBe(buildCard().hook)
    expect(card.script).toBe(buildCard().script)
  })

  it('writes the script of an attached idea', async () => {
    const card = await reviseCard(buildIdeaCard('Winter static, solved'), 'Write this card')

    expect(card).toMatchObject({
      title: 'Winter static, solved',
      script: expect.stringContaining('static'),
    })
  })
})
