import type { ReactElement } from 'react'
import { StyleSheet } from 'react-native'

import { Button, Text } from '@/components/ui'
import { formatDuration } from '@/domain/dates'
import { spacing } from '@/theme'

import { useCountdown } from './useCountdown'

const RESEND_DELAY_SEC = 30

interface ResendButtonProps {
  /** Skips the delay, for a code that can no longer be used. */
  isCodeExpired: boolean
  isPending: boolean
  onPress: () => void
}

export function ResendButton({
  isCodeExpired,
  isPending,
  onPress,
}: ResendButtonProps): ReactElement {
  const remainingSec = useCountdown(RESEND_DELAY_SEC)

  if (remainingSec > 0 && !isCodeExpired && !isPending) {
    return (
      <Text variant="subhead" color="textSecondary" style={styles.countdown}>
        {`Resend in ${formatDuration(remainingSec)}`}
      </Text>
    )
  }
  return (
    <Button
      label="Resend code"
      variant="plain"
      size="small"
      loading={isPending}
      onPress={onPress}
    />
  )
}

const styles = StyleSheet.create({
  countdown: { paddingHorizontal: spacing.xs, fontVariant: ['tabular-nums'] },
})
