import type { ReactElement, Ref } from 'react'
import { Keyboard, StyleSheet, View, type TextInput } from 'react-native'

import { CoverText } from '@/components/cards'
import { Badge, Icon } from '@/components/ui'
import { CARD_LIMITS } from '@/domain/cards/card'
import { findBlank } from '@/domain/script/blanks'
import { countCharacters, formatNumber } from '@/domain/text'
import { setCardFields } from '@/store/state/cardStore'
import { coverColors, setOpacity, spacing } from '@/theme'

import { useCardField } from './CardContext'
import { CardTextInput } from './CardTextInput'

const EDIT_ICON_SIZE = 18

export function HookField({ inputRef }: { inputRef: Ref<TextInput> }): ReactElement {
  const cardId = useCardField('id')
  const hook = useCardField('hook')
  const hookLength = countCharacters(hook)
  const isLong = hookLength > CARD_LIMITS.hook
  const variant = isLong ? 'heading' : 'title'

  return (
    <>
      <View style={styles.field}>
        <View style={styles.editIcon}>
          <Icon name="edit-2" size={EDIT_ICON_SIZE} color={coverColors.placeholder} />
        </View>
        {findBlank(hook) !== null && (
          <CoverText
            aria-hidden
            variant={variant}
            textBreakStrategy="simple"
            style={[StyleSheet.absoluteFill, styles.input, styles.blankFills]}
          >
            {hook}
          </CoverText>
        )}
        <CardTextInput
          ref={inputRef}
          aria-label="Hook"
          placeholder="Your hook: the first thing you say"
          value={hook}
          enterKeyHint="done"
          variant={variant}
          color="onFill"
          placeholderTextColor={coverColors.placeholder}
          onChangeText={(text) => setCardFields(cardId, { hook: text })}
          onSubmitEditing={() => Keyboard.dismiss()}
          style={styles.input}
        />
      </View>
      {isLong && (
        <Badge
          tone="warning"
          icon="alert-triangle"
          label={`Long hook: ${formatNumber(hookLength)} / ${CARD_LIMITS.hook}`}
          style={styles.warning}
        />
      )}
    </>
  )
}

const styles = StyleSheet.create({
  field: { marginRight: -spacing.sm },
  // The icon is behind the input's padding, so a tap on it focuses the input.
  editIcon: { position: 'absolute', right: spacing.xs, bottom: spacing.lg },
  input: { paddingTop: 2, paddingRight: EDIT_ICON_SIZE + spacing.sm, paddingBottom: spacing.sm },
  // A transparent copy of the hook, which draws only the fills of its blanks behind the input.
  blankFills: { color: setOpacity(coverColors.text, 0) },
  warning: { alignSelf: 'flex-start', marginBottom: spacing.sm },
})
