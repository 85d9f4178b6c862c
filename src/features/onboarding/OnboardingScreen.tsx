import { useEffect, useRef, useState, type ReactElement } from 'react'
import {
  ScrollView,
  StyleSheet,
  useWindowDimensions,
  type NativeScrollEvent,
  type NativeSyntheticEvent,
} from 'react-native'
import { useReducedMotion } from 'react-native-reanimated'

import { Screen, StickyFooter } from '@/components/layout'
import { Button } from '@/components/ui'
import { RestoreBackupButton } from '@/features/backup'
import { updatePreferences } from '@/store/state/preferencesStore'
import { spacing } from '@/theme'

import { FilmingIllustration } from './FilmingIllustration'
import { IdeasIllustration } from './IdeasIllustration'
import { OnboardingPanel, type PanelContent } from './OnboardingPanel'
import { PageIndicator } from './PageIndicator'
import { PlanningIllustration } from './PlanningIllustration'

const PANELS: PanelContent[] = [
  {
    title: 'Never wonder\nwhat to film',
    message:
      'Get a month of ideas and have the best written in your voice. Or paste a script you already have.',
    illustration: <IdeasIllustration />,
  },
  {
    title: 'Shoot once,\npost all month',
    message:
      'Pick one day to film and the days you post. Every video gets its date, and you get a reminder.',
    illustration: <PlanningIllustration />,
  },
  {
    title: 'Film it one\nstep at a time',
    message:
      'The teleprompter follows your voice and waits when you do. Your cards stay on this phone and work offline.',
    illustration: <FilmingIllustration />,
  },
]

/** Three swipe panels. The root stack replaces them with Create Brand when they are complete. */
export function OnboardingScreen(): ReactElement {
  const pagerRef = useRef<ScrollView>(null)
  // The destination of the running scroll animation, during which `pageIndex` is out of date.
  const targetIndexRef = useRef<number | null>(null)
  const [pageWidth, setPageWidth] = useState(useWindowDimensions().width)
  const [pageIndex, setPageIndex] = useState(0)
  const isMotionReduced = useReducedMotion()
  const isLastPage = pageIndex === PANELS.length - 1

  useEffect(() => {
    if (pageIndex === targetIndexRef.current) targetIndexRef.current = null
  }, [pageIndex])

  function clearTargetIndex(): void {
    targetIndexRef.current = null
  }

  function updatePageIndex(event: NativeSyntheticEvent<NativeScrollEvent>): void {
    setPageIndex(Math.round(event.nativeEvent.contentOffset.x / pageWidth))
  }

  function showNextPage(): void {
    const nextIndex = Math.min((targetIndexRef.current ?? pageIndex) + 1, PANELS.length - 1)
    targetIndexRef.current = nextIndex
    pagerRef.current?.scrollTo({ x: nextIndex * pageWidth, animated: !isMotionReduced })
  }

  return (
    <Screen>
      <Button
        label="Skip"
        variant="plain"
        size="small"
        onPress={completeOnboarding}
        style={styles.skipButton}
      />
      <ScrollView
        ref={pagerRef}
        role="region"
        aria-label="Introduction"
        horizontal
        pagingEnabled
        bounces={false}
        showsHorizontalScrollIndicator={false}
        scrollEventThrottle={16}
        onScroll={updatePageIndex}
        onScrollBeginDrag={clearTargetIndex}
        onLayout={(event) => setPageWidth(event.nativeEvent.layout.width)}
      >
        {PANELS.map((panel, index) => (
          <OnboardingPanel
            key={panel.title}
            width={pageWidth}
            isCurrent={index === pageIndex}
            {...panel}
          />
        ))}
      </ScrollView>
      <PageIndicator pageCount={PANELS.length} pageIndex={pageIndex} />
      <StickyFooter>
        <Button
          label={isLastPage ? 'Create my brand' : 'Continue'}
          repeatable={!isLastPage}
          onPress={isLastPage ? completeOnboarding : showNextPage}
        />
        <RestoreBackupButton />
      </StickyFooter>
    </Screen>
  )
}

function completeOnboarding(): void {
  updatePreferences({ isOnboardingComplete: true })
}

const styles = StyleSheet.create({
  skipButton: { alignSelf: 'flex-end', marginTop: spacing.sm, marginRight: spacing.gutter },
})
