import { useState, type ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'

import { IconButton, ListGroup, ListItem, SectionTitle } from '@/components/ui'
import { getCardClips, isUnsaved, type Clip } from '@/domain/clips/clip'
import { formatDuration } from '@/domain/dates'
import { useNow } from '@/hooks/useNow'
import { formatDateTime } from '@/services/locale'
import { useClipStore } from '@/store/state/clipStore'
import { spacing } from '@/theme'

import { SaveRetryBanner } from './SaveRetryBanner'
import { UnlinkClipSheet } from './UnlinkClipSheet'

/** The "Takes" section of a card. It renders nothing for a card without clips. */
export function ClipList({ cardId }: { cardId: string }): ReactElement | null {
  const clips = getCardClips(useClipStore().values(), cardId)
  const now = useNow()
  const [selectedClipId, setSelectedClipId] = useState<string | null>(null)
  const selectedClip = clips.find((clip) => clip.id === selectedClipId)

  if (clips.length === 0) return null
  return (
    <View>
      <SectionTitle title={`Takes · ${clips.length}`} />
      <View style={styles.content}>
        <SaveRetryBanner clips={clips} />
        <ListGroup>
          {clips.map((clip, index) => (
            <ListItem
              key={clip.id}
              icon={isUnsaved(clip) ? 'alert-triangle' : 'film'}
              iconColor={isUnsaved(clip) ? 'orange' : 'teal'}
              title={`Take ${index + 1}`}
              subtitle={formatSubtitle(clip, now)}
              value={formatDuration(clip.durationSec)}
              trailing={
                <IconButton
                  icon="x-circle"
                  label={`Unlink take ${index + 1}`}
                  variant="plain"
                  onPress={() => setSelectedClipId(clip.id)}
                  style={styles.unlinkButton}
                />
              }
            />
          ))}
        </ListGroup>
      </View>
      {selectedClip && (
        <UnlinkClipSheet clip={selectedClip} onClose={() => setSelectedClipId(null)} />
      )}
    </View>
  )
}

function formatSubtitle(clip: Clip, now: Date): string {
  const recordedAt = formatDateTime(new Date(clip.recordedAt), now)
  return isUnsaved(clip) ? `${recordedAt} · Not saved` : recordedAt
}

const styles = StyleSheet.create({
  content: { gap: spacing.sm },
  unlinkButton: { marginHorizontal: -spacing.md },
})
