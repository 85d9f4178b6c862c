import { useNavigation, useScrollToTop } from '@react-navigation/native'
import { useRef, type ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'
import type { KeyboardAwareScrollViewRef } from 'react-native-keyboard-controller'

import { Screen, ScreenScrollView, TabHeader } from '@/components/layout'
import { IconButton } from '@/components/ui'
import { getHomeAgenda } from '@/domain/planning/homeAgenda'
import { BrandSwitcher } from '@/features/brands'
import { UnsavedClipBanner } from '@/features/clips'
import { QuotaMeter } from '@/features/quota'
import { useActiveBrand } from '@/hooks/useBrands'
import { useAllCards } from '@/hooks/useCards'
import { useNow } from '@/hooks/useNow'
import { radii, spacing, useTheme } from '@/theme'

import { CardSection } from './CardSection'
import { NextStepCover } from './NextStepCover'
import { OverdueSection } from './OverdueSection'
import { QuickActions } from './QuickActions'
import { TemplateSection } from './TemplateSection'

export function HomeScreen(): ReactElement {
  const navigation = useNavigation()
  const { shadows } = useTheme()
  const now = useNow()
  const brand = useActiveBrand()
  const cards = useAllCards()
  const scrollViewRef = useRef<KeyboardAwareScrollViewRef>(null)
  useScrollToTop(scrollViewRef)

  const brandCards = cards.filter((card) => card.brandId === brand?.id)
  const agenda = getHomeAgenda(brandCards, now)
  const hasBacklog = agenda.upcomingCards.length + agenda.unscheduledCards.length > 0

  return (
    <Screen>
      <TabHeader
        title="Home"
        subtitle={<BrandSwitcher />}
        actions={
          <>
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
        <View style={[styles.cover, { boxShadow: shadows.floating }]}>
          <NextStepCover step={agenda.nextStep} now={now} />
        </View>
        <QuotaMeter />
        <QuickActions />
        <OverdueSection cards={agenda.overdueCards} now={now} />
        <CardSection
          title="Ready to post"
          cards={agenda.readyToPostCards}
          now={now}
          onSeeAll={() =>
            navigation.navigate('Tabs', { screen: 'Library', params: { status: 'shot' } })
          }
        />
        <CardSection
          title="Coming up"
          cards={agenda.upcomingCards}
          now={now}
          onSeeAll={() => navigation.navigate('Tabs', { screen: 'Calendar' })}
        />
        <CardSection
          title="No date yet"
          cards={agenda.unscheduledCards}
          now={now}
          onSeeAll={() => navigation.navigate('Tabs', { screen: 'Library' })}
        />
        {brand && !hasBacklog && <TemplateSection sector={brand.sector} />}
      </ScreenScrollView>
    </Screen>
  )
}

const styles = StyleSheet.create({
  content: { gap: spacing.md },
  cover: { borderRadius: radii.cover },
})
