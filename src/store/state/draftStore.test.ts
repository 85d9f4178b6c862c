import { act, renderHook } from '@testing-library/react-native'

import { BRAND_ID } from '@test/factories'

import { getDraft, prefillDraft, setDraftText, useDraftField } from './draftStore'

describe('useDraftField', () => {
  it('does not render a subscriber of another field on a keystroke', () => {
    const onRender = jest.fn()
    renderHook(() => onRender(useDraftField(BRAND_ID, 'cardCount')))

    act(() => setDraftText(BRAND_ID, 'A'))

    expect(onRender).toHaveBeenCalledTimes(1)
  })
})

describe('setDraftText', () => {
  beforeEach(() => prefillDraft(BRAND_ID, { text: 'Show the result', templateId: 'before-after' }))

  it('keeps the template when the text is edited', () => {
    setDraftText(BRAND_ID, 'Show the colour')

    expect(getDraft(BRAND_ID).templateId).toBe('before-after')
  })

  it('removes the template when the text is empty', () => {
    setDraftText(BRAND_ID, '')

    expect(getDraft(BRAND_ID).templateId).toBeNull()
  })
})
