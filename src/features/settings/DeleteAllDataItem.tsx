import { useMutation } from '@tanstack/react-query'
import { useState, type ReactElement } from 'react'

import { Banner, ConfirmSheet, ListItem, Text } from '@/components/ui'
import { formatCount } from '@/domain/text'
import { useShowError } from '@/hooks/useShowError'
import { useServices } from '@/services/ServicesContext'
import { useBrandStore } from '@/store/state/brandStore'
import { useCardStore } from '@/store/state/cardStore'
import { countUnsavedClips, useClipStore } from '@/store/state/clipStore'
import { deleteAllData } from '@/store/use-cases/deleteAllData'

export function DeleteAllDataItem(): ReactElement {
  const services = useServices()
  const showError = useShowError()
  const brandCount = useBrandStore((brands) => brands.size)
  const cardCount = useCardStore((cards) => cards.size)
  const unsavedClipCount = useClipStore(() => countUnsavedClips())
  const [isConfirming, setIsConfirming] = useState(false)
  const { mutate, isPending } = useMutation({
    mutationFn: () => deleteAllData(services),
    // A toast stays visible if the failure comes after Onboarding has replaced this screen.
    onError: (error) => showError('Couldn’t delete some of your data. Try again.', error),
  })

  return (
    <>
      <ListItem
        title="Delete all data"
        icon="trash-2"
        iconColor="rose"
        variant="danger"
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && (
        <ConfirmSheet
          title="Delete all data?"
          message={`This deletes ${formatCount(brandCount, 'brand')}, ${formatCount(cardCount, 'card')} and every chat and reminder from this phone, and signs you out. Only a backup can bring them back.`}
          confirmLabel="Delete everything"
          destructive
          loading={isPending}
          onConfirm={mutate}
          onClose={() => setIsConfirming(false)}
        >
          <Text color="textSecondary">
            Your account, any subscription and the videos in Photos stay.
          </Text>
          {unsavedClipCount > 0 && (
            <Banner
              tone="warning"
              message={`You’ll also lose ${formatCount(unsavedClipCount, 'take')} not yet saved to Photos.`}
            />
          )}
        </ConfirmSheet>
      )}
    </>
  )
}
