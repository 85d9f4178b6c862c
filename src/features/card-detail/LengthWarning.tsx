import type { ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'

import { CharacterCounter } from '@/components/ui'
import { CARD_LIMITS } from '@/domain/cards/card'
import { countCharacters } from '@/domain/text'
import { spacing } from '@/theme'

import { useCardSelector } from './CardContext'

/** A counter that appears once `field` is longer than its entry in `CARD_LIMITS`. */
export function LengthWarning({ field }: { field: 'script' | 'caption' }): ReactElement | null {
  const limit = CARD_LIMITS[field]
  const excess = useCardSelector((card) => Math.max(0, countCharacters(card[field]) - limit))

  if (excess === 0) return null
  return (
    <View style={styles.warning}>
      <CharacterCounter count={limit + excess} limit={limit} />
    </View>
  )
}

const styles = StyleSheet.create({
  warning: { paddingHorizontal: spacing.lg, paddingBottom: spacing.md },
})
