import type { ReactElement, ReactNode } from 'react'
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native'

import { Gradient, Touchable, type TextProps } from '@/components/ui'
import { getCoverGradient, radii, spacing } from '@/theme'

import { CoverText } from './CoverText'

interface CardHeaderProps {
  /** Selects the gradient. */
  cardId: string
  /** `large` is a rounded cover (Home, Card detail); `compact` is the top of a `Surface` (Chat). */
  size?: 'large' | 'compact'
  /** A `Badge` in the top corner. */
  badge?: ReactNode
  /** The line above the hook. In this slot and the next two, a string is styled for the cover. */
  title?: ReactNode
  hook: ReactNode
  /** The line below the hook, such as `formatCardSummary(card)`. */
  summary?: ReactNode
  /** Truncates a string `hook`. */
  hookLineCount?: number
  /** Makes everything above `children` one button, labelled with `pressLabel`. */
  onPress?: () => void
  pressLabel?: string
  /** Content at the bottom, such as a row of buttons. */
  children?: ReactNode
  style?: StyleProp<ViewStyle>
}

/** A card's cover, with its hook in large type. */
export function CardHeader({
  cardId,
  size = 'large',
  badge,
  title,
  hook,
  summary,
  hookLineCount,
  onPress,
  pressLabel,
  children,
  style,
}: CardHeaderProps): ReactElement {
  const texts = (
    <View style={styles.texts}>
      {badge ? <View style={styles.badge}>{badge}</View> : null}
      <Slot variant={size === 'large' ? 'subheadStrong' : 'footnoteStrong'} numberOfLines={2}>
        {title}
      </Slot>
      <Slot variant={size === 'large' ? 'title' : 'heading'} numberOfLines={hookLineCount}>
        {hook}
      </Slot>
      <Slot variant="subhead" numberOfLines={2}>
        {summary}
      </Slot>
    </View>
  )

  return (
    <Gradient colors={getCoverGradient(cardId)} style={[styles[size], style]}>
      {onPress ? (
        <Touchable aria-label={pressLabel} pressedScale={0.98} onPress={onPress}>
          {texts}
        </Touchable>
      ) : (
        texts
      )}
      {children}
    </Gradient>
  )
}

function Slot({ children, ...textProps }: TextProps): ReactNode {
  if (!children) return null
  if (typeof children !== 'string') return children
  return <CoverText {...textProps}>{children}</CoverText>
}

const styles = StyleSheet.create({
  large: { gap: spacing.lg, padding: spacing.xl, borderRadius: radii.cover },
  compact: {
    gap: spacing.md,
    padding: spacing.lg,
    borderTopLeftRadius: radii.card - 1,
    borderTopRightRadius: radii.card - 1,
  },
  texts: { gap: 6 },
  badge: { alignItems: 'flex-start', marginBottom: spacing.xl },
})
