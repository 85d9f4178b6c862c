import { useNavigation } from '@react-navigation/native'
import type { ReactElement } from 'react'
import { StyleSheet } from 'react-native'

import { Banner } from '@/components/ui'
import { spacing } from '@/theme'

import { useCardField } from './CardContext'

interface PasteOfferProps {
  /** The part of the script that was pasted. */
  pastedText: string
  onDismiss: () => void
}

export function PasteOffer({ pastedText, onDismiss }: PasteOfferProps): ReactElement {
  const navigation = useNavigation()
  const cardId = useCardField('id')
  const brandId = useCardField('brandId')

  return (
    <Banner
      icon="clipboard"
      message="Sort this into hook, steps and caption?"
      action={{
        label: 'Sort it',
        onPress: () => navigation.navigate('Paste', { brandId, target: { cardId, pastedText } }),
      }}
      onDismiss={onDismiss}
      style={styles.banner}
    />
  )
}

const styles = StyleSheet.create({
  banner: { marginHorizontal: spacing.sm, marginBottom: spacing.sm },
})
