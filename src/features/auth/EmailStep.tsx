import { useMutation } from '@tanstack/react-query'
import type { ReactElement } from 'react'
import { useController, useForm } from 'react-hook-form'

import { Button, TextField } from '@/components/ui'
import { emailFormSchema } from '@/domain/account'
import { createFormResolver } from '@/hooks/createFormResolver'
import { useIsOnline } from '@/hooks/useIsOnline'
import { useNow } from '@/hooks/useNow'
import { formatRequestError } from '@/services/api/errorMessages'
import { useServices } from '@/services/ServicesContext'
import { useSessionStore } from '@/store/state/sessionStore'
import { requestLoginCode } from '@/store/use-cases/session'

import { SignInCard } from './SignInCard'

interface EmailStepProps {
  initialEmail: string
  onCodeSent: (email: string) => void
}

export function EmailStep({ initialEmail, onCodeSent }: EmailStepProps): ReactElement {
  const services = useServices()
  const isOnline = useIsOnline()
  const now = useNow()
  const isSessionInvalid = useSessionStore((state) => state.signOutReason === 'invalidSession')
  const { control, handleSubmit } = useForm({
    resolver: createFormResolver(emailFormSchema),
    defaultValues: { email: initialEmail },
  })
  const { field, fieldState } = useController({ control, name: 'email' })
  const codeRequest = useMutation({
    mutationFn: (email: string) => requestLoginCode(services, email),
  })
  const requestError = codeRequest.error ? formatRequestError(codeRequest.error, now) : undefined

  const submitForm = handleSubmit(({ email }) => {
    if (!codeRequest.isPending) codeRequest.mutate(email, { onSuccess: () => onCodeSent(email) })
  })

  function changeEmail(text: string): void {
    field.onChange(text)
    if (codeRequest.isError) codeRequest.reset()
  }

  return (
    <SignInCard
      icon="zap"
      title={isSessionInvalid ? 'Sign in again' : 'Sign in to use AI'}
      message={
        isSessionInvalid
          ? 'Your sign-in has expired, but nothing is lost. We’ll email you a new code.'
          : 'New or returning, we’ll email you a code. No password needed.'
      }
    >
      <TextField
        label="Email"
        placeholder="name@example.com"
        value={field.value}
        error={fieldState.error?.message ?? requestError}
        autoFocus
        autoCapitalize="none"
        autoComplete="email"
        autoCorrect={false}
        inputMode="email"
        enterKeyHint="send"
        submitBehavior="submit"
        onChangeText={changeEmail}
        onSubmitEditing={() => void submitForm()}
      />
      <Button
        label="Send code"
        loading={codeRequest.isPending}
        disabled={!isOnline}
        onPress={() => void submitForm()}
      />
    </SignInCard>
  )
}
