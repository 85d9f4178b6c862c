import type { ReactElement, ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'

import { Button, SectionTitle } from '@/components/ui'
import { spacing } from '@/theme'

interface HomeSectionProps {
  title: string
  /** Adds a "See all" button. */
  onSeeAll?: () => void
  children: ReactNode
}

export function HomeSection({ title, onSeeAll, children }: HomeSectionProps): ReactElement {
  const seeAllButton = onSeeAll && (
    <Button
      label="See all"
      aria-label={`See all: ${title}`}
      variant="plain"
      size="small"
      onPress={onSeeAll}
    />
  )

  return (
    <View>
      <SectionTitle variant="headline" title={title} trailing={seeAllButton} />
      <View style={styles.rows}>{children}</View>
    </View>
  )
}

const styles = StyleSheet.create({
  rows: { gap: spacing.sm },
})
