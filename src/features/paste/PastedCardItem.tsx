import type { ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'

import { CardHeader, formatCardSummary } from '@/components/cards'
import { Icon, Surface, Touchable } from '@/components/ui'
import { getCardTitle } from '@/domain/cards/card'
import { coverColors, radii, sizes, spacing } from '@/theme'

import { PastedCardFields } from './PastedCardFields'
import type { PastedCardPreview } from './usePastedText'

const CHECKBOX_WIDTH = sizes.touchTarget + spacing.md

interface PastedCardItemProps {
  card: PastedCardPreview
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
            <View style={[styles.ring, isIncluded && styles.filledRing]}>
              {isIncluded && <Icon name="check" size={17} color={coverColors.onWhite} />}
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
  // `CheckMark` has the accent fill, which is not visible on a blue cover.
  ring: {
    alignItems: 'center',
    justifyContent: 'center',
    width: 26,
    height: 26,
    borderWidth: 2,
    borderRadius: radii.capsule,
    borderColor: coverColors.text,
  },
  filledRing: { backgroundColor: coverColors.text },
})
