import type { ReactElement, ReactNode } from 'react'

import { Banner } from './Banner'
import { Button } from './Button'
import { Sheet } from './Sheet'
import { Text } from './Text'

interface ConfirmSheetProps {
  title: string
  message: string
  confirmLabel: string
  cancelLabel?: string
  /** Makes the confirm button red. */
  destructive?: boolean
  /** Shows a spinner on the confirm button and keeps the sheet open. */
  loading?: boolean
  /** The reason why the last attempt failed. */
  error?: string
  /** Does not close the sheet: unmount it when the action has succeeded. */
  onConfirm: () => void
  onClose: () => void
  /** Extra content below the message. */
  children?: ReactNode
}

/** A sheet that asks the user to confirm or cancel one action. */
export function ConfirmSheet({
  title,
  message,
  confirmLabel,
  cancelLabel = 'Cancel',
  destructive = false,
  loading = false,
  error,
  onConfirm,
  onClose,
  children,
}: ConfirmSheetProps): ReactElement {
  function closeUnlessLoading(): void {
    if (!loading) onClose()
  }

  return (
    <Sheet
      title={title}
      onClose={closeUnlessLoading}
      footer={
        <>
          <Button
            label={confirmLabel}
            variant={destructive ? 'danger' : 'primary'}
            loading={loading}
            onPress={() => onConfirm()}
          />
          <Button
            label={cancelLabel}
            variant="plain"
            disabled={loading}
            onPress={closeUnlessLoading}
          />
        </>
      }
    >
      <Text color="textSecondary">{message}</Text>
      {children}
      {error ? <Banner tone="danger" message={error} /> : null}
    </Sheet>
  )
}
