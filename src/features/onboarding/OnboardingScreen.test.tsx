import { fireEvent, screen } from '@testing-library/react-native'
import { getLocales } from 'expo-localization'
import { Dimensions } from 'react-native'

import { launchApp, openTab, pressButton, restartApp, user } from '@test/renderApp'

function swipeToPage(pageIndex: number) {
  const contentOffset = { x: pageIndex * Dimensions.get('window').width, y: 0 }
  fireEvent.scroll(screen.getByLabelText('Introduction'), { nativeEvent: { contentOffset } })
}

describe('acceptance check 1: empty start', () => {
  it('opens the Brand editor after the last panel', async () => {
    await launchApp()

    swipeToPage(2)
    await pressButton('Create my brand')

    expect(await screen.findByRole('heading', { name: 'Your brand' })).toBeOnTheScreen()
  })

  it('shows an empty Library after the first brand is saved', async () => {
    await launchApp()
    await pressButton('Skip')
    await user.paste(await screen.findByLabelText('Name'), 'Studio Luna')
    await user.paste(screen.getByLabelText('What you do'), 'A colour studio.')

    await pressButton('Save brand')
    await openTab('Library')

    expect(await screen.findByText('No cards yet — ask the chat for ideas')).toBeOnTheScreen()
  })
})

describe('OnboardingScreen', () => {
  it('exposes only the current panel to screen readers', async () => {
    await launchApp()

    swipeToPage(1)

    expect(screen.getByRole('heading')).toHaveTextContent('Shoot once, post all month')
  })

  it('is not shown after Skip and a restart', async () => {
    const services = await launchApp()
    await pressButton('Skip')

    await restartApp(services)

    expect(await screen.findByRole('heading', { name: 'Your brand' })).toBeOnTheScreen()
  })

  it('defaults the output language to the device language', async () => {
    await launchApp()
    const [locale] = getLocales()
    jest.mocked(getLocales).mockReturnValueOnce([{ ...locale, languageCode: 'it' }])

    await pressButton('Skip')

    expect(await screen.findByRole('button', { name: 'Write cards in, Italian' })).toBeOnTheScreen()
  })
})
