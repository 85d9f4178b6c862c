import { useState, type ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'
import type Animated from 'react-native-reanimated'
import { useAnimatedRef } from 'react-native-reanimated'

import { Button, ChipGroup, Sheet, Text } from '@/components/ui'
import { formatCount } from '@/domain/text'
import { useBrandOptions } from '@/features/brands'
import { useNow } from '@/hooks/useNow'
import { spacing } from '@/theme'

import { PlanFilmSection } from './PlanFilmSection'
import { PlannedCardList } from './PlannedCardList'
import { PlanPostSection } from './PlanPostSection'
import { useBrandPlans } from './useBrandPlans'

interface PlanSheetProps {
  /** Cards without a date are planned in this order. */
  cardIds: readonly string[]
  onClose: () => void
  /** Called before `onClose` when the plan is saved. */
  onSaved?: () => void
}

/** Gives cards a shoot, posting days or both, one brand after another. */
export function PlanSheet({ cardIds, onClose, onSaved }: PlanSheetProps): ReactElement {
  const now = useNow()
  const brandOptions = useBrandOptions()
  const { plans, changePlan, getPlannedCards, savePlans } = useBrandPlans(cardIds, now)
  const scrollViewRef = useAnimatedRef<Animated.ScrollView>()
  const [planIndex, setPlanIndex] = useState(0)
  const plan = plans[planIndex]

  if (plan === undefined) {
    return (
      <Sheet title="Nothing to plan" onClose={onClose}>
        <Text color="textSecondary">
          Published and archived cards are skipped. Choose cards that you haven’t posted yet.
        </Text>
      </Sheet>
    )
  }

  const brandIds = plans.map(({ brandId }) => brandId)
  const plannedCards = getPlannedCards(plan)
  const sectionProps = { plan, cards: plannedCards, now, onChange: changePlan }
  const skippedCount = cardIds.length - plans.flatMap((brandPlan) => brandPlan.cardIds).length
  const isEmpty = plans.every(
    ({ shootAt, postingSchedule }) => shootAt === null && postingSchedule.weekdays.length === 0,
  )

  function saveAndClose(): void {
    savePlans()
    onSaved?.()
    onClose()
  }

  const footer =
    planIndex === plans.length - 1 ? (
      <Button label="Save plan" disabled={isEmpty} onPress={saveAndClose} />
    ) : (
      <Button label="Next brand" onPress={() => setPlanIndex(planIndex + 1)} />
    )

  return (
    <Sheet
      title={`Plan ${formatCount(plannedCards.length, 'video')}`}
      onClose={onClose}
      footer={footer}
      scrollViewRef={scrollViewRef}
    >
      {plans.length > 1 && (
        <ChipGroup
          label="Brand"
          layout="scroll"
          options={brandOptions.filter(({ value }) => brandIds.includes(value))}
          value={plan.brandId}
          onChange={(brandId) => setPlanIndex(brandIds.indexOf(brandId))}
        />
      )}
      <View style={styles.sections}>
        <PlanFilmSection {...sectionProps} />
        <PlanPostSection {...sectionProps} />
      </View>
      <PlannedCardList key={plan.brandId} {...sectionProps} scrollViewRef={scrollViewRef} />
      {skippedCount > 0 && (
        <Text variant="footnote" color="textSecondary" align="center">
          {`${formatCount(skippedCount, 'published or archived card')} skipped`}
        </Text>
      )}
    </Sheet>
  )
}

const styles = StyleSheet.create({
  // A section's title includes the space above it.
  sections: { marginTop: -spacing.md },
})
