import type { ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'
import Animated, { useAnimatedStyle, useDerivedValue, withSpring } from 'react-native-reanimated'

import { FloatingBar, FloatingBarButton } from '@/components/layout'
import type { IconName } from '@/components/ui'
import { radii, springs, useTheme } from '@/theme'

export interface TabBarItem {
  title: string
  icon: IconName
  onPress: () => void
}

interface TabBarProps {
  items: TabBarItem[]
  selectedIndex: number
}

/** The floating tab bar, whose indicator slides to the selected tab. */
export function TabBar({ items, selectedIndex }: TabBarProps): ReactElement {
  const { colors } = useTheme()
  const indicatorIndex = useDerivedValue(() => withSpring(selectedIndex, springs.indicator))
  const indicatorStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: `${indicatorIndex.get() * 100}%` }],
  }))

  return (
    <FloatingBar>
      <View role="tablist" style={styles.tabList}>
        <Animated.View
          style={[
            styles.indicator,
            { width: `${100 / items.length}%`, backgroundColor: colors.accentBackground },
            indicatorStyle,
          ]}
        />
        {items.map(({ title, icon, onPress }, index) => (
          <FloatingBarButton
            key={title}
            role="tab"
            label={title}
            icon={icon}
            color={index === selectedIndex ? 'accent' : 'textSecondary'}
            aria-selected={index === selectedIndex}
            onPress={onPress}
          />
        ))}
      </View>
    </FloatingBar>
  )
}

const styles = StyleSheet.create({
  tabList: { flex: 1, flexDirection: 'row' },
  indicator: { position: 'absolute', top: 0, bottom: 0, borderRadius: radii.capsule },
})
