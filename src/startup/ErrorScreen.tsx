import type { ComponentProps, ReactElement } from 'react'

import { Screen, ScreenScrollView } from '@/components/layout'
import { EmptyState } from '@/components/ui'

/** A screen that replaces the navigator when the app cannot continue. */
export function ErrorScreen(props: ComponentProps<typeof EmptyState>): ReactElement {
  return (
    <Screen>
      <ScreenScrollView>
        <EmptyState {...props} />
      </ScreenScrollView>
    </Screen>
  )
}
