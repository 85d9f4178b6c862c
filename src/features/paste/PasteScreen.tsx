import { useState, type ReactElement } from 'react'

import { Screen, StackHeader } from '@/components/layout'
import { ConfirmSheet, showToast, triggerHaptic } from '@/components/ui'
import { formatCount } from '@/domain/text'
import { useActiveBrand } from '@/hooks/useBrands'
import { useLeaveConfirmation } from '@/hooks/useLeaveConfirmation'
import { useOncePerFocus } from '@/hooks/useOncePerFocus'
import type { RootScreenProps } from '@/navigation/routes'
import { runUndoable } from '@/store/state/undoStore'

import { PastePreview } from './PastePreview'
import { PasteTextEditor } from './PasteTextEditor'
import { addPastedCards, findExceededLimitAfterMerge, mergeIntoCard } from './savePastedCards'
import { usePastedText, type PastedCardPreview } from './usePastedText'

export function PasteScreen({ navigation, route }: RootScreenProps<'Paste'>): ReactElement {
  const { brandId: requestedBrandId, target } = route.params ?? {}
  const pastedText = usePastedText(target?.pastedText)
  const activeBrand = useActiveBrand()
  const [brandId, setBrandId] = useState(requestedBrandId ?? activeBrand?.id ?? '')
  const runOnce = useOncePerFocus()
  const { isConfirming, confirmLeave, cancelLeave, goBackWithoutConfirmation } =
    useLeaveConfirmation(pastedText.isEdited)

  function saveCards(firstCard: PastedCardPreview, otherCards: PastedCardPreview[]): void {
    triggerHaptic('success')
    goBackWithoutConfirmation()

    if (target) {
      const addition = otherCards.length > 0 ? `, ${otherCards.length} added` : ''
      runUndoable(`Card updated${addition}`, () => {
        mergeIntoCard(target, firstCard)
        addPastedCards(otherCards, brandId)
      })
    } else if (otherCards.length === 0) {
      addPastedCards([firstCard], brandId)
      navigation.navigate('CardDetail', { cardId: firstCard.id })
    } else {
      const cards = [firstCard, ...otherCards]
      runUndoable(`${formatCount(cards.length, 'card')} added`, () =>
        addPastedCards(cards, brandId),
      )
      const filters = { brandId: requestedBrandId ? brandId : null }
      navigation.navigate('Tabs', { screen: 'Library', params: { filters } }, { pop: true })
    }
  }

  function handleSave([firstCard, ...otherCards]: PastedCardPreview[]): void {
    if (firstCard === undefined) return
    const excess = target ? findExceededLimitAfterMerge(target, firstCard) : null
    if (excess === null) runOnce(() => saveCards(firstCard, otherCards))
    else showToast({ tone: 'danger', message: `Your card would have ${excess}.` })
  }

  return (
    <Screen>
      <StackHeader title="Paste a script" leading="close" />
      {pastedText.cards ? (
        <PastePreview
          cards={pastedText.cards}
          brandId={brandId}
          updatesCard={target !== undefined}
          onChangeBrand={setBrandId}
          onEditText={pastedText.showEditor}
          onSave={handleSave}
        />
      ) : (
        <PasteTextEditor
          text={pastedText.text}
          error={pastedText.error}
          onChangeText={pastedText.changeText}
          onPaste={pastedText.pasteFromClipboard}
          onPreview={pastedText.showPreview}
        />
      )}
      {isConfirming && (
        <ConfirmSheet
          destructive
          title="Discard this text?"
          message="It hasn’t been added to a card yet."
          confirmLabel="Discard text"
          cancelLabel="Keep editing"
          onConfirm={confirmLeave}
          onClose={cancelLeave}
        />
      )}
    </Screen>
  )
}
