import { useNavigation } from '@react-navigation/native'
import type { ReactElement } from 'react'
import { StyleSheet } from 'react-native'

import { FloatingBar } from '@/components/layout'
import { Button } from '@/components/ui'
import { useAccess } from '@/hooks/useAccess'

export function ShootBar({ cardId }: { cardId: string }): ReactElement {
  const navigation = useNavigation()
  const { isAllowed, runWithAccess } = useAccess()
  const canRecord = isAllowed({ feature: 'camera' })

  function openCamera(): void {
    runWithAccess({ feature: 'camera' }, () => navigation.navigate('Camera', { cardId }))
  }

  return (
    <FloatingBar>
      <Button
        label="Teleprompter"
        icon="play-filled"
        onPress={() => navigation.navigate('Teleprompter', { cardId })}
        style={styles.teleprompterButton}
      />
      <Button
        label="Record"
        icon={canRecord ? 'video' : 'lock'}
        variant="secondary"
        accessibilityHint={canRecord ? undefined : 'Needs Hookline Pro'}
        onPress={openCamera}
      />
    </FloatingBar>
  )
}

const styles = StyleSheet.create({
  teleprompterButton: { flex: 1 },
})
