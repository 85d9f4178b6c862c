import { clipSchema, type Clip } from './clip'

const SEPARATOR = '_'

/** The name encodes the clip's fields, so a record that was never written can be recovered. */
export function getClipFileName({ id, cardId, durationSec, recordedAt }: Clip): string {
  return [id, cardId, Math.round(durationSec * 1000), Date.parse(recordedAt)].join(SEPARATOR)
}

export function getClipId(fileName: string): string {
  return fileName.split(SEPARATOR)[0] ?? ''
}

/** Returns the kept clip that `fileName` describes, or `null` for any other name. */
export function parseClipFileName(fileName: string): Clip | null {
  const [id, cardId, durationMs, recordedAtMs] = fileName.split(SEPARATOR)
  const result = clipSchema.safeParse({
    id,
    cardId,
    state: 'kept',
    assetId: null,
    durationSec: Number(durationMs) / 1000,
    // Unlike `toISOString`, `toJSON` returns null for an invalid date instead of throwing.
    recordedAt: new Date(Number(recordedAtMs)).toJSON(),
  })
  return result.data ?? null
}
