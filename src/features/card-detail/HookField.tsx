import type { ReactElement, Ref } from 'react'
import { Keyboard, StyleSheet, View, type TextInput } from 'react-native'

import { Badge, Icon } from '@/components/ui'
import { CARD_LIMITS } from '@/domain/cards/card'
import { countCharacters, formatNumber } from '@/domain/text'
import { setCardFields } from '@/store/state/cardStore'
import { coverColors, spacing } from '@/theme'

import { useCardField } from './CardContext'
import { CardTextInput } from './CardTextInput'

const EDIT_ICON_SIZE = 18

export function HookField({ inputRef }: { inputRef: Ref<TextInput> }): ReactElement {
  const cardId = useCardField('id')
  const hook = useCardField('hook')
  const hookLength = countCharacters(hook)
  const isLong = hookLength > CARD_LIMITS.hook

  return (
    <>
      <View style={styles.field}>
        <View style={styles.editIcon}>
          <Icon name="edit-2" size={EDIT_ICON_SIZE} color={coverColors.placeholder} />
        </View>
        <CardTextInput
          ref={inputRef}
          aria-label="Hook"
          placeholder="Your hook: the first thing you say"
          value={hook}
          enterKeyHint="done"
          variant={isLong ? 'heading' : 'title'}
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
  input: { paddingTop: 2, paddingRight: EDIT_ICON_SIZE + 2, paddingBottom: spacing.sm },
  warning: { alignSelf: 'flex-start', marginBottom: spacing.sm },
})
