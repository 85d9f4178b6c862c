import { useState, type ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'

import { Screen, ScreenScrollView, StackHeader } from '@/components/layout'
import { Banner, Button, Text, triggerHaptic } from '@/components/ui'
import { hasValidCode } from '@/domain/account'
import { useIsOnline } from '@/hooks/useIsOnline'
import type { RootScreenProps } from '@/navigation/routes'
import { usePendingAction } from '@/store/state/pendingActionStore'
import { useSessionStore } from '@/store/state/sessionStore'
import { spacing } from '@/theme'

import { CodeStep } from './CodeStep'
import { EmailStep } from './EmailStep'

export function SignInScreen({ navigation }: RootScreenProps<'SignIn'>): ReactElement {
  const isOnline = useIsOnline()
  const pendingAction = usePendingAction()
  const codeRequest = useSessionStore((state) => state.codeRequest)
  const [email, setEmail] = useState(codeRequest?.email ?? '')
  const [step, setStep] = useState<'email' | 'code'>(() =>
    hasValidCode(codeRequest, new Date()) ? 'code' : 'email',
  )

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
                plan, purchase date and time zone. Your Library stays on this phone.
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
