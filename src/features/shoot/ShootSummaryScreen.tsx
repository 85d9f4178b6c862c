import { useNavigation } from '@react-navigation/native'
import type { ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'

import { CardListItem, CoverFan } from '@/components/cards'
import { Screen, ScreenScrollView, StickyFooter } from '@/components/layout'
import { Button, SectionTitle, Text } from '@/components/ui'
import { isUnshot, type VideoCard } from '@/domain/cards/card'
import { formatCount } from '@/domain/text'
import { SaveRetryBanner } from '@/features/clips'
import { useClipCounts } from '@/hooks/useClipCounts'
import { useNow } from '@/hooks/useNow'
import type { RootScreenProps } from '@/navigation/routes'
import { useCardStore } from '@/store/state/cardStore'
import { useClipStore } from '@/store/state/clipStore'
import { spacing } from '@/theme'

export function ShootSummaryScreen({
  navigation,
  route,
}: RootScreenProps<'ShootSummary'>): ReactElement {
  const { batchCardIds } = route.params
  const cardsById = useCardStore()
  const clips = [...useClipStore().values()].filter((clip) => batchCardIds.includes(clip.cardId))
  const cards = batchCardIds.flatMap((cardId) => cardsById.get(cardId) ?? [])
  const shotCards = cards.filter((card) => card.status === 'shot' || card.status === 'published')
  const totals = [
    `${shotCards.length} of ${formatCount(cards.length, 'video')} shot`,
    clips.length > 0 && formatCount(clips.length, 'take'),
  ]

  return (
    <Screen>
      <ScreenScrollView bottomInset="none">
        <View style={styles.header}>
          <CoverFan icons={['video', shotCards.length > 0 ? 'check' : 'clock', 'film']} />
          <Text role="heading" variant="title" align="center" style={styles.title}>
            {shotCards.length > 0 ? 'That’s a wrap' : 'Nothing shot this time'}
          </Text>
          <Text color="textSecondary" align="center">
            {totals.filter(Boolean).join(' · ')}
          </Text>
        </View>
        <SaveRetryBanner clips={clips} />
        <SummarySection title="Ready to post" cards={shotCards} />
        <SummarySection title="Still to shoot" cards={cards.filter(isUnshot)} />
      </ScreenScrollView>
      <StickyFooter>
        <Button label="Done" onPress={() => navigation.goBack()} />
      </StickyFooter>
    </Screen>
  )
}

function SummarySection({
  title,
  cards,
}: {
  title: string
  cards: VideoCard[]
}): ReactElement | null {
  const navigation = useNavigation()
  const clipCounts = useClipCounts()
  const now = useNow()

  if (cards.length === 0) return null
  return (
    <View role="group" aria-label={title}>
      <SectionTitle title={title} />
      {cards.map((card) => (
        <CardListItem
          key={card.id}
          card={card}
          now={now}
          clipCount={clipCounts.get(card.id)}
          onPress={() => navigation.navigate('CardDetail', { cardId: card.id })}
          style={styles.card}
        />
      ))}
    </View>
  )
}

const styles = StyleSheet.create({
  header: { gap: spacing.xs, paddingTop: spacing.xxl, paddingBottom: spacing.lg },
  title: { marginTop: spacing.md },
  card: { marginBottom: spacing.sm },
})
