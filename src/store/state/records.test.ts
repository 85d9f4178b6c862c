import { createStore } from 'zustand/vanilla'

import { indexById, listRecords, putRecords, removeRecords } from './records'

const firstRecord = { id: 'a', value: 1 }
const secondRecord = { id: 'b', value: 2 }

function createRecordStore() {
  return createStore(() => indexById([firstRecord, secondRecord]))
}

describe('putRecords', () => {
  it('replaces the record with the same id', () => {
    const store = createRecordStore()

    putRecords(store, [{ id: 'a', value: 3 }])

    expect(listRecords(store)).toEqual([{ id: 'a', value: 3 }, secondRecord])
  })

  it('does not mutate the previous state', () => {
    const store = createRecordStore()

    putRecords(store, [{ id: 'c', value: 3 }])

    expect(store.getInitialState().has('c')).toBe(false)
  })

  it('keeps the state object for an empty list', () => {
    const store = createRecordStore()

    putRecords(store, [])

    expect(store.getState()).toBe(store.getInitialState())
  })
})

describe('removeRecords', () => {
  it('removes only the matching records', () => {
    const store = createRecordStore()

    removeRecords(store, ({ id }) => id === 'a')

    expect(listRecords(store)).toEqual([secondRecord])
  })

  it('returns the removed records', () => {
    expect(removeRecords(createRecordStore(), ({ id }) => id === 'a')).toEqual([firstRecord])
  })

  it('keeps the state object when no record matches', () => {
    const store = createRecordStore()

    removeRecords(store, () => false)

    expect(store.getState()).toBe(store.getInitialState())
  })
})
