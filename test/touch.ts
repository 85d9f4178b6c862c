import { act, fireEvent } from '@testing-library/react-native'
import type { ReactTestInstance } from 'react-test-renderer'

const TAP_INTERVAL_MS = 150

let positionCount = 0

/** Returns a position on the screen that is far from those of all earlier taps. */
export function createTapPosition() {
  positionCount += 1
  return { pageX: 0, pageY: positionCount * 1000 }
}

export function startTouch(element: ReactTestInstance, position: { pageX: number; pageY: number }) {
  const changedTouches = [{ ...position, timestamp: Date.now() }]
  fireEvent(element, 'pressIn', { nativeEvent: { changedTouches } })
}

/** Presses with a finger at `position`. The presses of `userEvent` carry no touch. */
export async function tap(element: ReactTestInstance, position = createTapPosition()) {
  startTouch(element, position)
  fireEvent.press(element)
  await act(() => jest.advanceTimersByTimeAsync(TAP_INTERVAL_MS))
}

/** Taps `element`, and at the same position whatever `getSecondTarget` says has moved there. */
export async function doubleTap(element: ReactTestInstance, getSecondTarget = () => element) {
  const position = createTapPosition()
  await tap(element, position)
  await tap(getSecondTarget(), position)
}
