interface Hooks {
  hook: string
  spareHooks?: string[]
}

/** Makes `spareHook` the hook. The replaced hook takes its index, unless it is blank. */
export function swapHook<Card extends Hooks>(card: Card, spareHook: string): Card {
  if (!card.spareHooks?.includes(spareHook)) return card
  const spareHooks = card.spareHooks
    .map((hook) => (hook === spareHook ? card.hook : hook))
    .filter((hook) => hook.trim() !== '')
  return { ...card, hook: spareHook, spareHooks: [...new Set(spareHooks)] }
}
