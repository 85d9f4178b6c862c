import { fireEvent, screen } from '@testing-library/react-native'

import type { StoredData } from '@/store/storage/readStoredData'

import { buildAccount } from './factories'
import { LOGIN_CODE } from './fakes/apiServer'
import { advanceTime, openTab, pressButton, renderApp } from './renderApp'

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

export async function submitEmail(email = 'luna@example.com') {
  fireEvent.changeText(await screen.findByLabelText('Email'), email)
  await pressButton('Send code')
}

export async function enterLoginCode(code = LOGIN_CODE) {
  fireEvent.changeText(await screen.findByLabelText('6-digit code'), code)
  await advanceTime(0)
}
