import { useNavigation, useRoute, type NavigationProp } from '@react-navigation/native'
import { useEffect, type RefObject } from 'react'
import type { TextInput } from 'react-native'

import { findTemplate } from '@/domain/templates'
import type { TabParamList, TabScreenProps } from '@/navigation/routes'
import { prefillDraft } from '@/store/state/draftStore'

/** Applies the route's params and then clears them, so that the same ones can be passed again. */
export function useChatParams(brandId: string, inputRef: RefObject<TextInput | null>): void {
  const navigation = useNavigation<NavigationProp<TabParamList, 'Chat'>>()
  const { templateId, shouldFocusInput } = useRoute<TabScreenProps<'Chat'>['route']>().params ?? {}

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
      inputRef.current?.focus()
      navigation.setParams({ shouldFocusInput: undefined })
    })
    return () => cancelAnimationFrame(frame)
  }, [shouldFocusInput, inputRef, navigation])
}
