export type Orientation = 'portrait' | 'landscape'

export interface OrientationService {
  /** False where the system ignores a lock, as on a tablet. */
  canLock: () => boolean
  /** Applies to the whole window. */
  lock: (orientation: Orientation) => Promise<void>
}
