import { useState, type ReactElement, type ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'
import { SafeAreaInsetsContext, useSafeAreaInsets } from 'react-native-safe-area-context'

import { Banner } from '@/components/ui'
import { formatCount } from '@/domain/text'
import { flushWrites } from '@/store/storage/persistence'
import { useStorageStatusStore } from '@/store/storage/storageStatusStore'
import { contentColumn, spacing, useTheme } from '@/theme'

/** Reports a failed write or unreadable records in a banner that moves every screen down. */
export function StorageBannerLayout({ children }: { children: ReactNode }): ReactElement {
  const { colors } = useTheme()
  const insets = useSafeAreaInsets()
  const hasWriteError = useStorageStatusStore((state) => state.hasWriteError)
  const unreadableCount = useStorageStatusStore((state) => state.unreadableKeys.length)
  const [isReadErrorDismissed, setIsReadErrorDismissed] = useState(false)
  const hasBanner = hasWriteError || (unreadableCount > 0 && !isReadErrorDismissed)

  return (
    <View style={[styles.layout, { backgroundColor: colors.background }]}>
      {hasBanner && (
        <View style={[styles.bannerArea, { marginTop: insets.top }]}>
          {hasWriteError ? (
            <Banner
              tone="danger"
              title="Your latest changes aren’t saved yet"
              message="Keep Hookline open and free some space on your phone."
              action={{ label: 'Retry', onPress: () => void flushWrites() }}
            />
          ) : (
            <Banner
              tone="warning"
              title={`${formatCount(unreadableCount, 'saved item')} couldn’t be opened`}
              message="Nothing was deleted, and everything else is here."
              onDismiss={() => setIsReadErrorDismissed(true)}
            />
          )}
        </View>
      )}
      <SafeAreaInsetsContext value={hasBanner ? { ...insets, top: 0 } : insets}>
        {children}
      </SafeAreaInsetsContext>
    </View>
  )
}

const styles = StyleSheet.create({
  layout: { flex: 1 },
  bannerArea: { ...contentColumn, paddingHorizontal: spacing.gutter, paddingVertical: spacing.sm },
})
