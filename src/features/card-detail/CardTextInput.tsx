import type { ReactElement } from 'react'

import { GrowingTextInput, showToast, type GrowingTextInputProps } from '@/components/ui'
import { EDITOR_LIMITS, isEditAccepted } from '@/domain/cards/editing'
import { cleanPastedText } from '@/domain/pastedText'
import { formatNumber } from '@/domain/text'

interface CardTextInputProps extends GrowingTextInputProps {
  /** Applies `maxLength` to each line, for an input whose lines become separate values. */
  isLimitPerLine?: boolean
  onChangeText: (text: string) => void
}

/**
 * Rejects an edit past `maxLength` with a message, where the native prop would cut a paste
 * silently. With `onSubmitEditing`, the return key submits instead of adding a line.
 */
export function CardTextInput({
  maxLength = EDITOR_LIMITS.fieldLength,
  isLimitPerLine = false,
  onChangeText,
  ...props
}: CardTextInputProps): ReactElement {
  const isSubmittable = props.onSubmitEditing !== undefined

  function changeText(inputText: string): void {
    const text = cleanPastedText(inputText)
    const values = isLimitPerLine ? text.split('\n') : [text]
    if (values.every((value) => isEditAccepted(props.value, value, maxLength))) {
      onChangeText(text)
      return
    }
    // The end of a field this long is usually off screen, so the message is a toast.
    showToast({
      tone: 'danger',
      message: `Nothing was added. This field holds up to ${formatNumber(maxLength)} characters.`,
    })
  }

  return (
    <GrowingTextInput
      submitBehavior={isSubmittable ? 'submit' : 'newline'}
      blurOnSubmit={isSubmittable}
      onChangeText={changeText}
      {...props}
    />
  )
}
