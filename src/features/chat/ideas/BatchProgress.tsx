import { useState, type ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'
import { useShallow } from 'zustand/react/shallow'

import { Button, IconButton, ProgressBar, Surface, Text } from '@/components/ui'
import { hasPendingPrompt } from '@/domain/chat/conversation'
import type { ChatMessage, Idea } from '@/domain/chat/message'
import { formatCount } from '@/domain/text'
import { PlanSheet } from '@/features/plan'
import { useCardStore } from '@/store/state/cardStore'
import { updateDraft } from '@/store/state/draftStore'
import { setIdeaBatchRunning, useIdeaBatchStore } from '@/store/state/ideaBatchStore'
import { resumeIdeaBatch } from '@/store/use-cases/writeIdeas'
import { spacing } from '@/theme'

import { ActionRow } from '../messages/ActionRow'
import type { RunSendAction } from '../useSendFlow'
import { useUnwrittenIdeas } from './useUnwrittenIdeas'

interface BatchProgressProps {
  brandId: string
  ideas: Idea[]
  conversation: ChatMessage[]
  runAction: RunSendAction
}

/** How many of the chosen ideas are written, with Stop, Resume and the way to plan them. */
export function BatchProgress({
  brandId,
  ideas,
  conversation,
  runAction,
}: BatchProgressProps): ReactElement {
  const isRunning = useIdeaBatchStore((state) => state[brandId] ?? false)
  const unwrittenIdeas = useUnwrittenIdeas(ideas, conversation)
  const writtenIds = ideas.filter((idea) => !unwrittenIdeas.includes(idea)).map(({ id }) => id)
  const cardIds = useCardStore(useShallow((cards) => writtenIds.filter((id) => cards.has(id))))
  const [isPlanning, setIsPlanning] = useState(false)

  function dismissBatch(): void {
    updateDraft(brandId, { batchIdeas: [] })
  }

  const planAction =
    cardIds.length > 0
      ? {
          label: `Plan ${formatCount(cardIds.length, 'video')}`,
          onPress: () => setIsPlanning(true),
        }
      : undefined
  const resumeAction = {
    label: 'Resume',
    // After Stop, the pending request still delivers its cards.
    loading: hasPendingPrompt(conversation),
    onPress: () => runAction((services) => resumeIdeaBatch(services, brandId)),
  }

  return (
    <Surface padding={spacing.md} style={styles.panel}>
      <View style={styles.row}>
        <View style={styles.progress}>
          <Text variant="subheadStrong" aria-live="polite">
            {`${writtenIds.length} of ${formatCount(ideas.length, 'card')} written`}
          </Text>
          <ProgressBar
            label="Cards written"
            progress={writtenIds.length / ideas.length}
            color={unwrittenIdeas.length === 0 ? 'success' : 'accent'}
          />
        </View>
        {isRunning ? (
          <Button
            label="Stop"
            variant="secondary"
            size="small"
            onPress={() => setIdeaBatchRunning(brandId, false)}
          />
        ) : (
          <IconButton icon="x" label="Dismiss progress" variant="plain" onPress={dismissBatch} />
        )}
      </View>
      {!isRunning && unwrittenIdeas.length > 0 && (
        <ActionRow primary={resumeAction} secondary={planAction} />
      )}
      {unwrittenIdeas.length === 0 && planAction && (
        <ActionRow primary={{ ...planAction, icon: 'calendar' }} />
      )}
      {isPlanning && (
        <PlanSheet
          cardIds={cardIds}
          onSaved={unwrittenIdeas.length === 0 ? dismissBatch : undefined}
          onClose={() => setIsPlanning(false)}
        />
      )}
    </Surface>
  )
}

const styles = StyleSheet.create({
  panel: { gap: spacing.sm },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  progress: { flex: 1, gap: spacing.sm, paddingLeft: spacing.xs },
})
