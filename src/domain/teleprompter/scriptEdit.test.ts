import { findBlockAfterEdit, findCaret } from './scriptEdit'

const FIELDS = { hook: 'Stop.', script: 'Wait  two days.\n\nRinse cool. Book now.\n' }

describe('findCaret', () => {
  it.each([
    [0.5, { field: 'hook', offset: 5 }],
    [2.5, { field: 'script', offset: FIELDS.script.indexOf(' Book') }],
    [4, { field: 'script', offset: FIELDS.script.trimEnd().length }],
  ])('returns the end of the sentence at position %d', (position, expectedCaret) => {
    expect(findCaret(FIELDS, position)).toEqual(expectedCaret)
  })

  it('points into a script that opens with its hook', () => {
    expect(findCaret({ hook: 'Stop.', script: 'Stop. Wait.' }, 0)).toEqual({
      field: 'script',
      offset: 5,
    })
  })
})

describe('findBlockAfterEdit', () => {
  it.each([
    ['it is corrected', 'Wait two days. Rinse cold. Book now.', 2],
    ['it and the one before are corrected', 'Wait a day. Rinse cold. Book now.', 2],
    ['a sentence is added before it', 'Hello. Wait two days. Rinse cool. Book now.', 3],
    ['a sentence is deleted before it', 'Rinse cool. Book now.', 1],
    ['it is split', 'Wait two days. Rinse. Keep it cool. Book now.', 2],
    ['it is deleted', 'Wait two days. Book now.', 2],
    ['it and the rest are deleted', 'Wait two days.', 1],
  ])('finds the sentence when %s', (_description, script, expectedIndex) => {
    expect(findBlockAfterEdit(FIELDS, { ...FIELDS, script }, 2.5)).toBe(expectedIndex)
  })
})
