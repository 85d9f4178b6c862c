import type { ReactElement } from 'react'

import { CheckMark } from './CheckMark'
import type { ChipOption } from './ChipGroup'
import { triggerHaptic } from './haptics'
import { ListGroup } from './ListGroup'
import { ListItem } from './ListItem'
import { Sheet } from './Sheet'
import type { SheetProps } from './SheetPanel'
import { Text } from './Text'

export interface SheetOption<Value> extends ChipOption<Value> {
  /** A second line, such as the reason why the option is disabled. */
  description?: string
}

interface OptionSheetProps<Value> extends Omit<SheetProps, 'children'> {
  /** An explanation above the options. */
  message?: string
  options: readonly SheetOption<Value>[]
  value: Value | undefined
  /** Called after `onClose`, so it may open another sheet. */
  onChange: (value: Value) => void
}

/** A sheet of `radio` rows that closes when one is chosen. */
export function OptionSheet<Value>({
  message,
  options,
  value,
  onChange,
  ...sheetProps
}: OptionSheetProps<Value>): ReactElement {
  function selectValue(nextValue: Value): void {
    triggerHaptic('selection')
    sheetProps.onClose()
    onChange(nextValue)
  }

  return (
    <Sheet {...sheetProps}>
      {message ? (
        <Text variant="subhead" color="textSecondary">
          {message}
        </Text>
      ) : null}
      <ListGroup role="radiogroup">
        {options.map((option) => (
          <ListItem
            key={String(option.value)}
            role="radio"
            aria-checked={option.value === value}
            title={option.label}
            subtitle={option.description}
            icon={option.icon}
            leading={option.leading}
            disabled={option.disabled}
            trailing={<CheckMark checked={option.value === value} />}
            onPress={() => selectValue(option.value)}
          />
        ))}
      </ListGroup>
    </Sheet>
  )
}
