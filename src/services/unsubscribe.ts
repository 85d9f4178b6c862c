/** Removes a listener. */
export type Unsubscribe = () => void

/** Returns one function that removes all the listeners. */
export function combineUnsubscribes(unsubscribes: Unsubscribe[]): Unsubscribe {
  return () => unsubscribes.forEach((unsubscribe) => unsubscribe())
}
