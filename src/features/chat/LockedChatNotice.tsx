import type { ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'

import { Button, IconTile, Surface, Text } from '@/components/ui'
import { useAccess } from '@/hooks/useAccess'
import { useBrands } from '@/hooks/useBrands'
import { updatePreferences } from '@/store/state/preferencesStore'
import { spacing } from '@/theme'

/** Replaces the input of an extra brand on the free plan. */
export function LockedChatNotice(): ReactElement | null {
  const { openPaywall } = useAccess()
  const [oldestBrand] = useBrands()

  if (!oldestBrand) return null
  return (
    <Surface style={styles.notice}>
      <View style={styles.titleRow}>
        <IconTile icon="lock" color="violet" />
        <Text role="heading" variant="headline" style={styles.title}>
          AI is locked for this brand
        </Text>
      </View>
      <Text variant="subhead" color="textSecondary">
        {`The free plan writes for your first brand, ${oldestBrand.name}. You can still read this chat and use its cards.`}
      </Text>
      <View style={styles.actions}>
        <Button
          label="Get Pro"
          size="small"
          onPress={() => openPaywall('brandGeneration')}
          style={styles.action}
        />
        <Button
          label="Use first brand"
          variant="secondary"
          size="small"
          onPress={() => updatePreferences({ activeBrandId: oldestBrand.id })}
          style={styles.action}
        />
      </View>
    </Surface>
  )
}

const styles = StyleSheet.create({
  notice: { gap: 10 },
  titleRow: { flexDirection: 'row', alignItems: 'center', gap: 10 },
  title: { flex: 1 },
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  action: { flexGrow: 1 },
})
