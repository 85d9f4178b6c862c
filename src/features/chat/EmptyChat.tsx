import { useState, type ReactElement } from 'react'
import { ScrollView, StyleSheet } from 'react-native'

import { CoverFan } from '@/components/cards'
import { EmptyState, Icon, ListGroup, ListItem } from '@/components/ui'
import type { BrandProfile } from '@/domain/brands/brand'
import { STARTER_PROMPTS } from '@/domain/chat/starterPrompts'
import { useDraftField } from '@/store/draftStore'
import { spacing } from '@/theme'

/** In less height, as on a small phone or above the keyboard, the starter prompts take priority. */
const MIN_FULL_LAYOUT_HEIGHT = 460

interface EmptyChatProps {
  brand: BrandProfile
  isLocked: boolean
  onSelectPrompt: (text: string) => void
}

export function EmptyChat({ brand, isLocked, onSelectPrompt }: EmptyChatProps): ReactElement {
  const [isCompact, setIsCompact] = useState(false)
  const isPrefilled = useDraftField(brand.id, 'prefilledText') !== ''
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
      onLayout={(event) => setIsCompact(event.nativeEvent.layout.height < MIN_FULL_LAYOUT_HEIGHT)}
      style={styles.scrollView}
      contentContainerStyle={styles.content}
    >
      <EmptyState
        illustration={illustration}
        title={isLocked ? 'No messages yet' : 'What’s your next video?'}
        message={isLocked || isCompact ? undefined : hint}
        style={isCompact && styles.compactHeading}
      />
      {!isLocked && !isPrefilled && (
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
