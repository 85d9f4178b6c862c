/**
 * Stops a touch on a `ReorderHandle` from scrolling. react-native-sortables does so only once the
 * drag is active, two frames later, and by then the browser can have cancelled a quick drag.
 */
export function preventHandleScrolling(): void {
  document.addEventListener(
    'touchstart',
    (event) => {
      const { target } = event
      const isOnHandle =
        target instanceof Element && target.closest('[data-testid="reorder-handle"]')
      if (isOnHandle) event.preventDefault()
    },
    { passive: false },
  )
}
