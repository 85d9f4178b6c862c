import { isSameDay } from 'date-fns/isSameDay'

import { brandSchema } from '@/domain/brands/brand'
import { CARD_STATUSES, cardSchema } from '@/domain/cards/card'
import { messageSchema } from '@/domain/chat/message'
import { clipSchema } from '@/domain/clips/clip'
import { findTemplate } from '@/domain/templates'
import { createSampleData } from '@dev/sampleData'

import { NOW } from './clock'
import { BRAND_ID } from './factories'

describe('createSampleData', () => {
  const { brands, cards, clips, messages } = createSampleData(NOW)

  it('returns records that pass the storage schemas', () => {
    expect(brandSchema.array().parse(brands)).toEqual(brands)
    expect(cardSchema.array().parse(cards)).toEqual(cards)
    expect(clipSchema.array().parse(clips)).toEqual(clips)
    expect(messageSchema.array().parse(messages)).toEqual(messages)
  })

  it('gives each record a unique id', () => {
    const ids = [...brands, ...cards, ...clips, ...messages].map((record) => record.id)

    expect(new Set(ids).size).toBe(ids.length)
  })

  it('gives the first brand the id that the factories use', () => {
    expect(brands[0]?.id).toBe(BRAND_ID)
  })

  it('includes a card in every status', () => {
    expect(new Set(cards.map((card) => card.status))).toEqual(new Set(CARD_STATUSES))
  })

  it('references only existing templates', () => {
    expect(cards.filter(({ templateId }) => templateId && !findTemplate(templateId))).toEqual([])
  })

  it('gives an idea the title of the card that has its id', () => {
    const ideas = messages.flatMap((message) => message.ideas ?? [])
    const ideaCards = cards.filter((card) => ideas.some(({ id }) => id === card.id))

    expect(ideaCards).not.toHaveLength(0)
    for (const { id, title } of ideaCards) {
      expect(ideas).toContainEqual(expect.objectContaining({ id, title }))
    }
  })

  it('posts each scheduled card on a posting day of its brand', () => {
    const plannedCards = cards.filter(({ status, postAt }) => status === 'scheduled' && postAt)

    for (const { brandId, postAt } of plannedCards) {
      const { postingSchedule } = brands.find(({ id }) => id === brandId)
      expect(postingSchedule.weekdays).toContain(new Date(postAt).getDay())
    }
  })

  it.each(['00:05', '16:30', '23:50'])('schedules a shoot later on the same day at %s', (time) => {
    const now = new Date(`2027-01-09T${time}`)

    const upcomingCards = createSampleData(now).cards.filter(
      ({ scheduledAt }) =>
        scheduledAt && isSameDay(scheduledAt, now) && new Date(scheduledAt) > now,
    )

    expect(upcomingCards).toHaveLength(1)
  })
})
