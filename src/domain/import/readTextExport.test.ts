import type { VideoCard } from '@/domain/cards/card'
import { getCardTakes } from '@/domain/clips/takes'
import { buildContentPlanText, buildPlainText } from '@/domain/export/plainText'
import { buildCard, buildClip, buildScheduledCard, buildSteps } from '@test/factories'

import { parsePastedText } from './parsePastedText'

const formatDate = () => 'Sunday 10 January 2027, 10:00'

function buildDocument(card: VideoCard) {
  return { card, brandName: 'Studio Luna', formatAbsoluteDateTime: formatDate }
}

function getContent(card: VideoCard) {
  const { title, hook, script, caption, hashtags, notes } = card
  const steps = card.steps.map((step) => step.text)
  const spareHooks = card.spareHooks.length > 0 ? card.spareHooks : undefined
  return { title, hook, spareHooks, steps, script, caption, hashtags, notes }
}

const CARDS: Record<string, VideoCard> = {
  'every field': buildScheduledCard('2027-01-10T10:00', { notes: 'Music: piano\n\nBring foils' }),
  'spare hooks': buildCard({ spareHooks: ['Why does it fade?', 'Two causes:\n• Heat\n• Sun'] }),
  'no title': buildCard({ title: '' }),
  'only a script': buildCard({ title: '', hook: '', steps: [], caption: '', hashtags: [] }),
  'no speech': buildCard({ hook: '', script: '' }),
  'no speech, steps or date': buildCard({ hook: '', script: '', steps: [] }),
  'only a title': buildCard({ hook: '', steps: [], script: '', caption: '', hashtags: [] }),
  'ticked and numbered steps': buildCard({ steps: buildSteps(['1. Before', 'After'], 1) }),
  'labels and Markdown in its fields': buildCard({
    script: '[Show the faded ends]\n**Hook:** "Stop."\n\n---\n\nCTA: book',
    caption: 'Music: ours #salon #luna',
  }),
}

it.each(Object.entries(CARDS))('reads back the export of a card with %s', (_name, card) => {
  expect(parsePastedText(buildPlainText(buildDocument(card)))).toEqual([getContent(card)])
})

it('reads a repeated spare hook once', () => {
  const text = buildPlainText(buildDocument(buildCard({ spareHooks: ['Why?', 'Why?'] })))

  expect(parsePastedText(text)).toMatchObject([{ spareHooks: ['Why?'] }])
})

it('reads back an export that was saved with CRLF', () => {
  const card = buildCard()
  const text = `${buildPlainText(buildDocument(card))}\n`.replaceAll('\n', '\r\n')

  expect(parsePastedText(text)).toEqual([getContent(card)])
})

it('reads back an earlier export, whose brand has no label', () => {
  const card = buildCard()
  const text = buildPlainText(buildDocument(card)).replace('Brand: ', '')

  expect(parsePastedText(text)).toEqual([getContent(card)])
})

it('does not read the list of starred takes as content', () => {
  const card = buildCard()
  const takes = getCardTakes(card, [buildClip(card.id, { isStarred: true })])

  const text = buildPlainText({ ...buildDocument(card), takes })

  expect(parsePastedText(text)).toEqual([getContent(card)])
})

it('reads back a content plan', () => {
  const cards = Object.values(CARDS)
  const documents = cards.map(buildDocument)

  const text = buildContentPlanText({ documents, formatShortAbsoluteDateTime: formatDate })

  expect(parsePastedText(text)).toEqual(cards.map(getContent))
})

it('keeps the second line of another document that has the same headings', () => {
  const [card] = parsePastedText('Box dye\nFilm by the window\n\nHOOK\nStop.\n\nSCRIPT\nRinse.')

  expect(card?.notes).toBe('Film by the window')
})
