import { useMutation } from '@tanstack/react-query'
import { useState, type ReactElement } from 'react'

import { Banner, ConfirmSheet, ListItem, showToast } from '@/components/ui'
import { APP_STORE } from '@/features/paywall'
import { useServices } from '@/services/ServicesContext'
import { deleteAccount } from '@/store/sessionStore'

const FAILURE_MESSAGE =
  'Your account wasn’t deleted, and you’re still signed in. Check your connection.'

export function DeleteAccountItem(): ReactElement {
  const services = useServices()
  const [isConfirming, setIsConfirming] = useState(false)
  const { mutate, reset, isPending, isError } = useMutation({
    mutationFn: () => deleteAccount(services),
    onSuccess: () => showToast({ tone: 'success', message: 'Account deleted' }),
    onError: (error) => services.reportError(error),
  })

  function closeSheet(): void {
    setIsConfirming(false)
    reset()
  }

  return (
    <>
      <ListItem title="Delete account" variant="danger" onPress={() => setIsConfirming(true)} />
      <ConfirmSheet
        visible={isConfirming}
        title="Delete your account?"
        message="This erases your email address and AI card count from our server. Your brands, cards and chats stay on this phone."
        confirmLabel={isError ? 'Retry' : 'Delete account'}
        destructive
        pending={isPending}
        error={isError ? FAILURE_MESSAGE : undefined}
        onConfirm={mutate}
        onClose={closeSheet}
      >
        <Banner
          icon="credit-card"
          message={`If you pay for Pro, billing continues until you cancel in ${APP_STORE.name}.`}
        />
      </ConfirmSheet>
    </>
  )
}
