import type { ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'

import { BrandDot } from '@/components/cards'
import { IconButton, ListGroup, ListItem, Text } from '@/components/ui'
import { isOverdue } from '@/domain/planning/agenda'
import { needsFilming, type Shoot } from '@/domain/planning/shoots'
import { formatCount, formatNumber } from '@/domain/text'
import { useClipCounts } from '@/hooks/useClipCounts'
import { usePagination } from '@/hooks/usePagination'
import { formatTime } from '@/services/locale'
import { spacing, useIsLargeText, type HexColor } from '@/theme'

import { ShootAllButton } from './ShootAllButton'
import { ShootCardItem } from './ShootCardItem'

const INITIAL_ROW_COUNT = 12

interface ShootGroupProps {
  shoot: Shoot
  /** Pass it when the agenda mixes brands. */
  brandName?: string
  brandColor?: HexColor
  now: Date
  onOpenMenu: (shoot: Shoot) => void
}

/** A shoot's time and actions, and its cards in the planned order. */
export function ShootGroup({
  shoot,
  brandName,
  brandColor,
  now,
  onOpenMenu,
}: ShootGroupProps): ReactElement {
  const clipCounts = useClipCounts()
  const isLargeText = useIsLargeText()
  const { visibleItems, hiddenCount, showNextPage } = usePagination(shoot.cards, INITIAL_ROW_COUNT)
  const cardsToFilm = shoot.cards.filter((card) => needsFilming(card, clipCounts))
  const hasOverdueCard = cardsToFilm.some((card) => isOverdue(card, now))
  const timeLabel = formatTime(new Date(shoot.scheduledAt))
  const countLabel = formatCount(shoot.cards.length, 'video')

  function getTitle(): string {
    if (hasOverdueCard) return `Overdue, ${timeLabel}`
    return cardsToFilm.length > 0 ? `Shoot at ${timeLabel}` : `${timeLabel} shoot done`
  }

  return (
    <ListGroup>
      <View style={[styles.header, !isLargeText && styles.row]}>
        <View style={!isLargeText && styles.titles}>
          <Text variant="headline" color={hasOverdueCard ? 'danger' : 'text'}>
            {getTitle()}
          </Text>
          <View style={[styles.row, styles.subtitleRow]}>
            {brandName !== undefined && <BrandDot color={brandColor} />}
            <Text variant="footnote" color="textSecondary" numberOfLines={2} style={styles.titles}>
              {brandName === undefined ? countLabel : `${brandName} · ${countLabel}`}
            </Text>
          </View>
        </View>
        <View style={styles.row}>
          <ShootAllButton cards={cardsToFilm} />
          <IconButton
            icon="more-horizontal"
            label={`More: shoot at ${timeLabel}`}
            variant="plain"
            onPress={() => onOpenMenu(shoot)}
          />
        </View>
      </View>
      {visibleItems.map((card) => (
        <ShootCardItem key={card.id} card={card} clipCounts={clipCounts} />
      ))}
      {hiddenCount > 0 && (
        <ListItem
          variant="accent"
          title={`${formatNumber(hiddenCount)} more`}
          onPress={showNextPage}
        />
      )}
    </ListGroup>
  )
}

const styles = StyleSheet.create({
  header: {
    gap: spacing.xs,
    paddingVertical: spacing.md,
    paddingLeft: spacing.lg,
    paddingRight: 2,
  },
  row: { flexDirection: 'row', alignItems: 'center' },
  titles: { flex: 1 },
  subtitleRow: { gap: 6 },
})
