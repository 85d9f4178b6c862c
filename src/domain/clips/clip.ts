import * as z from 'zod'

import { idSchema, timestampSchema } from '@/domain/fields'
import { compareStrings } from '@/domain/text'

export const clipSchema = z.object({
  id: idSchema,
  cardId: idSchema,
  /** The photo library's id, or `null` while only the app's own file holds the video. */
  assetId: z.string().nullable(),
  /** 0 until the recording has ended. */
  durationSec: z.number().nonnegative(),
  /** The start of the recording. */
  recordedAt: timestampSchema,
})

export type Clip = z.infer<typeof clipSchema>

/** Whether the photo library does not have the clip's video yet. */
export function isUnsaved(clip: Clip): boolean {
  return clip.assetId === null
}

/** Whether the app has not received the end of the clip's recording. */
export function isUnfinished(clip: Clip): boolean {
  return isUnsaved(clip) && clip.durationSec === 0
}

/** Returns the clips from oldest to newest. */
export function sortClips(clips: Iterable<Clip>): Clip[] {
  return [...clips].sort((a, b) => compareStrings(a.recordedAt, b.recordedAt))
}

/** Returns the clips of one card from oldest to newest. */
export function getCardClips(clips: Iterable<Clip>, cardId: string): Clip[] {
  return sortClips([...clips].filter((clip) => clip.cardId === cardId))
}
