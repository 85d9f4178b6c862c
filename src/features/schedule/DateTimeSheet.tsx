import { startOfMinute } from 'date-fns/startOfMinute'
import { useState, type ReactElement } from 'react'

import { Banner, Sheet } from '@/components/ui'
import { useNow } from '@/hooks/useNow'

import { DateSheetFooter } from './DateSheetFooter'
import { DateTimeFields, type DateTimeFieldsProps } from './DateTimeFields'
import { useOtherCards } from './useOtherCards'

interface DateTimeSheetProps extends Pick<DateTimeFieldsProps, 'isPast'> {
  title: string
  initialValue: Date
  /** The cards that get the date. The grid marks all others. */
  cardIds: readonly string[]
  onSave: (value: Date) => void
  /** Adds a "Clear date" button. */
  onClear?: () => void
  onClose: () => void
}

/** Asks for a date and a time. The caller closes it after `onSave` and `onClear`. */
export function DateTimeSheet({
  title,
  initialValue,
  isPast = false,
  cardIds,
  onSave,
  onClear,
  onClose,
}: DateTimeSheetProps): ReactElement {
  const now = useNow()
  const otherCards = useOtherCards(cardIds)
  const [value, setValue] = useState(initialValue)
  const isInvalid = isPast && startOfMinute(value) > now

  return (
    <Sheet
      title={title}
      onClose={onClose}
      footer={
        <DateSheetFooter
          isSaveDisabled={isInvalid}
          onSave={() => onSave(value)}
          onClear={onClear}
        />
      }
    >
      {isInvalid && <Banner tone="warning" message="Choose a time that has already passed." />}
      <DateTimeFields
        value={value}
        isPast={isPast}
        otherCards={otherCards}
        now={now}
        onChange={setValue}
      />
    </Sheet>
  )
}
