import { useNavigation } from '@react-navigation/native'
import type { ReactElement } from 'react'

import { Button, type ButtonProps } from '@/components/ui'
import type { CardPreview } from '@/domain/chat/message'
import { useCardStore } from '@/store/state/cardStore'
import { updatePreferences } from '@/store/state/preferencesStore'

import { attachCard } from './attachCard'

interface ImproveButtonProps extends Pick<ButtonProps, 'variant' | 'size' | 'style'> {
  brandId: string
  /** A library card with the same id takes precedence, so this copy can be out of date. */
  card: CardPreview
  onAttached?: () => void
}

/** Opens the brand's chat with `card` attached. */
export function ImproveButton({
  brandId,
  card,
  onAttached,
  ...buttonProps
}: ImproveButtonProps): ReactElement {
  const navigation = useNavigation()
  const hasScript = useCardStore((cards) => (cards.get(card.id) ?? card).script.trim() !== '')

  function openChat(): void {
    updatePreferences({ activeBrandId: brandId })
    attachCard(brandId, card)
    onAttached?.()
    navigation.navigate('Tabs', { screen: 'Chat' }, { pop: true })
  }

  return (
    <Button
      label={hasScript ? 'Improve with AI' : 'Write with AI'}
      icon="zap"
      variant="secondary"
      onPress={openChat}
      {...buttonProps}
    />
  )
}
