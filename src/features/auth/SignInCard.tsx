import type { ReactElement, ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'

import { IconTile, Surface, Text, type IconName } from '@/components/ui'
import { radii, spacing } from '@/theme'

interface SignInCardProps {
  icon: IconName
  title: string
  message: ReactNode
  children: ReactNode
}

export function SignInCard({ icon, title, message, children }: SignInCardProps): ReactElement {
  return (
    <Surface padding={spacing.xl + spacing.xs} style={styles.card}>
      <IconTile icon={icon} size="large" />
      <View style={styles.texts}>
        <Text role="heading" variant="title">
          {title}
        </Text>
        <Text color="textSecondary">{message}</Text>
      </View>
      {children}
    </Surface>
  )
}

const styles = StyleSheet.create({
  card: { gap: spacing.lg, borderRadius: radii.cover },
  texts: { gap: spacing.sm },
})
