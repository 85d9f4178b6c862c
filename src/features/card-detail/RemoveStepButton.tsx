import type { ReactElement } from 'react'
import { useStore } from 'zustand'

import { IconButton } from '@/components/ui'

import type { SelectedStepStore } from './selectedStepStore'

interface RemoveStepButtonProps {
  stepId: string
  stepNumber: number
  selectedStepStore: SelectedStepStore
  onPress: () => void
}

/** Only the selected step shows this button. */
export function RemoveStepButton({
  stepId,
  stepNumber,
  selectedStepStore,
  onPress,
}: RemoveStepButtonProps): ReactElement | null {
  const isSelected = useStore(selectedStepStore, (selectedId) => selectedId === stepId)

  if (!isSelected) return null
  return (
    <IconButton
      icon="trash-2"
      label={`Remove step ${stepNumber}`}
      variant="plain"
      onPress={onPress}
    />
  )
}
