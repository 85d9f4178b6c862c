import {
  createStackNavigator,
  TransitionPresets,
  type StackNavigationOptions,
} from '@react-navigation/stack'
import type { ReactElement } from 'react'
import { StyleSheet } from 'react-native'
import { useReducedMotion } from 'react-native-reanimated'

import { SignInScreen } from '@/features/auth'
import { BrandEditorScreen, BrandsScreen, CreateBrandScreen } from '@/features/brands'
import { CameraScreen } from '@/features/camera'
import { CardDetailScreen } from '@/features/card-detail'
import { OnboardingScreen } from '@/features/onboarding'
import { PasteScreen } from '@/features/paste'
import { PaywallScreen } from '@/features/paywall'
import { PrivacyScreen, SettingsScreen, WidgetHelpScreen } from '@/features/settings'
import { ShootSummaryScreen } from '@/features/shoot'
import { StatsScreen } from '@/features/stats'
import { TeleprompterScreen } from '@/features/teleprompter'
import { TemplatesScreen } from '@/features/templates'
import { useBrandStore } from '@/store/state/brandStore'
import { usePreferencesStore } from '@/store/state/preferencesStore'

import { MainTabs } from './MainTabs'
import type { RootStackParamList } from './routes'

const Stack = createStackNavigator<RootStackParamList>()

// A dismiss gesture would compete with scrolling and could end a recording.
const FULL_SCREEN_OPTIONS: StackNavigationOptions = {
  ...TransitionPresets.ModalSlideFromBottomIOS,
  gestureEnabled: false,
}

export function RootStack(): ReactElement {
  const hasBrand = useBrandStore((brands) => brands.size > 0)
  const isOnboardingComplete = usePreferencesStore((state) => state.isOnboardingComplete)
  const isMotionReduced = useReducedMotion()

  return (
    <Stack.Navigator
      screenOptions={{
        headerShown: false,
        cardStyle: styles.card,
        animation: isMotionReduced ? 'none' : undefined,
      }}
    >
      {hasBrand ? (
        <>
          <Stack.Screen name="Tabs" component={MainTabs} />
          <Stack.Screen
            name="CardDetail"
            component={CardDetailScreen}
            getId={({ params }) => params.cardId}
          />
          <Stack.Screen name="Brands" component={BrandsScreen} />
          <Stack.Screen name="BrandEditor" component={BrandEditorScreen} />
          <Stack.Screen name="SignIn" component={SignInScreen} />
          <Stack.Screen name="Stats" component={StatsScreen} />
          <Stack.Screen name="Settings" component={SettingsScreen} />
          <Stack.Screen name="WidgetHelp" component={WidgetHelpScreen} />
          <Stack.Screen name="Privacy" component={PrivacyScreen} />
          <Stack.Group screenOptions={FULL_SCREEN_OPTIONS}>
            <Stack.Screen name="Templates" component={TemplatesScreen} />
            <Stack.Screen name="Paste" component={PasteScreen} />
            <Stack.Screen name="Paywall" component={PaywallScreen} />
            <Stack.Screen name="Teleprompter" component={TeleprompterScreen} />
            <Stack.Screen name="Camera" component={CameraScreen} />
            <Stack.Screen name="ShootSummary" component={ShootSummaryScreen} />
          </Stack.Group>
        </>
      ) : (
        <>
          {!isOnboardingComplete && <Stack.Screen name="Onboarding" component={OnboardingScreen} />}
          <Stack.Screen name="CreateBrand" component={CreateBrandScreen} />
        </>
      )}
    </Stack.Navigator>
  )
}

const styles = StyleSheet.create({
  card: { flex: 1 },
})
