/** A handle holds only its icon, unlike the row of a card whose title starts with "Reorder". */
const HANDLE_SELECTOR = '[aria-label^="Reorder "]:not(:has(> :nth-child(2)))'

/**
 * Stops a touch on a `ReorderHandle` from scrolling. react-native-sortables does so only once the
 * drag is active, two frames later, and by then the browser can have cancelled a quick drag.
 */
export function preventHandleScrolling(): void {
  document.addEventListener(
    'touchstart',
    (event) => {
      const { target } = event
      const isOnHandle = target instanceof Element && target.closest(HANDLE_SELECTOR)
      if (isOnHandle) event.preventDefault()
    },
    { passive: false },
  )
}
