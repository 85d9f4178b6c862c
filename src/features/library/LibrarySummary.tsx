import type { ReactElement } from 'react'
import { StyleSheet } from 'react-native'

import { Button, Text } from '@/components/ui'
import { isUnshot, type VideoCard } from '@/domain/cards/card'
import { DEFAULT_FILTERS, hasActiveFilters } from '@/domain/cards/filters'
import { formatCount, formatNumber } from '@/domain/text'
import { spacing } from '@/theme'

import type { FilterProps } from './useLibraryFilters'

interface LibrarySummaryProps extends FilterProps {
  matches: readonly VideoCard[]
}

/** "14 cards · 7 to shoot", or "3 cards · Clear filters" while a filter is on. */
export function LibrarySummary({ matches, filters, onChange }: LibrarySummaryProps): ReactElement {
  const isFiltered = hasActiveFilters(filters)
  const unshotCount = matches.filter(isUnshot).length
  const unshotSuffix = unshotCount > 0 ? ` · ${formatNumber(unshotCount)} to shoot` : ''

  return (
    <>
      <Text variant="subhead" color="textSecondary" aria-live="polite" style={styles.text}>
        {formatCount(matches.length, 'card')}
        {isFiltered ? ' ·' : unshotSuffix}
      </Text>
      {isFiltered && (
        <Button
          label="Clear filters"
          variant="plain"
          size="small"
          onPress={() => onChange(DEFAULT_FILTERS)}
          style={styles.clearButton}
        />
      )}
    </>
  )
}

const styles = StyleSheet.create({
  text: { flexShrink: 1 },
  // The touch target extends past the 20 pt subtitle row without making it taller.
  clearButton: { marginVertical: -spacing.md },
})
