import { buildCard } from '@test/factories'
import { buildContentPlan } from '@test/factories/export'

import { buildContentPlanHtml } from './buildContentPlanHtml'

const MARKUP = '<img/src=x>'

describe('buildContentPlanHtml', () => {
  it('starts with a table that lists every card', () => {
    const cards = [buildCard({ title: 'Toner' }), buildCard({ title: 'Box dye' })]

    const html = buildContentPlanHtml(buildContentPlan(cards))

    expect(html).toMatch(/<table>.*Toner.*Box dye.*<\/table>.*Toner<\/h1>.*Box dye<\/h1>/s)
  })

  it('escapes the markup in titles, notes and the names of several brands', () => {
    const plan = buildContentPlan([buildCard({ title: MARKUP, notes: MARKUP })], MARKUP)
    const documents = [...plan.documents, ...buildContentPlan([buildCard()]).documents]

    expect(buildContentPlanHtml({ ...plan, documents })).not.toContain(MARKUP)
  })
})
