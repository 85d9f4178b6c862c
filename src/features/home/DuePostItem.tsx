import { useNavigation } from '@react-navigation/native'
import type { ReactElement } from 'react'

import { IconButton } from '@/components/ui'
import { getCardTitle } from '@/domain/cards/card'
import type { ClipCounts } from '@/domain/clips/filmingProgress'
import { isPostLate, type PendingPost } from '@/domain/planning/postingDates'
import { needsFilming } from '@/domain/planning/shoots'
import { CopyCaptionButton, markPublished } from '@/features/export'
import { formatDay, formatTime } from '@/services/locale'

import { FilmPostButton } from './FilmPostButton'
import { TASK_BUTTON_PROPS, TaskItem } from './TaskItem'

interface DuePostItemProps {
  post: PendingPost
  clipCounts: ClipCounts
  now: Date
}

export function DuePostItem({ post, clipCounts, now }: DuePostItemProps): ReactElement {
  const navigation = useNavigation()
  const title = getCardTitle(post)
  const postAt = new Date(post.postAt)
  const isLate = isPostLate(post, now)

  return (
    <TaskItem
      card={post}
      title={title}
      badge={{
        icon: 'send',
        tone: isLate ? 'danger' : 'success',
        label: isLate
          ? `Late post · ${formatDay(postAt, now)}`
          : `Post today, ${formatTime(postAt)}`,
      }}
      onPress={() => navigation.navigate('CardDetail', { cardId: post.id })}
    >
      {needsFilming(post, clipCounts) ? (
        <FilmPostButton card={post} />
      ) : (
        <CopyCaptionButton {...TASK_BUTTON_PROPS} card={post} />
      )}
      <IconButton
        icon="check-circle"
        label={`Mark published: ${title}`}
        variant="plain"
        color="accent"
        onPress={() => markPublished(post.id)}
      />
    </TaskItem>
  )
}
