import { getSectorTemplates } from '@/domain/templates'
import { buildCard, buildPreview, buildReply } from '@test/factories'

import { listCardCreations, rankTemplates } from './cardCreations'

const templateIds = [...getSectorTemplates('hairdresser'), ...getSectorTemplates('coach')].map(
  ({ id }) => id,
)
const [firstTemplateId, secondTemplateId] = templateIds

describe('listCardCreations', () => {
  it('includes a generated card that was never saved', () => {
    expect(listCardCreations([], [buildReply()])).toMatchObject([{ source: 'ai' }])
  })

  it('lists a saved card once, at the time of its generation', () => {
    const card = buildCard({ createdAt: '2027-01-04T09:00:00.000Z' })
    const reply = buildReply({
      cards: [buildPreview({ id: card.id })],
      createdAt: '2026-12-20T09:00:00.000Z',
    })

    expect(listCardCreations([card], [reply])).toMatchObject([{ createdAt: reply.createdAt }])
  })
})

describe('rankTemplates', () => {
  it('puts the most used template first', () => {
    const cards = [firstTemplateId, secondTemplateId, secondTemplateId].map((templateId) =>
      buildCard({ templateId }),
    )

    expect(rankTemplates(cards)).toMatchObject([
      { template: { id: secondTemplateId }, count: 2 },
      { template: { id: firstTemplateId }, count: 1 },
    ])
  })

  it('returns at most five templates', () => {
    const cards = templateIds.map((templateId) => buildCard({ templateId }))

    expect(rankTemplates(cards)).toHaveLength(5)
  })

  it.each([
    ['a duplicate', buildCard({ source: 'duplicate', templateId: firstTemplateId })],
    ['a card without a template', buildCard({ templateId: null })],
    ['a card with an unknown template', buildCard({ templateId: 'removed-template' })],
  ])('ignores %s', (_description, card) => {
    expect(rankTemplates([card])).toEqual([])
  })
})
