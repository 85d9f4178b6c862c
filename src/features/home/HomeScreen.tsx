import { useNavigation, useScrollToTop } from '@react-navigation/native'
import { useRef, useState, type ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'
import type { KeyboardAwareScrollViewRef } from 'react-native-keyboard-controller'

import { Screen, ScreenScrollView, TabHeader } from '@/components/layout'
import { IconButton } from '@/components/ui'
import { getHomeAgenda } from '@/domain/planning/homeAgenda'
import type { Shoot } from '@/domain/planning/shoots'
import { BrandSwitcher } from '@/features/brands'
import { UnsavedClipBanner } from '@/features/clips'
import { ShootMenu } from '@/features/plan'
import { QuotaMeter } from '@/features/quota'
import { ScheduleSheet, type ScheduleRequest } from '@/features/schedule'
import { useActiveBrand } from '@/hooks/useBrands'
import { useAllCards } from '@/hooks/useCards'
import { useClipCounts } from '@/hooks/useClipCounts'
import { useCreateCard } from '@/hooks/useCreateCard'
import { useNow } from '@/hooks/useNow'
import { radii, spacing, useTheme } from '@/theme'

import { CardSections } from './CardSections'
import { DuePosts } from './DuePosts'
import { NextStepCover } from './NextStepCover'
import { OtherBrandBanners } from './OtherBrandBanners'
import { OverdueSection } from './OverdueSection'
import { PasteScriptItem } from './PasteScriptItem'
import { QuickActions } from './QuickActions'
import { TemplateSection } from './TemplateSection'

export function HomeScreen(): ReactElement {
  const navigation = useNavigation()
  const { shadows } = useTheme()
  const now = useNow()
  const brand = useActiveBrand()
  const cards = useAllCards()
  const clipCounts = useClipCounts()
  const createCard = useCreateCard()
  const scrollViewRef = useRef<KeyboardAwareScrollViewRef>(null)
  useScrollToTop(scrollViewRef)
  // The screen owns the sheets, because the row that opened one can leave its list at any minute.
  const [scheduleRequest, setScheduleRequest] = useState<ScheduleRequest | null>(null)
  const [menuShoot, setMenuShoot] = useState<Shoot | null>(null)

  const brandCards = cards.filter((card) => card.brandId === brand?.id)
  const agenda = getHomeAgenda(brandCards, clipCounts, now)
  const hasBacklog = agenda.upcomingCards.length + agenda.unscheduledCards.length > 0

  return (
    <Screen>
      <TabHeader
        title="Home"
        subtitle={<BrandSwitcher />}
        actions={
          <>
            <IconButton icon="plus" label="New card" onPress={() => createCard()} />
            <IconButton
              icon="bar-chart-2"
              label="Stats"
              onPress={() => navigation.navigate('Stats')}
            />
            <IconButton
              icon="settings"
              label="Settings"
              onPress={() => navigation.navigate('Settings')}
            />
          </>
        }
      />
      <ScreenScrollView
        ref={scrollViewRef}
        bottomInset="floatingBar"
        contentContainerStyle={styles.content}
      >
        <UnsavedClipBanner />
        <DuePosts posts={agenda.duePosts} clipCounts={clipCounts} now={now} />
        <View style={[styles.cover, { boxShadow: shadows.floating }]}>
          <NextStepCover step={agenda.nextStep} now={now} onSchedule={setScheduleRequest} />
        </View>
        <QuickActions />
        <QuotaMeter />
        <OtherBrandBanners activeBrandId={brand?.id} cards={cards} now={now} />
        <OverdueSection
          shoots={agenda.overdueShoots}
          now={now}
          onSchedule={setScheduleRequest}
          onOpenMenu={setMenuShoot}
        />
        {brand && <CardSections agenda={agenda} brandId={brand.id} now={now} />}
        {!hasBacklog && <PasteScriptItem />}
        {brand && !hasBacklog && <TemplateSection sector={brand.sector} />}
      </ScreenScrollView>
      {scheduleRequest && (
        <ScheduleSheet {...scheduleRequest} onClose={() => setScheduleRequest(null)} />
      )}
      {menuShoot && <ShootMenu shoot={menuShoot} onClose={() => setMenuShoot(null)} />}
    </Screen>
  )
}

const styles = StyleSheet.create({
  content: { gap: spacing.md },
  cover: { borderRadius: radii.cover },
})
