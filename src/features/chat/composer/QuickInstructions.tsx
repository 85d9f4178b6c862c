import type { ReactElement } from 'react'

import { Chip } from '@/components/ui'
import { prefillDraft, useDraftField } from '@/store/state/draftStore'

import { ChipRow } from './ChipRow'

const INSTRUCTIONS = [
  { label: 'Shorter', text: 'Make it shorter' },
  { label: 'Simpler words', text: 'Use simpler words' },
  { label: 'Stronger hook', text: 'Give it a stronger hook' },
  { label: 'Clearer ending', text: 'End with one clear thing to do' },
]

/** Common changes to an attached card. They fill the input, so that a stray tap costs nothing. */
export function QuickInstructions({ brandId }: { brandId: string }): ReactElement {
  const task = useDraftField(brandId, 'task')

  return (
    <ChipRow>
      {INSTRUCTIONS.map(({ label, text }) => (
        <Chip key={label} label={label} onPress={() => prefillDraft(brandId, { text, task })} />
      ))}
    </ChipRow>
  )
}
