import { CARD_LIMITS } from '@/domain/cards/card'
import { EDITOR_LIMITS } from '@/domain/cards/editing'
import { buildCard, buildCollections, buildMessage, buildSteps } from '@test/factories'

import { parseRecords } from './parseRecords'

const validCard = buildCard()

describe('parseRecords', () => {
  it.each([
    ['a script of 3 MB', { script: 'a'.repeat(3_000_000) }],
    ['100,000 steps', { steps: Array(100_000).fill(validCard.steps[0]) }],
    ['3 MB of text in short steps', { steps: buildSteps(Array(100).fill('早'.repeat(10_000))) }],
  ])('skips a card with %s as too large', (_description, fields) => {
    const cards = [validCard, buildCard({ ...fields, title: 'Box dye' })]

    expect(parseRecords(buildCollections({ cards }))).toEqual({
      collections: buildCollections({ cards: [validCard] }),
      skippedRecords: [
        { collectionName: 'cards', index: 1, title: 'Box dye', cause: { code: 'tooLarge' } },
      ],
    })
  })

  it.each([
    ['status', 'filmed'],
    ['scheduledAt', '9999-12-31T23:59:59-05:00'],
    ['postAt', '+275760-09-13T00:00:00.000Z'],
    ['reminderOffsetMin', Number.MAX_SAFE_INTEGER],
  ])('skips a card whose %s is %s', (fieldName, value) => {
    const { skippedRecords } = parseRecords(
      buildCollections({ cards: [buildCard({ [fieldName]: value })] }),
    )

    expect(skippedRecords).toMatchObject([{ cause: { code: 'invalid', fieldName } }])
  })

  it('skips a message whose successor would have an invalid timestamp', () => {
    const messages = [buildMessage({ createdAt: '9999-12-31T23:59:59.999Z' })]

    expect(parseRecords(buildCollections({ messages })).collections.messages).toEqual([])
  })

  it('skips a value that is not a record, without a title', () => {
    const { skippedRecords } = parseRecords({ ...buildCollections(), cards: [null] })

    expect(skippedRecords).toEqual([
      { collectionName: 'cards', index: 0, title: null, cause: { code: 'invalid' } },
    ])
  })

  it('shortens the title of a skipped card', () => {
    const cards = [buildCard({ title: '🎬'.repeat(1_000_000) })]

    expect(parseRecords(buildCollections({ cards })).skippedRecords[0].title).toBe('🎬'.repeat(60))
  })

  // An emoji has the most code units, and JSON escapes a control character to the most bytes.
  it.each(['🎬', '\u0001'])(
    'accepts the largest card of %j that the editor allows',
    (character) => {
      const text = character.repeat(EDITOR_LIMITS.fieldLength)
      const card = buildCard({
        title: text,
        hook: text,
        spareHooks: [text, text, text],
        script: text,
        caption: text,
        notes: text,
        steps: buildSteps(
          Array(EDITOR_LIMITS.stepCount).fill(character.repeat(EDITOR_LIMITS.stepLength)),
        ),
        hashtags: Array(CARD_LIMITS.hashtagCount).fill(
          character.repeat(EDITOR_LIMITS.hashtagLength),
        ),
      })

      expect(parseRecords(buildCollections({ cards: [card] })).skippedRecords).toEqual([])
    },
  )
})
