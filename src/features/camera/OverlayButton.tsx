import type { ComponentProps, ReactElement } from 'react'
import { StyleSheet } from 'react-native'

import { IconButton } from '@/components/ui'
import { shootingColors } from '@/theme'

/** An icon button with a dark fill, which stays visible over any camera picture. */
export function OverlayButton({
  style,
  ...props
}: ComponentProps<typeof IconButton>): ReactElement {
  return <IconButton variant="translucent" style={[styles.button, style]} {...props} />
}

const styles = StyleSheet.create({
  button: { backgroundColor: shootingColors.overlay },
})
