import { useNavigation } from '@react-navigation/native'
import { useState, type ReactElement } from 'react'

import { Button, ListGroup, ListItem, ProBadge, Sheet } from '@/components/ui'
import type { VideoCard } from '@/domain/cards/card'
import { formatCount } from '@/domain/text'
import { useCameraAccess } from '@/features/shoot'

/** Starts a shoot of `cards`, in their order. */
export function ShootAllButton({ cards }: { cards: readonly VideoCard[] }): ReactElement | null {
  const navigation = useNavigation()
  const { isCameraLocked, openCamera } = useCameraAccess()
  const [isSheetVisible, setIsSheetVisible] = useState(false)
  const [firstCard] = cards

  if (firstCard === undefined) return null
  const isBatch = cards.length > 1
  const params = {
    cardId: firstCard.id,
    batchCardIds: isBatch ? cards.map((card) => card.id) : undefined,
  }

  function selectTeleprompter(): void {
    setIsSheetVisible(false)
    navigation.navigate('Teleprompter', params)
  }

  function selectCamera(): void {
    setIsSheetVisible(false)
    openCamera(params)
  }

  return (
    <>
      <Button
        label={isBatch ? 'Shoot all' : 'Shoot'}
        size="small"
        onPress={() => setIsSheetVisible(true)}
      />
      {isSheetVisible && (
        <Sheet
          title={`Shoot ${formatCount(cards.length, 'video')}`}
          onClose={() => setIsSheetVisible(false)}
        >
          <ListGroup>
            <ListItem
              title="Teleprompter"
              subtitle="Read here and film on another camera"
              icon="align-left"
              iconColor="blue"
              chevron
              onPress={selectTeleprompter}
            />
            <ListItem
              title="Camera"
              subtitle="Record while you read"
              icon="video"
              iconColor="rose"
              trailing={isCameraLocked && <ProBadge />}
              chevron
              onPress={selectCamera}
            />
          </ListGroup>
        </Sheet>
      )}
    </>
  )
}
