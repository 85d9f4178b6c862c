import type { ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'

import { Button, IconButton } from '@/components/ui'
import { isUnshot, type VideoCard } from '@/domain/cards/card'
import { useClipCounts } from '@/hooks/useClipCounts'

import type { ShootBatch } from './useShootBatch'

interface BatchButtonsProps {
  batch: ShootBatch
  card: VideoCard
}

/** Moves through a Shoot all run, with Skip video until the card is filmed and Next video after. */
export function BatchButtons({ batch, card }: BatchButtonsProps): ReactElement {
  const clipCounts = useClipCounts()
  const isFilmed = !isUnshot(card) || clipCounts.has(card.id)

  return (
    <View style={styles.buttons}>
      {batch.openPrevious && (
        <IconButton
          icon="skip-back"
          label="Previous video"
          variant="plain"
          color="accent"
          onPress={batch.openPrevious}
        />
      )}
      <Button
        label={isFilmed ? batch.nextLabel : 'Skip video'}
        variant="plain"
        size="small"
        onPress={batch.openNext}
      />
    </View>
  )
}

const styles = StyleSheet.create({
  buttons: { flexDirection: 'row', alignItems: 'center' },
})
