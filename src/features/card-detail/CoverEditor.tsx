import { useRef, type ReactElement } from 'react'
import { StyleSheet, View, type TextInput } from 'react-native'

import { Gradient } from '@/components/ui'
import { setCardFields } from '@/store/state/cardStore'
import { coverColors, getCoverGradient, radii, spacing } from '@/theme'

import { useCardField } from './CardContext'
import { CardTextInput } from './CardTextInput'
import { HookField } from './HookField'
import { SpareHookPicker } from './SpareHookPicker'
import { StatusPicker } from './StatusPicker'

/** The cover, with the title and the hook as inputs and the status below them. */
export function CoverEditor({ isNew }: { isNew: boolean }): ReactElement {
  const cardId = useCardField('id')
  const hookInputRef = useRef<TextInput>(null)

  return (
    <Gradient colors={getCoverGradient(cardId)} style={styles.cover}>
      <TitleField isNew={isNew} onSubmit={() => hookInputRef.current?.focus()} />
      <HookField inputRef={hookInputRef} />
      <View style={styles.chips}>
        <StatusPicker />
        <SpareHookPicker />
      </View>
    </Gradient>
  )
}

function TitleField({ isNew, onSubmit }: { isNew: boolean; onSubmit: () => void }): ReactElement {
  const cardId = useCardField('id')
  const title = useCardField('title')

  return (
    <CardTextInput
      aria-label="Title"
      placeholder="Add a title"
      value={title}
      autoFocus={isNew && title === ''}
      enterKeyHint="next"
      variant="subheadStrong"
      color="onFill"
      placeholderTextColor={coverColors.placeholder}
      onChangeText={(text) => setCardFields(cardId, { title: text })}
      onSubmitEditing={onSubmit}
      style={styles.titleInput}
    />
  )
}

const styles = StyleSheet.create({
  cover: { paddingHorizontal: spacing.xl, paddingBottom: spacing.md, borderRadius: radii.cover },
  // The cover's top padding belongs to the input, which makes it 44 pt high.
  titleInput: { paddingTop: spacing.xl, paddingBottom: spacing.xs },
  chips: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm },
})
