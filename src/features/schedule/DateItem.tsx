import type { ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'

import { Icon, ListItem, Text, type IconName } from '@/components/ui'
import { spacing, type ColorName } from '@/theme'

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

/** A row of a `ListGroup` that shows a date. */
export function DateItem({ title, value, note, onPress }: DateItemProps): ReactElement {
  return (
    <ListItem
      chevron
      title={title}
      aria-label={[title, value, note?.label].filter(Boolean).join(', ')}
      trailing={
        <View style={styles.value}>
          <Text variant="subheadStrong" color="accent" align="right">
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
      style={styles.item}
    />
  )
}

const styles = StyleSheet.create({
  item: { paddingVertical: spacing.sm },
  value: { alignItems: 'flex-end', maxWidth: '58%' },
  note: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
})
