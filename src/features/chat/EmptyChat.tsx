import type { ReactElement } from 'react'
import { ScrollView, StyleSheet } from 'react-native'

import { CoverFan } from '@/components/cards'
import { EmptyState, Icon, ListGroup, ListItem } from '@/components/ui'
import type { Sector } from '@/domain/brands/brand'
import { STARTER_PROMPTS } from '@/domain/chat/starterPrompts'
import { spacing } from '@/theme'

interface EmptyChatProps {
  sector: Sector
  isLocked: boolean
  onSelectPrompt: (text: string) => void
}

export function EmptyChat({ sector, isLocked, onSelectPrompt }: EmptyChatProps): ReactElement {
  const illustration = <CoverFan icons={['zap', 'message-circle', 'video']} coverWidth={60} />

  return (
    <ScrollView
      showsVerticalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.content}
    >
      {isLocked ? (
        <EmptyState illustration={illustration} title="No messages yet" />
      ) : (
        <>
          <EmptyState
            illustration={illustration}
            title="What is your next video?"
            message="Say it in your own words, or start from one of these."
          />
          <ListGroup>
            {STARTER_PROMPTS[sector].map((text) => (
              <ListItem
                key={text}
                title={text}
                trailing={<Icon name="arrow-down-left" size={18} color="accent" />}
                onPress={() => onSelectPrompt(text)}
              />
            ))}
          </ListGroup>
        </>
      )}
    </ScrollView>
  )
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, paddingHorizontal: spacing.gutter, paddingBottom: spacing.lg },
})
