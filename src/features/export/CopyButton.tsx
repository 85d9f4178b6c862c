import { useMutation } from '@tanstack/react-query'
import { useEffect, type ReactElement } from 'react'
import { AccessibilityInfo } from 'react-native'

import { Button, triggerHaptic, type ButtonProps } from '@/components/ui'
import { useShowError } from '@/hooks/useShowError'
import { useServices } from '@/services/ServicesContext'

const CONFIRMATION_LABEL = 'Copied'
const CONFIRMATION_DURATION_MS = 2500

interface CopyButtonProps extends Pick<ButtonProps, 'label' | 'variant' | 'size' | 'style'> {
  text: string
}

/** Confirms in its own label, because a toast would cover the rows beneath it. */
export function CopyButton({
  text,
  label,
  size = 'small',
  ...props
}: CopyButtonProps): ReactElement {
  const { sharing } = useServices()
  const showError = useShowError()
  const { mutate, isSuccess, reset } = useMutation({
    mutationFn: () => sharing.copyText(text),
    onSuccess: () => {
      triggerHaptic('success')
      AccessibilityInfo.announceForAccessibility(CONFIRMATION_LABEL)
    },
    onError: (error) => showError('Couldn’t copy that. Try again.', error),
  })

  useEffect(() => {
    if (!isSuccess) return undefined
    const timer = setTimeout(reset, CONFIRMATION_DURATION_MS)
    return () => clearTimeout(timer)
  }, [isSuccess, reset])

  return (
    <Button
      size={size}
      label={isSuccess ? CONFIRMATION_LABEL : label}
      icon={isSuccess ? 'check' : 'copy'}
      onPress={() => mutate()}
      {...props}
    />
  )
}
