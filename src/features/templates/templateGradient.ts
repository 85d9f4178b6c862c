import { SECTORS } from '@/domain/brands/brand'
import { getSectorTemplates, type Template } from '@/domain/templates'
import { coverGradients, type CoverGradient } from '@/theme'

const { teal, rose, violet, orange, blue, green } = coverGradients
const GRADIENTS = [teal, rose, violet, orange, blue, green]

/** A sector uses each gradient once, starting at its own index so that sectors look different. */
export function getTemplateGradient(template: Template): CoverGradient {
  const sectorIndex = SECTORS.indexOf(template.sector)
  const templateIndex = getSectorTemplates(template.sector).indexOf(template)
  return GRADIENTS[(sectorIndex + templateIndex) % GRADIENTS.length] ?? teal
}
