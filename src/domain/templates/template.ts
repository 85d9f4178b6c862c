import type Feather from '@expo/vector-icons/Feather'

import type { Sector } from '@/domain/brands/brand'
import type { CardContent } from '@/domain/cards/card'

export interface Template {
  /** Cards and messages store it, so it must never change. */
  id: string
  sector: Sector
  name: string
  description: string
  /** A hook without blanks, short enough for a tile. */
  exampleHook: string
  icon: keyof typeof Feather.glyphMap
  proOnly: boolean
  /** Pre-fills the chat. It is complete, so the user can send it unchanged. */
  promptSeed: string
  /** The content of a card that starts without AI, with {blanks} for the user to fill in. */
  outline: Omit<CardContent, 'title'>
}
