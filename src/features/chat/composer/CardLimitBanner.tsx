import { useNavigation } from '@react-navigation/native'
import type { ReactElement } from 'react'

import { Banner } from '@/components/ui'
import { CARD_LIMITS } from '@/domain/cards/card'
import type { ExceededLimit } from '@/domain/chat/revision'
import { formatNumber } from '@/domain/text'

const LIMIT_UNITS: Record<ExceededLimit['name'], string> = {
  title: 'characters in a title',
  hook: 'characters in a hook',
  script: 'characters in a script',
  caption: 'characters in a caption',
  step: 'characters in a step',
  hashtag: 'characters in a hashtag',
  stepCount: 'steps',
  hashtagCount: 'hashtags',
}

interface CardLimitBannerProps extends ExceededLimit {
  cardId: string
}

/** Names the limit that prevents sending the attached card. */
export function CardLimitBanner({ cardId, name, count }: CardLimitBannerProps): ReactElement {
  const navigation = useNavigation()
  const limit = `${formatNumber(CARD_LIMITS[name])} ${LIMIT_UNITS[name]}`

  return (
    <Banner
      tone="warning"
      message={`AI can work with up to ${limit}. This card has ${formatNumber(count)}, so shorten it first.`}
      action={{ label: 'Edit card', onPress: () => navigation.navigate('CardDetail', { cardId }) }}
    />
  )
}
