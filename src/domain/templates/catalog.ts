import type { Sector } from '@/domain/brands/brand'

import { COACH_TEMPLATES } from './sectors/coach'
import { FITNESS_TEMPLATES } from './sectors/fitness'
import { FOOD_SERVICE_TEMPLATES } from './sectors/foodService'
import { HAIRDRESSER_TEMPLATES } from './sectors/hairdresser'
import { OTHER_TEMPLATES } from './sectors/other'
import { RETAIL_TEMPLATES } from './sectors/retail'
import type { Template } from './template'

const TEMPLATES = [
  ...HAIRDRESSER_TEMPLATES,
  ...COACH_TEMPLATES,
  ...FOOD_SERVICE_TEMPLATES,
  ...FITNESS_TEMPLATES,
  ...RETAIL_TEMPLATES,
  ...OTHER_TEMPLATES,
]

export function findTemplate(id: string | null): Template | undefined {
  return TEMPLATES.find((template) => template.id === id)
}

/** Returns the sector's templates, with the free one first. */
export function getSectorTemplates(sector: Sector): Template[] {
  return TEMPLATES.filter((template) => template.sector === sector)
}
