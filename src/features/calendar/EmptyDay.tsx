import type { ReactElement } from 'react'
import { StyleSheet } from 'react-native'

import { Button, EmptyState, ListGroup, ListItem, Surface } from '@/components/ui'
import { spacing } from '@/theme'

interface EmptyDayProps {
  isPast: boolean
  /** One row, for when later days follow it. */
  isCompact: boolean
  onAdd: () => void
}

/** The agenda of a day without a shoot or a post. */
export function EmptyDay({ isPast, isCompact, onAdd }: EmptyDayProps): ReactElement {
  const title = isPast ? 'Nothing was planned' : 'Nothing planned'

  if (!isCompact) {
    return (
      <Surface padding={spacing.md}>
        <EmptyState
          title={title}
          message="Give a card a date, and Hookline reminds you when it’s time to film."
          primaryAction={{ label: 'Plan a shoot', icon: 'plus', onPress: onAdd }}
        />
      </Surface>
    )
  }

  const addButton = (
    <Button
      label="Add"
      aria-label="Add a shoot to this day"
      icon="plus"
      variant="secondary"
      size="small"
      onPress={onAdd}
    />
  )
  return (
    <ListGroup style={styles.notice}>
      <ListItem title={title} trailing={!isPast && addButton} />
    </ListGroup>
  )
}

const styles = StyleSheet.create({
  notice: { marginBottom: spacing.sm },
})
