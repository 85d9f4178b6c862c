import { buildCard, buildClip, buildSteps } from '@test/factories'

import { countClipsByCard, formatFilmingProgress, isPartlyFilmed } from './filmingProgress'

const card = buildCard({ status: 'shot', steps: buildSteps(['Wide', 'Close', 'Hands'], 1) })
const clipCounts = countClipsByCard([buildClip(card.id), buildClip(card.id)])

describe('countClipsByCard', () => {
  it('counts the takes of each card', () => {
    expect(clipCounts).toEqual(new Map([[card.id, 2]]))
  })
})

describe('isPartlyFilmed', () => {
  it('is true for a shot card with takes and an unticked step', () => {
    expect(isPartlyFilmed(card, clipCounts)).toBe(true)
  })

  it('is false for a card that was marked as shot without a take', () => {
    expect(isPartlyFilmed(card, new Map())).toBe(false)
  })

  it('is false when only a blank step is unticked', () => {
    expect(isPartlyFilmed({ ...card, steps: buildSteps(['Wide', ' '], 1) }, clipCounts)).toBe(false)
  })

  it.each(['scripted', 'published', 'archived'] as const)('is false when %s', (status) => {
    expect(isPartlyFilmed({ ...card, status }, clipCounts)).toBe(false)
  })
})

describe('formatFilmingProgress', () => {
  it('counts the ticked steps among those with text', () => {
    const steps = buildSteps(['Wide', 'Close', '', 'Hands', 'Logo'], 1)

    expect(formatFilmingProgress({ ...card, steps })).toBe('1 of 4 steps filmed')
  })
})
