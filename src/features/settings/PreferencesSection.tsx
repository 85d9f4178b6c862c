import { useNavigation } from '@react-navigation/native'
import { useState, type ReactElement } from 'react'

import { ListItem, OptionSheet, ProBadge, type SheetOption } from '@/components/ui'
import { formatReminderOffset, REMINDER_OFFSETS_MIN } from '@/domain/planning/reminders'
import type { Preferences } from '@/domain/preferences'
import { formatNumber } from '@/domain/text'
import { useAccess } from '@/hooks/useAccess'
import { useBrandStore } from '@/store/state/brandStore'
import { updatePreferences, usePreferencesStore } from '@/store/state/preferencesStore'

import { SettingsSection } from './SettingsSection'

const APPEARANCE_OPTIONS: SheetOption<Preferences['appearance']>[] = [
  { value: 'system', label: 'System', icon: 'smartphone' },
  { value: 'light', label: 'Light', icon: 'sun' },
  { value: 'dark', label: 'Dark', icon: 'moon' },
]

const REMINDER_OPTIONS: SheetOption<number | null>[] = REMINDER_OFFSETS_MIN.map((value) => ({
  value,
  label: formatReminderOffset(value),
}))

export function PreferencesSection(): ReactElement {
  const navigation = useNavigation()
  const { isAllowed } = useAccess()
  const brandCount = useBrandStore((brands) => brands.size)
  const { appearance, defaultReminderOffsetMin } = usePreferencesStore()
  const [visibleSheet, setVisibleSheet] = useState<'reminder' | 'appearance' | null>(null)

  return (
    <>
      <SettingsSection title="Preferences">
        <ListItem
          title="Brands"
          value={formatNumber(brandCount)}
          icon="briefcase"
          iconColor="rose"
          chevron
          onPress={() => navigation.navigate('Brands')}
        />
        <ListItem
          title="Default reminder"
          value={formatReminderOffset(defaultReminderOffsetMin)}
          icon="bell"
          iconColor="orange"
          chevron
          onPress={() => setVisibleSheet('reminder')}
        />
        <ListItem
          title="Appearance"
          value={APPEARANCE_OPTIONS.find(({ value }) => value === appearance)?.label}
          icon="moon"
          iconColor="violet"
          chevron
          onPress={() => setVisibleSheet('appearance')}
        />
        <ListItem
          title="Widget"
          icon="smartphone"
          iconColor="blue"
          trailing={!isAllowed({ feature: 'widget' }) && <ProBadge />}
          chevron
          onPress={() => navigation.navigate('WidgetHelp')}
        />
      </SettingsSection>
      {visibleSheet === 'reminder' && (
        <OptionSheet
          title="Default reminder"
          message="For shoots you schedule from now on. You can change it on each card."
          options={REMINDER_OPTIONS}
          value={defaultReminderOffsetMin}
          onChange={(value) => updatePreferences({ defaultReminderOffsetMin: value })}
          onClose={() => setVisibleSheet(null)}
        />
      )}
      {visibleSheet === 'appearance' && (
        <OptionSheet
          title="Appearance"
          options={APPEARANCE_OPTIONS}
          value={appearance}
          onChange={(value) => updatePreferences({ appearance: value })}
          onClose={() => setVisibleSheet(null)}
        />
      )}
    </>
  )
}
