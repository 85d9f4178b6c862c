import { useState, type ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'

import { Banner } from '@/components/ui'
import { formatCount } from '@/domain/text'
import { flushWrites } from '@/store/storage/persistence'
import { useStorageStatusStore } from '@/store/storage/storageStatusStore'
import { sizes, spacing } from '@/theme'

/** Reports a failed write or unreadable records over any screen, below its header. */
export function StorageBanner(): ReactElement {
  const insets = useSafeAreaInsets()
  const hasWriteError = useStorageStatusStore((state) => state.hasWriteError)
  const unreadableCount = useStorageStatusStore((state) => state.unreadableKeys.length)
  const [isReadErrorDismissed, setIsReadErrorDismissed] = useState(false)

  return (
    <View style={[styles.container, { top: insets.top + sizes.touchTarget + spacing.lg }]}>
      {hasWriteError && (
        <Banner
          tone="danger"
          title="Your latest changes are not saved yet"
          message="Keep Hookline open and free some space on your phone."
          action={{ label: 'Try again', onPress: () => void flushWrites() }}
        />
      )}
      {unreadableCount > 0 && !isReadErrorDismissed && (
        <Banner
          tone="warning"
          title={`${formatCount(unreadableCount, 'saved item')} could not be opened`}
          message="Nothing was deleted, and everything else is here."
          onDismiss={() => setIsReadErrorDismissed(true)}
        />
      )}
    </View>
  )
}

const styles = StyleSheet.create({
  container: {
    position: 'absolute',
    left: spacing.gutter,
    right: spacing.gutter,
    gap: spacing.sm,
    pointerEvents: 'box-none',
  },
})
