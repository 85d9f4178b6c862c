import type { ReactElement } from 'react'

import { Button, ListGroup, ListItem } from '@/components/ui'

interface EmptyDayProps {
  isPast: boolean
  onAdd: () => void
}

export function EmptyDay({ isPast, onAdd }: EmptyDayProps): ReactElement {
  return (
    <ListGroup>
      {isPast ? (
        <ListItem title="Nothing was planned" subtitle="Pick a later day to add a shoot." />
      ) : (
        <ListItem
          title="Nothing planned"
          subtitle="This day is free."
          trailing={
            <Button
              label="Add"
              aria-label="Add a shoot to this day"
              icon="plus"
              variant="secondary"
              size="small"
              onPress={onAdd}
            />
          }
        />
      )}
    </ListGroup>
  )
}
