import { useState, type ReactElement } from 'react'
import { Text as NativeText, StyleSheet, View } from 'react-native'

import { MARK_COLORS } from '@/components/cards'
import { Text } from '@/components/ui'
import { CARD_LIMITS } from '@/domain/cards/card'
import { setScript } from '@/domain/cards/status'
import { findStructuredPaste } from '@/domain/import/pasteIntoCard'
import { splitMarks } from '@/domain/script/blanks'
import { countCharacters } from '@/domain/text'
import { updateCard } from '@/store/state/cardStore'
import { setOpacity, spacing, useTheme } from '@/theme'

import { useCardField } from './CardContext'
import { CardTextInput } from './CardTextInput'
import { LengthWarning } from './LengthWarning'
import { PasteOffer } from './PasteOffer'

/** The script's input. While it is not focused, a copy over it highlights blanks and directions. */
export function ScriptField(): ReactElement {
  const { colors } = useTheme()
  const cardId = useCardField('id')
  const script = useCardField('script')
  const [isFocused, setIsFocused] = useState(false)
  const [pastedText, setPastedText] = useState<string | null>(null)
  const length = countCharacters(script)
  const isLong = length > CARD_LIMITS.script
  const segments = splitMarks(script)
  // iOS draws nothing for a very tall `Text`, so a script past the limit stays plain.
  const isHighlighted = !isFocused && !isLong && segments.some(({ kind }) => kind !== 'speech')

  function changeScript(text: string): void {
    updateCard(cardId, (card) => setScript(card, text))
    setPastedText(findStructuredPaste(script, text) ?? pastedText)
  }

  return (
    <>
      <CardTextInput
        aria-label="Script"
        placeholder="What you say after the hook. Put directions in [square brackets]."
        value={script}
        color={isHighlighted ? setOpacity(colors.text, 0) : 'text'}
        onChangeText={changeScript}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        style={styles.text}
      />
      {isHighlighted && (
        <View aria-hidden style={[StyleSheet.absoluteFill, styles.highlight]}>
          <Text textBreakStrategy="simple" style={styles.text}>
            {/* Native spans inherit the type of their parent, so lines wrap as in the input. */}
            {segments.map(({ text, kind }, index) =>
              kind === 'speech' ? (
                text
              ) : (
                <NativeText key={index} style={{ color: colors[MARK_COLORS[kind]] }}>
                  {text}
                </NativeText>
              ),
            )}
          </Text>
        </View>
      )}
      {pastedText !== null && script.includes(pastedText) && (
        <PasteOffer pastedText={pastedText} onDismiss={() => setPastedText(null)} />
      )}
      {isLong && <LengthWarning count={length} limit={CARD_LIMITS.script} />}
    </>
  )
}

const styles = StyleSheet.create({
  text: { minHeight: 100, padding: spacing.lg, paddingBottom: spacing.md, lineHeight: 24 },
  highlight: { pointerEvents: 'none' },
})
