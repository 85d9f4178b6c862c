import type { ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'

import { CardHeader, formatCardSummary } from '@/components/cards'
import { CheckMark, Surface, Touchable } from '@/components/ui'
import { getCardTitle } from '@/domain/cards/card'
import { coverColors, radii, sizes, spacing } from '@/theme'

import { PastedCardFields } from './PastedCardFields'
import type { PreviewCard } from './usePastedText'

const CHECKBOX_WIDTH = sizes.touchTarget + spacing.md

interface PastedCardItemProps {
  card: PreviewCard
  isExpanded: boolean
  /** `undefined` hides the checkbox. */
  isIncluded: boolean | undefined
  onToggleExpansion: () => void
  onToggleInclusion: () => void
}

export function PastedCardItem({
  card: { id, content },
  isExpanded,
  isIncluded,
  onToggleExpansion,
  onToggleInclusion,
}: PastedCardItemProps): ReactElement {
  const name = getCardTitle(content)
  const hasHook = content.hook !== ''
  const hasCheckbox = isIncluded !== undefined

  return (
    <Surface padding={0}>
      <View>
        <CardHeader
          cardId={id}
          size="compact"
          title={formatCardSummary({ ...content, title: hasHook ? content.title : '', steps: [] })}
          hook={hasHook ? content.hook : name}
          hookLineCount={isExpanded ? undefined : 2}
          pressLabel={`${isExpanded ? 'Hide' : 'Show'} ${name}`}
          onPress={onToggleExpansion}
          style={[hasCheckbox && styles.coverWithCheckbox, !isExpanded && styles.collapsedCover]}
        />
        {hasCheckbox && (
          <Touchable
            role="checkbox"
            aria-label={`Include ${name}`}
            aria-checked={isIncluded}
            onPress={onToggleInclusion}
            style={styles.checkbox}
          >
            <View style={styles.checkMark}>
              <CheckMark checked={isIncluded} />
            </View>
          </Touchable>
        )}
      </View>
      {isExpanded && <PastedCardFields content={content} />}
    </Surface>
  )
}

const styles = StyleSheet.create({
  coverWithCheckbox: { paddingRight: CHECKBOX_WIDTH },
  collapsedCover: { borderRadius: radii.card - 1 },
  checkbox: {
    position: 'absolute',
    top: 0,
    right: 0,
    bottom: 0,
    alignItems: 'center',
    justifyContent: 'center',
    width: CHECKBOX_WIDTH,
  },
  // The white ring keeps the mark visible on a blue cover.
  checkMark: { padding: 2, borderRadius: radii.capsule, backgroundColor: coverColors.text },
})
