import type { ReactElement } from 'react'

import { Icon, ListGroup, ListItem } from '@/components/ui'
import type { Sector } from '@/domain/brands/brand'
import { STARTER_PROMPTS } from '@/domain/chat/starterPrompts'

interface StarterPromptsProps {
  sector: Sector
  onSelect: (text: string) => void
}

export function StarterPrompts({ sector, onSelect }: StarterPromptsProps): ReactElement {
  return (
    <ListGroup>
      {STARTER_PROMPTS[sector].map((text) => (
        <ListItem
          key={text}
          title={text}
          trailing={<Icon name="arrow-down-left" size={18} color="accent" />}
          onPress={() => onSelect(text)}
        />
      ))}
    </ListGroup>
  )
}
