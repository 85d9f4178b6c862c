import type { ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'

import { Text } from '@/components/ui'
import { getCardTitle, type VideoCard } from '@/domain/cards/card'
import { spacing, useIsLargeText } from '@/theme'

import { CardThumbnail } from './CardThumbnail'

interface CompactCardContentProps {
  card: VideoCard
  detail: string
}

/** A card's small thumbnail, title and one detail. It fills the free width of a row. */
export function CompactCardContent({ card, detail }: CompactCardContentProps): ReactElement {
  const titleLineCount = useIsLargeText() ? 3 : 1

  return (
    <View style={styles.row}>
      <CardThumbnail card={card} size="small" />
      <View style={styles.texts}>
        <Text variant="subheadStrong" numberOfLines={titleLineCount}>
          {getCardTitle(card)}
        </Text>
        {detail !== '' && (
          <Text variant="footnote" color="textSecondary">
            {detail}
          </Text>
        )}
      </View>
    </View>
  )
}

const styles = StyleSheet.create({
  row: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: spacing.md, paddingVertical: 7 },
  texts: { flex: 1 },
})
