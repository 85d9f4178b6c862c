import type { ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'

import { Button, ProgressBar, Surface, Text } from '@/components/ui'
import type { Plan } from '@/domain/billing/entitlement'
import { findCurrentQuota, isClockBehind } from '@/domain/chat/quota'
import { useAccess } from '@/hooks/useAccess'
import { useIsOnline } from '@/hooks/useIsOnline'
import { useNow } from '@/hooks/useNow'
import { formatShortDate, formatTime } from '@/services/locale'
import { useQuotaStore } from '@/store/state/quotaStore'
import { spacing } from '@/theme'

import { useQuota } from './useQuota'

/** A larger quota is drawn as one continuous bar. */
const MAX_SEGMENT_COUNT = 10

export function QuotaMeter(): ReactElement {
  const { plan, limit, remainingCount, renewsAt, proEndsAt } = useQuota()
  const { openPaywall } = useAccess()
  const now = useNow()
  const staleSyncTime = useStaleSyncTime(plan, now)
  const isFree = plan === 'none'
  const resetText = `Resets ${formatShortDate(renewsAt, now)}`

  return (
    <Surface style={styles.meter}>
      <View style={styles.textRow}>
        <Text variant="footnoteStrong">{`${remainingCount} of ${limit} AI cards left this month`}</Text>
        <Text variant="footnote" color="textSecondary">
          {proEndsAt ? `Pro ends ${formatShortDate(proEndsAt, now)}` : resetText}
        </Text>
      </View>
      <View style={styles.barRow}>
        <ProgressBar
          label="AI cards left"
          progress={remainingCount / limit}
          segmentCount={limit <= MAX_SEGMENT_COUNT ? limit : 1}
          style={styles.bar}
        />
        {isFree && (
          <Button
            label="Get more"
            variant="plain"
            size="small"
            onPress={() => openPaywall(remainingCount === 0 ? 'quota' : 'upgrade')}
            style={styles.action}
          />
        )}
      </View>
      {staleSyncTime && (
        <Text variant="footnote" color="textSecondary">
          {`As of ${formatShortDate(staleSyncTime, now)}, ${formatTime(staleSyncTime)}`}
        </Text>
      )}
    </Surface>
  )
}

/** Returns the time of the last sync when the cached quota may be out of date, or else `null`. */
function useStaleSyncTime(plan: Plan, now: Date): Date | null {
  const { quota: cachedQuota, hasSyncError } = useQuotaStore()
  const isOnline = useIsOnline()
  const quota = findCurrentQuota(cachedQuota, plan, now)

  if (quota === null) return null
  const isStale = !isOnline || hasSyncError || isClockBehind(quota, now)
  return isStale ? new Date(quota.syncedAt) : null
}

const styles = StyleSheet.create({
  meter: { gap: spacing.sm, paddingVertical: spacing.md },
  barRow: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  bar: { flex: 1 },
  // The touch target extends into the card's padding, so the row stays as high as its text.
  action: { marginVertical: -spacing.md, marginRight: -spacing.xs },
  textRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: spacing.md,
  },
})
