import type { ReactElement } from 'react'
import { StyleSheet } from 'react-native'

import { Screen, TabHeader } from '@/components/layout'
import { Text } from '@/components/ui'
import { formatCount } from '@/domain/text'
import { BrandSwitcher } from '@/features/brands'
import { useQuota } from '@/features/quota'
import { useAccess } from '@/hooks/useAccess'
import { useActiveBrand, useBrands } from '@/hooks/useBrands'
import { MAX_COMPACT_FONT_SCALE, spacing } from '@/theme'

import { BrandChat } from './BrandChat'

export function ChatScreen(): ReactElement | null {
  const brand = useActiveBrand()
  const { remainingCount } = useQuota()
  const brands = useBrands()
  const { isAllowed } = useAccess()

  if (!brand) return null
  const isLocked = !isAllowed({ feature: 'brandGeneration', brandId: brand.id, brands })

  return (
    <Screen>
      <TabHeader
        title="Chat"
        subtitle={
          <>
            <BrandSwitcher />
            <Text
              variant="subhead"
              color="textSecondary"
              maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
              style={styles.remainingCount}
            >
              {isLocked ? '· AI locked' : `· ${formatCount(remainingCount, 'AI card')} left`}
            </Text>
          </>
        }
      />
      <BrandChat key={brand.id} brand={brand} isLocked={isLocked} />
    </Screen>
  )
}

const styles = StyleSheet.create({
  remainingCount: { flexShrink: 0, marginLeft: spacing.xs },
})
