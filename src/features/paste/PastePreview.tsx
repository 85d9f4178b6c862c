import { useState, type ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'

import { ScreenScrollView, StickyFooter } from '@/components/layout'
import { Button, ChipGroup, Text } from '@/components/ui'
import { formatCount } from '@/domain/text'
import { useBrands } from '@/hooks/useBrands'
import { spacing } from '@/theme'

import { PastedCardItem } from './PastedCardItem'
import type { PastedCardPreview } from './usePastedText'

interface PastePreviewProps {
  cards: PastedCardPreview[]
  brandId: string
  /** Whether the first included card is merged into an existing card. */
  updatesCard: boolean
  onChangeBrand: (brandId: string) => void
  onEditText: () => void
  onSave: (includedCards: PastedCardPreview[]) => void
}

export function PastePreview({
  cards,
  brandId,
  updatesCard,
  onChangeBrand,
  onEditText,
  onSave,
}: PastePreviewProps): ReactElement {
  const brands = useBrands()
  const [expandedId, setExpandedId] = useState(cards[0]?.id)
  const [excludedIds, setExcludedIds] = useState<string[]>([])
  const includedCards = cards.filter((card) => !excludedIds.includes(card.id))
  const canAddCards = !updatesCard || cards.length > 1

  function toggleInclusion(id: string): void {
    setExcludedIds((ids) =>
      ids.includes(id) ? ids.filter((otherId) => otherId !== id) : [...ids, id],
    )
  }

  return (
    <>
      <ScreenScrollView bottomInset="none" contentContainerStyle={styles.content}>
        <View style={styles.options}>
          <View style={styles.summary}>
            <Text variant="subhead" color="textSecondary" style={styles.summaryText}>
              {`${formatCount(cards.length, 'video')} found. No AI card is used.`}
            </Text>
            <Button label="Edit text" variant="plain" size="small" onPress={onEditText} />
          </View>
          {brands.length > 1 && canAddCards && (
            <ChipGroup
              label="Brand"
              layout="scroll"
              options={brands.map((brand) => ({ value: brand.id, label: brand.name }))}
              value={brandId}
              onChange={onChangeBrand}
            />
          )}
        </View>
        {cards.map((card) => (
          <PastedCardItem
            key={card.id}
            card={card}
            isExpanded={card.id === expandedId}
            isIncluded={cards.length > 1 ? !excludedIds.includes(card.id) : undefined}
            onToggleExpansion={() => setExpandedId(card.id === expandedId ? undefined : card.id)}
            onToggleInclusion={() => toggleInclusion(card.id)}
          />
        ))}
      </ScreenScrollView>
      <StickyFooter>
        <Button
          label={formatSaveLabel(includedCards.length, updatesCard)}
          disabled={includedCards.length === 0}
          onPress={() => onSave(includedCards)}
        />
      </StickyFooter>
    </>
  )
}

function formatSaveLabel(cardCount: number, updatesCard: boolean): string {
  if (cardCount === 0) return 'Choose a video'
  if (updatesCard) return cardCount === 1 ? 'Update card' : `Update card and add ${cardCount - 1}`
  return cardCount === 1 ? 'Add card' : `Add ${cardCount} cards`
}

const styles = StyleSheet.create({
  content: { gap: spacing.md },
  options: { marginBottom: -spacing.xs },
  summary: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  summaryText: { flex: 1, paddingLeft: spacing.xs },
})
