import * as z from 'zod'

import { idSchema, timestampSchema } from '@/domain/fields'
import { compareStrings } from '@/domain/text'

/**
 * In order: the camera is writing the file; the user may still discard it; it is waiting for the
 * photo library; the photo library has it.
 */
const clipStateSchema = z.enum(['recording', 'review', 'kept', 'saved'])

const blockIndexSchema = z.int().nonnegative()

/** `state` and the fields with a default are absent from records of format version 1. */
const storedClipSchema = z.object({
  id: idSchema,
  cardId: idSchema,
  /** `null` for a take of the whole video. */
  stepId: idSchema.nullable().default(null),
  state: clipStateSchema.optional(),
  isStarred: z.boolean().default(false),
  /** Set when an earlier take is removed, so that this one keeps the number in its shared files. */
  minTakeNumber: z.int().positive().default(1),
  /** The photo library's id of a saved clip, unless the process ended before it was stored. */
  assetId: z.string().nullable(),
  durationSec: z.number().nonnegative(),
  /** The script's blocks on the reading line when the recording started and ended. */
  startBlockIndex: blockIndexSchema.default(0),
  endBlockIndex: blockIndexSchema.default(0),
  /** The start of the recording. */
  recordedAt: timestampSchema,
})

type ClipState = z.infer<typeof clipStateSchema>
type StoredClip = z.infer<typeof storedClipSchema>

export interface Clip extends StoredClip {
  state: ClipState
}

function migrateClip(clip: StoredClip): Clip {
  return { ...clip, state: clip.state ?? inferVersion1State(clip) }
}

function inferVersion1State({ assetId, durationSec }: StoredClip): ClipState {
  if (assetId !== null) return 'saved'
  return durationSec === 0 ? 'recording' : 'kept'
}

export const clipSchema = storedClipSchema.transform(migrateClip)

export function isUnsaved(clip: Clip): boolean {
  return clip.state !== 'saved'
}

/** Whether the clip's recording has ended. Only then does the user see it, as a take. */
export function isRecorded(clip: Clip): boolean {
  return clip.state !== 'recording'
}

/** Returns the clips from oldest to newest. */
export function sortClips(clips: Iterable<Clip>): Clip[] {
  return [...clips].sort((a, b) => compareStrings(a.recordedAt, b.recordedAt))
}

/** Returns the clips of one card from oldest to newest. */
export function getCardClips(clips: Iterable<Clip>, cardId: string): Clip[] {
  return sortClips([...clips].filter((clip) => clip.cardId === cardId))
}
