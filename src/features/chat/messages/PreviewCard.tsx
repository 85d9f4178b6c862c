import { useNavigation } from '@react-navigation/native'
import { useState, type ReactElement } from 'react'
import { AccessibilityInfo, StyleSheet, View } from 'react-native'

import { CardHeader, formatCardSummary } from '@/components/cards'
import { Button, Icon, Surface, Text, triggerHaptic, type ButtonAction } from '@/components/ui'
import { getCardTitle } from '@/domain/cards/card'
import type { CardPreview } from '@/domain/chat/message'
import { removeDirections } from '@/domain/script/directions'
import { useCardStore } from '@/store/state/cardStore'
import { savePreview } from '@/store/state/messageStore'
import { spacing, useIsNarrowWindow } from '@/theme'

import { PreviewSheet } from './PreviewSheet'

interface PreviewCardProps {
  messageId: string
  preview: CardPreview
  width?: number
}

export function PreviewCard({ messageId, preview, width }: PreviewCardProps): ReactElement {
  const navigation = useNavigation()
  const isSaved = useCardStore((cards) => cards.has(preview.id))
  // In a narrow window "Save to library" does not fit beside "Read all".
  const isNarrow = useIsNarrowWindow()
  const [isSheetVisible, setIsSheetVisible] = useState(false)

  function saveCard(): void {
    savePreview(messageId, preview)
    setIsSheetVisible(false)
    triggerHaptic('success')
    AccessibilityInfo.announceForAccessibility('Saved to library')
  }

  function openCard(): void {
    setIsSheetVisible(false)
    navigation.navigate('CardDetail', { cardId: preview.id })
  }

  const saveAction: ButtonAction = { label: 'Save to library', icon: 'plus', onPress: saveCard }
  const openAction: ButtonAction = { label: 'Open card', onPress: openCard }
  const readAction: ButtonAction = { label: 'Read all', onPress: () => setIsSheetVisible(true) }

  return (
    <Surface padding={0} style={{ width }}>
      <CardHeader
        cardId={preview.id}
        size="compact"
        title={formatCardSummary(preview)}
        hook={preview.hook}
        pressLabel={`${getCardTitle(preview)}: ${preview.hook}`}
        onPress={readAction.onPress}
        style={styles.header}
      />
      <View style={styles.body}>
        {preview.script !== '' && (
          <Text variant="subhead" color="textSecondary" numberOfLines={2}>
            {removeDirections(preview.script).replace(/\s+/g, ' ').trim()}
          </Text>
        )}
        {preview.hashtags.length > 0 && (
          <Text variant="footnoteStrong" color="accent" numberOfLines={1}>
            {preview.hashtags.join(' ')}
          </Text>
        )}
        <View style={styles.actions}>
          {isSaved ? (
            <View style={[styles.mainAction, styles.savedLabel]}>
              <Icon name="check-circle" size={18} color="success" />
              <Text variant="subheadStrong" color="success">
                Saved
              </Text>
            </View>
          ) : (
            <Button
              {...saveAction}
              label={isNarrow ? 'Save' : saveAction.label}
              aria-label={saveAction.label}
              size="small"
              style={styles.mainAction}
            />
          )}
          <Button {...(isSaved ? openAction : readAction)} variant="secondary" size="small" />
        </View>
      </View>
      {isSheetVisible && (
        <PreviewSheet
          preview={preview}
          footer={<Button {...(isSaved ? openAction : saveAction)} />}
          onClose={() => setIsSheetVisible(false)}
        />
      )}
    </Surface>
  )
}

const styles = StyleSheet.create({
  header: { flexGrow: 1 },
  body: { gap: 10, padding: spacing.lg, paddingTop: 14 },
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  mainAction: { flexGrow: 1 },
  savedLabel: { flexDirection: 'row', alignItems: 'center', gap: 6 },
})
