import { create } from 'zustand'

interface PaywallState {
  /** What the user was doing when the Paywall opened. The Paywall runs it after a purchase. */
  pendingAction: (() => void) | null
}

export const usePaywallStore = create<PaywallState>(() => ({ pendingAction: null }))

export function setPaywallAction(pendingAction: PaywallState['pendingAction']): void {
  usePaywallStore.setState({ pendingAction })
}
