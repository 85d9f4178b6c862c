import { Fragment, type ReactElement } from 'react'
import { StyleSheet } from 'react-native'

import { Text } from '@/components/ui'
import { diffText, mergeNearbyEdits } from '@/domain/chat/textDiff'
import { useTheme } from '@/theme'

interface DiffTextProps {
  oldText: string
  newText: string
}

/** Strikes out the removed words and underlines the added ones. A screen reader gets `newText`. */
export function DiffText({ oldText, newText }: DiffTextProps): ReactElement {
  const { colors } = useTheme()
  if (oldText === '') return <Text style={styles.text}>{newText}</Text>

  const parts = mergeNearbyEdits(diffText(oldText, newText))
  const partStyles = {
    unchanged: null,
    removed: [styles.removed, { color: colors.textSecondary }],
    added: [styles.added, { color: colors.success, backgroundColor: colors.successBackground }],
  }

  return (
    <Text role="group" aria-label={newText || 'Removed'} style={styles.text}>
      {parts.map(({ type, text }, index) => (
        <Fragment key={index}>
          {type === 'added' && parts[index - 1]?.type === 'removed' && ' '}
          <Text style={[styles.text, partStyles[type]]}>{text}</Text>
        </Fragment>
      ))}
    </Text>
  )
}

const styles = StyleSheet.create({
  text: { lineHeight: 25 },
  removed: { textDecorationLine: 'line-through' },
  added: { textDecorationLine: 'underline' },
})
