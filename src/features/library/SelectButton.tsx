import type { ReactElement } from 'react'

import { Button, IconButton } from '@/components/ui'
import { useIsLargeText, useIsNarrowWindow } from '@/theme'

/** Becomes an icon where its label would truncate the title beside it. */
export function SelectButton({ onPress }: { onPress: () => void }): ReactElement {
  const isNarrowWindow = useIsNarrowWindow()
  const isLargeText = useIsLargeText()

  if (isNarrowWindow || isLargeText) {
    return <IconButton icon="check-circle" label="Select" onPress={onPress} />
  }
  return <Button label="Select" variant="secondary" size="small" onPress={onPress} />
}
