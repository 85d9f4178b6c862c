import type { ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'

import { Icon, ListItem, Text, type IconName } from '@/components/ui'
import { spacing, useIsLargeText, type ColorName } from '@/theme'

export interface DateNote {
  label: string
  icon: IconName
  color: ColorName
}

interface DateItemProps {
  title: string
  value: string
  /** A line below `value`, such as the reminder. */
  note?: DateNote
  onPress: () => void
}

/** A row of a `ListGroup` that shows a date. With large text, the date is below the title. */
export function DateItem({ title, value, note, onPress }: DateItemProps): ReactElement {
  const isLargeText = useIsLargeText()

  return (
    <ListItem
      chevron={!isLargeText}
      title={title}
      aria-label={[title, value, note?.label].filter(Boolean).join(', ')}
      trailing={
        <View style={isLargeText ? styles.stackedValue : styles.trailingValue}>
          <Text variant="subheadStrong" color="accent" align={isLargeText ? 'left' : 'right'}>
            {value}
          </Text>
          {note && (
            <View style={styles.note}>
              <Icon name={note.icon} size={12} color={note.color} />
              <Text variant="footnote" color={note.color}>
                {note.label}
              </Text>
            </View>
          )}
        </View>
      }
      onPress={onPress}
      style={[styles.item, isLargeText && styles.stackedItem]}
    />
  )
}

const styles = StyleSheet.create({
  item: { paddingVertical: spacing.sm },
  stackedItem: { flexWrap: 'wrap', rowGap: 0 },
  stackedValue: { width: '100%' },
  trailingValue: { alignItems: 'flex-end', maxWidth: '58%' },
  note: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
})
