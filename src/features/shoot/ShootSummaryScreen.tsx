import { useNavigation } from '@react-navigation/native'
import type { ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'

import { CardListItem, CoverFan } from '@/components/cards'
import { Screen, ScreenScrollView, StickyFooter } from '@/components/layout'
import { Button, SectionTitle, Text } from '@/components/ui'
import type { VideoCard } from '@/domain/cards/card'
import { summarizeShoot } from '@/domain/recording/shootSummary'
import { SaveRetryBanner } from '@/features/clips'
import { useNow } from '@/hooks/useNow'
import type { RootScreenProps } from '@/navigation/routes'
import { useCardStore } from '@/store/state/cardStore'
import { useClipStore } from '@/store/state/clipStore'
import { spacing } from '@/theme'

export function ShootSummaryScreen({
  navigation,
  route,
}: RootScreenProps<'ShootSummary'>): ReactElement {
  const { batchCardIds, batchStartedAt, screenName } = route.params
  const cardsById = useCardStore()
  const clipsById = useClipStore()
  const clips = [...clipsById.values()].filter((clip) => batchCardIds.includes(clip.cardId))
  const cards = batchCardIds.flatMap((cardId) => cardsById.get(cardId) ?? [])
  const summary = summarizeShoot(cards, clips, batchStartedAt)
  const remainingCardIds = [...summary.partlyFilmed, ...summary.unshot].map(({ id }) => id)
  const [firstRemainingId] = remainingCardIds

  function shootRemainingCards(cardId: string): void {
    navigation.replace(screenName, { cardId, batchCardIds: remainingCardIds, batchStartedAt })
  }

  return (
    <Screen>
      <ScreenScrollView bottomInset="none">
        <View style={styles.header}>
          <CoverFan icons={['video', summary.hasFilmedCards ? 'check' : 'clock', 'film']} />
          <Text role="heading" variant="title" align="center" style={styles.title}>
            {summary.hasFilmedCards ? 'That’s a wrap' : 'Nothing shot this time'}
          </Text>
          <Text color="textSecondary" align="center">
            {summary.totals}
          </Text>
        </View>
        <SaveRetryBanner clips={clips} />
        <SummarySection title="Filmed, not saved yet" cards={summary.unsaved} />
        <SummarySection title="Ready to post" cards={summary.shot} />
        <SummarySection title="Finish filming" cards={summary.partlyFilmed} />
        <SummarySection title="Still to shoot" cards={summary.unshot} />
      </ScreenScrollView>
      <StickyFooter>
        <Button label="Done" onPress={() => navigation.goBack()} />
        {firstRemainingId !== undefined && (
          <Button
            label="Shoot the rest"
            variant="plain"
            onPress={() => shootRemainingCards(firstRemainingId)}
          />
        )}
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
