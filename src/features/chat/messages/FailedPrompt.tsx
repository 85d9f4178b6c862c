import { useState, type ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'

import { Banner, Button, ConfirmSheet, type ButtonAction } from '@/components/ui'
import { mayBeCharged, type ChatMessage, type SendFailure } from '@/domain/chat/message'
import { useQuota } from '@/features/quota'
import { useNow } from '@/hooks/useNow'
import { deleteMessage } from '@/store/state/messageStore'
import { runUndoable } from '@/store/state/undoStore'
import { editPrompt } from '@/store/use-cases/sendFlow'
import { spacing } from '@/theme'

import { formatSendFailure } from './formatSendFailure'

const LIMIT_REASONS: readonly SendFailure['reason'][] = [
  'quotaExhausted',
  'rateLimited',
  'replyLimit',
]

interface FailedPromptProps {
  prompt: ChatMessage
  onRetry: () => void
}

/** Why a prompt failed, with Retry, Edit and Remove. */
export function FailedPrompt({ prompt, onRetry }: FailedPromptProps): ReactElement {
  const quota = useQuota()
  const now = useNow()
  const [actionToConfirm, setActionToConfirm] = useState<ButtonAction | null>(null)
  const failure = prompt.failure ?? { reason: 'interrupted' }

  const editAction = { label: 'Edit', onPress: () => editPrompt(prompt) }
  const removeAction = {
    label: 'Remove',
    onPress: () => runUndoable('Message removed', () => deleteMessage(prompt.id)),
  }
  const actions = prompt.task?.type === 'topics' ? [removeAction] : [editAction, removeAction]

  return (
    <View>
      <Banner
        tone={LIMIT_REASONS.includes(failure.reason) ? 'warning' : 'danger'}
        message={formatSendFailure(failure, mayBeCharged(prompt), quota, now)}
        action={{
          label: failure.reason === 'requestIdConflict' ? 'Send as new request' : 'Retry',
          onPress: onRetry,
        }}
      />
      <View style={styles.actions}>
        {actions.map((action) => (
          <Button
            key={action.label}
            label={action.label}
            variant="plain"
            size="small"
            onPress={mayBeCharged(prompt) ? () => setActionToConfirm(action) : action.onPress}
          />
        ))}
      </View>
      {actionToConfirm && (
        <ConfirmSheet
          title="Give up this reply?"
          message="It may have used AI cards. If so, only Retry gets it without using more."
          confirmLabel={`${actionToConfirm.label} anyway`}
          destructive
          onConfirm={actionToConfirm.onPress}
          onClose={() => setActionToConfirm(null)}
        />
      )}
    </View>
  )
}

const styles = StyleSheet.create({
  actions: { flexDirection: 'row', justifyContent: 'flex-end', gap: spacing.lg },
})
