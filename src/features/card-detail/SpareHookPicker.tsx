import { useState, type ReactElement } from 'react'

import { ActionSheet, triggerHaptic } from '@/components/ui'
import { swapHook } from '@/domain/cards/spareHooks'
import { formatCount } from '@/domain/text'
import { updateCard } from '@/store/state/cardStore'

import { useCardField } from './CardContext'
import { CoverChip } from './CoverChip'

export function SpareHookPicker(): ReactElement | null {
  const cardId = useCardField('id')
  const spareHooks = useCardField('spareHooks')
  const [isSheetOpen, setIsSheetOpen] = useState(false)

  function selectHook(hook: string): void {
    triggerHaptic('selection')
    updateCard(cardId, (card) => swapHook(card, hook))
  }

  if (spareHooks.length === 0) return null
  return (
    <>
      <CoverChip
        variant="translucent"
        icon="refresh-cw"
        label={formatCount(spareHooks.length, 'other hook')}
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && (
        <ActionSheet
          title="Swap the hook for free"
          actions={spareHooks.map((hook) => ({
            label: hook,
            icon: 'refresh-cw',
            onPress: () => selectHook(hook),
          }))}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </>
  )
}
