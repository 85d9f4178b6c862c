import type { ReactElement, ReactNode } from 'react'
import { ScrollView, StyleSheet } from 'react-native'
import { useStore } from 'zustand'

import { Button, showToast, Text, type ChipOption } from '@/components/ui'
import type { Clip } from '@/domain/clips/clip'
import { updatePreferences } from '@/store/state/preferencesStore'
import { putCollections } from '@/store/use-cases/backup'
import { darkColors, spacing } from '@/theme'
import { failureModeStore, type FailureMode } from '@dev/devApiClient'
import type { FakeBillingService } from '@dev/fakes/billing'
import { createSampleData } from '@dev/sampleData'

import { BillingControls } from './BillingControls'
import { MenuChoice } from './MenuChoice'
import { setMenuOpen } from './menuStore'

const FAILURE_MODE_OPTIONS: ChipOption<FailureMode | null>[] = [
  { value: null, label: 'None' },
  { value: 'malformed_json', label: 'Malformed JSON' },
  { value: 'server_error', label: '5xx' },
  { value: 'timeout', label: 'Timeout' },
  { value: 'unauthorized', label: '401' },
  { value: 'quota_exhausted', label: '402' },
  { value: 'rate_limited', label: '429' },
]

interface DeveloperMenuProps {
  billing: FakeBillingService
  /** Controls for the fakes that only the browser preview has. */
  children?: ReactNode
  /** Gives a sample take a video, which only a fake file system can. */
  addSampleVideo?: (clip: Clip) => void
}

export function DeveloperMenu({
  billing,
  children,
  addSampleVideo,
}: DeveloperMenuProps): ReactElement {
  const { failureMode } = useStore(failureModeStore)

  return (
    <ScrollView style={styles.menu} contentContainerStyle={styles.content}>
      <Text role="heading" variant="heading">
        Developer menu
      </Text>
      <Text variant="subhead" color="textSecondary">
        Test login: any email address, code 123456.
      </Text>
      <Button
        label="Load sample data"
        variant="secondary"
        size="small"
        icon="database"
        onPress={() => loadSampleData(addSampleVideo)}
        style={styles.button}
      />
      <BillingControls billing={billing} />
      <MenuChoice
        label="AI failure mode"
        options={FAILURE_MODE_OPTIONS}
        value={failureMode}
        onChange={(value) => failureModeStore.setState({ failureMode: value })}
      />
      {children}
    </ScrollView>
  )
}

function loadSampleData(addSampleVideo: DeveloperMenuProps['addSampleVideo']): void {
  const sampleData = createSampleData(new Date())
  putCollections(sampleData)
  for (const clip of sampleData.clips) addSampleVideo?.(clip)
  updatePreferences({ isOnboardingComplete: true })
  setMenuOpen(false)
  showToast({ message: 'Sample data loaded', tone: 'success' })
}

const styles = StyleSheet.create({
  menu: { backgroundColor: darkColors.background },
  content: { padding: spacing.gutter },
  button: { marginTop: spacing.md },
})
