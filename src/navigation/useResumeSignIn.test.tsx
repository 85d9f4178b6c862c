import { screen } from '@testing-library/react-native'

import { enterLoginCode, renderChat, submitEmail, submitPrompt } from '@test/chatActions'
import { restartApp } from '@test/renderApp'

async function renderCodeStep() {
  const services = await renderChat({ account: null })
  await submitPrompt('About red hair')
  await submitEmail()
  await screen.findByLabelText('6-digit code')
  return services
}

describe('the code step', () => {
  it('reopens after a restart', async () => {
    await restartApp(await renderCodeStep())

    expect(await screen.findByLabelText('6-digit code')).toBeOnTheScreen()
  })

  it('returns to the prompt after a restart', async () => {
    await restartApp(await renderCodeStep())

    await enterLoginCode()

    expect(await screen.findByLabelText('Message')).toHaveDisplayValue('About red hair')
  })

  it('does not reopen after a restart once the code has expired', async () => {
    const services = await renderCodeStep()
    jest.setSystemTime(Date.now() + 600_000)

    await restartApp(services)

    expect(screen.getByRole('tab', { name: 'Home' })).toBeSelected()
  })
})
