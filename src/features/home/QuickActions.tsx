import { useNavigation } from '@react-navigation/native'
import type { ReactElement } from 'react'
import { StyleSheet, useWindowDimensions, View } from 'react-native'

import { Icon, Text, Touchable, useSurfaceStyle, type ButtonAction } from '@/components/ui'
import { useCreateCard } from '@/hooks/useCreateCard'
import { radii, spacing, useIsNarrowWindow } from '@/theme'

const MAX_SINGLE_ROW_FONT_SCALE = 1.2

export function QuickActions(): ReactElement {
  const navigation = useNavigation()
  const createCard = useCreateCard()

  return (
    <View style={styles.row}>
      <QuickAction
        label="New chat"
        icon="message-circle"
        onPress={() =>
          navigation.navigate('Tabs', { screen: 'Chat', params: { shouldFocusInput: true } })
        }
      />
      <QuickAction label="New card" icon="edit-3" onPress={() => createCard()} />
      <QuickAction
        label="Library"
        icon="layers"
        onPress={() => navigation.navigate('Tabs', { screen: 'Library' })}
      />
      <QuickAction
        label="Calendar"
        icon="calendar"
        onPress={() => navigation.navigate('Tabs', { screen: 'Calendar' })}
      />
    </View>
  )
}

function QuickAction({ label, icon, onPress }: Required<ButtonAction>): ReactElement {
  const surfaceStyle = useSurfaceStyle('control')
  const { fontScale } = useWindowDimensions()
  const labelVariant = useIsNarrowWindow() ? 'badge' : 'footnoteStrong'
  // With large text the four buttons wrap into two rows.
  const flexBasis = fontScale > MAX_SINGLE_ROW_FONT_SCALE ? '40%' : '20%'

  return (
    <Touchable
      aria-label={label}
      onPress={onPress}
      style={[styles.action, surfaceStyle, { flexBasis }]}
    >
      <Icon name={icon} size={22} color="accent" />
      <Text variant={labelVariant} numberOfLines={1} adjustsFontSizeToFit>
        {label}
      </Text>
    </Touchable>
  )
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  action: {
    flexGrow: 1,
    alignItems: 'center',
    gap: 6,
    paddingVertical: 14,
    borderRadius: radii.card,
    borderCurve: 'continuous',
  },
})
