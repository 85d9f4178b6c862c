import { useNavigation } from '@react-navigation/native'
import { useState, type ReactElement } from 'react'

import { Button, ListGroup, ListItem, ProBadge, Sheet } from '@/components/ui'
import type { VideoCard } from '@/domain/cards/card'
import { formatCount } from '@/domain/text'
import { getShootParams, useCameraAccess } from '@/features/shoot'

/** Starts a shoot of `cards`, in their order. */
export function ShootAllButton({ cards }: { cards: readonly VideoCard[] }): ReactElement | null {
  const navigation = useNavigation()
  const { isCameraLocked, openCamera } = useCameraAccess()
  const [isSheetVisible, setIsSheetVisible] = useState(false)
  const [firstCard, ...laterCards] = cards

  if (firstCard === undefined) return null
  const params = getShootParams(firstCard, laterCards)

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
        label={laterCards.length > 0 ? 'Shoot all' : 'Shoot'}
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
