import { useNavigation } from '@react-navigation/native'
import type { ReactElement } from 'react'

import { CoverFan } from '@/components/cards'
import { ScreenScrollView } from '@/components/layout'
import { EmptyState } from '@/components/ui'
import { useIsNarrowWindow } from '@/theme'

interface EmptyLibraryProps {
  onCreateCard: () => void
  onPasteScript: () => void
}

export function EmptyLibrary({ onCreateCard, onPasteScript }: EmptyLibraryProps): ReactElement {
  const navigation = useNavigation()
  // On a small phone, the illustration would push the last action behind the tab bar.
  const isNarrowWindow = useIsNarrowWindow()

  function openChat(): void {
    navigation.navigate('Tabs', { screen: 'Chat', params: { shouldFocusInput: true } })
  }

  return (
    <ScreenScrollView bottomInset="floatingBar">
      <EmptyState
        illustration={!isNarrowWindow && <CoverFan />}
        icon={isNarrowWindow ? 'layers' : undefined}
        title="No cards yet — ask the chat for ideas"
        primaryAction={{ label: 'Write with AI', icon: 'zap', onPress: openChat }}
        secondaryAction={{ label: 'Write one myself', onPress: onCreateCard }}
        tertiaryAction={{ label: 'Paste a script', onPress: onPasteScript }}
      />
    </ScreenScrollView>
  )
}
