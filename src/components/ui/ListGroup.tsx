import { Children, Fragment, isValidElement, type ReactElement } from 'react'
import { StyleSheet, View, type ViewProps } from 'react-native'

import { spacing, useTheme } from '@/theme'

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

/** The line between two rows, inset by 16 pt on both sides. */
export function Divider(): ReactElement {
  const { colors } = useTheme()

  return <View style={[styles.divider, { backgroundColor: colors.divider }]} />
}

const styles = StyleSheet.create({
  divider: { height: 1, marginHorizontal: spacing.lg },
})
