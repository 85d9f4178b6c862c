import { create } from 'zustand'

interface SignInState {
  /** What the user was doing when sign-in was required. It runs after a successful sign-in. */
  pendingAction: (() => void) | null
}

export const useSignInStore = create<SignInState>(() => ({ pendingAction: null }))

export function setSignInAction(pendingAction: SignInState['pendingAction']): void {
  useSignInStore.setState({ pendingAction })
}
