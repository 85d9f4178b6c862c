import type { ReactElement, ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'

import { useSurfaceStyle } from '@/components/ui'
import type { ChatMessage } from '@/domain/chat/message'
import { radii, spacing, useTheme } from '@/theme'

const TAIL_RADIUS = 8

interface BubbleProps {
  author: ChatMessage['role']
  children: ReactNode
}

export function Bubble({ author, children }: BubbleProps): ReactElement {
  const { colors } = useTheme()
  const surfaceStyle = useSurfaceStyle('control')
  const fillStyle = author === 'user' ? { backgroundColor: colors.accentFill } : surfaceStyle

  return <View style={[styles.bubble, styles[author], fillStyle]}>{children}</View>
}

const styles = StyleSheet.create({
  bubble: {
    flexShrink: 1,
    maxWidth: '86%',
    paddingHorizontal: spacing.lg - 1,
    paddingVertical: spacing.md - 1,
    borderRadius: radii.card,
    borderCurve: 'continuous',
  },
  user: { alignSelf: 'flex-end', borderBottomRightRadius: TAIL_RADIUS },
  assistant: { alignSelf: 'flex-start', borderBottomLeftRadius: TAIL_RADIUS },
})
