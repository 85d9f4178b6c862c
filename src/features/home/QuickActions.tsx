import { useNavigation } from '@react-navigation/native'
import type { ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'

import { Icon, Text, Touchable, useSurfaceStyle, type ButtonAction } from '@/components/ui'
import { radii, sizes, spacing, useIsNarrowWindow } from '@/theme'

export function QuickActions(): ReactElement {
  const navigation = useNavigation()

  return (
    <View style={styles.row}>
      <QuickAction
        label="New chat"
        icon="message-circle"
        onPress={() =>
          navigation.navigate('Tabs', { screen: 'Chat', params: { shouldFocusInput: true } })
        }
      />
      <QuickAction
        label="Library"
        icon="layers"
        onPress={() => navigation.navigate('Tabs', { screen: 'Library', params: { filters: {} } })}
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
  const isNarrow = useIsNarrowWindow()

  return (
    <Touchable aria-label={label} onPress={onPress} style={[styles.action, surfaceStyle]}>
      <Icon name={icon} size={isNarrow ? 14 : 16} />
      <Text variant={isNarrow ? 'footnoteStrong' : 'subheadStrong'}>{label}</Text>
    </Touchable>
  )
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  action: {
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    minHeight: sizes.touchTarget,
    paddingHorizontal: spacing.xs,
    borderRadius: radii.capsule,
  },
})
