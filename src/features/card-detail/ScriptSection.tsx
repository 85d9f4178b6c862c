import { use, type ReactElement } from 'react'
import { StyleSheet } from 'react-native'

import { Surface, Text } from '@/components/ui'
import type { VideoCard } from '@/domain/cards/card'
import { convertToPreview } from '@/domain/chat/revision'
import { formatDuration } from '@/domain/dates'
import {
  countSpokenWords,
  estimateCardDurationSec,
  estimateSpeechDurationSec,
} from '@/domain/script/speechDuration'
import { getSpokenText } from '@/domain/script/spokenText'
import { formatCount } from '@/domain/text'
import { ImproveButton } from '@/features/chat'
import { spacing } from '@/theme'

import { CardContext, useCardField, useCardSelector } from './CardContext'
import { EditorSection, SectionDetail } from './EditorSection'
import { ScriptField } from './ScriptField'

export function ScriptSection(): ReactElement {
  const snapshot = use(CardContext)
  const brandId = useCardField('brandId')

  return (
    <EditorSection
      title="Script"
      detail={<SpeakingTime />}
      action={
        snapshot && (
          <ImproveButton brandId={brandId} card={convertToPreview(snapshot)} size="small" />
        )
      }
    >
      <Surface padding={0}>
        <ScriptField />
        <WordCount />
      </Surface>
    </EditorSection>
  )
}

function SpeakingTime(): ReactElement {
  const durationSec = useCardSelector((card) => Math.round(estimateCardDurationSec(card)))

  return <SectionDetail>{durationSec === 0 ? '' : formatDuration(durationSec)}</SectionDetail>
}

function WordCount(): ReactElement | null {
  const summary = useCardSelector(formatWordCount)

  if (summary === null) return null
  return (
    <Text variant="footnote" color="textSecondary" style={styles.wordCount}>
      {summary}
    </Text>
  )
}

/** Returns "80 words · hook takes 2 s", or `null` when nothing is spoken. */
function formatWordCount(card: VideoCard): string | null {
  const wordCount = countSpokenWords(getSpokenText(card))
  if (wordCount === 0) return null
  const hookDurationSec = estimateSpeechDurationSec(card.hook)
  const parts = [formatCount(wordCount, 'word')]
  if (hookDurationSec > 0) parts.push(`hook takes ${Math.max(1, Math.round(hookDurationSec))} s`)
  return parts.join(' · ')
}

const styles = StyleSheet.create({
  wordCount: { paddingHorizontal: spacing.lg, paddingBottom: spacing.md },
})
