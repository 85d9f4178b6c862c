import { fireEvent, screen } from '@testing-library/react-native'

import { getSectorTemplates } from '@/domain/templates'
import type { StoredData } from '@/store/storage/readStoredData'

import { buildAccount } from './factories'
import { LOGIN_CODE } from './fakes/apiServer'
import type { FakeServices } from './fakes/services'
import { advanceTime, navigateTo, openTab, pressButton, pressRadio, renderApp } from './renderApp'

/** Renders the app on the Chat tab, signed in unless `data.account` is `null`. */
export async function renderChat(data: Partial<StoredData> = {}) {
  const services = await renderApp({ account: buildAccount(), ...data })
  await openTab('Chat')
  return services
}

export function typePrompt(text: string) {
  fireEvent.changeText(screen.getByLabelText('Message'), text)
}

export async function submitPrompt(text = 'A video about fringes') {
  typePrompt(text)
  await pressButton('Send')
}

export async function selectTemplate({ proOnly }: { proOnly: boolean }) {
  const template = getSectorTemplates('hairdresser').find((item) => item.proOnly === proOnly)
  await navigateTo('Tabs', { screen: 'Chat', params: { templateId: template?.id } })
  return template
}

export async function selectThreeCards() {
  await pressButton(/^1 card/)
  await pressRadio(/^3 cards/)
}

export function findPaywall() {
  return screen.findByRole('heading', { name: 'Hookline Pro' })
}

export function getGenerateRequests(api: FakeServices['api']) {
  return api.generateCards.mock.calls.map(([request]) => request)
}

export async function submitEmail(email = 'luna@example.com') {
  fireEvent.changeText(await screen.findByLabelText('Email'), email)
  await pressButton('Send code')
}

export async function enterLoginCode(code = LOGIN_CODE) {
  fireEvent.changeText(await screen.findByLabelText('6-digit code'), code)
  await advanceTime(0)
}
