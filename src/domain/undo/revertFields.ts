/** One value as it was before and after an action, and as it is now. */
export interface Versions<T> {
  before: T
  after: T
  current: T
}

/** Restores each field that the action changed, unless that field was changed again since. */
export function revertFields<T extends object>({ before, after, current }: Versions<T>): T {
  const reverted = { ...current }
  for (const field in current) {
    if (current[field] === after[field]) reverted[field] = before[field]
  }
  return reverted
}
