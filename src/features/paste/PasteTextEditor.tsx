import type { ReactElement } from 'react'
import { StyleSheet, useWindowDimensions } from 'react-native'

import { ScreenScrollView, StickyFooter } from '@/components/layout'
import { Banner, BaseTextInput, Button, Surface, Text } from '@/components/ui'
import { spacing } from '@/theme'

/** The input scrolls within this fraction of the window height, which fits above the keyboard. */
const INPUT_HEIGHT_RATIO = 0.32

const EXAMPLE_TEXT = `Hook: The first thing you say
Script: The rest of what you say
Steps: What to film
Caption: The text under your video
#hashtags`

interface PasteTextEditorProps {
  text: string
  error: string | undefined
  onChangeText: (text: string) => void
  onPaste: () => void
  onPreview: () => void
}

export function PasteTextEditor({
  text,
  error,
  onChangeText,
  onPaste,
  onPreview,
}: PasteTextEditorProps): ReactElement {
  const { height } = useWindowDimensions()

  return (
    <>
      <ScreenScrollView bottomInset="none" contentContainerStyle={styles.content}>
        {error ? (
          <Banner tone="danger" message={error} />
        ) : (
          <>
            <Text role="heading" variant="title" style={styles.text}>
              Already written it?
            </Text>
            <Text variant="subhead" color="textSecondary" style={styles.text}>
              Copy one script or several from your notes, a document, a spreadsheet or a chat.
            </Text>
          </>
        )}
        <Surface padding={0} style={styles.field}>
          <BaseTextInput
            multiline
            aria-label="Your text"
            placeholder={EXAMPLE_TEXT}
            value={text}
            variant="subhead"
            textAlignVertical="top"
            onChangeText={onChangeText}
            style={[styles.input, { height: height * INPUT_HEIGHT_RATIO }]}
          />
        </Surface>
        <Text variant="footnote" color="textSecondary" style={styles.text}>
          Labels are optional. Your text stays on this phone, and no AI card is used.
        </Text>
      </ScreenScrollView>
      <StickyFooter>
        {text.trim() === '' ? (
          <Button label="Paste from clipboard" icon="clipboard" onPress={onPaste} />
        ) : (
          <Button label="Preview" onPress={onPreview} />
        )}
      </StickyFooter>
    </>
  )
}

const styles = StyleSheet.create({
  content: { gap: spacing.sm },
  text: { paddingHorizontal: spacing.xs },
  field: { marginVertical: spacing.xs },
  input: { padding: spacing.lg, lineHeight: 22 },
})
