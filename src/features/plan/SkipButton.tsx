import type { ReactElement } from 'react'

import { Button } from '@/components/ui'

interface SkipButtonProps {
  /** Completes the accessibility label. */
  subject: string
  onPress: () => void
}

/** Leaves a section out of the plan. */
export function SkipButton({ subject, onPress }: SkipButtonProps): ReactElement {
  return (
    <Button
      label="Skip"
      aria-label={`Skip ${subject}`}
      variant="plain"
      size="small"
      onPress={onPress}
    />
  )
}
