/** Keeps the page's title, which React Navigation would replace with the name of each route. */
export function pinDocumentTitle(): void {
  const { title } = document
  const observer = new MutationObserver(() => {
    if (document.title !== title) document.title = title
  })
  observer.observe(document.head, { childList: true, subtree: true })
}
