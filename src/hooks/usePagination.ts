import { useState } from 'react'

const PAGE_SIZE = 30

interface Pagination<Item> {
  visibleItems: Item[]
  hiddenCount: number
  showNextPage: () => void
}

/** Limits the rows of a list that is not virtualised. */
export function usePagination<Item>(
  items: readonly Item[],
  initialCount: number,
): Pagination<Item> {
  const [count, setCount] = useState(initialCount)

  return {
    visibleItems: items.slice(0, count),
    hiddenCount: Math.max(0, items.length - count),
    showNextPage: () => setCount(count + PAGE_SIZE),
  }
}
