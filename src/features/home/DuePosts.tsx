import { useState, type ReactElement } from 'react'
import { ScrollView, StyleSheet, View } from 'react-native'

import type { ClipCounts } from '@/domain/clips/filmingProgress'
import type { PendingPost } from '@/domain/planning/postingDates'
import { spacing } from '@/theme'

import { DuePostItem } from './DuePostItem'

/** Publishing one reveals the next, and the Calendar lists them all. */
const MAX_ITEM_COUNT = 10
/** The visible part of the following item. */
const PEEK_WIDTH = 20

interface DuePostsProps {
  posts: readonly PendingPost[]
  clipCounts: ClipCounts
  now: Date
}

/** Today's and late posts. Several scroll sideways, so that the next video stays in view. */
export function DuePosts({ posts, ...itemProps }: DuePostsProps): ReactElement | null {
  const [viewportWidth, setViewportWidth] = useState<number>()
  const [firstPost] = posts

  if (firstPost === undefined) return null
  if (posts.length === 1) return <DuePostItem key={firstPost.id} post={firstPost} {...itemProps} />

  const pageWidth = viewportWidth && viewportWidth - spacing.gutter - PEEK_WIDTH
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      snapToInterval={pageWidth}
      decelerationRate="fast"
      onLayout={({ nativeEvent }) => setViewportWidth(nativeEvent.layout.width)}
      style={styles.scrollView}
      contentContainerStyle={styles.content}
    >
      {posts.slice(0, MAX_ITEM_COUNT).map((post) => (
        <View key={post.id} style={[styles.page, { width: pageWidth }]}>
          <DuePostItem post={post} {...itemProps} />
        </View>
      ))}
    </ScrollView>
  )
}

const styles = StyleSheet.create({
  // The vertical padding keeps the items' shadows from being clipped.
  scrollView: { flexGrow: 0, marginHorizontal: -spacing.gutter, marginBottom: -spacing.xl },
  content: { paddingLeft: spacing.gutter, paddingRight: spacing.sm, paddingBottom: spacing.xl },
  page: { paddingRight: spacing.sm },
})
