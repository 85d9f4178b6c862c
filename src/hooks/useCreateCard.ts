import { useNavigation } from '@react-navigation/native'

import type { CardContent, VideoCard } from '@/domain/cards/card'
import { scheduleShoot } from '@/domain/planning/shoots'
import { useServices } from '@/services/ServicesContext'
import { addCard, useCardStore } from '@/store/state/cardStore'
import { requestPermission } from '@/store/state/permissionStore'
import { usePreferencesStore } from '@/store/state/preferencesStore'
import { listRecords, putRecords } from '@/store/state/records'

import { useActiveBrand } from './useBrands'
import { useOncePerFocus } from './useOncePerFocus'

interface CreateCardOptions {
  /** The active brand by default. */
  brandId?: string | null
  content?: CardContent
  templateId?: string
  scheduledAt?: Date
}

/** Returns a function that adds a manual card and opens it. */
export function useCreateCard(): (options?: CreateCardOptions) => void {
  const navigation = useNavigation()
  const services = useServices()
  const brand = useActiveBrand()
  const runOnce = useOncePerFocus()
  const reminderOffsetMin = usePreferencesStore((state) => state.defaultReminderOffsetMin)

  function scheduleWithDefaultReminder(card: VideoCard, scheduledAt: Date): void {
    const settings = { scheduledAt, reminderOffsetMin }
    putRecords(useCardStore, scheduleShoot([card], settings, listRecords(useCardStore), new Date()))
    if (reminderOffsetMin !== null) {
      requestPermission(services, 'notifications').catch(services.reportError)
    }
  }

  function openNewCard({
    brandId,
    content,
    templateId,
    scheduledAt,
  }: CreateCardOptions = {}): void {
    if (brand === undefined) throw new Error('A card cannot be created before the first brand')
    const card = addCard({ brandId: brandId ?? brand.id, source: 'manual', content, templateId })
    if (scheduledAt) scheduleWithDefaultReminder(card, scheduledAt)
    navigation.navigate('CardDetail', { cardId: card.id, isNew: true })
  }

  return (options) => runOnce(() => openNewCard(options))
}
