import {
  createContext,
  use,
  useId,
  useLayoutEffect,
  useRef,
  useState,
  type Dispatch,
  type ReactElement,
  type ReactNode,
  type SetStateAction,
} from 'react'
import { StyleSheet, View } from 'react-native'

import { ToastRootContext } from './ToastAnchor'
import { ToastHost } from './ToastHost'

type Overlays = ReadonlyMap<string, ReactNode>

const SetOverlaysContext = createContext<Dispatch<SetStateAction<Overlays>> | null>(null)

/** Whether no other portal lies above the one that reads this context. */
export const IsTopPortalContext = createContext(true)

/**
 * Draws sheets above its children, and toasts above the sheets. Sheets are ordinary views here,
 * because iOS cannot present a `Modal` or a system sheet while another `Modal` is dismissing.
 */
export function OverlayProvider({ children }: { children: ReactNode }): ReactElement {
  const [overlays, setOverlays] = useState<Overlays>(new Map())
  const rootRef = useRef<View>(null)

  return (
    <SetOverlaysContext value={setOverlays}>
      <View ref={rootRef} collapsable={false} style={styles.root}>
        <View aria-hidden={overlays.size > 0} collapsable={false} style={styles.content}>
          <ToastRootContext value={rootRef}>{children}</ToastRootContext>
        </View>
        <View collapsable={false} style={[StyleSheet.absoluteFill, styles.overlays]}>
          {Array.from(overlays, ([id, overlay], index) => (
            <IsTopPortalContext key={id} value={index === overlays.size - 1}>
              {overlay}
            </IsTopPortalContext>
          ))}
        </View>
        <ToastHost position={overlays.size > 0 ? 'top' : 'bottom'} />
      </View>
    </SetOverlaysContext>
  )
}

/** Renders its children in the nearest `OverlayProvider`, above the portals mounted earlier. */
export function Portal({ children }: { children: ReactNode }): null {
  const id = useId()
  const setOverlays = use(SetOverlaysContext)
  if (!setOverlays) throw new Error('Portal must be rendered inside OverlayProvider')

  useLayoutEffect(() => {
    setOverlays((overlays) => new Map(overlays).set(id, children))
  }, [id, children, setOverlays])

  useLayoutEffect(() => {
    return () => setOverlays((overlays) => new Map([...overlays].filter(([key]) => key !== id)))
  }, [id, setOverlays])

  return null
}

const styles = StyleSheet.create({
  root: { flex: 1, overflow: 'hidden' },
  content: { flex: 1 },
  overlays: { pointerEvents: 'box-none' },
})
