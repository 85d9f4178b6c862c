import { useNavigation } from '@react-navigation/native'
import type { ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'

import { Button, Icon, Text } from '@/components/ui'

interface SavedRowProps {
  label: string
  cardId: string
}

/** Replaces the buttons of a reply once its card is in the library. */
export function SavedRow({ label, cardId }: SavedRowProps): ReactElement {
  const navigation = useNavigation()

  return (
    <View style={styles.row}>
      <Icon name="check-circle" size={18} color="success" />
      <Text variant="subheadStrong" color="success" style={styles.label}>
        {label}
      </Text>
      <Button
        label="Open card"
        variant="secondary"
        size="small"
        onPress={() => navigation.navigate('CardDetail', { cardId })}
      />
    </View>
  )
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: 6 },
  label: { flexGrow: 1 },
})
