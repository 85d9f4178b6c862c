import { useState, type ReactElement } from 'react'
import { StyleSheet } from 'react-native'

import { Screen, ScreenScrollView, StackHeader } from '@/components/layout'
import { ListItem } from '@/components/ui'
import { ExportBackupItem, RestoreBackupItem } from '@/features/backup'
import { TermsSheet } from '@/features/paywall'
import type { RootScreenProps } from '@/navigation/routes'
import { getAppVersion } from '@/services/appConfig'
import { spacing } from '@/theme'

import { AccountSection } from './AccountSection'
import { DeleteAllDataItem } from './DeleteAllDataItem'
import { PreferencesSection } from './PreferencesSection'
import { SettingsSection } from './SettingsSection'
import { SubscriptionCard } from './SubscriptionCard'

export function SettingsScreen({ navigation }: RootScreenProps<'Settings'>): ReactElement {
  const [areTermsVisible, setAreTermsVisible] = useState(false)

  return (
    <Screen>
      <StackHeader title="Settings" />
      <ScreenScrollView contentContainerStyle={styles.content}>
        <SubscriptionCard />
        <PreferencesSection />
        <SettingsSection
          title="Your data"
          footer="Your cards live only on this phone. Export them before you change phones. Takes aren’t included: they’re in Photos."
        >
          <ExportBackupItem />
          <RestoreBackupItem />
          <DeleteAllDataItem />
        </SettingsSection>
        <AccountSection />
        <SettingsSection title="About">
          <ListItem
            title="What leaves your phone"
            chevron
            onPress={() => navigation.navigate('Privacy')}
          />
          <ListItem title="Terms of use" chevron onPress={() => setAreTermsVisible(true)} />
          <ListItem title="Version" value={getAppVersion()} />
        </SettingsSection>
      </ScreenScrollView>
      {areTermsVisible && <TermsSheet onClose={() => setAreTermsVisible(false)} />}
    </Screen>
  )
}

const styles = StyleSheet.create({
  content: { gap: spacing.sm },
})
