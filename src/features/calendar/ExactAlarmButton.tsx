import { useState, type ReactElement } from 'react'

import { Button, IconButton, Sheet, Text } from '@/components/ui'
import { useShowError } from '@/hooks/useShowError'
import { useServices } from '@/services/ServicesContext'
import { usePermissionStore } from '@/store/state/permissionStore'

/** Offers Android's exact alarm setting. The app cannot read its value, so the button stays. */
export function ExactAlarmButton(): ReactElement | null {
  const { notifications } = useServices()
  const showError = useShowError()
  const isGranted = usePermissionStore((state) => state.notifications === 'granted')
  const [isSheetVisible, setIsSheetVisible] = useState(false)

  function openSetting(): void {
    setIsSheetVisible(false)
    notifications
      .openExactAlarmSetting()
      .catch((error: unknown) => showError('Couldn’t open Settings.', error))
  }

  if (!notifications.hasExactAlarmSetting || !isGranted) return null
  return (
    <>
      <IconButton icon="bell" label="On-time reminders" onPress={() => setIsSheetVisible(true)} />
      {isSheetVisible && (
        <Sheet
          title="On-time reminders"
          onClose={() => setIsSheetVisible(false)}
          footer={<Button label="Open Settings" onPress={openSetting} />}
        >
          <Text color="textSecondary">
            Android can hold a reminder back by an hour or more to save battery. To get yours on
            time, allow Hookline under “Alarms & reminders”.
          </Text>
        </Sheet>
      )}
    </>
  )
}
