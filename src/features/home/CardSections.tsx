import { useNavigation } from '@react-navigation/native'
import type { ReactElement } from 'react'

import type { CardFilters } from '@/domain/cards/filters'
import { toDayKey } from '@/domain/dates'
import type { HomeAgenda } from '@/domain/planning/homeAgenda'
import { useBrandStore } from '@/store/state/brandStore'

import { CardSection } from './CardSection'

interface CardSectionsProps {
  agenda: HomeAgenda
  brandId: string
  now: Date
}

/** The lists of cards. Each "See all" replaces the filters of the tab that it opens. */
export function CardSections({ agenda, brandId, now }: CardSectionsProps): ReactElement {
  const navigation = useNavigation()
  const hasSeveralBrands = useBrandStore((brands) => brands.size > 1)

  function openLibrary(sectionFilters: Partial<CardFilters>): void {
    const filters = { ...sectionFilters, brandId: hasSeveralBrands ? brandId : null }
    navigation.navigate('Tabs', { screen: 'Library', params: { filters } })
  }

  function openCalendar(): void {
    const dayKey = toDayKey(new Date(agenda.upcomingCards[0]?.scheduledAt ?? now))
    navigation.navigate('Tabs', { screen: 'Calendar', params: { dayKey, brandId } })
  }

  return (
    <>
      <CardSection
        title="Finish filming"
        cards={agenda.partlyFilmedCards}
        now={now}
        onSeeAll={() => openLibrary({ status: 'shot' })}
      />
      <CardSection
        title="Ready to post"
        cards={agenda.readyToPostCards}
        now={now}
        onSeeAll={() => openLibrary({ status: 'shot' })}
      />
      <CardSection
        title="Coming up"
        cards={agenda.upcomingCards}
        now={now}
        onSeeAll={openCalendar}
      />
      <CardSection
        title="No date yet"
        cards={agenda.unscheduledCards}
        now={now}
        onSeeAll={() => openLibrary({ hasDate: false })}
      />
    </>
  )
}
