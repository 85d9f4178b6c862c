import { act, screen, within } from '@testing-library/react-native'

import { getCards } from '@/store/state/cardStore'
import { advanceTime, navigateTo, pressButton, renderApp, user } from '@test/renderApp'
import {
  TELEPROMPTER_CARD as card,
  getScript,
  playFor,
  renderTeleprompter,
  runScriptAction,
} from '@test/teleprompterActions'

import { AUTO_HIDE_DELAY_MS } from './useAutoHide'

const mockReleaseWakeLock = jest.fn()

jest.mock('expo-keep-awake', () => ({
  useKeepAwake: () => jest.requireActual('react').useEffect(() => mockReleaseWakeLock, []),
}))

async function tickSteps(stepCount: number) {
  for (const step of card.steps.slice(0, stepCount)) {
    await user.press(screen.getByRole('checkbox', { name: step.text }))
  }
}

describe('acceptance check 8: teleprompter checklist', () => {
  it('does not offer Mark as shot while a step is unticked', async () => {
    await renderTeleprompter()
    await pressButton('Steps, 0 of 3 done')

    await tickSteps(2)

    expect(screen.queryByRole('button', { name: 'Mark as shot' })).not.toBeOnTheScreen()
  })

  it.each([
    ['Mark as shot', 'shot'],
    ['Not yet', 'scripted'],
  ])('after the last step, "%s" leaves the card %s', async (buttonName, expectedStatus) => {
    await renderTeleprompter()
    await pressButton('Steps, 0 of 3 done')
    await tickSteps(3)

    await pressButton(buttonName)

    expect(getCards().get(card.id)?.status).toBe(expectedStatus)
  })

  it('offers Undo after Mark as shot', async () => {
    await renderTeleprompter()
    await pressButton('Steps, 0 of 3 done')
    await tickSteps(3)
    await pressButton('Mark as shot')

    await pressButton('Undo')

    expect(getCards().get(card.id)?.status).toBe('scripted')
  })
})

describe('acceptance check 10: offline teleprompter', () => {
  it('plays without a connection', async () => {
    const { network } = await renderTeleprompter()
    act(() => network.store.setState({ isOnline: false }))

    await playFor(3000)

    expect(screen.getByText('0:05 left')).toBeOnTheScreen()
  })
})

describe('script', () => {
  it('shows the hook once when the script repeats it', async () => {
    await renderTeleprompter({ hook: 'Stop scrolling.', script: 'Stop scrolling. Rinse cool.' })

    expect(within(getScript()).getAllByText('Stop scrolling.')).toHaveLength(1)
  })

  it('mirrors the script', async () => {
    await renderTeleprompter()

    await user.press(screen.getByRole('switch', { name: 'Mirror' }))

    expect(screen.getByTestId('script-mirror')).toHaveStyle({ transform: [{ scaleX: -1 }] })
  })

  it('moves by a sentence for a screen reader', async () => {
    await renderTeleprompter()

    await runScriptAction('nextSentence')

    expect(screen.getByText('0:04 left')).toBeOnTheScreen()
  })
})

describe('playback', () => {
  it('is still playing just before the speaking time', async () => {
    await renderTeleprompter()

    await playFor(7800)

    expect(screen.queryByRole('heading', { name: 'End of script' })).not.toBeOnTheScreen()
  })

  it('ends after the speaking time', async () => {
    await renderTeleprompter()

    await playFor(8100)

    expect(screen.getByRole('heading', { name: 'End of script' })).toBeOnTheScreen()
  })

  it('plays from the top after Restart', async () => {
    await renderTeleprompter()
    await playFor(8100)

    await pressButton('Restart')
    await advanceTime(50)
    await advanceTime(1000)

    expect(screen.getByText('0:07 left')).toBeOnTheScreen()
  })

  it('pauses when the script is activated', async () => {
    await renderTeleprompter()
    await playFor(1000)

    await runScriptAction('activate')
    await advanceTime(3000)

    expect(screen.getByText('0:07 left')).toBeOnTheScreen()
  })

  it('pauses when the app goes to the background', async () => {
    const { lifecycle } = await renderTeleprompter()
    await playFor(1000)

    await act(async () => lifecycle.simulateForeground())

    expect(screen.getByRole('button', { name: 'Play' })).toBeOnTheScreen()
  })

  it('lets touches through the controls once they have faded', async () => {
    await renderTeleprompter()

    await playFor(AUTO_HIDE_DELAY_MS)

    expect(screen.getByTestId('playback-panel')).toHaveStyle({ pointerEvents: 'none' })
  })

  it('lets the display sleep when another screen covers the Teleprompter', async () => {
    await renderTeleprompter()
    mockReleaseWakeLock.mockClear()

    await navigateTo('Privacy')

    expect(mockReleaseWakeLock).toHaveBeenCalledTimes(1)
  })
})

describe('countdown', () => {
  it('starts the scroll when it ends', async () => {
    await renderTeleprompter({}, { countdownSec: 3 })

    await playFor(3000)
    await advanceTime(1000)

    expect(screen.getByText('0:07 left')).toBeOnTheScreen()
  })

  it('can be cancelled', async () => {
    await renderTeleprompter({}, { countdownSec: 3 })
    await playFor(1000)

    await pressButton('Cancel countdown')
    await advanceTime(5000)

    expect(screen.getByRole('button', { name: 'Play' })).toBeOnTheScreen()
  })

  it('is skipped when playback resumes within the script', async () => {
    await renderTeleprompter({}, { countdownSec: 3 })
    await runScriptAction('nextSentence')

    await playFor(1000)

    expect(screen.getByText('0:03 left')).toBeOnTheScreen()
  })
})

describe('a card without a script', () => {
  it('offers Mark as shot after its last step', async () => {
    await renderTeleprompter({ script: '' })

    await tickSteps(3)

    expect(screen.getByRole('button', { name: 'Mark as shot' })).toBeOnTheScreen()
  })

  it('opens the editor from Write script', async () => {
    await renderTeleprompter({ script: '[Wave]' })

    await pressButton('Write script')

    expect(await screen.findByLabelText('Title')).toHaveDisplayValue(card.title)
  })
})

describe('a deleted card', () => {
  it('says that the card was deleted', async () => {
    await renderApp()

    await navigateTo('Teleprompter', { cardId: card.id })

    expect(screen.getByRole('heading', { name: 'This card was deleted' })).toBeOnTheScreen()
  })
})
