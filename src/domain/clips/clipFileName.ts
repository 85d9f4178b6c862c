import { clipSchema, type Clip } from './clip'

const SEPARATOR = '_'

/** The name encodes the clip's fields, so a record that was never written can be recovered. */
export function getClipFileName({ id, cardId, durationSec, recordedAt }: Clip): string {
  return [id, cardId, Math.round(durationSec * 1000), Date.parse(recordedAt)].join(SEPARATOR)
}

export function indexByClipId<T extends { name: string }>(files: readonly T[]): Map<string, T> {
  return new Map(files.map((file) => [file.name.split(SEPARATOR)[0] ?? '', file]))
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
