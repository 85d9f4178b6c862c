import { addHours } from 'date-fns/addHours'
import { endOfDay } from 'date-fns/endOfDay'
import { max } from 'date-fns/max'
import { min } from 'date-fns/min'
import { startOfHour } from 'date-fns/startOfHour'

import type { CardContent, CardStatus, VideoCard } from '@/domain/cards/card'
import type { Clip } from '@/domain/clips/clip'

import { createSampleId, createTimestamp } from './sampleValues'

/** A card whose dates are day offsets from `now`. */
export interface SampleCard {
  idNumber: number
  status: CardStatus
  /** The default is `ai`. */
  source?: VideoCard['source']
  templateId?: string
  favourite?: boolean
  dayOffsets: { created: number; shoot?: number; post?: number; published?: number }
  shootTime?: string
  shootOrder?: number
  reminderOffsetMin?: number
  doneStepCount?: number
  /** The takes of the whole video. */
  clipDurationsSec?: number[]
  /** The takes of the first steps, by step. */
  stepClipDurationsSec?: number[][]
  spareHooks?: string[]
  notes?: string
  content: CardContent
}

export function createSampleCard(sample: SampleCard, brandId: string, now: Date): VideoCard {
  const { idNumber, status, dayOffsets, content, doneStepCount } = sample
  const isShot = status === 'shot' || status === 'published'
  const createdAt = createTimestamp(now, dayOffsets.created, '19:30')
  const scheduledAt = getScheduledAt(sample, now)
  const shotAt = isShot ? scheduledAt : null
  const publishedAt =
    dayOffsets.published === undefined ? null : createTimestamp(now, dayOffsets.published, '18:00')

  return {
    ...content,
    id: createSampleId('card', idNumber),
    brandId,
    steps: content.steps.map((text, order) => ({
      id: createSampleId('step', idNumber * 100 + order),
      text,
      done: doneStepCount === undefined ? isShot : order < doneStepCount,
      order,
    })),
    spareHooks: sample.spareHooks ?? [],
    notes: sample.notes ?? '',
    fitDurationSec: null,
    status,
    favourite: sample.favourite ?? false,
    scheduledAt,
    reminderOffsetMin: sample.reminderOffsetMin ?? null,
    reminderSetAt: null,
    shootOrder: sample.shootOrder ?? 0,
    shotAt,
    postAt: dayOffsets.post === undefined ? null : createTimestamp(now, dayOffsets.post, '18:00'),
    publishedAt,
    templateId: sample.templateId ?? null,
    source: sample.source ?? 'ai',
    createdAt,
    updatedAt: publishedAt ?? shotAt ?? createdAt,
  }
}

/** The last take of each step, and of the whole video, is starred. */
export function createSampleClips(sample: SampleCard, now: Date): Clip[] {
  const { idNumber, dayOffsets, clipDurationsSec = [], stepClipDurationsSec = [] } = sample
  const takes = [...stepClipDurationsSec, clipDurationsSec].flatMap((durationsSec, order) =>
    durationsSec.map((durationSec, index) => ({
      stepId:
        order < stepClipDurationsSec.length ? createSampleId('step', idNumber * 100 + order) : null,
      isStarred: index === durationsSec.length - 1,
      durationSec,
    })),
  )

  return takes.map((take, index) => {
    const id = createSampleId('clip', idNumber * 100 + index)
    return {
      ...take,
      id,
      cardId: createSampleId('card', idNumber),
      state: 'saved',
      minTakeNumber: 1,
      assetId: `ph://${id}`,
      startBlockIndex: 0,
      endBlockIndex: 0,
      recordedAt: createTimestamp(now, dayOffsets.shoot ?? dayOffsets.created, `10:${index * 4}`),
    }
  })
}

function getScheduledAt({ dayOffsets, shootTime = '10:00' }: SampleCard, now: Date): string | null {
  if (dayOffsets.shoot === undefined) return null
  const scheduledAt = createTimestamp(now, dayOffsets.shoot, shootTime)
  if (dayOffsets.shoot !== 0) return scheduledAt

  // Today's shoot moves later in the day, so that it is always after `now`.
  return min([max([scheduledAt, startOfHour(addHours(now, 2))]), endOfDay(now)]).toISOString()
}
