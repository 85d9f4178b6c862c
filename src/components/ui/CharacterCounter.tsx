import type { ReactElement } from 'react'

import { Text } from './Text'

const numberFormat = new Intl.NumberFormat('en-GB')

interface CharacterCounterProps {
  count: number
  limit: number
}

/** Shows "71 / 500", and past the limit also the excess, in the warning colour. */
export function CharacterCounter({ count, limit }: CharacterCounterProps): ReactElement {
  const ratio = `${numberFormat.format(count)} / ${numberFormat.format(limit)}`

  if (count > limit) {
    return (
      <Text variant="footnoteStrong" color="warning">
        {`${ratio} · ${numberFormat.format(count - limit)} over`}
      </Text>
    )
  }
  return (
    <Text variant="footnote" color="textSecondary">
      {ratio}
    </Text>
  )
}
