import { useMutation } from '@tanstack/react-query'
import type { ReactElement } from 'react'
import type { StyleProp, ViewStyle } from 'react-native'

import { Button } from '@/components/ui'
import type { VideoCard } from '@/domain/cards/card'
import { createTakeFileName, type Take } from '@/domain/clips/takes'
import { useShowError } from '@/hooks/useShowError'
import { useServices } from '@/services/ServicesContext'

interface ShareTakeButtonProps {
  card: VideoCard
  take: Take
  videoUri: string
  style?: StyleProp<ViewStyle>
}

export function ShareTakeButton({
  card,
  take,
  videoUri,
  style,
}: ShareTakeButtonProps): ReactElement {
  const { clipFiles, sharing } = useServices()
  const showError = useShowError()

  // The receiving app shows the name on disk, so it gets a renamed copy.
  async function shareCopy(): Promise<void> {
    const fileName = createTakeFileName(card, take, clipFiles.videoExtension)
    await sharing.shareVideo(await clipFiles.copyForSharing(videoUri, take.clip.id, fileName))
  }

  const { mutate, isPending } = useMutation({
    mutationFn: shareCopy,
    onError: (error) => showError('Couldn’t share the take. Try again.', error),
  })

  return (
    <Button label="Share" icon="share" loading={isPending} onPress={() => mutate()} style={style} />
  )
}
