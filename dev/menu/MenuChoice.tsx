import type { ComponentProps, ReactElement } from 'react'

import { ChipGroup, SectionTitle } from '@/components/ui'

/** A titled row of chips. */
export function MenuChoice<Value>(props: ComponentProps<typeof ChipGroup<Value>>): ReactElement {
  return (
    <>
      <SectionTitle title={props.label} />
      <ChipGroup {...props} />
    </>
  )
}
