import { useNavigation } from '@react-navigation/native'
import type { ReactElement } from 'react'

import { Banner, Button, Sheet } from '@/components/ui'
import type { Template } from '@/domain/templates'
import { useCreateCard } from '@/hooks/useCreateCard'
import { useIsOnline } from '@/hooks/useIsOnline'
import { useOncePerFocus } from '@/hooks/useOncePerFocus'

import { TemplateOutline } from './TemplateOutline'

interface TemplateSheetProps {
  template: Template
  onClose: () => void
}

export function TemplateSheet({ template, onClose }: TemplateSheetProps): ReactElement {
  const navigation = useNavigation()
  const createCard = useCreateCard()
  const isOnline = useIsOnline()
  const runOnce = useOncePerFocus()

  function openChat(): void {
    const params = { templateId: template.id }
    navigation.navigate('Tabs', { screen: 'Chat', params }, { pop: true })
  }

  function createOutlineCard(): void {
    // Closes the gallery first, so that Back from the card returns to where the user started.
    navigation.goBack()
    createCard({ content: { title: template.name, ...template.outline }, templateId: template.id })
  }

  const footer = (
    <>
      {isOnline ? (
        <Button label="Write with AI" icon="zap" onPress={openChat} />
      ) : (
        <Banner tone="warning" icon="wifi-off" message="No connection, AI unavailable" />
      )}
      <Button
        label="Start without AI"
        icon="edit-3"
        variant={isOnline ? 'secondary' : 'primary'}
        onPress={() => runOnce(createOutlineCard)}
      />
    </>
  )

  return (
    <Sheet title={template.name} onClose={onClose} footer={footer}>
      <TemplateOutline template={template} />
    </Sheet>
  )
}
