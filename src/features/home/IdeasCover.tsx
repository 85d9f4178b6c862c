import { useNavigation } from '@react-navigation/native'
import type { ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'

import { CoverFan } from '@/components/cards'
import { Gradient, Text } from '@/components/ui'
import { coverGradients, radii, spacing } from '@/theme'

import { CoverActions } from './CoverActions'

/** Replaces the next video's cover when no card is left to shoot. */
export function IdeasCover({ title, message }: { title: string; message: string }): ReactElement {
  const navigation = useNavigation()

  return (
    <Gradient colors={coverGradients.blue} style={styles.cover}>
      <View style={styles.titleRow}>
        <Text role="heading" variant="title" color="onFill" style={styles.title}>
          {title}
        </Text>
        <View style={styles.illustration}>
          <CoverFan coverWidth={46} icons={['edit-3', 'play-filled', 'video']} />
        </View>
      </View>
      <Text variant="subhead" color="onFill">
        {message}
      </Text>
      <CoverActions
        primaryAction={{
          label: 'Write with AI',
          icon: 'zap',
          onPress: () =>
            navigation.navigate('Tabs', { screen: 'Chat', params: { shouldFocusInput: true } }),
        }}
        secondaryAction={{ label: 'Templates', onPress: () => navigation.navigate('Templates') }}
      />
    </Gradient>
  )
}

const styles = StyleSheet.create({
  cover: { gap: spacing.lg, padding: spacing.xl, borderRadius: radii.cover },
  titleRow: { flexDirection: 'row', alignItems: 'flex-end', marginBottom: -spacing.sm },
  title: { flex: 1 },
  illustration: { paddingHorizontal: spacing.xxl, paddingBottom: spacing.xs },
})
