import { useState, type ReactElement, type ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'
import { SafeAreaInsetsContext, useSafeAreaInsets } from 'react-native-safe-area-context'

import { Banner } from '@/components/ui'
import { RECOVERED_BRAND_NAME } from '@/domain/brands/recoveredBrand'
import { formatCount } from '@/domain/text'
import {
  IncompleteRestoreBanner,
  PickerResultSheet,
  useBackupPicker,
  useIsRestoring,
} from '@/features/backup'
import { flushWrites } from '@/store/storage/persistence'
import { KEY_PREFIXES, STORAGE_KEYS } from '@/store/storage/storageKeys'
import { useStorageStatusStore } from '@/store/storage/storageStatusStore'
import { contentColumn, spacing, useTheme } from '@/theme'

/** Reports the most urgent storage problem in a banner that moves every screen down. */
export function StorageBannerLayout({ children }: { children: ReactNode }): ReactElement {
  const { colors } = useTheme()
  const insets = useSafeAreaInsets()
  const hasWriteError = useStorageStatusStore((state) => state.hasWriteError)
  const incompleteRestore = useStorageStatusStore((state) => state.incompleteRestores[0])
  const unreadableKeys = useStorageStatusStore((state) => state.unreadableKeys)
  const isRestoring = useIsRestoring()
  const picker = useBackupPicker()
  const [isReadErrorDismissed, setIsReadErrorDismissed] = useState(false)

  function renderBanner(): ReactElement | null {
    if (hasWriteError) {
      return (
        <Banner
          tone="danger"
          title="Your latest changes aren’t saved yet"
          message="Keep Hookline open and free some space on your phone."
          action={{ label: 'Retry', onPress: () => void flushWrites() }}
        />
      )
    }
    if (incompleteRestore && !isRestoring) {
      return <IncompleteRestoreBanner restore={incompleteRestore} onRestore={picker.pickFile} />
    }
    if (unreadableKeys.length === 0 || isReadErrorDismissed) return null
    return (
      <Banner
        tone="warning"
        title={`${formatCount(unreadableKeys.length, 'saved item')} couldn’t be opened`}
        message={formatReadErrorMessage(unreadableKeys)}
        onDismiss={() => setIsReadErrorDismissed(true)}
      />
    )
  }

  const banner = renderBanner()

  return (
    <View style={[styles.layout, { backgroundColor: colors.background }]}>
      {banner && <View style={[styles.bannerArea, { marginTop: insets.top }]}>{banner}</View>}
      <PickerResultSheet picker={picker} />
      <SafeAreaInsetsContext value={banner ? { ...insets, top: 0 } : insets}>
        {children}
      </SafeAreaInsetsContext>
    </View>
  )
}

function formatReadErrorMessage(unreadableKeys: readonly string[]): string {
  if (unreadableKeys.some((key) => key.startsWith(KEY_PREFIXES.brands))) {
    return `A brand’s details are missing, so its cards are under “${RECOVERED_BRAND_NAME}”. Edit that brand, or restore a backup.`
  }
  if (unreadableKeys.includes(STORAGE_KEYS.preferences)) {
    return 'Your preferences are back to their defaults. Set them again, or restore a backup.'
  }
  return 'Nothing was deleted, and everything else is here.'
}

const styles = StyleSheet.create({
  layout: { flex: 1 },
  bannerArea: { ...contentColumn, paddingHorizontal: spacing.gutter, paddingVertical: spacing.sm },
})
