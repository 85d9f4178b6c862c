import type { ReactElement } from 'react'
import { StyleSheet } from 'react-native'

import { Surface, Text } from '@/components/ui'
import { spacing } from '@/theme'

import { SaveRetryBanner } from './SaveRetryBanner'
import { StepTakes } from './StepTakes'
import { useTakes } from './useTakes'

/** A card's takes that belong to no step, and Retry for any of its takes that is unsaved. */
export function WholeVideoTakes({ cardId }: { cardId: string }): ReactElement {
  const takes = useTakes(cardId)

  return (
    <>
      {takes.some(({ stepId }) => stepId === null) && (
        <Surface style={styles.block}>
          <Text role="heading" variant="subheadMedium">
            Whole video
          </Text>
          <StepTakes cardId={cardId} stepId={null} style={styles.block} />
        </Surface>
      )}
      <SaveRetryBanner clips={takes.map(({ clip }) => clip)} style={styles.block} />
    </>
  )
}

const styles = StyleSheet.create({
  block: { marginTop: spacing.sm },
})
