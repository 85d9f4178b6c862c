import { useNavigation } from '@react-navigation/native'
import type { ReactElement } from 'react'
import { StyleSheet } from 'react-native'

import { Icon, Text, Touchable } from '@/components/ui'
import { useCreateCard } from '@/hooks/useCreateCard'
import { sizes, spacing } from '@/theme'

const LABEL = 'Write one myself'

/** Replaces the Paywall with a new manual card, which uses no quota. */
export function ManualCardButton(): ReactElement {
  const navigation = useNavigation()
  const createCard = useCreateCard()

  function openManualCard(): void {
    navigation.goBack()
    createCard()
  }

  return (
    <Touchable aria-label={LABEL} onPress={openManualCard} style={styles.button}>
      <Text variant="subheadStrong" color="onFill" style={styles.label}>
        {LABEL}
      </Text>
      <Icon name="arrow-right" size={16} color="onFill" />
    </Touchable>
  )
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    alignSelf: 'flex-start',
    gap: spacing.xs,
    minHeight: sizes.touchTarget,
    marginTop: -spacing.xs,
    marginBottom: -spacing.sm,
  },
  label: { flexShrink: 1, textDecorationLine: 'underline' },
})
