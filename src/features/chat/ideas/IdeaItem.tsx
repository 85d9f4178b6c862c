import type { ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'

import { Badge, CheckMark, Icon, Text, Touchable } from '@/components/ui'
import type { Idea } from '@/domain/chat/message'
import { sizes, spacing, useTheme } from '@/theme'

interface IdeaItemProps {
  idea: Idea
  isSelected: boolean
  isSaved: boolean
  isWritten: boolean
  onToggle: () => void
}

export function IdeaItem({
  idea,
  isSelected,
  isSaved,
  isWritten,
  onToggle,
}: IdeaItemProps): ReactElement {
  const { colors } = useTheme()
  const rowStyle = [styles.row, { borderColor: colors.divider }]
  const texts = (
    <View style={styles.texts}>
      <Text variant="subheadStrong">{idea.title}</Text>
      {idea.format !== '' && (
        <Text variant="footnote" color="textSecondary">
          {idea.format}
        </Text>
      )}
    </View>
  )

  if (isWritten) {
    return (
      <View accessible style={rowStyle}>
        <Icon name="check" size={26} color="success" />
        {texts}
        <Badge label="Written" tone="success" />
      </View>
    )
  }
  return (
    <Touchable
      role="checkbox"
      aria-checked={isSelected}
      aria-label={[idea.title, idea.format, isSaved && 'saved'].filter(Boolean).join(', ')}
      pressedScale={0.98}
      onPress={onToggle}
      style={rowStyle}
    >
      <CheckMark checked={isSelected} />
      {texts}
      {isSaved && <Badge label="Saved" />}
    </Touchable>
  )
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: sizes.touchTarget,
    paddingVertical: 7,
    borderTopWidth: 1,
  },
  texts: { flex: 1 },
})
