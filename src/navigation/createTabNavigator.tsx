import {
  createNavigatorFactory,
  TabRouter,
  useNavigationBuilder,
  type DefaultNavigatorOptions,
  type NavigationProp,
  type ParamListBase,
  type TabActionHelpers,
  type TabNavigationState,
  type TabRouterOptions,
  type TypedNavigator,
} from '@react-navigation/native'
import { useState, type ReactElement, type ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'
import { Screen, ScreenContainer } from 'react-native-screens'

import type { IconName } from '@/components/ui'

import { TabBar } from './TabBar'

// Values of the `activityState` prop of react-native-screens.
const ACTIVITY_STATE = { detached: 0, active: 2 } as const

interface TabOptions {
  title: string
  icon: IconName
  /** Set by a screen while it shows its own bar. */
  isTabBarHidden?: boolean
}

// `useScrollToTop` listens for `tabPress`.
type TabEventMap = { tabPress: { data: undefined } }

type TabState = TabNavigationState<ParamListBase>

type TabNavigatorProps = TabRouterOptions &
  DefaultNavigatorOptions<ParamListBase, undefined, TabState, TabOptions, TabEventMap, unknown>

interface TabNavigatorTypes<ParamList extends ParamListBase> {
  ParamList: ParamList
  NavigatorID: undefined
  State: TabNavigationState<ParamList>
  ScreenOptions: TabOptions
  EventMap: TabEventMap
  NavigationList: { [RouteName in keyof ParamList]: NavigationProp<ParamList, RouteName> }
  Navigator: typeof TabNavigator
}

/** Creates a navigator with the floating tab bar. Every screen needs a `title` and an `icon`. */
export function createTabNavigator<ParamList extends ParamListBase>(): TypedNavigator<
  TabNavigatorTypes<ParamList>
> {
  return createNavigatorFactory(TabNavigator)()
}

function TabNavigator(props: TabNavigatorProps): ReactElement {
  const { state, descriptors, navigation, NavigationContent } = useNavigationBuilder<
    TabState,
    TabRouterOptions,
    TabActionHelpers<ParamListBase>,
    TabOptions,
    TabEventMap
  >(TabRouter, props)
  const tabs = state.routes.flatMap((route) => descriptors[route.key] ?? [])
  const tabBarItems = tabs.map(({ route, options }) => ({
    ...options,
    onPress: () => {
      navigation.emit({ type: 'tabPress', target: route.key })
      navigation.navigate(route.name, route.params)
    },
  }))

  return (
    <NavigationContent>
      <View style={styles.container}>
        <ScreenContainer enabled hasTwoStates style={styles.container}>
          {tabs.map(({ route, render }, index) => (
            <LazyTabScreen key={route.key} isFocused={index === state.index}>
              {render()}
            </LazyTabScreen>
          ))}
        </ScreenContainer>
        {!tabs[state.index]?.options.isTabBarHidden && (
          <TabBar items={tabBarItems} selectedIndex={state.index} />
        )}
      </View>
    </NavigationContent>
  )
}

interface LazyTabScreenProps {
  isFocused: boolean
  children: ReactNode
}

/** Mounts its children on first focus and keeps their state while another tab is focused. */
function LazyTabScreen({ isFocused, children }: LazyTabScreenProps): ReactElement | null {
  const [wasFocused, setWasFocused] = useState(isFocused)
  if (isFocused && !wasFocused) setWasFocused(true)

  if (!wasFocused) return null
  return (
    <Screen
      enabled
      activityState={isFocused ? ACTIVITY_STATE.active : ACTIVITY_STATE.detached}
      style={StyleSheet.absoluteFill}
    >
      <View aria-hidden={!isFocused} collapsable={false} style={styles.container}>
        {children}
      </View>
    </Screen>
  )
}

const styles = StyleSheet.create({
  container: { flex: 1 },
})
