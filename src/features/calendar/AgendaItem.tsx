import { useNavigation } from '@react-navigation/native'
import type { ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'

import { CardListItem } from '@/components/cards'
import { SectionTitle } from '@/components/ui'
import { parseDayKey } from '@/domain/dates'
import type { AgendaRow } from '@/domain/planning/agendaRows'
import type { Shoot } from '@/domain/planning/shoots'
import { useBrandColors } from '@/hooks/useBrands'
import { formatTime, formatWeekdayDate } from '@/services/locale'
import { useBrandStore } from '@/store/state/brandStore'
import { spacing } from '@/theme'

import { ShootGroup } from './ShootGroup'

interface AgendaItemProps {
  row: AgendaRow
  now: Date
  onOpenMenu: (shoot: Shoot) => void
}

export function AgendaItem({ row, now, onOpenMenu }: AgendaItemProps): ReactElement {
  const navigation = useNavigation()
  const brands = useBrandStore()
  const brandColors = useBrandColors()

  if (row.kind === 'title') {
    return (
      <SectionTitle variant="headline" title={formatWeekdayDate(parseDayKey(row.dayKey), now)} />
    )
  }

  const { brandId } = row.kind === 'shoot' ? row.shoot : row.card
  const brandProps = {
    brandName: brands.size > 1 ? brands.get(brandId)?.name : undefined,
    brandColor: brandColors.get(brandId),
  }

  if (row.kind === 'shoot') {
    return (
      <View style={styles.row}>
        <ShootGroup shoot={row.shoot} now={now} onOpenMenu={onOpenMenu} {...brandProps} />
      </View>
    )
  }

  const timeLabel = formatTime(new Date(row.time))
  return (
    <CardListItem
      card={row.card}
      now={now}
      customDetail={row.card.status === 'published' ? timeLabel : `Post at ${timeLabel}`}
      onPress={() => navigation.navigate('CardDetail', { cardId: row.card.id })}
      style={styles.row}
      {...brandProps}
    />
  )
}

const styles = StyleSheet.create({
  row: { marginBottom: spacing.sm },
})
