import type { ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'

import { CoverFan } from '@/components/cards'
import { Icon } from '@/components/ui'
import { coverColors, radii, spacing } from '@/theme'

import { IllustrationText } from './IllustrationText'

/** Three covers, the middle one with a hook. */
export function IdeasIllustration(): ReactElement {
  return (
    <CoverFan coverWidth={160} icons={['activity', 'play', 'coffee']}>
      <View style={styles.cover}>
        <View style={styles.duration}>
          <Icon name="play-filled" size={14} color="onFill" />
          <IllustrationText variant="footnoteStrong" color="onFill">
            0:32
          </IllustrationText>
        </View>
        <IllustrationText variant="heading" color="onFill" style={styles.hook}>
          Your shower is stealing your colour.
        </IllustrationText>
        <View style={styles.track}>
          <View style={styles.progress} />
        </View>
      </View>
    </CoverFan>
  )
}

const styles = StyleSheet.create({
  cover: { flex: 1, alignSelf: 'stretch', justifyContent: 'space-between', padding: 14 },
  duration: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  hook: { fontSize: 21, lineHeight: 27 },
  track: { borderRadius: radii.capsule, backgroundColor: coverColors.track },
  progress: {
    width: '40%',
    height: 4,
    borderRadius: radii.capsule,
    backgroundColor: coverColors.text,
  },
})
