import { screen } from '@testing-library/react-native'
import { NavigationBar } from 'expo-navigation-bar'

import { buildCard, buildPreferences } from '@test/factories'
import { navigateTo, renderApp } from '@test/renderApp'

function getIconStyle() {
  return screen.UNSAFE_getAllByType(NavigationBar).at(-1).props.style
}

describe('the icons of the Android navigation bar', () => {
  it.each([
    ['light', 'dark'],
    ['dark', 'light'],
  ])('in the %s appearance are %s', async (appearance, expectedStyle) => {
    await renderApp({ preferences: buildPreferences({ appearance }) })

    expect(getIconStyle()).toBe(expectedStyle)
  })

  it('are light over the Teleprompter in the light appearance', async () => {
    const card = buildCard()
    await renderApp({ cards: [card], preferences: buildPreferences({ appearance: 'light' }) })

    await navigateTo('Teleprompter', { cardId: card.id })

    expect(getIconStyle()).toBe('light')
  })
})
