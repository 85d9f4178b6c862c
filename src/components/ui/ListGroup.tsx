import { Children, Fragment, isValidElement, type ReactElement } from 'react'
import type { ViewProps } from 'react-native'

import { Divider } from './Divider'
import { Surface } from './Surface'

/** A raised card that draws a divider between its direct children, usually `ListItem`s. */
export function ListGroup({ children, ...props }: ViewProps): ReactElement {
  const rows = Children.toArray(children).filter(isValidElement)

  return (
    <Surface padding={0} {...props}>
      {rows.map((row, index) => (
        <Fragment key={row.key}>
          {index > 0 && <Divider />}
          {row}
        </Fragment>
      ))}
    </Surface>
  )
}
