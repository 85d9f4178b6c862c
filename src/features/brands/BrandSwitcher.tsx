import { useNavigation } from '@react-navigation/native'
import { useState, type ReactElement } from 'react'
import { StyleSheet } from 'react-native'

import {
  CheckMark,
  Icon,
  ListGroup,
  ListItem,
  Sheet,
  Text,
  Touchable,
  triggerHaptic,
} from '@/components/ui'
import { useActiveBrand, useBrands } from '@/hooks/useBrands'
import { updatePreferences } from '@/store/state/preferencesStore'
import { sizes, spacing } from '@/theme'

import { AddBrandItem } from './AddBrandItem'
import { BrandListItem } from './BrandListItem'

/** The active brand's name, for a `TabHeader` subtitle. Its sheet switches, edits and adds brands. */
export function BrandSwitcher(): ReactElement | null {
  const navigation = useNavigation()
  const brands = useBrands()
  const activeBrand = useActiveBrand()
  const [isSheetVisible, setIsSheetVisible] = useState(false)

  function closeSheet(): void {
    setIsSheetVisible(false)
  }

  function switchBrand(brandId: string): void {
    triggerHaptic('selection')
    closeSheet()
    updatePreferences({ activeBrandId: brandId })
  }

  function editBrand(brandId: string): void {
    closeSheet()
    navigation.navigate('BrandEditor', { brandId })
  }

  if (!activeBrand) return null
  return (
    <>
      <Touchable
        aria-label={`${activeBrand.name}, switch brand`}
        onPress={() => setIsSheetVisible(true)}
        style={styles.button}
      >
        <Text variant="subhead" color="textSecondary" numberOfLines={1} style={styles.name}>
          {activeBrand.name}
        </Text>
        <Icon name="chevron-down" size={16} color="textSecondary" />
      </Touchable>
      {isSheetVisible && (
        <Sheet title="Your brands" onClose={closeSheet}>
          <ListGroup role="radiogroup">
            {brands.map((brand) => (
              <BrandListItem
                key={brand.id}
                role="radio"
                aria-checked={brand.id === activeBrand.id}
                brand={brand}
                trailing={<CheckMark checked={brand.id === activeBrand.id} />}
                onPress={() => switchBrand(brand.id)}
              />
            ))}
          </ListGroup>
          <ListGroup>
            <ListItem
              icon="edit-3"
              variant="accent"
              title="Edit brand"
              onPress={() => editBrand(activeBrand.id)}
            />
            <AddBrandItem onNavigate={closeSheet} />
          </ListGroup>
        </Sheet>
      )}
    </>
  )
}

const styles = StyleSheet.create({
  // The negative margin fits a 44 pt touch target into the 20 pt subtitle row.
  button: {
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    minWidth: sizes.touchTarget,
    paddingVertical: spacing.md,
    marginVertical: -spacing.md,
  },
  name: { flexShrink: 1 },
})
