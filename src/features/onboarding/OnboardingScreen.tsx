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

import { IdeasIllustration } from './IdeasIllustration'
import { OnboardingPanel, type PanelContent } from './OnboardingPanel'
import { PageIndicator } from './PageIndicator'
import { PlanningIllustration } from './PlanningIllustration'
import { TeleprompterIllustration } from './TeleprompterIllustration'

const PANELS: PanelContent[] = [
  {
    title: 'Never wonder\nwhat to film',
    message:
      'Say what you want people to know. Get the hook, the shots, the script and the caption, in your own voice.',
    illustration: <IdeasIllustration />,
  },
  {
    title: 'Give every idea\na day to shoot',
    message:
      'Keep your ideas in one library, put the best in the calendar and get a reminder when it’s time to film.',
    illustration: <PlanningIllustration />,
  },
  {
    title: 'Say it right\nin one take',
    message:
      'Read from the teleprompter and tick off each shot as you go. Your cards stay on this phone and work offline.',
    illustration: <TeleprompterIllustration />,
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
