import { isUnshot, type CardStatus, type VideoCard } from './card'

/** Applies a status that the user chose, and records when the video was shot and published. */
export function setStatus(card: VideoCard, status: CardStatus, now: Date): VideoCard {
  const timestamp = now.toISOString()
  switch (status) {
    case 'archived':
      return { ...card, status }
    case 'published':
      return {
        ...card,
        status,
        shotAt: card.shotAt ?? timestamp,
        publishedAt: card.publishedAt ?? timestamp,
      }
    case 'shot':
      return { ...card, status, shotAt: card.shotAt ?? timestamp, publishedAt: null }
    default:
      return { ...card, status, shotAt: null, publishedAt: null }
  }
}

/** The automatic move after a finished checklist or a saved clip. It never moves a card back. */
export function markShot(card: VideoCard, now: Date): VideoCard {
  return isUnshot(card) ? setStatus(card, 'shot', now) : card
}

export function scheduleCard(
  card: VideoCard,
  scheduledAt: Date,
  reminderOffsetMin: number | null,
): VideoCard {
  return {
    ...card,
    status: isUnshot(card) ? 'scheduled' : card.status,
    scheduledAt: scheduledAt.toISOString(),
    reminderOffsetMin,
  }
}

export function clearSchedule(card: VideoCard): VideoCard {
  return {
    ...card,
    status: card.status === 'scheduled' ? 'scripted' : card.status,
    scheduledAt: null,
    reminderOffsetMin: null,
  }
}
