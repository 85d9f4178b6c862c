import type { FlashListRef } from '@shopify/flash-list'
import { useRef, type RefObject } from 'react'
import type { LayoutChangeEvent } from 'react-native'

import type { AgendaRow } from '@/domain/planning/agendaRows'

/** The day's title and the start of its first row. */
const MIN_AGENDA_HEIGHT = 120

interface AgendaScroll {
  /** The `onLayout` of the content above the agenda. */
  measureControls: (event: LayoutChangeEvent) => void
  scrollToAgenda: () => void
}

/** In a short window, the month grid hides the agenda until the list scrolls. */
export function useAgendaScroll(
  listRef: RefObject<FlashListRef<AgendaRow> | null>,
  bottomInset: number,
): AgendaScroll {
  const controlsHeightRef = useRef(0)

  function measureControls({ nativeEvent }: LayoutChangeEvent): void {
    controlsHeightRef.current = nativeEvent.layout.height
  }

  function scrollToAgenda(): void {
    const list = listRef.current
    if (list === null) return
    const visibleHeight = list.getWindowSize().height - bottomInset
    const offset = controlsHeightRef.current + MIN_AGENDA_HEIGHT - visibleHeight
    if (offset > list.getAbsoluteLastScrollOffset()) list.scrollToOffset({ offset, animated: true })
  }

  return { measureControls, scrollToAgenda }
}
