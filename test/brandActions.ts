import { screen } from '@testing-library/react-native'

import { user } from './renderApp'

export async function fillField(label: string, text: string) {
  await user.paste(await screen.findByLabelText(label), text)
}

export function findBrandSwitcher(brandName: string) {
  return screen.findByRole('button', { name: `${brandName}, switch brand` })
}
