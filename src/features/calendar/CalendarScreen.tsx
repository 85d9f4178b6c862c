import { useNavigation, useScrollToTop, type NavigationProp } from '@react-navigation/native'
import { FlashList, type FlashListRef } from '@shopify/flash-list'
import { endOfDay } from 'date-fns/endOfDay'
import { endOfWeek } from 'date-fns/endOfWeek'
import { isSameDay } from 'date-fns/isSameDay'
import { isSameMonth } from 'date-fns/isSameMonth'
import { max } from 'date-fns/max'
import { useRef, useState, type ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'

import { Screen, TabHeader } from '@/components/layout'
import { IconButton, SectionTitle, useFloatingBarInset, useToastInset } from '@/components/ui'
import { parseDayKey, toDayKey } from '@/domain/dates'
import { getAgendaRows, type AgendaRow } from '@/domain/planning/agendaRows'
import type { Shoot } from '@/domain/planning/shoots'
import { formatMonthSummary } from '@/domain/planning/videoCounts'
import { ShootMenu } from '@/features/plan'
import { useAllCards } from '@/hooks/useCards'
import { useClipCounts } from '@/hooks/useClipCounts'
import { useNow } from '@/hooks/useNow'
import type { TabParamList, TabScreenProps } from '@/navigation/routes'
import { dateSettings, formatWeekdayDate } from '@/services/locale'
import { useBrandStore } from '@/store/state/brandStore'
import { spacing } from '@/theme'

import { AddShootSheet } from './AddShootSheet'
import { AgendaItem } from './AgendaItem'
import { BrandFilter } from './BrandFilter'
import { CalendarGrid } from './CalendarGrid'
import { EmptyDay } from './EmptyDay'
import { ExactAlarmButton } from './ExactAlarmButton'
import { RemindersOffBanner } from './RemindersOffBanner'
import { useAgendaScroll } from './useAgendaScroll'

/** The selected day and brand are route parameters, so that another screen can replace them. */
export function CalendarScreen({ route: { params } }: TabScreenProps<'Calendar'>): ReactElement {
  const navigation = useNavigation<NavigationProp<TabParamList, 'Calendar'>>()
  const now = useNow()
  const allCards = useAllCards()
  const clipCounts = useClipCounts()
  const brandId = useBrandStore((brands) => brands.get(params?.brandId ?? '')?.id)
  const paddingBottom = useFloatingBarInset() + useToastInset() + spacing.sm
  const listRef = useRef<FlashListRef<AgendaRow>>(null)
  useScrollToTop(listRef)
  const { measureControls, scrollToAgenda } = useAgendaScroll(listRef, paddingBottom)
  const [isWeek, setIsWeek] = useState(false)
  const [isAddSheetVisible, setIsAddSheetVisible] = useState(false)
  const [menuShoot, setMenuShoot] = useState<Shoot | null>(null)

  const cards = allCards.filter((card) => brandId === undefined || card.brandId === brandId)
  const day = parseDayKey(params?.dayKey ?? toDayKey(now))
  const agendaEnd = isWeek
    ? endOfWeek(day, { weekStartsOn: dateSettings.firstWeekday })
    : endOfDay(day)
  const { dayRows, laterRows } = getAgendaRows(cards, day, agendaEnd)

  function selectDay(date: Date): void {
    navigation.setParams({ dayKey: isSameDay(date, now) ? undefined : toDayKey(date) })
  }

  function selectGridDay(date: Date): void {
    selectDay(date)
    // Changing the month also selects a day, and its arrows must stay where they are.
    if (isSameMonth(date, day)) scrollToAgenda()
  }

  function openAddSheet(): void {
    setIsAddSheetVisible(true)
  }

  const header = (
    <>
      <View onLayout={measureControls} style={styles.controls}>
        <RemindersOffBanner cards={allCards} now={now} />
        <BrandFilter
          value={brandId}
          onChange={(value) => navigation.setParams({ brandId: value })}
        />
        <CalendarGrid
          isWeek={isWeek}
          cards={cards}
          selectedDay={day}
          now={now}
          onSelectDay={selectGridDay}
          onToggleView={() => setIsWeek(!isWeek)}
        />
      </View>
      <SectionTitle
        variant="headline"
        title={formatWeekdayDate(day, now)}
        action={isSameDay(day, now) ? undefined : { label: 'Today', onPress: () => selectDay(now) }}
      />
      {dayRows.length === 0 && (
        <EmptyDay
          isPast={endOfDay(day) < now}
          isCompact={laterRows.length > 0}
          onAdd={openAddSheet}
        />
      )}
    </>
  )

  return (
    <Screen>
      <TabHeader
        title="Calendar"
        subtitle={formatMonthSummary(cards, day, clipCounts, now)}
        actions={
          <>
            <ExactAlarmButton />
            <IconButton icon="plus" label="Add a shoot" onPress={openAddSheet} />
          </>
        }
      />
      <FlashList
        ref={listRef}
        data={[...dayRows, ...laterRows]}
        keyExtractor={(row) => row.key}
        getItemType={(row) => row.kind}
        renderItem={({ item }) => <AgendaItem row={item} now={now} onOpenMenu={setMenuShoot} />}
        ListHeaderComponent={header}
        maintainVisibleContentPosition={{ disabled: true }}
        showsVerticalScrollIndicator={false}
        contentContainerStyle={{ paddingHorizontal: spacing.gutter, paddingBottom }}
      />
      {isAddSheetVisible && (
        <AddShootSheet
          day={max([day, now])}
          cards={cards}
          brandId={brandId}
          now={now}
          onClose={() => setIsAddSheetVisible(false)}
          onScheduled={selectDay}
        />
      )}
      {menuShoot && (
        <ShootMenu shoot={menuShoot} onClose={() => setMenuShoot(null)} onMoved={selectDay} />
      )}
    </Screen>
  )
}

const styles = StyleSheet.create({
  controls: { gap: spacing.sm, paddingBottom: spacing.sm },
})
