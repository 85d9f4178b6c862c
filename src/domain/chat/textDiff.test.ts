import fc from 'fast-check'

import { diffText, mergeNearbyEdits, type DiffPart } from './textDiff'

function joinWithout(parts: DiffPart[], type: DiffPart['type']) {
  return parts.flatMap((part) => (part.type === type ? [] : part.text)).join('')
}

describe('mergeNearbyEdits', () => {
  it('joins two edits around a short common word', () => {
    const parts = mergeNearbyEdits(diffText('Then wash the roots.', 'Then rinse the ends.'))

    expect(parts).toEqual([
      { type: 'unchanged', text: 'Then ' },
      { type: 'removed', text: 'wash the roots' },
      { type: 'added', text: 'rinse the ends' },
      { type: 'unchanged', text: '.' },
    ])
  })

  it('preserves both texts', () => {
    const text = fc.string({
      unit: fc.constantFrom('hair ', 'the ', 'conditioning treatment', '. ', '\n', '髪', '🎬'),
    })

    fc.assert(
      fc.property(text, text, (oldText, newText) => {
        const parts = mergeNearbyEdits(diffText(oldText, newText))

        expect([joinWithout(parts, 'added'), joinWithout(parts, 'removed')]).toEqual([
          oldText,
          newText,
        ])
      }),
    )
  })
})

describe('diffText', () => {
  it.each([
    ['Cyrillic by word', 'тёплая вода', 'холодная вода', 'холодная'],
    ['Chinese by character', '用热水洗头', '用冷水洗头', '冷'],
  ])('compares %s', (_description, oldText, newText, expectedText) => {
    const addedParts = diffText(oldText, newText).filter(({ type }) => type === 'added')

    expect(addedParts).toEqual([{ type: 'added', text: expectedText }])
  })
})
