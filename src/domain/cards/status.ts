import { isUnshot, type CardStatus, type VideoCard } from './card'
import { getStage } from './stage'

/**
 * Applies a status that the user chose, and records when the video was first shot and published. An
 * unshot card has a date exactly when it is scheduled, so `idea` and `scripted` clear the date, and
 * `scheduled` has no effect without one.
 */
export function setStatus(card: VideoCard, status: CardStatus, now: Date): VideoCard {
  if (status === card.status) return card

  const timestamp = now.toISOString()
  const shotAt = card.shotAt ?? timestamp
  const changedCard = { ...card, status, archivedStage: undefined }
  switch (status) {
    case 'idea':
    case 'scripted':
      return clearSchedule(changedCard)
    case 'scheduled':
      return card.scheduledAt === null ? card : changedCard
    case 'shot':
      return { ...changedCard, shotAt }
    case 'published':
      return { ...changedCard, shotAt, publishedAt: card.publishedAt ?? timestamp }
    case 'archived':
      return { ...changedCard, archivedStage: getStage(card) }
  }
}

/** The automatic transition after a completed checklist or a saved clip, for unshot cards only. */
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

/** Only a first script moves an idea to scripted, so a card that was set back to idea stays one. */
export function setScript(card: VideoCard, script: string): VideoCard {
  const isFirstScript = card.script.trim() === '' && script.trim() !== ''
  const status = card.status === 'idea' && isFirstScript ? 'scripted' : card.status
  return { ...card, script, status }
}
