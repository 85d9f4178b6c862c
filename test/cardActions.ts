import { fireEvent, screen } from '@testing-library/react-native'

import type { VideoCard } from '@/domain/cards/card'
import type { StoredData } from '@/store/storage/readStoredData'

import { buildCard } from './factories'
import { advanceTime, navigateTo, renderApp } from './renderApp'

export const CARD_ID = '00000000-0000-4000-8000-0000000000c1'

/** Renders the app with Card detail open on a card that has `fields`. */
export async function renderCard(fields: Partial<VideoCard> = {}, data: Partial<StoredData> = {}) {
  const services = await renderApp({ cards: [buildCard({ id: CARD_ID, ...fields })], ...data })
  await navigateTo('CardDetail', { cardId: CARD_ID })
  return services
}

/** Unlike `user.paste`, this leaves the input focused. */
export async function changeText(label: string, text: string) {
  fireEvent.changeText(screen.getByLabelText(label), text)
  await advanceTime(0)
}
