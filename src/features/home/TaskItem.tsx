import type { ComponentProps, ReactElement, ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'

import { CardThumbnail } from '@/components/cards'
import { Badge, Surface, Text, Touchable, type ButtonProps } from '@/components/ui'
import type { VideoCard } from '@/domain/cards/card'
import { spacing, useIsLargeText } from '@/theme'

/** The style props of the first button of a `TaskItem`. */
export const TASK_BUTTON_PROPS: Pick<ButtonProps, 'variant' | 'size' | 'style'> = {
  variant: 'secondary',
  size: 'small',
  style: { flex: 1, gap: 6, paddingHorizontal: spacing.xs },
}

interface TaskItemProps {
  card: VideoCard
  title: string
  badge: ComponentProps<typeof Badge>
  onPress: () => void
  /** A row of buttons. */
  children: ReactNode
}

/** A card that needs an action now. */
export function TaskItem({ card, title, badge, onPress, children }: TaskItemProps): ReactElement {
  const titleLineCount = useIsLargeText() ? 3 : 1

  return (
    <Surface padding={10} style={styles.item}>
      <CardThumbnail card={card} />
      <View style={styles.body}>
        <Touchable
          aria-label={`${title}, ${badge.label}`}
          pressedScale={0.98}
          onPress={onPress}
          style={styles.texts}
        >
          <Badge {...badge} style={styles.badge} />
          <Text variant="headline" numberOfLines={titleLineCount}>
            {title}
          </Text>
        </Touchable>
        <View style={styles.buttons}>{children}</View>
      </View>
    </Surface>
  )
}

const styles = StyleSheet.create({
  item: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  body: { flex: 1, gap: 6 },
  texts: { gap: 3 },
  badge: { alignSelf: 'flex-start' },
  buttons: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
})
