import type { VideoCard } from '@/domain/cards/card'
import { formatAbsoluteDateTime } from '@/services/locale'
import { buildCard, buildSteps } from '@test/factories'

import { buildCardHtml } from './buildCardHtml'

const MARKUP = '<img/src=x>&amp;'
const ESCAPED_MARKUP = '&lt;img/src=x&gt;&amp;amp;'

function buildHtml(overrides: Partial<VideoCard>, brandName = 'Studio Luna') {
  return buildCardHtml({ card: buildCard(overrides), brandName, formatAbsoluteDateTime })
}

describe('buildCardHtml', () => {
  it.each<Partial<VideoCard>>([
    { title: MARKUP },
    { hook: MARKUP },
    { steps: [{ id: 'step', text: MARKUP, done: false, order: 0 }] },
    { script: MARKUP },
    { script: `[${MARKUP}]` },
    { script: `{${MARKUP}}` },
    { caption: MARKUP },
    { hashtags: [`#${MARKUP}`] },
  ])('escapes the markup in %j', (overrides) => {
    const html = buildHtml(overrides)

    expect(html).toContain(ESCAPED_MARKUP)
    expect(html).not.toContain('<img')
  })

  it('escapes the markup in the brand name', () => {
    expect(buildHtml({}, MARKUP)).toContain(ESCAPED_MARKUP)
  })

  it.each(['hook', 'script', 'caption'])('highlights a blank in the %s', (field) => {
    expect(buildHtml({ [field]: 'Only {price} today.' })).toContain('<mark>{price}</mark>')
  })

  it('ticks only the completed steps', () => {
    const html = buildHtml({ steps: buildSteps(['The tap', 'The ends'], 1) })

    expect(html.match(/<li class="done".*?<\/li>/g)).toEqual([expect.stringContaining('The tap')])
  })

  it('omits the headings of blank sections', () => {
    const html = buildHtml({ hook: '', steps: buildSteps([' ']), caption: '\n', hashtags: [] })

    expect(html.match(/<h2>.*?<\/h2>/g)).toEqual(['<h2>Script</h2>'])
  })

  it('converts the bullets of Word in a stored card', () => {
    expect(buildHtml({ caption: '\uF0B7 Rinse' })).toContain('• Rinse')
  })

  it('states the shoot date', () => {
    const html = buildHtml({ scheduledAt: '2027-01-10T15:30:00.000Z' })

    expect(html).toContain('Sunday 10 January 2027, 16:30')
  })

  it('references no external resource', () => {
    expect(buildHtml({})).not.toMatch(/src=|href=|url\(|@import/)
  })
})
