import { SECTORS } from '@/domain/brands/brand'
import { getSectorTemplates, type Template } from '@/domain/templates'
import { coverGradients, type CoverGradient, type CoverName } from '@/theme'

const COVER_NAMES: CoverName[] = ['teal', 'rose', 'violet', 'orange', 'blue', 'green']

/** A sector uses each cover once, starting at its own index so that sectors look different. */
export function getTemplateCoverName(template: Template): CoverName {
  const sectorIndex = SECTORS.indexOf(template.sector)
  const templateIndex = getSectorTemplates(template.sector).indexOf(template)
  return COVER_NAMES[(sectorIndex + templateIndex) % COVER_NAMES.length] ?? 'teal'
}

export function getTemplateGradient(template: Template): CoverGradient {
  return coverGradients[getTemplateCoverName(template)]
}
