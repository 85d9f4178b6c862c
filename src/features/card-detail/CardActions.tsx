import { useNavigation } from '@react-navigation/native'
import { useState, type ReactElement } from 'react'
import { Keyboard } from 'react-native'
import { useKeyboardState } from 'react-native-keyboard-controller'

import {
  ActionSheet,
  ConfirmSheet,
  IconButton,
  OptionSheet,
  showToast,
  triggerHaptic,
  type ButtonAction,
} from '@/components/ui'
import { getCardTitle, type VideoCard } from '@/domain/cards/card'
import { toggleFavourite } from '@/domain/cards/editing'
import { ExportSheet } from '@/features/export'
import { useBrands } from '@/hooks/useBrands'
import { useDeleteCards } from '@/hooks/useDeleteCards'
import { useOncePerFocus } from '@/hooks/useOncePerFocus'
import { duplicateCard, setCardFields, updateCard } from '@/store/state/cardStore'

import { useCardField, useSheetCard } from './CardContext'

/** The header's buttons, with the sheets that they open. */
export function CardActions(): ReactElement {
  const id = useCardField('id')
  const favourite = useCardField('favourite')
  const brands = useBrands()
  const navigation = useNavigation()
  const isKeyboardVisible = useKeyboardState((state) => state.isVisible)
  const [visibleSheet, setVisibleSheet] = useState<'export' | 'menu' | 'brand' | null>(null)
  const card = useSheetCard(visibleSheet !== null)
  const runOnce = useOncePerFocus()
  const { requestDeletion, confirmation } = useDeleteCards(() => runOnce(navigation.goBack))

  function closeSheet(): void {
    setVisibleSheet(null)
  }

  function handleFavouritePress(): void {
    triggerHaptic('selection')
    updateCard(id, toggleFavourite)
  }

  function openDuplicate(original: VideoCard): void {
    navigation.navigate('CardDetail', { cardId: duplicateCard(original).id })
    showToast({ tone: 'success', message: 'Card duplicated' })
  }

  const moveAction: ButtonAction = {
    label: 'Move to another brand',
    icon: 'briefcase',
    onPress: () => setVisibleSheet('brand'),
  }

  return (
    <>
      <IconButton
        role="switch"
        aria-checked={favourite}
        label="Favourite"
        icon={favourite ? 'star-filled' : 'star'}
        color={favourite ? 'favourite' : 'text'}
        onPress={handleFavouritePress}
      />
      <IconButton icon="share" label="Export" onPress={() => setVisibleSheet('export')} />
      <IconButton icon="more-horizontal" label="More" onPress={() => setVisibleSheet('menu')} />
      {isKeyboardVisible && (
        <IconButton icon="check" label="Done" variant="accent" onPress={() => Keyboard.dismiss()} />
      )}
      {card && visibleSheet === 'export' && <ExportSheet card={card} onClose={closeSheet} />}
      {card && visibleSheet === 'menu' && (
        <ActionSheet
          title={getCardTitle(card)}
          actions={[
            { label: 'Duplicate', icon: 'copy', onPress: () => runOnce(() => openDuplicate(card)) },
            ...(brands.length > 1 ? [moveAction] : []),
            {
              label: 'Delete',
              icon: 'trash-2',
              destructive: true,
              onPress: () => requestDeletion([id]),
            },
          ]}
          onClose={closeSheet}
        />
      )}
      {card && visibleSheet === 'brand' && (
        <OptionSheet
          title={moveAction.label}
          options={brands.map((brand) => ({ value: brand.id, label: brand.name }))}
          value={card.brandId}
          onChange={(brandId) => setCardFields(id, { brandId })}
          onClose={closeSheet}
        />
      )}
      {confirmation && <ConfirmSheet {...confirmation} />}
    </>
  )
}
