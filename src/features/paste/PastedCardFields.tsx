import type { ReactElement, ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'

import { NumberedSteps, ScriptText } from '@/components/cards'
import { Text } from '@/components/ui'
import type { PastedCard } from '@/domain/import/entry'
import { formatCount, truncateWithEllipsis } from '@/domain/text'
import { spacing } from '@/theme'

/** iOS draws nothing for a very tall `Text`. */
const MAX_FIELD_LENGTH = 2000

/** The fields below a preview's cover, without the empty ones. */
export function PastedCardFields({ content }: { content: PastedCard }): ReactElement {
  const { spareHooks = [], script, steps, caption, hashtags, notes } = content

  return (
    <View style={styles.fields}>
      {spareHooks.length > 0 && (
        <Field title={formatCount(spareHooks.length, 'other hook')}>
          {spareHooks.map((hook, index) => (
            <Text key={index} variant="subhead">
              {truncateField(hook)}
            </Text>
          ))}
        </Field>
      )}
      <Field title="Script">
        {script === '' ? (
          <Text variant="subhead" color="textSecondary">
            No script yet
          </Text>
        ) : (
          <ScriptText script={truncateField(script)} variant="subhead" />
        )}
      </Field>
      {steps.length > 0 && (
        <Field title={formatCount(steps.length, 'step')}>
          <NumberedSteps steps={steps} variant="subhead" />
        </Field>
      )}
      {(caption !== '' || hashtags.length > 0) && (
        <Field title="Caption">
          {caption !== '' && <Text variant="subhead">{truncateField(caption)}</Text>}
          {hashtags.length > 0 && (
            <Text variant="footnoteStrong" color="accent">
              {hashtags.join(' ')}
            </Text>
          )}
        </Field>
      )}
      {notes !== '' && (
        <Field title="Notes">
          <Text variant="subhead" color="textSecondary">
            {truncateField(notes)}
          </Text>
        </Field>
      )}
    </View>
  )
}

function Field({ title, children }: { title: string; children: ReactNode }): ReactElement {
  return (
    <View style={styles.field}>
      <Text role="heading" variant="overline" color="textSecondary">
        {title}
      </Text>
      {children}
    </View>
  )
}

function truncateField(text: string): string {
  return truncateWithEllipsis(text, MAX_FIELD_LENGTH)
}

const styles = StyleSheet.create({
  fields: { gap: spacing.lg, padding: spacing.lg },
  field: { gap: 6 },
})
