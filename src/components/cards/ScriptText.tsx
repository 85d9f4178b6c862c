import type { ReactElement } from 'react'

import { Text, type TextProps } from '@/components/ui'
import { splitDirections } from '@/domain/script/directions'

interface ScriptTextProps extends Pick<TextProps, 'variant' | 'selectable'> {
  script: string
}

/** A read-only script with its [directions] highlighted. */
export function ScriptText({ script, variant, selectable }: ScriptTextProps): ReactElement {
  return (
    <Text variant={variant} selectable={selectable}>
      {splitDirections(script).map(({ text, isDirection }, index) => (
        <Text key={index} variant={variant} color={isDirection ? 'warning' : 'text'}>
          {text}
        </Text>
      ))}
    </Text>
  )
}
