import { useState, type ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'

import { ChipGroup, ListGroup, ListItem, Text } from '@/components/ui'
import type { Conflict, VersionChoice } from '@/domain/backup/mergeRecords'
import { formatNumber } from '@/domain/text'
import { spacing } from '@/theme'

import { ConflictSheet } from './ConflictSheet'
import { VERSION_LABELS, VERSION_OPTIONS } from './versionOptions'

const INITIAL_ROW_COUNT = 5
const ROWS_PER_PAGE = 25

type Choices = ReadonlyMap<string, VersionChoice>

interface ConflictListProps {
  conflicts: Conflict[]
  choices: Choices
  onChange: (choices: Choices) => void
}

/** Names each card and brand whose text differs, with the version that the restore will keep. */
export function ConflictList({ conflicts, choices, onChange }: ConflictListProps): ReactElement {
  const [rowCount, setRowCount] = useState(INITIAL_ROW_COUNT)
  const [openConflict, setOpenConflict] = useState<Conflict | null>(null)

  function getChoice({ id }: Conflict): VersionChoice {
    return choices.get(id) ?? 'both'
  }

  const hiddenCount = conflicts.length - rowCount
  const commonOption = VERSION_OPTIONS.find(({ value }) =>
    conflicts.every((conflict) => getChoice(conflict) === value),
  )

  return (
    <View style={styles.section}>
      <View style={styles.heading}>
        <Text role="heading" variant="headline">
          Different on this phone
        </Text>
        <Text variant="footnote" color="textSecondary">
          “Keep both” puts the older text in an archived copy.
        </Text>
      </View>
      {conflicts.length > 1 && (
        <ChipGroup
          label="Version to keep for all"
          options={VERSION_OPTIONS}
          value={commonOption?.value}
          onChange={(choice) => onChange(new Map(conflicts.map(({ id }) => [id, choice])))}
        />
      )}
      <ListGroup>
        {conflicts.slice(0, rowCount).map((conflict) => (
          <ListItem
            key={conflict.id}
            title={conflict.title}
            subtitle={conflict.differences.map(({ label }) => label).join(' · ')}
            value={VERSION_LABELS[getChoice(conflict)]}
            chevron
            onPress={() => setOpenConflict(conflict)}
          />
        ))}
        {hiddenCount > 0 && (
          <ListItem
            title="Show more"
            value={formatNumber(hiddenCount)}
            variant="accent"
            onPress={() => setRowCount(rowCount + ROWS_PER_PAGE)}
          />
        )}
      </ListGroup>
      {openConflict && (
        <ConflictSheet
          conflict={openConflict}
          choice={getChoice(openConflict)}
          onChange={(choice) => onChange(new Map(choices).set(openConflict.id, choice))}
          onClose={() => setOpenConflict(null)}
        />
      )}
    </View>
  )
}

const styles = StyleSheet.create({
  section: { gap: spacing.sm },
  heading: { gap: 2, paddingTop: spacing.xs },
})
