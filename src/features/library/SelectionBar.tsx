import { useNavigation } from '@react-navigation/native'
import { useLayoutEffect, useState, type ReactElement } from 'react'

import { StatusSheet } from '@/components/cards'
import { FloatingBar, FloatingBarButton } from '@/components/layout'
import { ConfirmSheet, useAndroidBackPress } from '@/components/ui'
import { CARD_STATUS_LABELS, type CardStatus, type VideoCard } from '@/domain/cards/card'
import { setStatus } from '@/domain/cards/status'
import { formatCount } from '@/domain/text'
import { ExportSelectionSheet } from '@/features/export'
import { PlanSheet } from '@/features/plan'
import { ScheduleSheet } from '@/features/schedule'
import { useDeleteCards } from '@/hooks/useDeleteCards'
import { updateCards } from '@/store/state/cardStore'
import { runUndoable } from '@/store/state/undoStore'
import { useTheme } from '@/theme'

interface SelectionBarProps {
  cards: readonly VideoCard[]
  /** Called when the cards have been changed, and by Android's back button. */
  onDone: () => void
}

/** The actions for the selected cards, in place of the tab bar. */
export function SelectionBar({ cards, onDone }: SelectionBarProps): ReactElement {
  const navigation = useNavigation()
  const { colors } = useTheme()
  const [openSheet, setOpenSheet] = useState<'plan' | 'status' | 'schedule' | 'export' | null>(null)
  const { requestDeletion, confirmation } = useDeleteCards(onDone)
  const cardIds = cards.map((card) => card.id)
  const disabled = cards.length === 0

  useAndroidBackPress(onDone)
  useLayoutEffect(() => {
    navigation.setOptions({ isTabBarHidden: true })
    return () => navigation.setOptions({ isTabBarHidden: false })
  }, [navigation])

  function closeSheet(): void {
    setOpenSheet(null)
  }

  function selectStatus(status: CardStatus): void {
    if (status === 'scheduled') {
      setOpenSheet('schedule')
      return
    }
    const result = status === 'archived' ? 'archived' : `set to ${CARD_STATUS_LABELS[status]}`
    runUndoable(`${formatCount(cards.length, 'card')} ${result}`, () =>
      updateCards(cardIds, (card, now) => setStatus(card, status, now)),
    )
    onDone()
  }

  return (
    <>
      <FloatingBar role="toolbar" aria-label="Selected cards">
        <FloatingBarButton
          label="Plan"
          icon="calendar"
          color="accent"
          disabled={disabled}
          onPress={() => setOpenSheet('plan')}
          style={{ backgroundColor: colors.accentBackground }}
        />
        <FloatingBarButton
          label="Status"
          icon="check-circle"
          disabled={disabled}
          onPress={() => setOpenSheet('status')}
        />
        <FloatingBarButton
          label="Export"
          icon="share"
          disabled={disabled}
          onPress={() => setOpenSheet('export')}
        />
        <FloatingBarButton
          label="Delete"
          icon="trash-2"
          disabled={disabled}
          onPress={() => requestDeletion(cardIds)}
        />
      </FloatingBar>
      {openSheet === 'plan' && (
        <PlanSheet cardIds={cardIds} onSaved={onDone} onClose={closeSheet} />
      )}
      {openSheet === 'status' && (
        <StatusSheet cards={cards} onSelect={selectStatus} onClose={closeSheet} />
      )}
      {openSheet === 'schedule' && (
        <ScheduleSheet isReshoot cardIds={cardIds} onScheduled={onDone} onClose={closeSheet} />
      )}
      {openSheet === 'export' && <ExportSelectionSheet cards={cards} onClose={closeSheet} />}
      {confirmation && <ConfirmSheet {...confirmation} />}
    </>
  )
}
