import type { ReactElement } from 'react'

import { Text, type TextProps } from '@/components/ui'

/** Text that is part of an illustration, so it ignores the system text size. */
export function IllustrationText(props: TextProps): ReactElement {
  return <Text allowFontScaling={false} {...props} />
}
