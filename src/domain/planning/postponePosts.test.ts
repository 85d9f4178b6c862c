import type { VideoCard } from '@/domain/cards/card'
import { buildBrand, buildCard, toTimestamp } from '@test/factories'

import { postponePosts } from './postponePosts'

const BRAND = buildBrand({ postingSchedule: { weekdays: [1, 3, 5], hours: 18, minutes: 0 } })
const THURSDAY_SHOOT_TIME = new Date('2027-01-14T10:00')

function buildPosts(...localTimes: string[]) {
  return localTimes.map((localTime) => buildCard({ postAt: toTimestamp(localTime) }))
}

function getNewTimes(cards: VideoCard[], { brand = BRAND, allCards = cards } = {}) {
  const posts = postponePosts(cards, THURSDAY_SHOOT_TIME, { brands: [brand], allCards })
  return posts.map((post) => new Date(post.postAt))
}

describe('postponePosts', () => {
  it('changes nothing when every post is after the shoot', () => {
    expect(getNewTimes(buildPosts('2027-01-14T18:00', '2027-01-15T18:00'))).toEqual([])
  })

  it('moves a passed post and the one that it displaces, but not a later one', () => {
    const cards = buildPosts('2027-01-13T18:00', '2027-01-15T18:00', '2027-01-25T18:00')

    expect(getNewTimes(cards)).toEqual([new Date('2027-01-15T18:00'), new Date('2027-01-18T18:00')])
  })

  it('keeps the time of day', () => {
    expect(getNewTimes(buildPosts('2027-01-13T07:30'))).toEqual([new Date('2027-01-15T07:30')])
  })

  it('skips a day on which the brand posts another card', () => {
    const cards = buildPosts('2027-01-13T18:00')
    const allCards = [...cards, ...buildPosts('2027-01-15T09:00')]

    expect(getNewTimes(cards, { allCards })).toEqual([new Date('2027-01-18T18:00')])
  })

  it('uses the posts’ own weekdays for a brand without a posting schedule', () => {
    expect(getNewTimes(buildPosts('2027-01-12T18:00'), { brand: buildBrand() })).toEqual([
      new Date('2027-01-19T18:00'),
    ])
  })
})
