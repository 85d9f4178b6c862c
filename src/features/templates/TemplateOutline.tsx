import type { ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'

import { CoverText, NumberedSteps, ScriptText } from '@/components/cards'
import { Gradient, Icon, SectionTitle, Surface, Text } from '@/components/ui'
import type { Template } from '@/domain/templates'
import { radii, spacing } from '@/theme'

import { getTemplateGradient } from './templateGradient'

export function TemplateOutline({ template }: { template: Template }): ReactElement {
  const { hook, steps, script } = template.outline

  return (
    <View>
      <Gradient colors={getTemplateGradient(template)} style={styles.cover}>
        <View style={styles.description}>
          <Icon name={template.icon} size={16} color="onFill" />
          <Text variant="footnoteStrong" color="onFill" style={styles.descriptionText}>
            {template.description}
          </Text>
        </View>
        <CoverText variant="heading">{hook}</CoverText>
      </Gradient>

      <SectionTitle title="Steps" />
      <Surface style={styles.lines}>
        <NumberedSteps steps={steps} variant="subhead" />
      </Surface>

      <SectionTitle title="Script" trailing="You fill in the blanks" />
      <Surface style={styles.lines}>
        {script.split('\n').map((line) => (
          <ScriptText key={line} script={line} variant="subhead" />
        ))}
      </Surface>
    </View>
  )
}

const styles = StyleSheet.create({
  cover: { gap: spacing.sm, padding: spacing.lg, borderRadius: radii.card },
  description: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  lines: { gap: spacing.sm },
  descriptionText: { flex: 1 },
})
