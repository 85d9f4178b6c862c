import type { ReactElement } from 'react'
import { StyleSheet } from 'react-native'

import { Screen, TabHeader } from '@/components/layout'
import { Text } from '@/components/ui'
import { formatCount } from '@/domain/text'
import { BrandSwitcher } from '@/features/brands'
import { useQuota } from '@/features/quota'
import { useActiveBrand } from '@/hooks/useBrands'
import { spacing } from '@/theme'

import { BrandChat } from './BrandChat'

export function ChatScreen(): ReactElement {
  const brand = useActiveBrand()
  const { remainingCount } = useQuota()

  return (
    <Screen>
      <TabHeader
        title="Chat"
        subtitle={
          <>
            <BrandSwitcher />
            <Text variant="subhead" color="textSecondary" style={styles.remainingCount}>
              {`· ${formatCount(remainingCount, 'card')} left`}
            </Text>
          </>
        }
      />
      {brand && <BrandChat key={brand.id} brand={brand} />}
    </Screen>
  )
}

const styles = StyleSheet.create({
  remainingCount: { flexShrink: 0, marginLeft: spacing.xs },
})
