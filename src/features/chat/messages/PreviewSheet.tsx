import { useNavigation } from '@react-navigation/native'
import type { ReactElement, ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'

import { CardHeader, formatCardSummary, NumberedSteps, ScriptText } from '@/components/cards'
import {
  Button,
  Icon,
  ListGroup,
  ListItem,
  SectionTitle,
  Sheet,
  Surface,
  Text,
  triggerHaptic,
} from '@/components/ui'
import { getCardTitle } from '@/domain/cards/card'
import type { CardPreview, ChatMessage } from '@/domain/chat/message'
import { useCardStore } from '@/store/state/cardStore'
import { swapPreviewHook } from '@/store/use-cases/swapPreviewHook'
import { spacing } from '@/theme'

import { saveToLibrary } from './saveToLibrary'
import { ImproveButton } from '../revision/ImproveButton'

interface PreviewSheetProps {
  reply: ChatMessage
  preview: CardPreview
  saveLabel?: string
  onClose: () => void
}

/** Every field of a generated card. Only its hook can be changed here. */
export function PreviewSheet({
  reply,
  preview,
  saveLabel = 'Save to library',
  onClose,
}: PreviewSheetProps): ReactElement {
  const navigation = useNavigation()
  const { id, hook, spareHooks = [], steps, script, caption, hashtags } = preview
  const isSaved = useCardStore((cards) => cards.has(id))

  function saveOrOpenCard(): void {
    onClose()
    if (isSaved) navigation.navigate('CardDetail', { cardId: id })
    else saveToLibrary(reply, [preview])
  }

  function selectHook(spareHook: string): void {
    triggerHaptic('selection')
    swapPreviewHook(reply, preview, spareHook)
  }

  const footer = (
    <>
      <Button
        label={isSaved ? 'Open card' : saveLabel}
        icon={isSaved ? undefined : 'plus'}
        onPress={saveOrOpenCard}
      />
      <ImproveButton brandId={reply.brandId} card={preview} variant="plain" onNavigate={onClose} />
    </>
  )

  return (
    <Sheet title={getCardTitle(preview)} footer={footer} onClose={onClose}>
      <CardHeader cardId={id} hook={hook} summary={formatCardSummary({ ...preview, title: '' })} />
      {spareHooks.length > 0 && (
        <View style={styles.section}>
          <SectionTitle title="Swap the hook for free" />
          <ListGroup>
            {spareHooks.map((spareHook) => (
              <ListItem
                key={spareHook}
                title={spareHook}
                trailing={<Icon name="refresh-cw" size={18} color="accent" />}
                onPress={() => selectHook(spareHook)}
              />
            ))}
          </ListGroup>
        </View>
      )}
      <Section title="Steps">
        <NumberedSteps steps={steps} />
      </Section>
      {script !== '' && (
        <Section title="Script">
          <ScriptText selectable script={script} />
        </Section>
      )}
      {(caption !== '' || hashtags.length > 0) && (
        <Section title="Caption">
          {caption !== '' && <Text selectable>{caption}</Text>}
          {hashtags.length > 0 && (
            <Text selectable variant="subheadStrong" color="accent">
              {hashtags.join(' ')}
            </Text>
          )}
        </Section>
      )}
    </Sheet>
  )
}

function Section({ title, children }: { title: string; children: ReactNode }): ReactElement {
  return (
    <View style={styles.section}>
      <SectionTitle title={title} />
      <Surface style={styles.sectionBody}>{children}</Surface>
    </View>
  )
}

const styles = StyleSheet.create({
  section: { marginTop: -spacing.sm },
  sectionBody: { gap: spacing.md },
})
