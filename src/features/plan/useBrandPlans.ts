import { useState } from 'react'

import type { VideoCard } from '@/domain/cards/card'
import { applyBrandPlan, createBrandPlans, type BrandPlan } from '@/domain/planning/brandPlan'
import { formatCount } from '@/domain/text'
import { useSaveDates } from '@/features/schedule'
import { useBrands } from '@/hooks/useBrands'
import { useAllCards } from '@/hooks/useCards'
import { useClipCounts } from '@/hooks/useClipCounts'
import { setPostingSchedule } from '@/store/state/brandStore'
import { usePreferencesStore } from '@/store/state/preferencesStore'
import { runUndoable } from '@/store/state/undoStore'

export interface PlanSectionProps {
  plan: BrandPlan
  /** The cards of `plan`, with their new dates. */
  cards: readonly VideoCard[]
  now: Date
  onChange: (plan: BrandPlan) => void
}

interface BrandPlans {
  /** One for each brand. */
  plans: BrandPlan[]
  /** Replaces the plan that has the same `brandId`. */
  changePlan: (plan: BrandPlan) => void
  /** Returns the cards of `plan` as `savePlans` would store them. */
  getPlannedCards: (plan: BrandPlan) => VideoCard[]
  savePlans: () => void
}

export function useBrandPlans(cardIds: readonly string[], now: Date): BrandPlans {
  const allCards = useAllCards()
  const brands = useBrands()
  const clipCounts = useClipCounts()
  const defaultReminderOffsetMin = usePreferencesStore((state) => state.defaultReminderOffsetMin)
  const saveDates = useSaveDates()
  const source = { allCards, brands, clipCounts, defaultReminderOffsetMin }
  const [plans, setPlans] = useState(() => createBrandPlans(cardIds, source, now))

  function changePlan(changedPlan: BrandPlan): void {
    setPlans(plans.map((plan) => (plan.brandId === changedPlan.brandId ? changedPlan : plan)))
  }

  function getPlannedCards(plan: BrandPlan): VideoCard[] {
    return applyBrandPlan(plan, source, now)
  }

  function savePlans(): void {
    const cards = plans.flatMap(getPlannedCards)
    runUndoable(`${formatCount(cards.length, 'video')} planned`, () => {
      saveDates(cards)
      for (const { brandId, postingSchedule } of plans) {
        if (postingSchedule.weekdays.length > 0) setPostingSchedule(brandId, postingSchedule)
      }
    })
  }

  return { plans, changePlan, getPlannedCards, savePlans }
}
