import type { ReactElement, ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'

import { CardHeader, formatCardSummary, NumberedSteps, ScriptText } from '@/components/cards'
import { SectionTitle, Sheet, Surface, Text } from '@/components/ui'
import { getCardTitle } from '@/domain/cards/card'
import type { CardPreview } from '@/domain/chat/message'
import { spacing } from '@/theme'

interface PreviewSheetProps {
  preview: CardPreview
  footer: ReactNode
  onClose: () => void
}

/** Every field of a generated card, read-only. */
export function PreviewSheet({ preview, footer, onClose }: PreviewSheetProps): ReactElement {
  const { id, hook, steps, script, caption, hashtags } = preview

  return (
    <Sheet title={getCardTitle(preview)} footer={footer} onClose={onClose}>
      <CardHeader cardId={id} hook={hook} summary={formatCardSummary({ ...preview, title: '' })} />
      <Section title="Steps">
        <NumberedSteps steps={steps} />
      </Section>
      {script !== '' && (
        <Section title="Script">
          <ScriptText selectable script={script} />
        </Section>
      )}
      {(caption !== '' || hashtags.length > 0) && (
        <Section title="Caption">
          {caption !== '' && <Text selectable>{caption}</Text>}
          {hashtags.length > 0 && (
            <Text selectable variant="subheadStrong" color="accent">
              {hashtags.join(' ')}
            </Text>
          )}
        </Section>
      )}
    </Sheet>
  )
}

function Section({ title, children }: { title: string; children: ReactNode }): ReactElement {
  return (
    <View style={styles.section}>
      <SectionTitle title={title} />
      <Surface style={styles.sectionBody}>{children}</Surface>
    </View>
  )
}

const styles = StyleSheet.create({
  section: { marginTop: -spacing.sm },
  sectionBody: { gap: spacing.md },
})
