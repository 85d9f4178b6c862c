import type { VideoCard } from '@/domain/cards/card'
import type { RootStackParamList } from '@/navigation/routes'

/** Returns the route params that open `card`, in a Shoot all run when `laterCards` follow it. */
export function getShootParams(
  card: VideoCard,
  laterCards: readonly VideoCard[] = [],
): RootStackParamList['Teleprompter' | 'Camera'] {
  return {
    cardId: card.id,
    batchCardIds: laterCards.length > 0 ? [card, ...laterCards].map(({ id }) => id) : undefined,
  }
}
