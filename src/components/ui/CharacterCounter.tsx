import type { ReactElement } from 'react'

import { formatNumber } from '@/domain/text'

import { Text } from './Text'

interface CharacterCounterProps {
  count: number
  limit: number
}

/** Shows "71 / 500", and past the limit also the excess, in the warning colour. */
export function CharacterCounter({ count, limit }: CharacterCounterProps): ReactElement {
  const ratio = `${formatNumber(count)} / ${formatNumber(limit)}`

  if (count > limit) {
    return (
      <Text variant="footnoteStrong" color="warning">
        {`${ratio} · ${formatNumber(count - limit)} over`}
      </Text>
    )
  }
  return (
    <Text variant="footnote" color="textSecondary">
      {ratio}
    </Text>
  )
}
