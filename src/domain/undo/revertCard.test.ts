import { scheduleCard } from '@/domain/cards/status'
import { removeStep, setStepText } from '@/domain/cards/steps'
import { buildCard, buildSteps } from '@test/factories'

import { revertCard } from './revertCard'

const before = buildCard({ steps: buildSteps(['A', 'B', 'C']), hashtags: ['#one', '#two'] })

describe('revertCard', () => {
  it('keeps a field that was edited again after the action', () => {
    const after = { ...before, hook: 'Rewritten hook', script: 'Rewritten script' }
    const current = { ...after, script: 'Typed since' }

    expect(revertCard({ before, after, current })).toEqual({ ...before, script: 'Typed since' })
  })

  it('restores a removed step beside one that was edited since', () => {
    const after = removeStep(before, before.steps[1].id)
    const current = setStepText(after, before.steps[2].id, 'Edited')

    expect(revertCard({ before, after, current }).steps).toMatchObject([
      { text: 'A', order: 0 },
      { text: 'B', order: 1 },
      { text: 'Edited', order: 2 },
    ])
  })

  it('restores a removed hashtag beside one that was added since', () => {
    const after = { ...before, hashtags: ['#two'] }
    const current = { ...after, hashtags: ['#two', '#three'] }

    expect(revertCard({ before, after, current }).hashtags).toEqual(['#one', '#two', '#three'])
  })

  it('does not duplicate a removed hashtag that was typed again', () => {
    const after = { ...before, hashtags: ['#two'] }
    const current = { ...after, hashtags: ['#two', '#One'] }

    expect(revertCard({ before, after, current }).hashtags).toEqual(['#two', '#One'])
  })

  it('keeps the status of a card whose date was changed since', () => {
    const after = scheduleCard(before, new Date('2027-01-11T10:00'), 60)
    const current = scheduleCard(after, new Date('2027-01-12T10:00'), 60)

    expect(revertCard({ before, after, current })).toEqual(current)
  })
})
