import type { ReactElement } from 'react'
import { View } from 'react-native'

import { ChipGroup, SectionTitle, Sheet } from '@/components/ui'
import { COUNTDOWN_OPTIONS_SEC } from '@/domain/preferences'
import { updateTeleprompterPrefs, usePreferencesStore } from '@/store/state/preferencesStore'

import { FitToTimeSection } from './FitToTimeSection'
import type { ScriptTiming } from './useScriptTiming'

export function formatCountdown(countdownSec: number): string {
  return countdownSec === 0 ? 'Off' : `${countdownSec} s`
}

const COUNTDOWN_OPTIONS = COUNTDOWN_OPTIONS_SEC.map((value) => ({
  value,
  label: formatCountdown(value),
}))

interface TimingSheetProps {
  timing: ScriptTiming
  onClose: () => void
}

/** Fit to time and the countdown. */
export function TimingSheet({ timing, onClose }: TimingSheetProps): ReactElement {
  const countdownSec = usePreferencesStore((state) => state.teleprompter.countdownSec)

  return (
    <Sheet title="Timing" onClose={onClose}>
      <View>
        {timing.durationSec > 0 && <FitToTimeSection timing={timing} />}
        <SectionTitle title="Countdown" />
        <ChipGroup
          label="Countdown"
          options={COUNTDOWN_OPTIONS}
          value={countdownSec}
          onChange={(value) => updateTeleprompterPrefs({ countdownSec: value })}
        />
      </View>
    </Sheet>
  )
}
