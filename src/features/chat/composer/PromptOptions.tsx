import { useNavigation } from '@react-navigation/native'
import { useState, type ReactElement } from 'react'
import { ScrollView, StyleSheet } from 'react-native'

import { Chip, OptionSheet } from '@/components/ui'
import { clampCardCount } from '@/domain/chat/draft'
import { CARD_COUNT_OPTIONS, DURATION_OPTIONS_SEC } from '@/domain/chat/message'
import { formatCount } from '@/domain/text'
import { useQuota } from '@/features/quota'
import { useCreateCard } from '@/hooks/useCreateCard'
import { updateDraft, useDraftField } from '@/store/state/draftStore'
import { spacing } from '@/theme'

const DURATION_DESCRIPTIONS = {
  15: 'One quick point',
  30: 'A tip or a reveal',
  60: 'A short how-to',
  90: 'A full story',
}

/** The row above the input: the template gallery, the number of cards and the video length. */
export function PromptOptions({ brandId }: { brandId: string }): ReactElement {
  const navigation = useNavigation()
  const createCard = useCreateCard()
  const { remainingCount } = useQuota()
  const cardCount = clampCardCount(useDraftField(brandId, 'cardCount'), remainingCount)
  const targetDurationSec = useDraftField(brandId, 'targetDurationSec')
  const [visibleSheet, setVisibleSheet] = useState<'cardCount' | 'duration' | null>(null)

  return (
    <>
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        style={styles.row}
        contentContainerStyle={styles.chips}
      >
        <Chip label="Templates" icon="grid" onPress={() => navigation.navigate('Templates')} />
        {remainingCount === 0 ? (
          <Chip label="Write one myself" icon="edit-3" onPress={() => createCard()} />
        ) : (
          <Chip
            label={formatCount(cardCount, 'card')}
            accessibilityHint="Changes the number of cards"
            trailingIcon="chevron-down"
            onPress={() => setVisibleSheet('cardCount')}
          />
        )}
        <Chip
          label={formatCount(targetDurationSec, 'second')}
          accessibilityHint="Changes the video length"
          trailingIcon="chevron-down"
          onPress={() => setVisibleSheet('duration')}
        />
      </ScrollView>
      {visibleSheet === 'cardCount' && (
        <OptionSheet
          title="How many cards?"
          message={`Each is a different angle on your idea. You have ${formatCount(remainingCount, 'AI card')} left this month.`}
          options={CARD_COUNT_OPTIONS.map((count) => ({
            value: count,
            label: formatCount(count, 'card'),
            description:
              count > remainingCount ? 'Not enough left' : `Leaves you ${remainingCount - count}`,
            disabled: count > remainingCount,
          }))}
          value={cardCount}
          onChange={(count) => updateDraft(brandId, { cardCount: count })}
          onClose={() => setVisibleSheet(null)}
        />
      )}
      {visibleSheet === 'duration' && (
        <OptionSheet
          title="How long is the video?"
          options={DURATION_OPTIONS_SEC.map((durationSec) => ({
            value: durationSec,
            label: formatCount(durationSec, 'second'),
            description: DURATION_DESCRIPTIONS[durationSec],
          }))}
          value={targetDurationSec}
          onChange={(durationSec) => updateDraft(brandId, { targetDurationSec: durationSec })}
          onClose={() => setVisibleSheet(null)}
        />
      )}
    </>
  )
}

const styles = StyleSheet.create({
  row: { flexGrow: 0, marginHorizontal: -spacing.gutter },
  chips: { gap: 6, paddingHorizontal: spacing.gutter },
})
