import { use, type ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'

import {
  CheckMark,
  Icon,
  Text,
  Touchable,
  useSurfaceStyle,
  type TouchableProps,
} from '@/components/ui'
import { CARD_STATUS_LABELS, getCardTitle, type VideoCard } from '@/domain/cards/card'
import { formatFilmingProgress, isPartlyFilmed } from '@/domain/clips/filmingProgress'
import { radii, spacing, useIsLargeText, type HexColor } from '@/theme'

import { BrandDot } from './BrandDot'
import { formatStatusDetail, getExcerpt } from './cardLabels'
import { CardThumbnail } from './CardThumbnail'
import { FootageContext } from './FootageContext'
import { StatusBadge } from './StatusBadge'

const MIN_BRAND_WIDTH = 50

interface CardListItemProps extends Omit<TouchableProps, 'children'> {
  card: VideoCard
  now: Date
  /** Pass it when the list mixes brands. */
  brandName?: string
  brandColor?: HexColor
  /** Makes the row a `checkbox` with a selection mark. */
  selected?: boolean
  /** Replaces the fact beside the status. */
  customDetail?: string
}

/** A card's row: a button labelled "title, status, detail, brand, Favourite". */
export function CardListItem({
  card,
  now,
  brandName,
  brandColor,
  selected,
  customDetail,
  style,
  ...props
}: CardListItemProps): ReactElement {
  const surfaceStyle = useSurfaceStyle('control')
  const isLargeText = useIsLargeText()
  const { clipCounts } = use(FootageContext)
  const clipCount = clipCounts.get(card.id) ?? 0
  const title = getCardTitle(card)
  const statusLabel = isPartlyFilmed(card, clipCounts)
    ? formatFilmingProgress(card)
    : CARD_STATUS_LABELS[card.status]
  const detail =
    customDetail ?? formatStatusDetail(card, { clipCount, now, isCompact: brandName !== undefined })
  const labelParts = [title, statusLabel, detail, brandName, card.favourite && 'Favourite']

  return (
    <Touchable
      role={selected === undefined ? 'button' : 'checkbox'}
      aria-checked={selected}
      aria-label={labelParts.filter(Boolean).join(', ')}
      pressedScale={0.98}
      style={[styles.item, surfaceStyle, style]}
      {...props}
    >
      {selected !== undefined && <CheckMark checked={selected} />}
      <CardThumbnail card={card} />
      <View style={styles.body}>
        <View style={styles.row}>
          <Text variant="headline" numberOfLines={isLargeText ? 3 : 1} style={styles.title}>
            {title}
          </Text>
          {card.favourite && <Icon name="star-filled" size={17} color="favourite" />}
        </View>
        <Text variant="subhead" color="textSecondary" numberOfLines={1}>
          {getExcerpt(card)}
        </Text>
        <View style={[styles.row, styles.statusRow]}>
          <StatusBadge status={card.status} label={statusLabel} />
          <View style={isLargeText ? styles.stackedDetails : styles.details}>
            {detail ? (
              <Text variant="footnote" color="textSecondary" style={styles.detail}>
                {detail}
              </Text>
            ) : null}
            {brandName ? (
              <View style={[styles.brand, !isLargeText && styles.trailingBrand]}>
                <BrandDot color={brandColor} />
                <Text
                  variant="footnote"
                  color="textSecondary"
                  numberOfLines={1}
                  style={styles.detail}
                >
                  {brandName}
                </Text>
              </View>
            ) : null}
          </View>
        </View>
      </View>
    </Touchable>
  )
}

const styles = StyleSheet.create({
  item: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    padding: 10,
    paddingRight: 14,
    borderRadius: radii.card,
    borderCurve: 'continuous',
  },
  body: { flex: 1, gap: 3 },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  // The details wrap below the badge when the date would be truncated.
  statusRow: { flexWrap: 'wrap', rowGap: 2, marginTop: spacing.xs },
  title: { flex: 1 },
  details: {
    flexDirection: 'row',
    alignItems: 'center',
    flexGrow: 1,
    flexShrink: 1,
    gap: spacing.sm,
  },
  stackedDetails: { width: '100%' },
  detail: { flexShrink: 1 },
  brand: { flexDirection: 'row', alignItems: 'center', gap: 5 },
  // It takes only the remaining width, so a long name does not wrap the row.
  trailingBrand: { flexGrow: 1, width: MIN_BRAND_WIDTH },
})
