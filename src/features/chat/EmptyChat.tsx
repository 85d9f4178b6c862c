import { useState, type ReactElement } from 'react'
import { ScrollView, StyleSheet } from 'react-native'

import { CoverFan } from '@/components/cards'
import { EmptyState, Icon, ListGroup, ListItem } from '@/components/ui'
import type { BrandProfile } from '@/domain/brands/brand'
import { STARTER_PROMPTS } from '@/domain/chat/starterPrompts'
import { useDraftField } from '@/store/state/draftStore'
import { spacing } from '@/theme'

/** In less height, as on a small phone or above the keyboard, the illustration and hint are hidden. */
const MIN_FULL_LAYOUT_HEIGHTS = { withPrompts: 460, withoutPrompts: 240 }

interface EmptyChatProps {
  brand: BrandProfile
  isLocked: boolean
  onSelectPrompt: (text: string) => void
}

export function EmptyChat({ brand, isLocked, onSelectPrompt }: EmptyChatProps): ReactElement {
  const [height, setHeight] = useState(Infinity)
  const isPrefilled = useDraftField(brand.id, 'prefilledText') !== ''
  const hasPrompts = !isLocked && !isPrefilled
  const isCompact = height < MIN_FULL_LAYOUT_HEIGHTS[hasPrompts ? 'withPrompts' : 'withoutPrompts']
  const illustration = !isCompact && (
    <CoverFan icons={['zap', 'message-circle', 'film']} coverWidth={64} />
  )
  const hint = isPrefilled
    ? 'Add your own details, or send it as it is.'
    : 'Type your idea, or try one of these.'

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
        title={isLocked ? 'No messages yet' : 'What’s your next video?'}
        message={isLocked || isCompact ? undefined : hint}
        style={isCompact && styles.compactHeading}
      />
      {hasPrompts && (
        <ListGroup>
          {STARTER_PROMPTS[brand.sector].map((text) => (
            <ListItem
              key={text}
              title={text}
              trailing={<Icon name="arrow-down-left" size={18} color="accent" />}
              onPress={() => onSelectPrompt(text)}
            />
          ))}
        </ListGroup>
      )}
    </ScrollView>
  )
}

const styles = StyleSheet.create({
  scrollView: { flex: 1 },
  content: { flexGrow: 1, paddingHorizontal: spacing.gutter, paddingBottom: spacing.lg },
  compactHeading: { padding: spacing.sm },
})
