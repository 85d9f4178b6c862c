import type { ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'

import { Badge, Gradient, Icon, SectionTitle, Surface, Text } from '@/components/ui'
import { splitDirections } from '@/domain/script/directions'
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
          <Text variant="footnoteStrong" color="onFill" style={styles.rowText}>
            {template.description}
          </Text>
        </View>
        <Text variant="heading" color="onFill">
          {hook}
        </Text>
      </Gradient>

      <SectionTitle title="Steps" />
      <Surface style={styles.lines}>
        {steps.map((step, index) => (
          <View key={step} style={styles.step}>
            <Badge label={String(index + 1)} style={styles.stepNumber} />
            <Text variant="subhead" style={styles.rowText}>
              {step}
            </Text>
          </View>
        ))}
      </Surface>

      <SectionTitle title="Script" trailing="You fill in the brackets" />
      <Surface style={styles.lines}>
        {script.split('\n').map((line) => (
          <OutlineLine key={line} line={line} />
        ))}
      </Surface>
    </View>
  )
}

function OutlineLine({ line }: { line: string }): ReactElement {
  return (
    <Text variant="subhead">
      {splitDirections(line).map(({ text, isDirection }, index) => (
        <Text key={index} variant="subhead" color={isDirection ? 'warning' : 'text'}>
          {text}
        </Text>
      ))}
    </Text>
  )
}

const styles = StyleSheet.create({
  cover: { gap: spacing.sm, padding: spacing.lg, borderRadius: radii.card },
  description: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  lines: { gap: spacing.sm },
  step: { flexDirection: 'row', alignItems: 'flex-start', gap: spacing.md },
  stepNumber: { justifyContent: 'center', minWidth: 22, paddingHorizontal: spacing.xs },
  rowText: { flex: 1 },
})
