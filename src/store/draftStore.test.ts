import { act, renderHook } from '@testing-library/react-native'

import { BRAND_ID } from '@test/factories'

import { getDraft, resetDraft, setDraftText, updateDraft, useDraftField } from './draftStore'

it('does not render a subscriber of another field on a keystroke', () => {
  const onRender = jest.fn()
  renderHook(() => onRender(useDraftField(BRAND_ID, 'cardCount')))

  act(() => setDraftText(BRAND_ID, 'A'))

  expect(onRender).toHaveBeenCalledTimes(1)
})

it('keeps the video length on reset', () => {
  updateDraft(BRAND_ID, { text: 'About red hair', cardCount: 3, targetDurationSec: 60 })

  resetDraft(BRAND_ID)

  expect(getDraft(BRAND_ID)).toMatchObject({ text: '', cardCount: 1, targetDurationSec: 60 })
})
