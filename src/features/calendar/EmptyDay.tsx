import { Fragment, type ReactElement } from 'react'
import { StyleSheet } from 'react-native'

import { Button, EmptyState, ListGroup, ListItem, SectionTitle, Surface } from '@/components/ui'
import type { DatedCard } from '@/domain/planning/agenda'
import { spacing } from '@/theme'

const MAX_ROW_COUNT = 3

interface EmptyDayProps {
  isPast: boolean
  /** The shoots after this day, earliest first. */
  upcomingCards: readonly DatedCard[]
  renderCard: (card: DatedCard) => ReactElement
  onAdd: () => void
}

/** The agenda of a day without cards. */
export function EmptyDay({
  isPast,
  upcomingCards,
  renderCard,
  onAdd,
}: EmptyDayProps): ReactElement {
  const title = isPast ? 'Nothing was planned' : 'Nothing planned'

  if (upcomingCards.length === 0) {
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
    <>
      <ListGroup style={styles.notice}>
        <ListItem title={title} trailing={!isPast && addButton} />
      </ListGroup>
      <SectionTitle title="Coming up" />
      {upcomingCards.slice(0, MAX_ROW_COUNT).map((card) => (
        <Fragment key={card.id}>{renderCard(card)}</Fragment>
      ))}
    </>
  )
}

const styles = StyleSheet.create({
  notice: { marginBottom: spacing.sm },
})
