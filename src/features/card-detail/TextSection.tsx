import { useState, type ReactElement, type ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'

import { CharacterCounter, SectionTitle, Surface, Text } from '@/components/ui'
import { countCharacters } from '@/domain/text'
import { setOpacity, spacing, useTheme } from '@/theme'

import { CardTextInput } from './CardTextInput'

interface TextSectionProps {
  title: string
  /** Follows the title in the heading. */
  titleDetail?: string
  placeholder: string
  value: string
  /** The length past which the counter warns. */
  limit: number
  /** `value` with colours, drawn over the input while that is not focused. */
  highlightedValue?: ReactNode
  onChangeText: (text: string) => void
}

/** A titled multiline field with a character counter. */
export function TextSection({
  title,
  titleDetail,
  limit,
  highlightedValue,
  ...inputProps
}: TextSectionProps): ReactElement {
  const { colors } = useTheme()
  const [isFocused, setIsFocused] = useState(false)
  const isHighlighted = highlightedValue !== undefined && !isFocused

  return (
    <View>
      <SectionTitle
        title={titleDetail ? `${title} · ${titleDetail}` : title}
        trailing={<CharacterCounter count={countCharacters(inputProps.value)} limit={limit} />}
        style={styles.title}
      />
      <Surface padding={0} style={isFocused && { borderColor: colors.accent }}>
        <CardTextInput
          aria-label={title}
          color={isHighlighted ? setOpacity(colors.text, 0) : 'text'}
          onFocus={() => setIsFocused(true)}
          onBlur={() => setIsFocused(false)}
          style={styles.text}
          {...inputProps}
        />
        {isHighlighted && (
          <View aria-hidden style={[StyleSheet.absoluteFill, styles.highlight]}>
            <Text textBreakStrategy="simple" style={styles.text}>
              {highlightedValue}
            </Text>
          </View>
        )}
      </Surface>
    </View>
  )
}

const styles = StyleSheet.create({
  title: { paddingRight: spacing.xs },
  text: { minHeight: 104, padding: spacing.lg, lineHeight: 24 },
  highlight: { pointerEvents: 'none' },
})
