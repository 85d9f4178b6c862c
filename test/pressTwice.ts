import { act, fireEvent, screen } from '@testing-library/react-native'

/** Simulates a double tap whose second press arrives before the next render. */
export async function pressTwice(buttonName: string) {
  const button = screen.getByRole('button', { name: buttonName })
  await act(async () => {
    fireEvent.press(button)
    fireEvent.press(button)
  })
}
