import { useMutation } from '@tanstack/react-query'
import { useState, type ReactElement } from 'react'

import { Banner, ConfirmSheet, ListItem, showToast } from '@/components/ui'
import { APP_STORE } from '@/features/paywall'
import { hasUnknownOutcome } from '@/services/api/apiError'
import { formatRequestError } from '@/services/api/errorMessages'
import { useServices } from '@/services/ServicesContext'
import { useSessionStore } from '@/store/state/sessionStore'
import { deleteAccount } from '@/store/use-cases/session'

export function DeleteAccountItem(): ReactElement {
  const services = useServices()
  const [isConfirming, setIsConfirming] = useState(false)
  const { mutate, reset, isPending, error } = useMutation({
    mutationFn: () => deleteAccount(services),
    onError: (cause) => {
      services.reportError(cause)
      // A 401 response signs the user out, which unmounts the sheet that would show the error.
      if (useSessionStore.getState().account === null) {
        showToast({ tone: 'danger', message: formatFailure(cause) })
      }
    },
  })

  function closeSheet(): void {
    setIsConfirming(false)
    reset()
  }

  return (
    <>
      <ListItem
        title="Delete account"
        icon="user-x"
        variant="danger"
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && (
        <ConfirmSheet
          title="Delete your account?"
          message="This erases your email address and AI card count from our server. Your brands, cards and chats stay on this phone."
          confirmLabel={error ? 'Retry' : 'Delete account'}
          destructive
          loading={isPending}
          error={error ? formatFailure(error) : undefined}
          onConfirm={mutate}
          onClose={closeSheet}
        >
          <Banner
            icon="credit-card"
            message={`If you pay for Pro, billing continues until you cancel in ${APP_STORE.name}.`}
          />
        </ConfirmSheet>
      )}
    </>
  )
}

function formatFailure(error: Error): string {
  const outcome = hasUnknownOutcome(error)
    ? 'We couldn’t confirm that your account was deleted.'
    : 'Your account wasn’t deleted.'
  return `${outcome} ${formatRequestError(error, new Date())}`
}
