import type { ReactElement } from 'react'
import { StyleSheet } from 'react-native'

import { TabHeader } from '@/components/layout'
import { Button, IconButton, useAnnouncement } from '@/components/ui'
import type { VideoCard } from '@/domain/cards/card'
import { formatNumber } from '@/domain/text'
import { spacing, useIsLargeText } from '@/theme'

interface SelectionHeaderProps {
  /** The cards that pass the filters. */
  matches: readonly VideoCard[]
  selectedCount: number
  onSelect: (cards: readonly VideoCard[]) => void
  onDone: () => void
}

export function SelectionHeader({
  matches,
  selectedCount,
  onSelect,
  onDone,
}: SelectionHeaderProps): ReactElement {
  const isLargeText = useIsLargeText()
  const title = selectedCount === 0 ? 'Select cards' : `${formatNumber(selectedCount)} selected`
  const isAllSelected = selectedCount === matches.length
  useAnnouncement(title)

  return (
    <TabHeader
      title={title}
      subtitle={
        matches.length > 0 && (
          <Button
            label={isAllSelected ? 'Deselect all' : `Select all ${formatNumber(matches.length)}`}
            variant="plain"
            size="small"
            onPress={() => onSelect(isAllSelected ? [] : matches)}
            style={styles.selectAllButton}
          />
        )
      }
      actions={
        isLargeText ? (
          <IconButton icon="check" label="Done" onPress={onDone} />
        ) : (
          <Button label="Done" variant="secondary" size="small" onPress={onDone} />
        )
      }
    />
  )
}

const styles = StyleSheet.create({
  // The touch target extends past the 20 pt subtitle row, and the text aligns with the title.
  selectAllButton: { marginVertical: -spacing.md, marginLeft: -spacing.xs },
})
