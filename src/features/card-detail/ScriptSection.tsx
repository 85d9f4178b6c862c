import type { ReactElement } from 'react'
import { Text as NativeText } from 'react-native'

import { CARD_LIMITS } from '@/domain/cards/card'
import { setScript } from '@/domain/cards/status'
import { formatDuration } from '@/domain/dates'
import { splitDirections } from '@/domain/script/directions'
import { estimateSpeechDurationSec } from '@/domain/script/speechDuration'
import { updateCard } from '@/store/state/cardStore'
import { useTheme } from '@/theme'

import { TextSection } from './TextSection'

export function ScriptSection({
  cardId,
  script,
}: {
  cardId: string
  script: string
}): ReactElement {
  const durationSec = estimateSpeechDurationSec(script)
  // iOS draws nothing for a very tall `Text`, so a script past the limit stays plain.
  const canHighlight = script.length <= CARD_LIMITS.script

  return (
    <TextSection
      title="Script"
      titleDetail={durationSec > 0 ? formatDuration(durationSec) : undefined}
      placeholder="What you say after the hook. Put directions in [square brackets]; they take no time."
      value={script}
      limit={CARD_LIMITS.script}
      highlightedValue={canHighlight ? <HighlightedScript script={script} /> : undefined}
      onChangeText={(text) => updateCard(cardId, (card) => setScript(card, text))}
    />
  )
}

/** Native `Text` spans inherit the type of their parent, so the lines wrap as in the input. */
function HighlightedScript({ script }: { script: string }): ReactElement[] {
  const { colors } = useTheme()

  return splitDirections(script).map(({ text, isDirection }, index) => (
    <NativeText key={index} style={isDirection && { color: colors.warning }}>
      {text}
    </NativeText>
  ))
}
