import { use, useEffect, useState, type ReactElement, type ReactNode } from 'react'
import { Pressable, ScrollView, StyleSheet, View } from 'react-native'
import { Gesture, GestureDetector, type PanGesture } from 'react-native-gesture-handler'
import { useReanimatedKeyboardAnimation } from 'react-native-keyboard-controller'
import Animated, {
  FadeIn,
  FadeOut,
  SlideOutDown,
  useAnimatedStyle,
  useSharedValue,
  withSpring,
} from 'react-native-reanimated'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import { scheduleOnRN } from 'react-native-worklets'

import { radii, sizes, spacing, springs, useTheme } from '@/theme'

import { Backdrop } from './Backdrop'
import { IconButton } from './IconButton'
import { useBottomOffset } from './insets'
import { IsTopPortalContext } from './OverlayProvider'
import { Text } from './Text'
import { useAndroidBackPress } from './useAndroidBackPress'
import { useAnnouncement } from './useAnnouncement'

const CLOSE_DISTANCE = 90
const CLOSE_VELOCITY = 900
const TRANSITION_DURATION_MS = 220

export interface SheetPanelProps {
  /** The heading, and the accessibility label of the `dialog`. */
  title: string
  /** Called by the Close button, a tap outside, a drag down and Android's back button. */
  onClose: () => void
  /** Stays visible below the scrolling content; its children are 8 pt apart. */
  footer?: ReactNode
  /** Laid out inside the gutter, 12 pt apart. */
  children?: ReactNode
}

/** The scrim and the panel of an open `Sheet`. */
export function SheetPanel({ title, onClose, footer, children }: SheetPanelProps): ReactElement {
  const { colors } = useTheme()
  const isTopSheet = use(IsTopPortalContext)
  const bottomOffset = useBottomOffset()
  const insets = useSafeAreaInsets()
  const { height: keyboardOffset } = useReanimatedKeyboardAnimation()
  const hiddenPercentage = useSharedValue(100)
  const dragOffset = useSharedValue(0)
  const [viewportHeight, setViewportHeight] = useState(0)
  const [contentHeight, setContentHeight] = useState(0)
  const isScrollable = contentHeight > viewportHeight + 1

  useAndroidBackPress(onClose)
  useAnnouncement(title)

  useEffect(() => {
    hiddenPercentage.set(withSpring(0, springs.sheet))
  }, [hiddenPercentage])

  function createDragGesture(): PanGesture {
    return Gesture.Pan()
      .activeOffsetY(10)
      .failOffsetX([-12, 12])
      .onUpdate((event) => dragOffset.set(Math.max(0, event.translationY)))
      .onEnd((event) => {
        if (event.translationY > CLOSE_DISTANCE || event.velocityY > CLOSE_VELOCITY) {
          scheduleOnRN(onClose)
        }
        // Also after `onClose`, which may keep the sheet open.
        dragOffset.set(withSpring(0, { ...springs.sheet, velocity: event.velocityY }))
      })
  }

  const panelStyle = useAnimatedStyle(() => ({
    // `keyboardOffset` is negative while the keyboard is open.
    paddingBottom: Math.max(bottomOffset - spacing.sm, -keyboardOffset.get()),
    transform: [{ translateY: `${hiddenPercentage.get()}%` }, { translateY: dragOffset.get() }],
  }))

  return (
    <>
      <Animated.View
        aria-hidden
        entering={FadeIn.duration(TRANSITION_DURATION_MS)}
        exiting={FadeOut.duration(TRANSITION_DURATION_MS)}
        style={[StyleSheet.absoluteFill, { backgroundColor: colors.scrim }]}
      >
        <Pressable accessible={false} tabIndex={-1} onPress={onClose} style={styles.scrim} />
      </Animated.View>
      <Animated.View
        role="dialog"
        aria-modal={isTopSheet}
        aria-hidden={!isTopSheet}
        aria-label={title}
        onAccessibilityEscape={onClose}
        exiting={SlideOutDown.duration(TRANSITION_DURATION_MS)}
        style={[StyleSheet.absoluteFill, styles.dialog, { paddingTop: insets.top + spacing.md }]}
      >
        <Animated.View style={[styles.panel, { backgroundColor: colors.background }, panelStyle]}>
          <Backdrop />
          <GestureDetector gesture={createDragGesture().withTestId('sheet-header')}>
            <View collapsable={false} style={styles.header}>
              <View style={[styles.handle, { backgroundColor: colors.inputBorder }]} />
              <View style={styles.titleRow}>
                <Text role="heading" variant="heading" numberOfLines={3} style={styles.title}>
                  {title}
                </Text>
                <IconButton icon="x" label="Close" variant="plain" onPress={onClose} />
              </View>
            </View>
          </GestureDetector>
          <ScrollView
            tabIndex={isScrollable ? 0 : undefined}
            alwaysBounceVertical={false}
            keyboardShouldPersistTaps="handled"
            onLayout={(event) => setViewportHeight(event.nativeEvent.layout.height)}
            onContentSizeChange={(_width, height) => setContentHeight(height)}
            style={styles.scrollView}
          >
            <GestureDetector
              gesture={createDragGesture().enabled(!isScrollable)}
              touchAction="pan-y"
            >
              <View collapsable={false} style={styles.content}>
                {children}
              </View>
            </GestureDetector>
          </ScrollView>
          {footer ? (
            <View style={[styles.footer, isScrollable && { borderTopColor: colors.divider }]}>
              {footer}
            </View>
          ) : null}
        </Animated.View>
      </Animated.View>
    </>
  )
}

const styles = StyleSheet.create({
  scrim: { flex: 1 },
  dialog: { justifyContent: 'flex-end', pointerEvents: 'box-none' },
  panel: {
    flexShrink: 1,
    overflow: 'hidden',
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    borderCurve: 'continuous',
  },
  header: { paddingTop: 10, paddingLeft: spacing.gutter, paddingRight: spacing.sm },
  handle: { alignSelf: 'center', width: 38, height: 5, borderRadius: radii.capsule },
  titleRow: {
    flexDirection: 'row',
    alignItems: 'flex-start',
    minHeight: sizes.touchTarget,
    marginTop: spacing.xs,
  },
  title: { flex: 1, marginVertical: spacing.sm },
  scrollView: { flexGrow: 0 },
  content: {
    gap: spacing.md,
    paddingHorizontal: spacing.gutter,
    paddingTop: spacing.xs,
    paddingBottom: spacing.lg,
  },
  footer: {
    gap: spacing.sm,
    paddingHorizontal: spacing.gutter,
    paddingVertical: spacing.sm,
    borderTopWidth: 1,
    borderTopColor: 'transparent',
  },
})
