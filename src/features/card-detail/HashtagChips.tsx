import type { ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'

import { Chip } from '@/components/ui'
import { spacing } from '@/theme'

interface HashtagChipsProps {
  hashtags: string[]
  onRemove: (hashtag: string) => void
}

export function HashtagChips({ hashtags, onRemove }: HashtagChipsProps): ReactElement {
  return (
    <View style={styles.chips}>
      {hashtags.map((hashtag, index) => (
        <Chip
          key={index}
          label={hashtag}
          aria-label={`Remove ${hashtag}`}
          trailingIcon="x"
          onPress={() => onRemove(hashtag)}
        />
      ))}
    </View>
  )
}

const styles = StyleSheet.create({
  chips: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: spacing.sm,
    paddingHorizontal: spacing.lg,
  },
})
