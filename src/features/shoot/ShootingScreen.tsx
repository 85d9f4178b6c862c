import { useIsFocused, useNavigation } from '@react-navigation/native'
import { useKeepAwake } from 'expo-keep-awake'
import { useEffect, type ReactElement, type ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'

import { SystemBars } from '@/components/layout'
import { EmptyState } from '@/components/ui'
import type { VideoCard } from '@/domain/cards/card'
import { useCard } from '@/hooks/useCards'
import { useServices } from '@/services/ServicesContext'
import { shootingColors, ThemeProvider } from '@/theme'

import type { ShootBatch } from './useShootBatch'

interface ShootingScreenProps {
  cardId: string
  batch: ShootBatch | null
  children: (card: VideoCard) => ReactNode
}

/** The black root of the Teleprompter and the Camera. The display stays on while it is focused. */
export function ShootingScreen({ cardId, batch, children }: ShootingScreenProps): ReactElement {
  const navigation = useNavigation()
  const isFocused = useIsFocused()
  const insets = useSafeAreaInsets()
  const insetStyle = {
    paddingTop: insets.top,
    paddingLeft: insets.left,
    paddingRight: insets.right,
  }
  const card = useCard(cardId)
  const { notifications } = useServices()

  // A reminder's banner would cover the script, and the microphone would record its sound.
  useEffect(() => {
    if (!isFocused) return undefined
    notifications.setForegroundAlertsEnabled(false)
    return () => notifications.setForegroundAlertsEnabled(true)
  }, [isFocused, notifications])

  return (
    <ThemeProvider colorScheme="dark">
      <View style={[styles.screen, insetStyle]}>
        {isFocused && <SystemBars />}
        {isFocused && <KeepAwake />}
        {card ? (
          children(card)
        ) : (
          <EmptyState
            icon="trash-2"
            title="This card was deleted"
            primaryAction={
              batch
                ? { label: batch.nextLabel, onPress: batch.openNext }
                : { label: 'Close', onPress: () => navigation.goBack() }
            }
          />
        )}
      </View>
    </ThemeProvider>
  )
}

/** A component, because `useKeepAwake` holds until unmount and a covered screen stays mounted. */
function KeepAwake(): null {
  // Deactivation rejects on Android when the activity has already been destroyed.
  useKeepAwake(undefined, { suppressDeactivateWarnings: true })
  return null
}

const styles = StyleSheet.create({
  screen: { flex: 1, overflow: 'hidden', backgroundColor: shootingColors.background },
})
