import type { ReactElement } from 'react'

import { Text, type TextProps } from '@/components/ui'
import { splitMarks } from '@/domain/script/blanks'

/** The colour token of each kind of segment from `splitMarks`. */
export const MARK_COLORS = { speech: 'text', blank: 'accent', direction: 'warning' } as const

interface ScriptTextProps extends Pick<TextProps, 'variant' | 'selectable'> {
  script: string
}

/** A read-only script with its {blanks} and [directions] highlighted. */
export function ScriptText({ script, variant, selectable }: ScriptTextProps): ReactElement {
  return (
    <Text variant={variant} selectable={selectable}>
      {splitMarks(script).map(({ text, kind }, index) => (
        <Text key={index} variant={variant} color={MARK_COLORS[kind]}>
          {text}
        </Text>
      ))}
    </Text>
  )
}
