import type { IconName } from '@/components/ui'
import type { Sector } from '@/domain/brands/brand'
import type { CoverName } from '@/theme'

export const SECTOR_APPEARANCE: Record<Sector, { icon: IconName; color: CoverName }> = {
  hairdresser: { icon: 'scissors', color: 'rose' },
  coach: { icon: 'compass', color: 'violet' },
  food_service: { icon: 'coffee', color: 'orange' },
  fitness: { icon: 'activity', color: 'teal' },
  retail: { icon: 'shopping-bag', color: 'green' },
  other: { icon: 'briefcase', color: 'blue' },
}
