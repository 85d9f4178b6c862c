import { useNavigation, useRoute } from '@react-navigation/native'
import type { ReactElement } from 'react'

import { ExportSheet } from '@/features/export'
import type { RootScreenProps } from '@/navigation/routes'

import { useSheetCard } from './CardContext'

type ScreenProps = RootScreenProps<'CardDetail'>

/** Shows Copy caption and Mark published when a posting reminder has opened the card. */
export function PostingSheet(): ReactElement | null {
  const navigation = useNavigation<ScreenProps['navigation']>()
  const { params } = useRoute<ScreenProps['route']>()
  const card = useSheetCard(params.isPosting ?? false)

  if (card === null) return null
  return <ExportSheet card={card} onClose={() => navigation.setParams({ isPosting: false })} />
}
