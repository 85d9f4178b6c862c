import { useNavigation, useRoute, type NavigationProp } from '@react-navigation/native'
import { useEffect, useState, type RefObject } from 'react'
import type { TextInput } from 'react-native'

import { findTemplate } from '@/domain/templates'
import type { TabParamList, TabScreenProps } from '@/navigation/routes'
import { getDraft, prefillDraft } from '@/store/state/draftStore'

interface ChatParams {
  /** The user chose New chat and has not sent anything since. */
  isNewChat: boolean
}

/** Applies the route's params and then clears them, so that the same ones can be passed again. */
export function useChatParams(
  brandId: string,
  messageCount: number,
  inputRef: RefObject<TextInput | null>,
): ChatParams {
  const navigation = useNavigation<NavigationProp<TabParamList, 'Chat'>>()
  const { templateId, shouldFocusInput } = useRoute<TabScreenProps<'Chat'>['route']>().params ?? {}
  const [newChatMessageCount, setNewChatMessageCount] = useState<number | null>(null)

  useEffect(() => {
    const template = findTemplate(templateId ?? null)
    if (!template) return
    prefillDraft(brandId, { text: template.promptSeed, templateId: template.id })
    navigation.setParams({ templateId: undefined })
  }, [templateId, brandId, navigation])

  useEffect(() => {
    if (!shouldFocusInput) return undefined
    // The input cannot take focus until the tab's native view is attached, one frame later.
    const frame = requestAnimationFrame(() => {
      // A new chat drops an attached card, and the template that an unanswered question left.
      const { task, text } = getDraft(brandId)
      if (task !== undefined || text === '') prefillDraft(brandId, { text: '' })
      setNewChatMessageCount(messageCount)
      inputRef.current?.focus()
      navigation.setParams({ shouldFocusInput: undefined })
    })
    return () => cancelAnimationFrame(frame)
  }, [shouldFocusInput, brandId, messageCount, inputRef, navigation])

  return { isNewChat: newChatMessageCount === messageCount }
}
