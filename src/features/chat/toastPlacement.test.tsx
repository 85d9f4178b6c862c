import { act, fireEvent, screen } from '@testing-library/react-native'
import { View } from 'react-native'

import { showToast } from '@/components/ui'
import { spacing } from '@/theme'
import { openTab, renderApp } from '@test/renderApp'

const SCREEN_HEIGHT = 844
const KEYBOARD_HEIGHT = 300
const FOOTER_SIZE = { width: 390, height: 220 }

/** Lays out the Chat's footer above the keyboard, as happens when the input gains a line. */
function layOutFooterAboveKeyboard() {
  const { width, height } = FOOTER_SIZE
  const top = SCREEN_HEIGHT - KEYBOARD_HEIGHT - height
  View.prototype.measure.mockImplementationOnce((onSuccess) =>
    onSuccess(0, 0, width, SCREEN_HEIGHT),
  )
  View.prototype.measureLayout.mockImplementationOnce((_root, onSuccess) =>
    onSuccess(0, top, width, height),
  )
  fireEvent(screen.getByTestId('toast-anchor'), 'layout', { nativeEvent: { layout: FOOTER_SIZE } })
}

describe('a toast in the Chat', () => {
  it('is directly above a footer that was resized while the keyboard was open', async () => {
    await renderApp()
    await openTab('Chat')
    layOutFooterAboveKeyboard()

    await act(async () => showToast({ message: 'Saved' }))

    expect(screen.getByTestId('toast-container')).toHaveStyle({
      bottom: FOOTER_SIZE.height + spacing.sm,
    })
  })
})
