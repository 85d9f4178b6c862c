import type { ReactElement } from 'react'
import { StyleSheet } from 'react-native'

import { Surface } from '@/components/ui'
import { updateCard } from '@/store/state/cardStore'
import { spacing } from '@/theme'

import { useCardField } from './CardContext'
import { CardTextInput } from './CardTextInput'
import { EditorSection } from './EditorSection'

export function NotesSection(): ReactElement {
  const cardId = useCardField('id')
  const notes = useCardField('notes')

  return (
    <EditorSection title="Notes">
      <Surface padding={0}>
        <CardTextInput
          aria-label="Notes"
          placeholder="Music, on-screen text, props. Notes aren’t spoken or posted."
          value={notes}
          variant="subhead"
          onChangeText={(text) => updateCard(cardId, (card) => ({ ...card, notes: text }))}
          style={styles.notes}
        />
      </Surface>
    </EditorSection>
  )
}

const styles = StyleSheet.create({
  notes: { minHeight: 72, padding: spacing.lg },
})
