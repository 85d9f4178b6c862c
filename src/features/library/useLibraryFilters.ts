import { useNavigation, type NavigationProp } from '@react-navigation/native'
import { useEffect, useState } from 'react'

import { DEFAULT_FILTERS, type CardFilters } from '@/domain/cards/filters'
import type { TabParamList } from '@/navigation/routes'
import { useBrandStore } from '@/store/state/brandStore'

type ChangeFilters = (changes: Partial<CardFilters>) => void

export interface FilterProps {
  filters: CardFilters
  onChange: ChangeFilters
}

/** Holds the filters. `requestedFilters`, the route's parameter, replaces all of them once. */
export function useLibraryFilters(
  requestedFilters?: Partial<CardFilters>,
): [CardFilters, ChangeFilters] {
  const navigation = useNavigation<NavigationProp<TabParamList, 'Library'>>()
  const brands = useBrandStore()
  const [filters, setFilters] = useState(DEFAULT_FILTERS)
  const [previousRequest, setPreviousRequest] = useState<Partial<CardFilters>>()

  function changeFilters(changes: Partial<CardFilters>): void {
    setFilters((currentFilters) => ({ ...currentFilters, ...changes }))
  }

  if (requestedFilters !== previousRequest) {
    setPreviousRequest(requestedFilters)
    if (requestedFilters) setFilters({ ...DEFAULT_FILTERS, ...requestedFilters })
  }
  if (filters.brandId !== null && !brands.has(filters.brandId)) changeFilters({ brandId: null })

  // Clearing the parameter lets another screen request the same filters again.
  useEffect(() => {
    if (requestedFilters) navigation.setParams({ filters: undefined })
  }, [navigation, requestedFilters])

  return [filters, changeFilters]
}
