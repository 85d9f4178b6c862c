import { act, render, screen, userEvent } from '@testing-library/react-native'
import type { ComponentProps, ReactElement } from 'react'
import { BackHandler, Platform } from 'react-native'
import { State } from 'react-native-gesture-handler'
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils'

import { darkColors, ThemeProvider } from '@/theme'

import { ActionSheet } from './ActionSheet'
import { Button } from './Button'
import { ConfirmSheet } from './ConfirmSheet'
import { OptionSheet } from './OptionSheet'
import { OverlayProvider } from './OverlayProvider'
import { Sheet } from './Sheet'
import { showToast } from './toastStore'

const onClose = jest.fn()
const sheetProps = { title: 'Export', onClose }

function renderWithOverlays(element: ReactElement) {
  render(element, { wrapper: OverlayProvider })
}

async function pressButton(name: string) {
  await userEvent.press(screen.getByRole('button', { name }))
}

async function dragSheet(event: { translationY: number; velocityY?: number; state?: State }) {
  await act(async () => {
    fireGestureHandler(getByGestureTestId('sheet-header'), [
      { state: State.BEGAN },
      { state: State.ACTIVE },
      { state: State.END, velocityY: 0, ...event },
    ])
    await jest.advanceTimersByTimeAsync(0)
  })
}

beforeEach(() => onClose.mockClear())

describe('Sheet', () => {
  it('hides the screen behind it from screen readers', () => {
    renderWithOverlays(
      <>
        <Button label="Record" />
        <Sheet {...sheetProps} />
      </>,
    )

    expect(screen.queryByRole('button', { name: 'Record' })).not.toBeOnTheScreen()
  })

  it('opens in the same render in which another sheet closes', () => {
    renderWithOverlays(<Sheet {...sheetProps} key="first" />)

    screen.rerender(<Sheet {...sheetProps} key="second" title="Schedule" />)

    expect(screen.getByRole('heading')).toHaveTextContent('Schedule')
  })

  it('hides an earlier sheet from screen readers', () => {
    renderWithOverlays(
      <>
        <Sheet {...sheetProps} />
        <Sheet {...sheetProps} title="Schedule" />
      </>,
    )

    expect(screen.getByRole('heading')).toHaveTextContent('Schedule')
  })

  it('uses the theme of its caller', () => {
    renderWithOverlays(
      <ThemeProvider colorScheme="dark">
        <Sheet {...sheetProps} />
      </ThemeProvider>,
    )

    expect(screen.getByRole('heading')).toHaveStyle({ color: darkColors.text })
  })

  it.each([
    ['a long drag', { translationY: 200 }],
    ['a short, fast drag', { translationY: 30, velocityY: 1200 }],
  ])('calls onClose after %s', async (_description, event) => {
    renderWithOverlays(<Sheet {...sheetProps} />)

    await dragSheet(event)

    expect(onClose).toHaveBeenCalledTimes(1)
  })

  it.each([
    ['a short drag', { translationY: 30 }],
    ['a long drag that ends upwards', { translationY: 150, velocityY: -1200 }],
    ['a drag that the system cancels', { translationY: 200, state: State.CANCELLED }],
  ])('stays open after %s', async (_description, event) => {
    renderWithOverlays(<Sheet {...sheetProps} />)

    await dragSheet(event)

    expect(onClose).not.toHaveBeenCalled()
  })

  it('calls onClose for the Android back button', () => {
    const platform = jest.replaceProperty(Platform, 'OS', 'android')
    const addEventListener = jest.spyOn(BackHandler, 'addEventListener')
    renderWithOverlays(<Sheet {...sheetProps} />)
    platform.restore()

    addEventListener.mock.lastCall?.[1]({ type: 'hardwareBackPress', timeStamp: 0 })

    expect(onClose).toHaveBeenCalledTimes(1)
  })
})

describe('ConfirmSheet', () => {
  function renderConfirmSheet(props: Partial<ComponentProps<typeof ConfirmSheet>>) {
    renderWithOverlays(
      <ConfirmSheet
        {...sheetProps}
        message="Are you sure?"
        confirmLabel="Delete"
        onConfirm={jest.fn()}
        {...props}
      />,
    )
  }

  it('disables the confirm button while loading', () => {
    renderConfirmSheet({ loading: true })

    expect(screen.getByRole('button', { name: 'Delete' })).toBeDisabled()
  })

  it('ignores Close while loading', async () => {
    renderConfirmSheet({ loading: true })

    await pressButton('Close')

    expect(onClose).not.toHaveBeenCalled()
  })

  it('shows the error as an alert', () => {
    renderConfirmSheet({ error: 'No connection' })

    expect(screen.getByRole('alert')).toHaveTextContent('No connection')
  })
})

describe('OptionSheet', () => {
  it('reports the pressed option', async () => {
    const onChange = jest.fn()
    const options = [15, 30].map((value) => ({ value, label: `${value} seconds` }))
    renderWithOverlays(
      <OptionSheet {...sheetProps} options={options} value={15} onChange={onChange} />,
    )

    await userEvent.press(screen.getByRole('radio', { checked: false }))

    expect(onChange).toHaveBeenCalledWith(30)
  })

  it('closes when an option is pressed', async () => {
    const onChange = jest.fn()
    const options = [15, 30].map((value) => ({ value, label: `${value} seconds` }))
    renderWithOverlays(
      <OptionSheet {...sheetProps} options={options} value={15} onChange={onChange} />,
    )

    await userEvent.press(screen.getByRole('radio', { checked: false }))

    expect(onClose).toHaveBeenCalledTimes(1)
  })
})

describe('ActionSheet', () => {
  it('calls onClose before the action', async () => {
    const calls: string[] = []
    const actions = [{ label: 'Duplicate', onPress: () => calls.push('onPress') }]
    renderWithOverlays(
      <ActionSheet {...sheetProps} actions={actions} onClose={() => calls.push('onClose')} />,
    )

    await pressButton('Duplicate')

    expect(calls).toEqual(['onClose', 'onPress'])
  })
})

describe('showToast', () => {
  const action = { label: 'Undo', onPress: jest.fn() }

  beforeEach(() => {
    action.onPress.mockClear()
    renderWithOverlays(<Sheet {...sheetProps} />)
    act(() => showToast({ message: 'Card deleted', action }))
  })

  it('shows the message while a sheet is open', () => {
    expect(screen.getByRole('alert')).toHaveTextContent('Card deleted')
  })

  it('runs the action and hides the toast', async () => {
    await pressButton('Undo')

    expect(action.onPress).toHaveBeenCalledTimes(1)
    expect(screen.queryByRole('alert')).not.toBeOnTheScreen()
  })

  it('hides a toast with an action after 5 s', () => {
    act(() => jest.advanceTimersByTime(5000))

    expect(screen.queryByRole('alert')).not.toBeOnTheScreen()
  })

  it('is not hidden early by the timers of toasts that it replaced', () => {
    act(() => {
      showToast({ message: 'Saved' })
      showToast({ message: 'Copied' })
    })
    act(() => showToast({ message: '2 cards deleted', action }))

    act(() => jest.advanceTimersByTime(4999))

    expect(screen.getByRole('alert')).toHaveTextContent('2 cards deleted')
  })
})
