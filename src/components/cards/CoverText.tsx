import type { ReactElement } from 'react'
import { Text as NativeText, StyleSheet } from 'react-native'

import { Text, type TextProps } from '@/components/ui'
import { splitMarks } from '@/domain/script/blanks'
import { coverColors } from '@/theme'

/** Text on a cover. Its {blanks} have a fill, because no colour contrasts with every gradient. */
export function CoverText({ children, ...props }: TextProps & { children: string }): ReactElement {
  return (
    <Text color="onFill" {...props}>
      {splitMarks(children).map(({ text, kind }, index) =>
        kind === 'blank' ? (
          <NativeText key={index} style={styles.blank}>
            {text}
          </NativeText>
        ) : (
          text
        ),
      )}
    </Text>
  )
}

const styles = StyleSheet.create({
  blank: { backgroundColor: coverColors.control },
})
