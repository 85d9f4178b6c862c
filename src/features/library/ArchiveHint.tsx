import type { ReactElement } from 'react'
import { StyleSheet } from 'react-native'

import { Banner } from '@/components/ui'
import { formatNumber } from '@/domain/text'
import { spacing } from '@/theme'

interface ArchiveHintProps {
  matchCount: number
  onShow: () => void
}

/** Says that a search also matches archived cards, which the list leaves out. */
export function ArchiveHint({ matchCount, onShow }: ArchiveHintProps): ReactElement {
  return (
    <Banner
      icon="archive"
      message={`${formatNumber(matchCount)} more in your archive`}
      action={{ label: 'Show', onPress: onShow }}
      style={styles.banner}
    />
  )
}

const styles = StyleSheet.create({
  banner: { marginHorizontal: spacing.gutter, marginBottom: spacing.xs },
})
