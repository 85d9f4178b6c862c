import { useNavigation } from '@react-navigation/native'
import type { ReactElement } from 'react'

import { ScreenScrollView, StackHeader, StickyFooter } from '@/components/layout'
import { EmptyState, SectionTitle, Surface, Text } from '@/components/ui'
import { getCardTitle, isUnshot, type VideoCard } from '@/domain/cards/card'
import { getSpokenText } from '@/domain/script/spokenText'
import { getChecklist } from '@/domain/teleprompter/checklist'
import { MarkShotButton, StepChecklist, type ShootBatch } from '@/features/shoot'

import { BatchBar } from './BatchBar'

interface NoScriptViewProps {
  card: VideoCard
  batch: ShootBatch | null
}

/** The Teleprompter for a card with nothing to scroll: its hook, its steps and a way to write. */
export function NoScriptView({ card, batch }: NoScriptViewProps): ReactElement {
  const navigation = useNavigation()
  const { steps, doneCount } = getChecklist(card)
  const openingText = getSpokenText(card)
  const hasSteps = steps.length > 0

  return (
    <>
      <StackHeader leading="close" title={batch ? undefined : getCardTitle(card)} />
      {batch && <BatchBar batch={batch} card={card} />}
      <ScreenScrollView bottomInset="none">
        <EmptyState
          icon="file-text"
          iconColor="violet"
          title="No script yet"
          message="Write what you want to say and it will scroll here at your pace."
          primaryAction={{
            label: 'Write script',
            icon: 'edit-3',
            onPress: () => navigation.navigate('CardDetail', { cardId: card.id }, { pop: true }),
          }}
        />
        {openingText !== '' && (
          <>
            <SectionTitle title="Open with" />
            <Surface>
              <Text variant="heading">{openingText}</Text>
            </Surface>
          </>
        )}
        {hasSteps && (
          <>
            <SectionTitle title={`Steps · ${doneCount} of ${steps.length}`} />
            <StepChecklist card={card} />
          </>
        )}
      </ScreenScrollView>
      <StickyFooter>{isUnshot(card) && <MarkShotButton cardId={card.id} />}</StickyFooter>
    </>
  )
}
