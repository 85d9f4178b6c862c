import type { ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'

import { Button, ProgressBar, Surface, Text } from '@/components/ui'
import type { Plan } from '@/domain/billing/entitlement'
import { isClockBehind, isUsageCurrent } from '@/domain/chat/quota'
import { useAccess } from '@/hooks/useAccess'
import { useIsOnline } from '@/hooks/useIsOnline'
import { useNow } from '@/hooks/useNow'
import { formatLongDate, formatShortDate, formatTime } from '@/services/locale'
import { useQuotaStore } from '@/store/state/quotaStore'
import { useSessionStore } from '@/store/state/sessionStore'
import { spacing } from '@/theme'

import { useQuota } from './useQuota'

/** A larger quota is drawn as one continuous bar. */
const MAX_SEGMENT_COUNT = 10

export function QuotaMeter(): ReactElement {
  const { plan, limit, remainingCount, renewsAt } = useQuota()
  const { openPaywall } = useAccess()
  const now = useNow()
  const staleSyncTime = useStaleSyncTime(plan, now)
  const isFree = plan === 'none'

  return (
    <Surface style={styles.meter}>
      <View style={styles.titleRow}>
        <Text variant="subheadStrong" style={styles.title}>
          {`${remainingCount} of ${limit} AI cards left this month`}
        </Text>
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
      <ProgressBar
        label="AI cards left"
        progress={remainingCount / limit}
        segmentCount={limit <= MAX_SEGMENT_COUNT ? limit : 1}
      />
      <View style={styles.detailRow}>
        <Text variant="footnote" color="textSecondary">
          {`${isFree ? 'Resets' : 'Renews'} on ${formatLongDate(renewsAt, now)}`}
        </Text>
        {staleSyncTime && (
          <Text variant="footnote" color="textSecondary">
            {`As of ${formatShortDate(staleSyncTime, now)}, ${formatTime(staleSyncTime)}`}
          </Text>
        )}
      </View>
    </Surface>
  )
}

/** Returns the time of the last sync when the cached quota may be out of date, or else `null`. */
function useStaleSyncTime(plan: Plan, now: Date): Date | null {
  const { quota, hasSyncError } = useQuotaStore()
  const isOnline = useIsOnline()
  const isSignedIn = useSessionStore((state) => state.account !== null)

  if (quota === null || !isUsageCurrent(quota, plan, now)) return null
  const isStale = !isOnline || !isSignedIn || hasSyncError || isClockBehind(quota, now)
  return isStale ? new Date(quota.syncedAt) : null
}

const styles = StyleSheet.create({
  meter: { gap: 10 },
  titleRow: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  title: { flex: 1 },
  // The touch target extends into the card's padding, so the row stays as high as its text.
  action: { marginVertical: -spacing.md, marginRight: -spacing.xs },
  detailRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: spacing.md,
  },
})
