import { useNavigation } from '@react-navigation/native'
import type { ReactElement } from 'react'
import { StyleSheet, useWindowDimensions } from 'react-native'

import { FloatingBar } from '@/components/layout'
import { Button, IconButton } from '@/components/ui'
import { useCameraAccess } from '@/features/shoot'

/** The window width at which both labels fit, at the default text size. */
const MIN_WIDTHS = { large: 360, small: 320 } as const

export function ShootBar({ cardId }: { cardId: string }): ReactElement {
  const navigation = useNavigation()
  const { isCameraLocked, openCamera } = useCameraAccess()
  const { width, fontScale } = useWindowDimensions()
  const scaledWidth = width / fontScale
  const size = scaledWidth >= MIN_WIDTHS.large ? 'large' : 'small'

  const recordProps = {
    label: 'Record',
    accessibilityHint: isCameraLocked ? 'Needs Hookline Pro' : undefined,
    onPress: () => openCamera({ cardId }),
  }

  return (
    <FloatingBar>
      <Button
        label="Teleprompter"
        icon="play-filled"
        size={size}
        onPress={() => navigation.navigate('Teleprompter', { cardId })}
        style={styles.teleprompterButton}
      />
      {scaledWidth >= MIN_WIDTHS.small ? (
        <Button
          icon={isCameraLocked ? 'lock' : 'video'}
          variant="secondary"
          size={size}
          {...recordProps}
        />
      ) : (
        <IconButton icon="video" color="accent" {...recordProps} />
      )}
    </FloatingBar>
  )
}

const styles = StyleSheet.create({
  teleprompterButton: { flex: 1 },
})
