import { useEffect, useState, type ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'

import { Screen, ScreenScrollView, StackHeader } from '@/components/layout'
import { Banner, Button, Text, triggerHaptic } from '@/components/ui'
import { useIsOnline } from '@/hooks/useIsOnline'
import type { RootScreenProps } from '@/navigation/routes'
import { setSignInAction, useSignInStore } from '@/store/state/signInStore'
import { spacing } from '@/theme'

import { CodeStep } from './CodeStep'
import { EmailStep } from './EmailStep'

export function SignInScreen({ navigation }: RootScreenProps<'SignIn'>): ReactElement {
  const isOnline = useIsOnline()
  const [step, setStep] = useState<'email' | 'code'>('email')
  const [email, setEmail] = useState('')

  // The action moves into component state, so a cancelled one cannot run at a later sign-in.
  const storedAction = useSignInStore((state) => state.pendingAction)
  const [pendingAction] = useState(() => storedAction)
  useEffect(() => setSignInAction(null), [])

  function showCodeStep(recipient: string): void {
    setEmail(recipient)
    setStep('code')
  }

  function completeSignIn(): void {
    if (!navigation.isFocused()) return
    triggerHaptic('success')
    navigation.goBack()
    pendingAction?.()
  }

  return (
    <Screen>
      <StackHeader />
      <ScreenScrollView contentContainerStyle={styles.content}>
        {!isOnline && (
          <Banner tone="warning" icon="wifi-off" message="No connection. Reconnect to sign in." />
        )}
        {step === 'code' ? (
          <CodeStep
            email={email}
            hasPendingAction={pendingAction !== null}
            onChangeEmail={() => setStep('email')}
            onSignedIn={completeSignIn}
          />
        ) : (
          <>
            <EmailStep initialEmail={email} onCodeSent={showCodeStep} />
            <View style={styles.disclosure}>
              <Text variant="footnote" color="textSecondary" align="center">
                To count your AI cards, we keep your email address and each request includes your
                plan, purchase date and time zone. Your library stays on this phone.
              </Text>
              <Button
                label="What leaves your phone"
                variant="plain"
                size="small"
                onPress={() => navigation.navigate('Privacy')}
              />
            </View>
          </>
        )}
      </ScreenScrollView>
    </Screen>
  )
}

const styles = StyleSheet.create({
  content: { gap: spacing.lg, paddingTop: spacing.sm },
  disclosure: { alignItems: 'center', paddingHorizontal: spacing.lg },
})
