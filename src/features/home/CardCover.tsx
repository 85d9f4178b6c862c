import { useNavigation } from '@react-navigation/native'
import type { ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'

import { CardHeader, formatCardSummary } from '@/components/cards'
import { Badge, Text, type IconName } from '@/components/ui'
import { getCardTitle, type VideoCard } from '@/domain/cards/card'
import { formatNumber } from '@/domain/text'
import { spacing, useIsLargeText, useIsNarrowWindow } from '@/theme'

import { CoverActions, type CoverActionsProps } from './CoverActions'

export interface CardCoverContent {
  card: VideoCard
  /** The cards that follow `card` in its shoot. */
  laterCards?: readonly VideoCard[]
  badgeIcon: IconName
  /** Not drawn with large text, so that `badgeDetail` fits the badge's one line. */
  badgeTitle: string
  badgeDetail: string
}

/** A card's cover with two actions. A tap elsewhere opens the card. */
export function CardCover({
  card,
  laterCards = [],
  badgeIcon,
  badgeTitle,
  badgeDetail,
  ...actions
}: CardCoverContent & CoverActionsProps): ReactElement {
  const navigation = useNavigation()
  const isLargeText = useIsLargeText()
  const hookLineCount = useIsNarrowWindow() ? 2 : 3
  const badgeLabel = `${badgeTitle} · ${badgeDetail}`
  const title = getCardTitle(card)
  const hook = card.hook.trim()
  // Without a hook, the title is already the cover's large text.
  const subtitle = hook === '' ? '' : card.title.trim()
  const details =
    laterCards.length > 0
      ? `and ${formatNumber(laterCards.length)} more`
      : formatCardSummary({ ...card, title: '' })

  // Separate texts, so that `details` wraps as a unit and a long title cannot truncate it.
  const summary = (subtitle !== '' || details !== '') && (
    <View style={styles.summary}>
      {subtitle !== '' && (
        <Text variant="subheadStrong" color="onFill" numberOfLines={1}>
          {subtitle}
        </Text>
      )}
      {details !== '' && (
        <View>
          <Text
            aria-hidden
            variant="subhead"
            color="onFill"
            align="center"
            style={styles.separator}
          >
            ·
          </Text>
          <Text variant="subhead" color="onFill">
            {details}
          </Text>
        </View>
      )}
    </View>
  )

  return (
    <CardHeader
      cardId={card.id}
      badge={
        <Badge tone="translucent" icon={badgeIcon} label={isLargeText ? badgeDetail : badgeLabel} />
      }
      hook={hook || title}
      hookLineCount={hookLineCount}
      summary={summary}
      pressLabel={`${badgeLabel}, ${title}`}
      onPress={() => navigation.navigate('CardDetail', { cardId: card.id })}
    >
      <CoverActions {...actions} />
    </CardHeader>
  )
}

const styles = StyleSheet.create({
  summary: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.md, overflow: 'hidden' },
  // It lies in the gap before `details`, so `summary` clips it when `details` starts a line.
  separator: { position: 'absolute', left: -spacing.md, width: spacing.md },
})
