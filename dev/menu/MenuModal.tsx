import type { ReactElement, ReactNode } from 'react'
import { Modal, StyleSheet } from 'react-native'
import { SafeAreaProvider, SafeAreaView } from 'react-native-safe-area-context'

import { Button } from '@/components/ui'
import { darkColors, spacing } from '@/theme'

import { setMenuOpen, useMenuStore } from './menuStore'

export function MenuModal({ children }: { children: ReactNode }): ReactElement {
  const isOpen = useMenuStore((state) => state.isOpen)

  return (
    <Modal visible={isOpen} aria-label="Developer menu" onRequestClose={() => setMenuOpen(false)}>
      <SafeAreaProvider>
        <SafeAreaView style={styles.content}>
          {children}
          <Button
            label="Back to the app"
            onPress={() => setMenuOpen(false)}
            style={styles.button}
          />
        </SafeAreaView>
      </SafeAreaProvider>
    </Modal>
  )
}

const styles = StyleSheet.create({
  content: { flex: 1, backgroundColor: darkColors.background },
  button: { margin: spacing.gutter },
})
