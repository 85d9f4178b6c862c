import { useState, type ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'

import { Button, Sheet, triggerHaptic } from '@/components/ui'
import { isUnsaved } from '@/domain/clips/clip'
import { formatTakeName, type Take } from '@/domain/clips/takes'
import { useCard } from '@/hooks/useCards'
import { removeTake, setStarredTake } from '@/store/use-cases/chooseTake'
import { spacing } from '@/theme'

import { RemoveTakeSheet } from './RemoveTakeSheet'
import { SaveRetryBanner } from './SaveRetryBanner'
import { ShareTakeButton } from './ShareTakeButton'
import { TakePlayer } from './TakePlayer'
import { useVideoUri } from './useVideoUri'

interface TakeSheetProps {
  take: Take
  /** Whether the card has no other take. */
  isOnlyTake: boolean
  onClose: () => void
}

/** Plays a take, with Star, Share and Remove from card. */
export function TakeSheet({ take, isOnlyTake, onClose }: TakeSheetProps): ReactElement | null {
  const { clip, stepId, isStarred } = take
  const card = useCard(clip.cardId)
  const videoUri = useVideoUri(clip.id)
  const [isConfirmingRemoval, setIsConfirmingRemoval] = useState(false)
  const canResetStatus = isOnlyTake && card?.status === 'shot'

  function toggleStar(): void {
    triggerHaptic('selection')
    setStarredTake(clip.cardId, stepId, isStarred ? null : clip.id)
  }

  function confirmRemoval(shouldResetStatus: boolean): void {
    onClose()
    removeTake(clip, { shouldResetStatus })
  }

  function requestRemoval(): void {
    if (canResetStatus || isUnsaved(clip)) setIsConfirmingRemoval(true)
    else confirmRemoval(false)
  }

  if (card === undefined) return null
  if (isConfirmingRemoval) {
    return (
      <RemoveTakeSheet
        card={card}
        clip={clip}
        canResetStatus={canResetStatus}
        onConfirm={confirmRemoval}
        onClose={() => setIsConfirmingRemoval(false)}
      />
    )
  }

  const footer = (
    <>
      <View style={styles.buttons}>
        <Button
          role="switch"
          aria-label="Star"
          aria-checked={isStarred}
          label={isStarred ? 'Starred' : 'Star'}
          icon={isStarred ? 'star-filled' : 'star'}
          variant="secondary"
          onPress={toggleStar}
          style={styles.button}
        />
        {videoUri !== null && (
          <ShareTakeButton card={card} take={take} videoUri={videoUri} style={styles.button} />
        )}
      </View>
      <Button label="Remove from card" variant="plain" size="small" onPress={requestRemoval} />
    </>
  )

  return (
    <Sheet title={formatTakeName(take)} footer={footer} onClose={onClose}>
      <SaveRetryBanner clips={[clip]} />
      <TakePlayer clip={clip} videoUri={videoUri} />
    </Sheet>
  )
}

const styles = StyleSheet.create({
  buttons: { flexDirection: 'row', gap: spacing.sm },
  button: { flex: 1 },
})
