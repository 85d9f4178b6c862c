import { fireEvent, screen } from '@testing-library/react-native'

import { getCards } from '@/store/state/cardStore'
import { usePreferencesStore } from '@/store/state/preferencesStore'
import { advanceTime, navigateTo, pressButton, pressRadio, restartApp } from '@test/renderApp'
import {
  TELEPROMPTER_CARD as card,
  renderTeleprompter,
  runScriptAction,
} from '@test/teleprompterActions'

async function setSpeed(speed: number) {
  fireEvent(screen.getByLabelText('Speed'), 'valueChange', speed)
  await advanceTime(50)
}

describe('speed', () => {
  async function fitToThirtySeconds() {
    await pressButton('Timing')
    await pressRadio('0:30')
    await pressButton('Close')
  }

  it('keeps the position and updates the time left', async () => {
    await renderTeleprompter()
    await runScriptAction('nextSentence')

    await setSpeed(3)

    expect(screen.getByText('0:05 left')).toBeOnTheScreen()
  })

  it('is stored', async () => {
    const services = await renderTeleprompter()
    await setSpeed(10)

    await restartApp(services)
    await navigateTo('Teleprompter', { cardId: card.id })

    expect(screen.getByText('225 wpm')).toBeOnTheScreen()
  })

  it('fits the script to a time without changing the stored level', async () => {
    await renderTeleprompter()

    await fitToThirtySeconds()

    expect(screen.getByText('0:30 left')).toBeOnTheScreen()
    expect(usePreferencesStore.getState().teleprompter.speed).toBe(5)
  })

  it('steps Fit to time by one second', async () => {
    await renderTeleprompter()
    await pressButton('Timing')

    await pressButton('Longer')

    expect(getCards().get(card.id)?.fitDurationSec).toBe(9)
  })

  it('keeps Fit to time after a restart', async () => {
    const services = await renderTeleprompter()
    await fitToThirtySeconds()

    await restartApp(services)
    await navigateTo('Teleprompter', { cardId: card.id })

    expect(screen.getByText('0:30 left')).toBeOnTheScreen()
  })

  it('ends Fit to time when the slider moves', async () => {
    await renderTeleprompter()
    await fitToThirtySeconds()

    await setSpeed(3)

    expect(screen.getByText('0:10 left')).toBeOnTheScreen()
  })
})
