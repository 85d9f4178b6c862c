import { use, useState, type ReactElement, type ReactNode } from 'react'
import { Pressable, StyleSheet, View } from 'react-native'
import { GestureDetector } from 'react-native-gesture-handler'
import Animated, { FadeIn, FadeOut, SlideOutDown, type AnimatedRef } from 'react-native-reanimated'
import { useSafeAreaInsets } from 'react-native-safe-area-context'

import { contentColumn, radii, sizes, spacing, useTheme } from '@/theme'

import { Backdrop } from './Backdrop'
import { IconButton } from './IconButton'
import { useBottomOffset } from './insets'
import { IsTopPortalContext } from './OverlayProvider'
import { Text } from './Text'
import { useToastInset } from './toastStore'
import { useAndroidBackPress } from './useAndroidBackPress'
import { useAnnouncement } from './useAnnouncement'
import { useDoubleTapGuard } from './useDoubleTapGuard'
import { useSheetAnimation } from './useSheetAnimation'

const TRANSITION_DURATION_MS = 220

export interface SheetProps {
  /** The heading, and the accessibility label of the `dialog`. */
  title: string
  /** Called by the Close button, a tap outside, a drag down and Android's back button. */
  onClose: () => void
  /** Stays visible below the scrolling content; its children are 8 pt apart. */
  footer?: ReactNode
  scrollViewRef?: AnimatedRef<Animated.ScrollView>
  /** Laid out inside the gutter, 12 pt apart. */
  children?: ReactNode
}

/** The scrim and the panel of an open `Sheet`. */
export function SheetPanel({
  title,
  onClose,
  footer,
  scrollViewRef,
  children,
}: SheetProps): ReactElement {
  const { colors } = useTheme()
  const isTopSheet = use(IsTopPortalContext)
  const bottomOffset = useBottomOffset()
  const insets = useSafeAreaInsets()
  const { panelStyle, createDragGesture } = useSheetAnimation(onClose)
  const scrimHandlers = useDoubleTapGuard(onClose)
  // Toasts are at the top of the screen while a sheet is open.
  const toastInset = useToastInset()
  const paddingTop = insets.top + spacing.md + toastInset
  const [viewportHeight, setViewportHeight] = useState(0)
  const [contentHeight, setContentHeight] = useState(0)
  const isScrollable = contentHeight > viewportHeight + 1

  useAndroidBackPress(onClose)
  useAnnouncement(title)

  const footerStyle = {
    paddingBottom: bottomOffset,
    borderTopColor: isScrollable ? colors.divider : 'transparent',
  }

  return (
    <>
      <Animated.View
        entering={FadeIn.duration(TRANSITION_DURATION_MS)}
        exiting={FadeOut.duration(TRANSITION_DURATION_MS)}
        style={[StyleSheet.absoluteFill, { backgroundColor: colors.scrim }]}
      />
      <Animated.View
        role="dialog"
        aria-modal={isTopSheet}
        aria-hidden={!isTopSheet}
        aria-label={title}
        onAccessibilityEscape={onClose}
        exiting={SlideOutDown.duration(TRANSITION_DURATION_MS)}
        style={[StyleSheet.absoluteFill, styles.dialog, { paddingTop }]}
      >
        <Pressable aria-hidden {...scrimHandlers} style={StyleSheet.absoluteFill} />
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
          <Animated.ScrollView
            ref={scrollViewRef}
            alwaysBounceVertical={false}
            keyboardShouldPersistTaps="handled"
            onLayout={(event) => setViewportHeight(event.nativeEvent.layout.height)}
            onContentSizeChange={(_width, height) => setContentHeight(height)}
            style={styles.scrollView}
          >
            <GestureDetector gesture={createDragGesture().enabled(!isScrollable)}>
              <View
                collapsable={false}
                style={[
                  styles.content,
                  { paddingBottom: footer ? spacing.lg : bottomOffset + spacing.sm },
                ]}
              >
                {children}
              </View>
            </GestureDetector>
          </Animated.ScrollView>
          {footer ? <View style={[styles.footer, footerStyle]}>{footer}</View> : null}
        </Animated.View>
      </Animated.View>
    </>
  )
}

const styles = StyleSheet.create({
  dialog: { justifyContent: 'flex-end' },
  panel: {
    ...contentColumn,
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
  },
  footer: {
    gap: spacing.sm,
    paddingHorizontal: spacing.gutter,
    paddingTop: spacing.sm,
    borderTopWidth: 1,
  },
})
