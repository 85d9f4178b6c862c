import { randomUUID } from 'expo-crypto'
import { useState } from 'react'

import type { PastedCard } from '@/domain/import/entry'
import { importPastedText, PASTE_LIMITS } from '@/domain/import/importPastedText'
import { cleanPastedText } from '@/domain/pastedText'
import { useServices } from '@/services/ServicesContext'

/** The card is added with this `id`, so its cover keeps the colour of the preview. */
export interface PastedCardPreview {
  id: string
  content: PastedCard
}

interface PasteState {
  text: string
  /** `null` while the text is being edited. */
  cards: PastedCardPreview[] | null
  error?: string
}

interface PastedText extends PasteState {
  /** Whether the text was changed in the input, so that it may exist nowhere else. */
  isEdited: boolean
  changeText: (text: string) => void
  pasteFromClipboard: () => void
  showPreview: () => void
  showEditor: () => void
}

// iOS reports a denied paste as an empty clipboard.
const CLIPBOARD_ERROR = 'Nothing was pasted. Copy your script, then try again and allow pasting.'

export function usePastedText(initialText: string | undefined): PastedText {
  const { sharing, reportError } = useServices()
  const [isEdited, setIsEdited] = useState(false)
  const [state, setState] = useState<PasteState>(() =>
    initialText === undefined ? { text: '', cards: null } : parseText(initialText),
  )

  function changeText(text: string): void {
    setIsEdited(text.trim() !== '')
    setState({ text: cleanPastedText(text), cards: null })
  }

  function previewClipboardText(text: string): void {
    const nextState =
      text.trim() === '' ? { text, cards: null, error: CLIPBOARD_ERROR } : parseText(text)
    // A text far past the limit would freeze the input.
    setState(text.length > 2 * PASTE_LIMITS.textLength ? { ...nextState, text: '' } : nextState)
  }

  function pasteFromClipboard(): void {
    sharing.readClipboardText().then(previewClipboardText, (error: unknown) => {
      reportError(error)
      previewClipboardText('')
    })
  }

  return {
    ...state,
    isEdited,
    changeText,
    pasteFromClipboard,
    showPreview: () => setState(parseText(state.text)),
    showEditor: () => setState({ text: cleanPastedText(state.text), cards: null }),
  }
}

function parseText(text: string): PasteState {
  const result = importPastedText(text)
  if ('error' in result) return { text, cards: null, error: result.error }
  return { text, cards: result.cards.map((content) => ({ id: randomUUID(), content })) }
}
