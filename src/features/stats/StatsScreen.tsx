import { useState, type ReactElement } from 'react'
import { StyleSheet } from 'react-native'

import { Screen, ScreenScrollView, StackHeader } from '@/components/layout'
import { ChipGroup, EmptyState } from '@/components/ui'
import { listCardCreations } from '@/domain/stats/cardCreations'
import { computeTotals } from '@/domain/stats/cardStats'
import { useAccess } from '@/hooks/useAccess'
import { useBrands } from '@/hooks/useBrands'
import { useAllCards } from '@/hooks/useCards'
import type { RootScreenProps } from '@/navigation/routes'
import { useMessageStore } from '@/store/state/messageStore'
import { updatePreferences } from '@/store/state/preferencesStore'
import { spacing } from '@/theme'

import { LockedCharts } from './LockedCharts'
import { StatsCharts } from './StatsCharts'
import { TotalsRow } from './TotalsRow'

export function StatsScreen({ navigation }: RootScreenProps<'Stats'>): ReactElement {
  const { isAllowed } = useAccess()
  const brands = useBrands()
  const [brandId, setBrandId] = useState<string | null>(null)
  const allCards = useAllCards()
  const messagesById = useMessageStore()

  const areChartsAllowed = isAllowed({ feature: 'stats' })
  const cards = filterByBrand(allCards, brandId)
  const messages = filterByBrand(Array.from(messagesById.values()), brandId)
  const creations = listCardCreations(cards, messages)
  const brandOptions = [
    { value: null, label: 'All brands' },
    ...brands.map(({ id, name }) => ({ value: id, label: name })),
  ]

  function openChat(): void {
    if (brandId !== null) updatePreferences({ activeBrandId: brandId })
    navigation.navigate('Tabs', { screen: 'Chat' }, { pop: true })
  }

  return (
    <Screen>
      <StackHeader title="Stats" />
      <ScreenScrollView contentContainerStyle={styles.content}>
        {brands.length > 1 && (
          <ChipGroup
            label="Brand"
            layout="scroll"
            options={brandOptions}
            value={brandId}
            onChange={setBrandId}
          />
        )}
        {creations.length === 0 ? (
          <EmptyState
            icon="bar-chart-2"
            title="Nothing to count yet"
            message="Your numbers start with your first card."
            primaryAction={{ label: 'Write with AI', icon: 'zap', onPress: openChat }}
          />
        ) : (
          <>
            <TotalsRow totals={computeTotals(cards)} />
            {areChartsAllowed ? (
              <StatsCharts cards={cards} creations={creations} />
            ) : (
              <LockedCharts />
            )}
          </>
        )}
      </ScreenScrollView>
    </Screen>
  )
}

/** A `brandId` of `null` selects every brand. */
function filterByBrand<T extends { brandId: string }>(records: T[], brandId: string | null): T[] {
  return brandId === null ? records : records.filter((record) => record.brandId === brandId)
}

const styles = StyleSheet.create({
  content: { gap: spacing.md },
})
