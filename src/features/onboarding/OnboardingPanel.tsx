import type { ReactElement } from 'react'
import { ScrollView, StyleSheet, View } from 'react-native'

import { Text } from '@/components/ui'
import { spacing, useIsNarrowWindow } from '@/theme'

import { IllustrationFrame } from './IllustrationFrame'

export interface PanelContent {
  title: string
  message: string
  illustration: ReactElement
}

interface OnboardingPanelProps extends PanelContent {
  width: number
  isCurrent: boolean
}

/** One page of the onboarding. It scrolls when large text makes it taller than the screen. */
export function OnboardingPanel({
  title,
  message,
  illustration,
  width,
  isCurrent,
}: OnboardingPanelProps): ReactElement {
  const isNarrow = useIsNarrowWindow()

  return (
    <View aria-hidden={!isCurrent} style={[styles.panel, { width }]}>
      <ScrollView alwaysBounceVertical={false} contentContainerStyle={styles.content}>
        <IllustrationFrame>{illustration}</IllustrationFrame>
        <View style={styles.texts}>
          <Text role="heading" variant={isNarrow ? 'title' : 'largeTitle'} align="center">
            {title}
          </Text>
          <Text variant={isNarrow ? 'subhead' : 'body'} color="textSecondary" align="center">
            {message}
          </Text>
        </View>
      </ScrollView>
    </View>
  )
}

const styles = StyleSheet.create({
  panel: { height: '100%' },
  content: { flexGrow: 1 },
  texts: { gap: spacing.md, paddingHorizontal: spacing.xxl },
})
