import type { ReactElement } from 'react'
import { StyleSheet, type ViewStyle } from 'react-native'

import { IllustrationText } from '@/components/illustrations'
import { IconTile, Surface, type IconName } from '@/components/ui'
import { spacing, type CoverName } from '@/theme'

interface CalloutProps {
  icon: IconName
  color: CoverName
  label: string
  /** The position and rotation. */
  style: ViewStyle
}

/** A label that overlaps an illustration. */
export function Callout({ icon, color, label, style }: CalloutProps): ReactElement {
  return (
    <Surface padding={10} style={[styles.callout, style]}>
      <IconTile icon={icon} color={color} />
      <IllustrationText variant="headline">{label}</IllustrationText>
    </Surface>
  )
}

const styles = StyleSheet.create({
  callout: {
    position: 'absolute',
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    paddingRight: spacing.lg,
    borderRadius: 18,
  },
})
