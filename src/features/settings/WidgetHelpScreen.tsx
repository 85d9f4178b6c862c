import type { ReactElement } from 'react'
import { Platform, StyleSheet } from 'react-native'

import { Screen, ScreenScrollView, StackHeader, StickyFooter } from '@/components/layout'
import { Badge, Button, ListItem, Text } from '@/components/ui'
import { useAccess } from '@/hooks/useAccess'
import { spacing } from '@/theme'

import { SettingsSection } from './SettingsSection'
import { WidgetPreview } from './WidgetPreview'

const IOS_STEPS = [
  'Touch and hold an empty part of your home screen.',
  'Tap Edit, then Add Widget. On older iPhones, tap +.',
  'Search for Hookline, choose a size and tap Add Widget.',
]

const ANDROID_STEPS = [
  'Touch and hold an empty part of your home screen.',
  'Tap Widgets and find Hookline.',
  'Touch and hold a size, then drag it into place.',
]

export function WidgetHelpScreen(): ReactElement {
  const { isAllowed, openPaywall } = useAccess()
  const steps = Platform.OS === 'android' ? ANDROID_STEPS : IOS_STEPS

  return (
    <Screen>
      <StackHeader title="Widget" />
      <ScreenScrollView contentContainerStyle={styles.content}>
        <WidgetPreview />
        <Text variant="footnote" color="textSecondary" align="center">
          This is what your widget shows right now.
        </Text>
        <SettingsSection
          title="How to add it"
          footer="The widget moves on to your next shoot by itself. Tap it to open the card."
        >
          {steps.map((step, index) => (
            <ListItem
              key={step}
              title={step}
              leading={<Badge label={String(index + 1)} style={styles.stepNumber} />}
            />
          ))}
        </SettingsSection>
      </ScreenScrollView>
      {!isAllowed({ feature: 'widget' }) && (
        <StickyFooter>
          <Button label="Unlock with Pro" onPress={() => openPaywall('widget')} />
        </StickyFooter>
      )}
    </Screen>
  )
}

const styles = StyleSheet.create({
  content: { gap: spacing.sm },
  stepNumber: { justifyContent: 'center', minWidth: 30, minHeight: 30 },
})
