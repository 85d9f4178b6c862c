import type { ReactElement } from 'react'

import type { ButtonAction } from './Button'
import { ListGroup } from './ListGroup'
import { ListItem } from './ListItem'
import { Sheet } from './Sheet'
import type { SheetProps } from './SheetPanel'

interface SheetAction extends ButtonAction {
  destructive?: boolean
}

interface ActionSheetProps extends Omit<SheetProps, 'children'> {
  /** Each `onPress` is called after `onClose`, so it may open another sheet. */
  actions: readonly SheetAction[]
}

/** A menu in a sheet that closes when an action is chosen. */
export function ActionSheet({ actions, ...sheetProps }: ActionSheetProps): ReactElement {
  function runAction(action: SheetAction): void {
    sheetProps.onClose()
    action.onPress()
  }

  return (
    <Sheet {...sheetProps}>
      <ListGroup>
        {actions.map((action) => (
          <ListItem
            key={action.label}
            title={action.label}
            icon={action.icon}
            variant={action.destructive ? 'danger' : 'default'}
            onPress={() => runAction(action)}
          />
        ))}
      </ListGroup>
    </Sheet>
  )
}
