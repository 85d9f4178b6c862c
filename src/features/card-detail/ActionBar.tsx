import { useNavigation } from '@react-navigation/native'
import type { ReactElement } from 'react'
import { StyleSheet, useWindowDimensions } from 'react-native'

import { FloatingBar } from '@/components/layout'
import { Button, IconButton } from '@/components/ui'
import { isPartlyFilmed } from '@/domain/clips/filmingProgress'
import { CopyCaptionButton } from '@/features/export'
import { useCameraAccess } from '@/features/shoot'
import { useClipCounts } from '@/hooks/useClipCounts'
import { sizes, useTheme } from '@/theme'

import { useCardField, useCardSelector } from './CardContext'

/** The window width at which both labels fit, at the default text size. */
const MIN_WIDTHS = { large: 360, small: 320 } as const

/** The main button is Teleprompter before the shoot and Copy caption after it. */
export function ActionBar(): ReactElement {
  const navigation = useNavigation()
  const { colors } = useTheme()
  const cardId = useCardField('id')
  const clipCounts = useClipCounts()
  const isShot = useCardSelector(
    (card) =>
      (card.status === 'shot' && !isPartlyFilmed(card, clipCounts)) || card.status === 'published',
  )
  const { isCameraLocked, openCamera } = useCameraAccess()
  const { width, fontScale } = useWindowDimensions()
  const scaledWidth = width / fontScale
  const size = scaledWidth >= MIN_WIDTHS.large ? 'large' : 'small'

  const teleprompterProps = {
    label: 'Teleprompter',
    onPress: () => navigation.navigate('Teleprompter', { cardId }),
  }
  const recordProps = {
    label: 'Record',
    accessibilityHint: isCameraLocked ? 'Needs Hookline Pro' : undefined,
    onPress: () => openCamera({ cardId }),
  }
  const iconButtonProps = {
    variant: 'plain',
    color: 'accent',
    size: size === 'large' ? sizes.button : sizes.iconButton,
    style: { backgroundColor: colors.accentBackground },
  } as const

  return (
    <FloatingBar>
      {isShot ? (
        <>
          <CaptionButton size={size} />
          <IconButton icon="play" {...iconButtonProps} {...teleprompterProps} />
        </>
      ) : (
        <Button icon="play-filled" size={size} style={styles.mainButton} {...teleprompterProps} />
      )}
      {isShot || scaledWidth < MIN_WIDTHS.small ? (
        <IconButton icon="video" {...iconButtonProps} {...recordProps} />
      ) : (
        <Button
          icon={isCameraLocked ? 'lock' : 'video'}
          variant="secondary"
          size={size}
          {...recordProps}
        />
      )}
    </FloatingBar>
  )
}

function CaptionButton({ size }: { size: 'large' | 'small' }): ReactElement {
  const card = useCardSelector((openCard) => openCard)

  return <CopyCaptionButton card={card} size={size} style={styles.mainButton} />
}

const styles = StyleSheet.create({
  mainButton: { flex: 1 },
})
