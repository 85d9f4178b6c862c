import { fireEvent, screen } from '@testing-library/react-native'

import type { VideoCard } from '@/domain/cards/card'
import type { TeleprompterPrefs } from '@/domain/preferences'

import { buildCard, buildScript, buildTeleprompterPreferences } from './factories'
import { advanceTime, navigateTo, pressButton, renderApp } from './renderApp'

/** Twenty words, which take eight seconds at the default speed. */
export const TELEPROMPTER_CARD = buildCard({ hook: '', script: buildScript(2) })

// Reanimated unregisters an unmounted frame callback on a timer, and starts no other until then.
afterEach(() => jest.advanceTimersByTimeAsync(0))

export async function renderTeleprompter(
  cardFields: Partial<VideoCard> = {},
  teleprompter: Partial<TeleprompterPrefs> = {},
) {
  const services = await renderApp({
    cards: [{ ...TELEPROMPTER_CARD, ...cardFields }],
    preferences: buildTeleprompterPreferences(teleprompter),
  })
  await navigateTo('Teleprompter', { cardId: TELEPROMPTER_CARD.id })
  return services
}

export function getScript() {
  return screen.getByRole('region', { name: 'Script' })
}

export async function runScriptAction(actionName: string) {
  fireEvent(getScript(), 'accessibilityAction', { nativeEvent: { actionName } })
  await advanceTime(50)
}

export async function playFor(durationMs: number) {
  await pressButton('Play')
  await advanceTime(durationMs)
}
