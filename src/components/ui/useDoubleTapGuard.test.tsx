import { act, fireEvent, render, screen, userEvent } from '@testing-library/react-native'

import { createTapPosition, doubleTap, startTouch, tap } from '@test/touch'

import { Touchable } from './Touchable'
import { DOUBLE_TAP_INTERVAL_MS } from './useDoubleTapGuard'

const onPress = jest.fn()

function getControl(name: string) {
  return screen.getByLabelText(name)
}

beforeEach(() => {
  onPress.mockClear()
  render(
    <>
      <Touchable aria-label="First" onPress={onPress} />
      <Touchable aria-label="Second" onPress={onPress} />
      <Touchable aria-label="Stepper" repeatable onPress={onPress} />
      <Touchable aria-label="Checkbox" role="checkbox" onPress={onPress} />
    </>,
  )
})

describe('a double tap', () => {
  it.each(['First', 'Second', 'Stepper', 'Checkbox'])(
    'on a button acts once when the second tap reaches %s',
    async (name) => {
      await doubleTap(getControl('First'), () => getControl(name))

      expect(onPress).toHaveBeenCalledTimes(1)
    },
  )

  it.each(['Stepper', 'Checkbox'])('on a %s acts twice', async (name) => {
    await doubleTap(getControl(name))

    expect(onPress).toHaveBeenCalledTimes(2)
  })
})

describe('two presses both act', () => {
  it('on adjacent controls', async () => {
    const position = createTapPosition()

    await tap(getControl('First'), position)
    await tap(getControl('Second'), { ...position, pageX: position.pageX + 44 })

    expect(onPress).toHaveBeenCalledTimes(2)
  })

  it('at one position after DOUBLE_TAP_INTERVAL_MS', async () => {
    const position = createTapPosition()

    await tap(getControl('First'), position)
    await act(() => jest.advanceTimersByTimeAsync(DOUBLE_TAP_INTERVAL_MS))
    await tap(getControl('First'), position)

    expect(onPress).toHaveBeenCalledTimes(2)
  })

  it('without a touch, as from TalkBack', async () => {
    await userEvent.press(getControl('First'))
    await userEvent.press(getControl('First'))

    expect(onPress).toHaveBeenCalledTimes(2)
  })
})

describe('a press without a touch', () => {
  it('acts on a control whose last touch was cancelled by a scroll', async () => {
    const position = createTapPosition()
    startTouch(getControl('First'), position)
    await act(() => jest.advanceTimersByTimeAsync(DOUBLE_TAP_INTERVAL_MS))
    await tap(getControl('Second'), position)
    onPress.mockClear()

    fireEvent.press(getControl('First'))

    expect(onPress).toHaveBeenCalledTimes(1)
  })
})
