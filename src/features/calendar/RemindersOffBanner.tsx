import type { ReactElement } from 'react'

import { Banner } from '@/components/ui'
import type { VideoCard } from '@/domain/cards/card'
import { hasFutureReminder } from '@/domain/planning/reminders'
import { useReminderPermission } from '@/features/schedule'
import { useClipCounts } from '@/hooks/useClipCounts'
import { useOpenSettings } from '@/hooks/useOpenSettings'

interface RemindersOffBannerProps {
  cards: readonly VideoCard[]
  now: Date
}

/** Warns while a card has a reminder that the system would not show. */
export function RemindersOffBanner({ cards, now }: RemindersOffBannerProps): ReactElement | null {
  const { status, requestReminderPermission } = useReminderPermission()
  const openSettings = useOpenSettings()
  const clipCounts = useClipCounts()

  if (status === undefined || status === 'granted') return null
  if (!cards.some((card) => hasFutureReminder(card, clipCounts, now))) return null
  return (
    <Banner
      tone="warning"
      icon="bell-off"
      message="Reminders are off"
      action={
        status === 'blocked'
          ? { label: 'Open Settings', onPress: openSettings }
          : { label: 'Turn on', onPress: requestReminderPermission }
      }
    />
  )
}
