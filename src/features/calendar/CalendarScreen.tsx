import { useNavigation, useScrollToTop } from '@react-navigation/native'
import { FlashList, type FlashListRef } from '@shopify/flash-list'
import { endOfDay } from 'date-fns/endOfDay'
import { isSameDay } from 'date-fns/isSameDay'
import { isSameMonth } from 'date-fns/isSameMonth'
import { max } from 'date-fns/max'
import { useRef, useState, type ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'

import { CardListItem } from '@/components/cards'
import { Screen, TabHeader } from '@/components/layout'
import { IconButton, SectionTitle, useFloatingBarInset } from '@/components/ui'
import { isUnshot } from '@/domain/cards/card'
import { parseDayKey, toDayKey } from '@/domain/dates'
import { getUpcomingCards, groupCardsByDay, type DatedCard } from '@/domain/planning/agenda'
import { formatMonthSummary } from '@/domain/planning/monthSummary'
import { MonthGrid } from '@/features/schedule'
import { useAllCards } from '@/hooks/useCards'
import { useNow } from '@/hooks/useNow'
import { formatWeekdayDate } from '@/services/locale'
import { useBrandStore } from '@/store/state/brandStore'
import { spacing } from '@/theme'

import { AddShootSheet } from './AddShootSheet'
import { EmptyDay } from './EmptyDay'
import { ExactAlarmButton } from './ExactAlarmButton'
import { RemindersOffBanner } from './RemindersOffBanner'
import { ShootAllButton } from './ShootAllButton'

export function CalendarScreen(): ReactElement {
  const navigation = useNavigation()
  const now = useNow()
  const cards = useAllCards()
  const brands = useBrandStore()
  const paddingBottom = useFloatingBarInset() + spacing.sm
  const listRef = useRef<FlashListRef<DatedCard>>(null)
  useScrollToTop(listRef)
  // `null` means the current day, so the selection advances at midnight.
  const [selectedDayKey, setSelectedDayKey] = useState<string | null>(null)
  const [isAddSheetVisible, setIsAddSheetVisible] = useState(false)

  const dayKey = selectedDayKey ?? toDayKey(now)
  const day = parseDayKey(dayKey)
  const cardsByDay = groupCardsByDay(cards, day)
  const dayCards = cardsByDay.get(dayKey) ?? []

  function selectDay(date: Date): void {
    setSelectedDayKey(isSameDay(date, now) ? null : toDayKey(date))
  }

  function renderCard(card: DatedCard): ReactElement {
    return (
      <CardListItem
        card={card}
        now={now}
        timeOnly={dayCards.length > 0}
        brandName={brands.size > 1 ? brands.get(card.brandId)?.name : undefined}
        onPress={() => navigation.navigate('CardDetail', { cardId: card.id })}
        style={styles.card}
      />
    )
  }

  const header = (
    <View style={styles.header}>
      <RemindersOffBanner cards={cards} now={now} />
      <MonthGrid
        month={day}
        selectedDay={day}
        now={now}
        cardsByDay={cardsByDay}
        onSelectDay={selectDay}
        onChangeMonth={(month) => selectDay(isSameMonth(month, now) ? now : month)}
        onSelectToday={() => selectDay(now)}
      />
      <SectionTitle
        variant="headline"
        title={formatWeekdayDate(day, now)}
        trailing={<ShootAllButton cards={dayCards.filter(isUnshot)} />}
      />
    </View>
  )

  const emptyAgenda = (
    <EmptyDay
      isPast={endOfDay(day) < now}
      upcomingCards={getUpcomingCards(cards, max([endOfDay(day), now]))}
      renderCard={renderCard}
      onAdd={() => setIsAddSheetVisible(true)}
    />
  )

  return (
    <Screen>
      <TabHeader
        title="Calendar"
        subtitle={formatMonthSummary([...cardsByDay.values()].flat(), day)}
        actions={
          <>
            <ExactAlarmButton />
            <IconButton
              icon="plus"
              label="Add a shoot"
              onPress={() => setIsAddSheetVisible(true)}
            />
          </>
        }
      />
      <FlashList
        ref={listRef}
        data={dayCards}
        keyExtractor={(card) => card.id}
        renderItem={({ item }) => renderCard(item)}
        ListHeaderComponent={header}
        ListEmptyComponent={emptyAgenda}
        maintainVisibleContentPosition={{ disabled: true }}
        showsVerticalScrollIndicator={false}
        contentContainerStyle={{ paddingHorizontal: spacing.gutter, paddingBottom }}
      />
      {isAddSheetVisible && (
        <AddShootSheet
          day={max([day, now])}
          now={now}
          onClose={() => setIsAddSheetVisible(false)}
          onScheduled={selectDay}
        />
      )}
    </Screen>
  )
}

const styles = StyleSheet.create({
  header: { gap: spacing.md, paddingBottom: spacing.sm },
  card: { marginBottom: spacing.sm },
})
