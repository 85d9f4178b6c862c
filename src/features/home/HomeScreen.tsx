import { useNavigation, useScrollToTop } from '@react-navigation/native'
import { useRef, type ReactElement } from 'react'
import { StyleSheet } from 'react-native'
import type { KeyboardAwareScrollViewRef } from 'react-native-keyboard-controller'

import { Screen, ScreenScrollView, TabHeader } from '@/components/layout'
import { IconButton } from '@/components/ui'
import { getOverdueCards, getReadyToPostCards, getUpcomingCards } from '@/domain/planning/agenda'
import { getNextStep } from '@/domain/planning/nextStep'
import { BrandSwitcher } from '@/features/brands'
import { UnsavedClipBanner } from '@/features/clips'
import { QuotaMeter } from '@/features/quota'
import { useActiveBrand } from '@/hooks/useBrands'
import { useAllCards } from '@/hooks/useCards'
import { useNow } from '@/hooks/useNow'
import { spacing } from '@/theme'

import { CardSection } from './CardSection'
import { NextStepCover } from './NextStepCover'
import { OverdueSection } from './OverdueSection'
import { QuickActions } from './QuickActions'
import { TemplateSection } from './TemplateSection'

export function HomeScreen(): ReactElement {
  const navigation = useNavigation()
  const now = useNow()
  const brand = useActiveBrand()
  const cards = useAllCards().filter((card) => card.brandId === brand?.id)
  // The first upcoming card is the cover.
  const laterCards = getUpcomingCards(cards, now).slice(1)
  const scrollViewRef = useRef<KeyboardAwareScrollViewRef>(null)
  useScrollToTop(scrollViewRef)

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
        <NextStepCover step={getNextStep(cards, now)} now={now} />
        <QuotaMeter />
        <QuickActions />
        <OverdueSection cards={getOverdueCards(cards, now)} now={now} />
        <CardSection
          title="Ready to post"
          cards={getReadyToPostCards(cards)}
          now={now}
          onSeeAll={() =>
            navigation.navigate('Tabs', { screen: 'Library', params: { status: 'shot' } })
          }
        />
        <CardSection
          title="Coming up"
          cards={laterCards}
          now={now}
          onSeeAll={() => navigation.navigate('Tabs', { screen: 'Calendar' })}
        />
        {brand && laterCards.length === 0 && <TemplateSection sector={brand.sector} />}
      </ScreenScrollView>
    </Screen>
  )
}

const styles = StyleSheet.create({
  content: { gap: spacing.md },
})
