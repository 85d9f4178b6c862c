import type { ComponentProps, ReactElement } from 'react'

import { Banner } from '@/components/ui'
import type { Clip } from '@/domain/clips/clip'
import { formatCount } from '@/domain/text'

import { useRetrySave } from './useRetrySave'

interface SaveRetryBannerProps extends Pick<ComponentProps<typeof Banner>, 'onDismiss' | 'style'> {
  clips: readonly Clip[]
}

/** Offers Retry for those of `clips` that wait for the photo library, or renders nothing. */
export function SaveRetryBanner({ clips, ...props }: SaveRetryBannerProps): ReactElement | null {
  const keptClips = clips.filter((clip) => clip.state === 'kept')
  const { isSaving, retrySave } = useRetrySave(keptClips)
  const countLabel = formatCount(keptClips.length, 'take')

  if (keptClips.length === 0) return null
  if (isSaving)
    return <Banner icon="download" message={`Saving ${countLabel} to Photos…`} {...props} />
  return (
    <Banner
      tone="warning"
      message={`${countLabel} not saved to Photos`}
      action={{ label: 'Retry', onPress: retrySave }}
      {...props}
    />
  )
}
