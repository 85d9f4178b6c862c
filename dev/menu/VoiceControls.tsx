import type { ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'
import { useStore } from 'zustand'

import { Chip, SectionTitle, type ChipOption } from '@/components/ui'
import { spacing } from '@/theme'
import type { FakeSpeechRecognitionService, FakeSpeechState } from '@dev/fakes/speechRecognition'

import { MenuChoice } from './MenuChoice'

const SUPPORT_OPTIONS: ChipOption<FakeSpeechState['support']>[] = [
  { value: 'installed', label: 'Installed' },
  { value: 'downloadable', label: 'Needs a download' },
  { value: 'languageMissing', label: 'Language missing' },
  { value: 'unsupported', label: 'Unsupported' },
]

const END_REASON_OPTIONS: ChipOption<FakeSpeechState['endReason']>[] = [
  { value: null, label: 'Works' },
  { value: 'stopped', label: 'Stops' },
]

/** Switches for the fake speech recogniser, and commands for its speaker. */
export function VoiceControls({
  service,
}: {
  service: FakeSpeechRecognitionService
}): ReactElement {
  const { store, getSpeaker } = service
  const { support, endReason, isSpeakerPaused } = useStore(store)

  return (
    <>
      <SectionTitle title="Speaker in Follow my voice" />
      <View style={styles.row}>
        <Chip
          label="Silent"
          selected={isSpeakerPaused}
          onPress={() => store.setState({ isSpeakerPaused: !isSpeakerPaused })}
        />
        <Chip label="Ad-lib" onPress={() => getSpeaker()?.adLib()} />
        <Chip label="Skip a sentence" onPress={() => getSpeaker()?.skipSentence()} />
        <Chip label="Repeat a sentence" onPress={() => getSpeaker()?.repeatSentence()} />
      </View>
      <MenuChoice
        label="Speech recognition"
        options={SUPPORT_OPTIONS}
        value={support}
        onChange={(value) => store.setState({ support: value })}
      />
      <MenuChoice
        label="Recogniser"
        options={END_REASON_OPTIONS}
        value={endReason}
        onChange={(value) => store.setState({ endReason: value })}
      />
    </>
  )
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm },
})
