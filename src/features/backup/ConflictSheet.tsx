import type { ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'

import { Badge, Button, ChipGroup, ListGroup, SectionTitle, Sheet, Text } from '@/components/ui'
import { getExcerpts } from '@/domain/backup/excerpts'
import type { Conflict, Side, TextDifference, VersionChoice } from '@/domain/backup/mergeRecords'
import { spacing } from '@/theme'

import { VERSION_LABELS, VERSION_OPTIONS } from './versionOptions'

const SIDES: Side[] = ['local', 'backup']

const CHOICE_EFFECTS: Record<VersionChoice, string> = {
  both: 'The older text becomes an archived copy.',
  local: 'The backup’s text is left out.',
  backup: 'The text on this phone is replaced.',
}

interface ConflictSheetProps {
  conflict: Conflict
  choice: VersionChoice
  onChange: (choice: VersionChoice) => void
  onClose: () => void
}

/** Compares the two versions of a card or brand, field by field. */
export function ConflictSheet({
  conflict,
  choice,
  onChange,
  onClose,
}: ConflictSheetProps): ReactElement {
  return (
    <Sheet
      title={conflict.title}
      onClose={onClose}
      footer={<Button label="Done" onPress={onClose} />}
    >
      <View>
        <ChipGroup
          label="Version to keep"
          options={VERSION_OPTIONS}
          value={choice}
          onChange={onChange}
        />
        <Text variant="footnote" color="textSecondary" style={styles.effect}>
          {CHOICE_EFFECTS[choice]}
        </Text>
        {conflict.differences.map((difference) => (
          <FieldComparison
            key={difference.label}
            difference={difference}
            newerSide={conflict.newerSide}
          />
        ))}
      </View>
    </Sheet>
  )
}

interface FieldComparisonProps {
  difference: TextDifference
  newerSide: Side
}

function FieldComparison({ difference, newerSide }: FieldComparisonProps): ReactElement {
  const excerpts = getExcerpts(difference)

  return (
    <>
      <SectionTitle title={difference.label} style={styles.fieldTitle} />
      <ListGroup>
        {SIDES.map((side) => (
          <View key={side} accessible style={styles.version}>
            <View style={styles.versionHeader}>
              <Text variant="footnoteStrong" color="textSecondary">
                {VERSION_LABELS[side]}
              </Text>
              {side === newerSide && <Badge label="Newer" />}
            </View>
            <Text variant="subhead" color={excerpts[side] === '' ? 'textSecondary' : 'text'}>
              {excerpts[side] || 'Empty'}
            </Text>
          </View>
        ))}
      </ListGroup>
    </>
  )
}

const styles = StyleSheet.create({
  effect: { paddingTop: spacing.xs, paddingHorizontal: spacing.xs },
  fieldTitle: { marginTop: spacing.xs },
  version: { gap: spacing.xs, paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
  versionHeader: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
})
