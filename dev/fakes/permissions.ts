import { createStore, type StoreApi } from 'zustand/vanilla'

import type { PermissionName, PermissionService, PermissionStatus } from '@/services/permissions'

/** `willGrant` and `willDeny` are requestable, and name the answer to the system prompt. */
export type FakePermissionState = 'willGrant' | 'willDeny' | 'granted' | 'blocked'

export type FakePermissionStates = Record<PermissionName, FakePermissionState>

export interface FakePermissionService extends PermissionService {
  store: StoreApi<FakePermissionStates>
}

export function createFakePermissionService(
  openSettings: () => Promise<void>,
): FakePermissionService {
  const store = createStore<FakePermissionStates>(() => ({
    notifications: 'willGrant',
    camera: 'willGrant',
    microphone: 'willGrant',
    photoLibrary: 'willGrant',
  }))

  async function getStatus(name: PermissionName): Promise<PermissionStatus> {
    const state = store.getState()[name]
    return state === 'willGrant' || state === 'willDeny' ? 'requestable' : state
  }

  function request(name: PermissionName): Promise<PermissionStatus> {
    const state = store.getState()[name]
    if (state === 'willGrant') store.setState({ [name]: 'granted' })
    if (state === 'willDeny') store.setState({ [name]: 'blocked' })
    return getStatus(name)
  }

  return { store, getStatus, request, openSettings }
}
