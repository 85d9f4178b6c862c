export type Unsubscribe = () => void

/** Returns one function that ends all the subscriptions. */
export function combineSubscriptions(subscriptions: Unsubscribe[]): Unsubscribe {
  return () => subscriptions.forEach((unsubscribe) => unsubscribe())
}
