import { randomUUID } from 'node:crypto'

import fc from 'fast-check'

import { buildBrand, buildCard, buildCollections, buildSteps } from '@test/factories'

import type { Collections } from './backup'
import { isRestorePlanEmpty, planRestore } from './planRestore'

const CARD_IDS = [1, 2, 3].map((number) => `00000000-0000-4000-8000-00000000010${number}`)

const timestamp = fc.constantFrom(...[4, 5, 6].map((day) => `2027-01-0${day}T09:00:00.000Z`))

/** Few variants make equal fields likely, and `name` makes each text belong to one field. */
function createTextArbitrary(name: string) {
  return fc.constantFrom('', `<${name} a>`, `<${name} b>`)
}

function createCardArbitrary(id: string) {
  const createText = (fieldName: string) => createTextArbitrary(`${id} ${fieldName}`)
  const createTexts = (fieldName: string) => fc.array(createText(fieldName), { maxLength: 2 })
  const fields = {
    title: createText('title'),
    hook: createText('hook'),
    spareHooks: createTexts('spareHooks'),
    steps: createTexts('steps').map((texts) => buildSteps(texts)),
    script: createText('script'),
    caption: createText('caption'),
    hashtags: createTexts('hashtags'),
    notes: createText('notes'),
  }
  // Most fields keep the factory's text, so that two versions often differ in only one.
  const edit = fc.oneof(
    ...Object.entries(fields).map(([name, text]) => fc.record({ [name]: text })),
  )
  const dates = fc.record({
    updatedAt: timestamp,
    textEditedAt: fc.option(timestamp, { nil: undefined }),
  })

  return fc
    .tuple(dates, fc.array(edit, { maxLength: 2 }))
    .map(([cardDates, edits]) => buildCard(Object.assign({ id }, cardDates, ...edits)))
}

const brand = fc
  .record({
    name: createTextArbitrary('name'),
    description: createTextArbitrary('description'),
    audience: createTextArbitrary('audience'),
    tone: createTextArbitrary('tone'),
    businessDetails: createTextArbitrary('businessDetails'),
    updatedAt: timestamp,
    textEditedAt: fc.option(timestamp, { nil: undefined }),
  })
  .map(buildBrand)

const cards = fc.tuple(...CARD_IDS.map(createCardArbitrary)).chain((all) => fc.subarray(all))
const collections = fc.record({ brands: fc.tuple(brand), cards }).map(buildCollections)

function createDefaultPlan(backup: Collections, local: Collections) {
  return planRestore(backup, local, { choices: new Map(), createId: randomUUID })
}

function keepLastById<T extends { id: string }>(records: T[]) {
  return [...new Map(records.map((record) => [record.id, record])).values()]
}

function applyDefaultRestore(backup: Collections, local: Collections) {
  const { changes, archivedCopies } = createDefaultPlan(backup, local)
  return buildCollections({
    brands: keepLastById([...local.brands, ...changes.brands]),
    cards: keepLastById([...local.cards, ...changes.cards, ...archivedCopies]),
  })
}

function listTexts(value: unknown) {
  return new Set(JSON.stringify(value).match(/<.*?>/g))
}

describe('a default restore', () => {
  it('keeps every text that either side had', () => {
    const property = fc.property(collections, collections, (backup, local) => {
      expect(listTexts(applyDefaultRestore(backup, local))).toEqual(listTexts([backup, local]))
    })

    fc.assert(property, { numRuns: 1000 })
  })

  it('leaves nothing for a second restore of the same backup', () => {
    const property = fc.property(collections, collections, (backup, local) => {
      const restored = applyDefaultRestore(backup, local)

      expect(isRestorePlanEmpty(createDefaultPlan(backup, restored))).toBe(true)
    })

    fc.assert(property, { numRuns: 1000 })
  })
})
