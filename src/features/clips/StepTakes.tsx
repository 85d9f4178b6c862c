import { useState, type ReactElement } from 'react'
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native'

import { getStepTakes } from '@/domain/clips/takes'
import { spacing } from '@/theme'

import { TakeSheet } from './TakeSheet'
import { TakeThumbnail } from './TakeThumbnail'
import { useTakes } from './useTakes'

interface StepTakesProps {
  cardId: string
  /** `null` is the whole video. */
  stepId: string | null
  style?: StyleProp<ViewStyle>
}

/** The thumbnails of one step's takes. A tap plays the take in a sheet. */
export function StepTakes({ cardId, stepId, style }: StepTakesProps): ReactElement | null {
  const cardTakes = useTakes(cardId)
  const [openClipId, setOpenClipId] = useState<string | null>(null)
  const takes = getStepTakes(cardTakes, stepId)
  const openTake = takes.find(({ clip }) => clip.id === openClipId)

  if (takes.length === 0) return null
  return (
    <View style={[styles.takes, style]}>
      {takes.map((take) => (
        <TakeThumbnail key={take.clip.id} take={take} onPress={() => setOpenClipId(take.clip.id)} />
      ))}
      {openTake && (
        <TakeSheet
          take={openTake}
          isOnlyTake={cardTakes.length === 1}
          onClose={() => setOpenClipId(null)}
        />
      )}
    </View>
  )
}

const styles = StyleSheet.create({
  takes: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
})
