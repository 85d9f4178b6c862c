import { useMutation } from '@tanstack/react-query'
import { useState, type ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'

import { Button, FieldError, showToast, Spinner, Text, triggerHaptic } from '@/components/ui'
import { LOGIN_CODE_LENGTH } from '@/domain/account'
import { useNow } from '@/hooks/useNow'
import { hasErrorCode } from '@/services/api/apiError'
import { formatRequestError } from '@/services/api/errorMessages'
import { useServices } from '@/services/ServicesContext'
import { requestLoginCode, signIn } from '@/store/use-cases/session'
import { spacing } from '@/theme'

import { CodeInput } from './CodeInput'
import { ResendButton } from './ResendButton'
import { SignInCard } from './SignInCard'

interface CodeStepProps {
  email: string
  hasPendingAction: boolean
  onChangeEmail: () => void
  onSignedIn: () => void
}

export function CodeStep({
  email,
  hasPendingAction,
  onChangeEmail,
  onSignedIn,
}: CodeStepProps): ReactElement {
  const services = useServices()
  const now = useNow()
  const [code, setCode] = useState('')
  const [resendCount, setResendCount] = useState(0)

  const verification = useMutation({
    mutationFn: (completeCode: string) => signIn(services, { email, code: completeCode }),
    onError: (error) => {
      triggerHaptic('error')
      if (hasErrorCode(error, 'invalid_code') || isExpiredCodeError(error)) setCode('')
    },
  })
  const resend = useMutation({
    mutationFn: () => requestLoginCode(services, email),
    onSuccess: () => {
      setCode('')
      setResendCount((count) => count + 1)
      verification.reset()
      showToast({ message: 'New code sent', tone: 'success' })
    },
  })
  const error = resend.error ?? verification.error

  function verifyCode(completeCode: string): void {
    resend.reset()
    verification.mutate(completeCode, { onSuccess: onSignedIn })
  }

  function changeCode(nextCode: string): void {
    if (verification.isPending) return
    setCode(nextCode)
    if (nextCode.length === LOGIN_CODE_LENGTH) verifyCode(nextCode)
    else verification.reset()
  }

  return (
    <SignInCard
      icon="mail"
      title="Check your email"
      message={
        <>
          Enter the code we sent to <Text variant="headline">{email}</Text>.
          {hasPendingAction && ' Your request goes out right after.'}
        </>
      }
    >
      <CodeInput code={code} hasError={verification.isError} onChange={changeCode} />
      {error && <FieldError message={formatRequestError(error, now)} />}
      {verification.isPending && <Spinner label="Checking the code" />}
      {verification.isError && code !== '' && (
        <Button label="Retry" onPress={() => verifyCode(code)} />
      )}
      <View style={styles.links}>
        <ResendButton
          key={resendCount}
          isCodeExpired={isExpiredCodeError(verification.error)}
          isPending={resend.isPending}
          onPress={() => resend.mutate()}
        />
        <Button label="Change email" variant="plain" size="small" onPress={onChangeEmail} />
      </View>
    </SignInCard>
  )
}

function isExpiredCodeError(error: unknown): boolean {
  return hasErrorCode(error, 'code_expired') || hasErrorCode(error, 'too_many_attempts')
}

const styles = StyleSheet.create({
  links: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    marginHorizontal: -spacing.xs,
    marginTop: -spacing.xs,
    marginBottom: -spacing.md,
  },
})
