import type { ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'
import Animated, { useAnimatedStyle, useDerivedValue, withSpring } from 'react-native-reanimated'

import { FloatingBar } from '@/components/layout'
import { Icon, Text, Touchable, type IconName } from '@/components/ui'
import { MAX_COMPACT_FONT_SCALE, radii, spacing, springs, useTheme } from '@/theme'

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
        {items.map(({ title, icon, onPress }, index) => {
          const color = index === selectedIndex ? 'accent' : 'textSecondary'
          return (
            <Touchable
              key={title}
              role="tab"
              aria-label={title}
              aria-selected={index === selectedIndex}
              onPress={onPress}
              style={styles.tab}
            >
              <Icon name={icon} size={22} color={color} />
              <Text
                variant="caption"
                color={color}
                numberOfLines={1}
                maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
              >
                {title}
              </Text>
            </Touchable>
          )
        })}
      </View>
    </FloatingBar>
  )
}

const styles = StyleSheet.create({
  tabList: { flex: 1, flexDirection: 'row', height: 52 },
  indicator: { position: 'absolute', top: 0, bottom: 0, borderRadius: radii.capsule },
  tab: { flex: 1, alignItems: 'center', justifyContent: 'center', gap: spacing.xs / 2 },
})
