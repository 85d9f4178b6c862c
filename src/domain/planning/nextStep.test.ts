import { NOW } from '@test/clock'
import { buildCard } from '@test/factories'
import { buildScheduledCard } from '@test/planningFactories'

import { getNextStep } from './nextStep'

const upcomingCard = buildScheduledCard('2027-01-12T09:00')
const overdueCard = buildScheduledCard('2027-01-08T09:00')
const scriptedCard = buildCard()
const ideaCard = buildCard({ status: 'idea', script: '' })

describe('getNextStep', () => {
  it('prefers an upcoming card to an overdue one', () => {
    expect(getNextStep([overdueCard, upcomingCard], NOW)).toEqual({
      kind: 'shoot',
      card: upcomingCard,
    })
  })

  it('prefers an overdue card to an unscheduled one', () => {
    expect(getNextStep([scriptedCard, overdueCard], NOW)).toEqual({
      kind: 'shoot',
      card: overdueCard,
    })
  })

  it('prefers scheduling a script to writing one', () => {
    expect(getNextStep([ideaCard, scriptedCard], NOW)).toEqual({
      kind: 'schedule',
      card: scriptedCard,
    })
  })

  it('suggests writing when only ideas are left', () => {
    expect(getNextStep([ideaCard], NOW)).toEqual({ kind: 'write', card: ideaCard })
  })

  it('suggests more cards when every card is shot', () => {
    expect(getNextStep([buildCard({ status: 'shot' })], NOW)).toEqual({ kind: 'createMore' })
  })

  it('suggests a first card when there are none', () => {
    expect(getNextStep([], NOW)).toEqual({ kind: 'createFirst' })
  })
})
