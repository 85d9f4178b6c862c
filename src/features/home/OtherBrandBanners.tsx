import type { ReactElement } from 'react'

import { Banner } from '@/components/ui'
import type { BrandProfile } from '@/domain/brands/brand'
import type { VideoCard } from '@/domain/cards/card'
import { getDuePosts, getOverdueShoots } from '@/domain/planning/homeAgenda'
import { formatCount } from '@/domain/text'
import { useBrands } from '@/hooks/useBrands'
import { updatePreferences } from '@/store/state/preferencesStore'

interface OtherBrandBannersProps {
  activeBrandId: string | undefined
  /** The cards of every brand. */
  cards: readonly VideoCard[]
  now: Date
}

/** Names each other brand that has an overdue shoot or a due post, since Home shows only one. */
export function OtherBrandBanners({
  activeBrandId,
  cards,
  now,
}: OtherBrandBannersProps): ReactElement {
  const brands = useBrands()

  function renderBanner({ id, name }: BrandProfile): ReactElement | null {
    const brandCards = cards.filter((card) => card.brandId === id)
    const shootCount = getOverdueShoots(brandCards, now).length
    const postCount = getDuePosts(brandCards, now).length
    const parts = [
      shootCount > 0 && formatCount(shootCount, 'overdue shoot'),
      postCount > 0 && `${formatCount(postCount, 'video')} to post`,
    ].filter(Boolean)

    if (parts.length === 0) return null
    return (
      <Banner
        key={id}
        icon="clock"
        message={`${name} has ${parts.join(' and ')}`}
        action={{ label: 'Show', onPress: () => updatePreferences({ activeBrandId: id }) }}
      />
    )
  }

  return <>{brands.filter(({ id }) => id !== activeBrandId).map(renderBanner)}</>
}
