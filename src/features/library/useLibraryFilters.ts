import { useNavigation, type NavigationProp } from '@react-navigation/native'
import { useEffect, useState } from 'react'

import type { CardStatus } from '@/domain/cards/card'
import { DEFAULT_FILTERS, type CardFilters } from '@/domain/cards/filters'
import type { TabParamList } from '@/navigation/routes'
import { useBrandStore } from '@/store/state/brandStore'

type ChangeFilters = (changes: Partial<CardFilters>) => void

export interface FilterProps {
  filters: CardFilters
  onChange: ChangeFilters
}

/** Holds the filters. `requestedStatus`, the route's parameter, replaces all of them once. */
export function useLibraryFilters(requestedStatus?: CardStatus): [CardFilters, ChangeFilters] {
  const navigation = useNavigation<NavigationProp<TabParamList, 'Library'>>()
  const brands = useBrandStore()
  const [filters, setFilters] = useState(DEFAULT_FILTERS)
  const [previousStatus, setPreviousStatus] = useState<CardStatus>()

  function changeFilters(changes: Partial<CardFilters>): void {
    setFilters((currentFilters) => ({ ...currentFilters, ...changes }))
  }

  if (requestedStatus !== previousStatus) {
    setPreviousStatus(requestedStatus)
    if (requestedStatus) setFilters({ ...DEFAULT_FILTERS, status: requestedStatus })
  }
  if (filters.brandId !== null && !brands.has(filters.brandId)) changeFilters({ brandId: null })

  // Clearing the parameter lets another screen request the same status again.
  useEffect(() => {
    if (requestedStatus) navigation.setParams({ status: undefined })
  }, [navigation, requestedStatus])

  return [filters, changeFilters]
}
