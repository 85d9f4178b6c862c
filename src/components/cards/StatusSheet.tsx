import type { ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'

import { Icon, OptionSheet, type IconName } from '@/components/ui'
import {
  CARD_STATUS_LABELS,
  CARD_STATUSES,
  type CardStatus,
  type VideoCard,
} from '@/domain/cards/card'
import { radii, useTheme } from '@/theme'

const STATUS_DETAILS: Record<CardStatus, { icon: IconName; description: string }> = {
  idea: { icon: 'zap', description: 'Still to be written' },
  scripted: { icon: 'file-text', description: 'Written and ready to shoot' },
  scheduled: { icon: 'calendar', description: 'Choose when to shoot it' },
  shot: { icon: 'video', description: 'Filmed and ready to post' },
  published: { icon: 'send', description: 'Posted for people to see' },
  archived: { icon: 'archive', description: 'Kept out of your lists' },
}

interface StatusSheetProps {
  cards: readonly VideoCard[]
  onSelect: (status: CardStatus) => void
  onClose: () => void
}

export function StatusSheet({ cards, onSelect, onClose }: StatusSheetProps): ReactElement {
  const { colors } = useTheme()
  const hasDate = cards.some((card) => card.scheduledAt !== null)
  const options = CARD_STATUSES.map((status) => {
    const { icon, description } = STATUS_DETAILS[status]
    const isClearingDate = hasDate && (status === 'idea' || status === 'scripted')
    return {
      value: status,
      label: CARD_STATUS_LABELS[status],
      description: isClearingDate ? 'Clears the shoot date' : description,
      leading: (
        <View style={[styles.icon, { backgroundColor: colors.status[status].background }]}>
          <Icon name={icon} size={17} color={colors.status[status].text} />
        </View>
      ),
    }
  })

  return (
    <OptionSheet
      title="Status"
      options={options}
      value={CARD_STATUSES.find((status) => cards.every((card) => card.status === status))}
      onChange={onSelect}
      onClose={onClose}
    />
  )
}

const styles = StyleSheet.create({
  icon: {
    alignItems: 'center',
    justifyContent: 'center',
    width: 36,
    height: 36,
    borderRadius: radii.capsule,
  },
})
