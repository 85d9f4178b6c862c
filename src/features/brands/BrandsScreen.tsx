import type { ReactElement } from 'react'
import { StyleSheet } from 'react-native'

import { Screen, ScreenScrollView, StackHeader } from '@/components/layout'
import { Badge, Banner, ListGroup, Text } from '@/components/ui'
import { useAccess } from '@/hooks/useAccess'
import { useActiveBrand, useBrands } from '@/hooks/useBrands'
import type { RootScreenProps } from '@/navigation/routes'
import { spacing } from '@/theme'

import { AddBrandItem } from './AddBrandItem'
import { BrandListItem } from './BrandListItem'

/** Lists the brands; a row opens the Brand editor. */
export function BrandsScreen({ navigation }: RootScreenProps<'Brands'>): ReactElement {
  const brands = useBrands()
  const activeBrand = useActiveBrand()
  const { isAllowed, openPaywall } = useAccess()
  const hasLockedBrand = brands.some(
    ({ id }) => !isAllowed({ feature: 'brandGeneration', brandId: id, brands }),
  )

  return (
    <Screen>
      <StackHeader title="Brands" />
      <ScreenScrollView contentContainerStyle={styles.content}>
        {hasLockedBrand && (
          <Banner
            icon="lock"
            message="The free plan writes AI cards for your first brand only. You can still read and edit the others."
            action={{ label: 'Get Pro', onPress: () => openPaywall('brandGeneration') }}
          />
        )}
        <ListGroup>
          {brands.map((brand) => (
            <BrandListItem
              key={brand.id}
              brand={brand}
              trailing={
                brands.length > 1 &&
                brand.id === activeBrand?.id && <Badge label="Current" style={styles.badge} />
              }
              chevron
              onPress={() => navigation.navigate('BrandEditor', { brandId: brand.id })}
            />
          ))}
          <AddBrandItem />
        </ListGroup>
        <Text variant="footnote" color="textSecondary" style={styles.note}>
          Each brand has its own chat, cards and tone of voice. To switch, tap the brand’s name on
          Home or Chat.
        </Text>
      </ScreenScrollView>
    </Screen>
  )
}

const styles = StyleSheet.create({
  content: { gap: spacing.md },
  badge: { marginRight: spacing.xs },
  note: { paddingHorizontal: spacing.xs },
})
