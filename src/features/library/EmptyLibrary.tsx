import { useNavigation } from '@react-navigation/native'
import type { ReactElement } from 'react'

import { CoverFan } from '@/components/cards'
import { ScreenScrollView } from '@/components/layout'
import { EmptyState } from '@/components/ui'

interface EmptyLibraryProps {
  onCreateCard: () => void
  onPasteScript: () => void
}

export function EmptyLibrary({ onCreateCard, onPasteScript }: EmptyLibraryProps): ReactElement {
  const navigation = useNavigation()

  function openChat(): void {
    navigation.navigate('Tabs', { screen: 'Chat', params: { shouldFocusInput: true } })
  }

  return (
    <ScreenScrollView bottomInset="floatingBar">
      <EmptyState
        illustration={<CoverFan />}
        title="No cards yet — ask the chat for ideas"
        primaryAction={{ label: 'Write with AI', icon: 'zap', onPress: openChat }}
        secondaryAction={{ label: 'Write one myself', onPress: onCreateCard }}
        tertiaryAction={{ label: 'Paste a script', onPress: onPasteScript }}
      />
    </ScreenScrollView>
  )
}
