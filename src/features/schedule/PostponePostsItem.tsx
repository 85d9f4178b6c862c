import type { ReactElement } from 'react'

import { CheckMark, ListGroup, ListItem } from '@/components/ui'
import type { PendingPost } from '@/domain/planning/postingDates'
import { formatCount } from '@/domain/text'
import { formatDay } from '@/services/locale'

interface PostponePostsItemProps {
  /** The result of `postponePosts`. */
  posts: readonly PendingPost[]
  checked: boolean
  now: Date
  onChange: (checked: boolean) => void
}

/** Offers to move the posting dates that a shoot's new date passes. */
export function PostponePostsItem({
  posts,
  checked,
  now,
  onChange,
}: PostponePostsItemProps): ReactElement | null {
  const [firstPost] = posts
  const lastPost = posts.at(-1)
  if (firstPost === undefined || lastPost === undefined) return null

  const firstDay = formatDay(new Date(firstPost.postAt), now)
  const lastDay = formatDay(new Date(lastPost.postAt), now)
  return (
    <ListGroup>
      <ListItem
        role="checkbox"
        aria-checked={checked}
        title={`Move ${formatCount(posts.length, 'posting date')} too`}
        subtitle={firstDay === lastDay ? firstDay : `${firstDay} to ${lastDay}`}
        leading={<CheckMark checked={checked} />}
        onPress={() => onChange(!checked)}
      />
    </ListGroup>
  )
}
