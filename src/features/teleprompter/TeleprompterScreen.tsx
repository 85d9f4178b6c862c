import type { ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'

import { countSpokenWords } from '@/domain/script/speechDuration'
import { ShootingScreen, useShootBatch } from '@/features/shoot'
import type { RootScreenProps } from '@/navigation/routes'
import { contentColumn } from '@/theme'

import { NoScriptView } from './NoScriptView'
import { ScriptPlayer } from './ScriptPlayer'
import { useRotation } from './useRotation'

export function TeleprompterScreen({ route }: RootScreenProps<'Teleprompter'>): ReactElement {
  const batch = useShootBatch(route)
  const rotation = useRotation()

  return (
    <ShootingScreen cardId={route.params.cardId} batch={batch}>
      {(card) => (
        <View style={styles.column}>
          {countSpokenWords(card.script) === 0 ? (
            <NoScriptView key={card.id} card={card} batch={batch} />
          ) : (
            <ScriptPlayer key={card.id} card={card} batch={batch} rotation={rotation} />
          )}
        </View>
      )}
    </ShootingScreen>
  )
}

const styles = StyleSheet.create({
  // The width of a phone in landscape, where the controls are in one row.
  column: { ...contentColumn, flex: 1, maxWidth: 844 },
})
