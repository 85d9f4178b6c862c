import { useNavigation } from '@react-navigation/native'
import type { ReactElement } from 'react'

import { ListGroup, ListItem } from '@/components/ui'

export function PasteScriptItem(): ReactElement {
  const navigation = useNavigation()

  return (
    <ListGroup>
      <ListItem
        chevron
        title="Paste a script"
        subtitle="Turn text from anywhere into cards"
        icon="clipboard"
        iconColor="orange"
        onPress={() => navigation.navigate('Paste')}
      />
    </ListGroup>
  )
}
