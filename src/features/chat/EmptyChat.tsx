import { useState, type ReactElement } from 'react'
import { ScrollView, StyleSheet } from 'react-native'

import { CoverFan } from '@/components/cards'
import { EmptyState } from '@/components/ui'
import type { Draft } from '@/domain/chat/draft'
import { spacing } from '@/theme'

/** In less height, as on a small phone or above the keyboard, the illustration and hint are hidden. */
const MIN_FULL_LAYOUT_HEIGHTS = { withPrompts: 460, withoutPrompts: 240 }

interface EmptyChatProps {
  isLocked: boolean
  task: Draft['task']
  starterPrompts: ReactElement | null
}

export function EmptyChat(props: EmptyChatProps): ReactElement {
  const { starterPrompts } = props
  const [height, setHeight] = useState(Infinity)
  const isCompact =
    height < MIN_FULL_LAYOUT_HEIGHTS[starterPrompts ? 'withPrompts' : 'withoutPrompts']
  const illustration = !isCompact && (
    <CoverFan icons={['zap', 'message-circle', 'film']} coverWidth={64} />
  )
  const { title, hint } = getHeading(props)

  return (
    <ScrollView
      showsVerticalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      onLayout={(event) => setHeight(event.nativeEvent.layout.height)}
      style={styles.scrollView}
      contentContainerStyle={styles.content}
    >
      <EmptyState
        illustration={illustration}
        title={title}
        message={isCompact ? undefined : hint}
        style={isCompact && styles.compactHeading}
      />
      {starterPrompts}
    </ScrollView>
  )
}

function getHeading({ isLocked, task, starterPrompts }: EmptyChatProps): {
  title: string
  hint?: string
} {
  if (isLocked) return { title: 'No messages yet' }
  switch (task?.type) {
    case 'ideas':
      return { title: 'A month of ideas', hint: 'Get up to 12, then pick the best.' }
    case 'revision':
      return { title: 'Let’s work on this card', hint: 'You see every change before it’s saved.' }
    case undefined:
      return {
        title: 'What’s your next video?',
        hint: starterPrompts
          ? 'Type your idea, or try one of these.'
          : 'Add your own details, or send it as it is.',
      }
  }
}

const styles = StyleSheet.create({
  scrollView: { flex: 1 },
  content: { flexGrow: 1, paddingHorizontal: spacing.gutter, paddingBottom: spacing.lg },
  compactHeading: { padding: spacing.sm },
})
