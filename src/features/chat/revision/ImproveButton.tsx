import { useNavigation } from '@react-navigation/native'
import type { ReactElement } from 'react'

import { Button, type ButtonProps } from '@/components/ui'
import type { CardPreview } from '@/domain/chat/message'
import { useAccess } from '@/hooks/useAccess'
import { useBrands } from '@/hooks/useBrands'
import { useCardStore } from '@/store/state/cardStore'
import { updatePreferences } from '@/store/state/preferencesStore'

import { attachCard } from './attachCard'

interface ImproveButtonProps extends Pick<ButtonProps, 'variant' | 'size' | 'style'> {
  brandId: string
  /** A library card with the same id takes precedence, so this copy can be out of date. */
  card: CardPreview
  onNavigate?: () => void
}

/** Opens the brand's chat with `card` attached, or the Paywall if AI is locked for the brand. */
export function ImproveButton({
  brandId,
  card,
  onNavigate,
  ...buttonProps
}: ImproveButtonProps): ReactElement {
  const navigation = useNavigation()
  const { runWithAccess } = useAccess()
  const brands = useBrands()
  const hasScript = useCardStore((cards) => (cards.get(card.id) ?? card).script.trim() !== '')

  function openChat(): void {
    updatePreferences({ activeBrandId: brandId })
    attachCard(brandId, card)
    navigation.navigate('Tabs', { screen: 'Chat' }, { pop: true })
  }

  function openChatOrPaywall(): void {
    onNavigate?.()
    runWithAccess({ feature: 'brandGeneration', brandId, brands }, openChat)
  }

  return (
    <Button
      label={hasScript ? 'Improve with AI' : 'Write with AI'}
      icon="zap"
      variant="secondary"
      onPress={openChatOrPaywall}
      {...buttonProps}
    />
  )
}
