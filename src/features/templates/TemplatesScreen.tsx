import { useState, type ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'

import { Screen, ScreenScrollView, StackHeader } from '@/components/layout'
import { ChipGroup } from '@/components/ui'
import { SECTOR_LABELS, SECTORS } from '@/domain/brands/brand'
import { getSectorTemplates, type Template } from '@/domain/templates'
import { useAccess } from '@/hooks/useAccess'
import { useActiveBrand } from '@/hooks/useBrands'
import { spacing } from '@/theme'

import { TemplateSheet } from './TemplateSheet'
import { TemplateTile } from './TemplateTile'

const SECTOR_OPTIONS = SECTORS.map((sector) => ({ value: sector, label: SECTOR_LABELS[sector] }))

export function TemplatesScreen(): ReactElement {
  const brand = useActiveBrand()
  const { isAllowed, runWithAccess } = useAccess()
  const [sector, setSector] = useState(brand?.sector ?? 'other')
  const [selectedTemplate, setSelectedTemplate] = useState<Template | null>(null)
  const hasProTemplates = isAllowed({ feature: 'template', proOnly: true })

  function selectTemplate(template: Template): void {
    const { proOnly } = template
    runWithAccess({ feature: 'template', proOnly }, () => setSelectedTemplate(template))
  }

  return (
    <Screen>
      <StackHeader title="Templates" leading="close" />
      <View style={styles.sectors}>
        <ChipGroup
          label="Sector"
          layout="scroll"
          options={SECTOR_OPTIONS}
          value={sector}
          onChange={setSector}
        />
      </View>
      <ScreenScrollView key={sector}>
        <View style={styles.grid}>
          {getSectorTemplates(sector).map((template) => (
            <TemplateTile
              key={template.id}
              template={template}
              hasTierBadge={!hasProTemplates}
              onPress={() => selectTemplate(template)}
            />
          ))}
        </View>
      </ScreenScrollView>
      {selectedTemplate && (
        <TemplateSheet template={selectedTemplate} onClose={() => setSelectedTemplate(null)} />
      )}
    </Screen>
  )
}

const styles = StyleSheet.create({
  sectors: { paddingHorizontal: spacing.gutter, paddingBottom: spacing.sm },
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.md },
})
