import { useState, type ReactElement } from 'react'
import { StyleSheet } from 'react-native'
import type { KeyboardAwareScrollViewRef } from 'react-native-keyboard-controller'
import { useAnimatedRef } from 'react-native-reanimated'

import { Screen, ScreenScrollView, StackHeader } from '@/components/layout'
import { getCardTitle } from '@/domain/cards/card'
import { useBrandStore } from '@/store/state/brandStore'
import { spacing } from '@/theme'

import { ActionBar } from './ActionBar'
import { CardActions } from './CardActions'
import { useCardField, useCardSelector } from './CardContext'
import { CoverEditor } from './CoverEditor'
import { FilmSection } from './FilmSection'
import { NotesSection } from './NotesSection'
import { PostSection } from './PostSection'
import { ScriptSection } from './ScriptSection'

/** The scroll offset at which the cover's title is out of view. */
const TITLE_SCROLL_OFFSET = 44

/**
 * Each input writes straight to the card store, so there is no draft to lose. Each part reads its
 * own fields through `CardContext`.
 */
export function CardEditor({ isNew }: { isNew: boolean }): ReactElement {
  const scrollViewRef = useAnimatedRef<KeyboardAwareScrollViewRef>()
  const [isScrolled, setIsScrolled] = useState(false)
  const brandId = useCardField('brandId')
  const brandName = useBrandStore((brands) =>
    brands.size > 1 ? brands.get(brandId)?.name : undefined,
  )
  const headerTitle = useCardSelector((card) => (isScrolled ? getCardTitle(card) : brandName))

  return (
    <Screen>
      <StackHeader title={headerTitle} actions={<CardActions />} />
      <ScreenScrollView
        ref={scrollViewRef}
        bottomInset="floatingBar"
        onScroll={({ nativeEvent }) =>
          setIsScrolled(nativeEvent.contentOffset.y > TITLE_SCROLL_OFFSET)
        }
        contentContainerStyle={styles.content}
      >
        <CoverEditor isNew={isNew} />
        <ScriptSection />
        <FilmSection scrollViewRef={scrollViewRef} />
        <PostSection />
        <NotesSection />
      </ScreenScrollView>
      <ActionBar />
    </Screen>
  )
}

const styles = StyleSheet.create({
  content: { gap: spacing.md },
})
