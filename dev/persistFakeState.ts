import AsyncStorage from '@react-native-async-storage/async-storage'
import type { StoreApi } from 'zustand/vanilla'

/** Restores a fake's state and stores each change, so that it survives a reload. */
export async function persistFakeState<State>(name: string, store: StoreApi<State>): Promise<void> {
  const key = `dev:${name}`
  const storedState = await AsyncStorage.getItem(key)
  if (storedState !== null) store.setState(JSON.parse(storedState) as Partial<State>)

  store.subscribe((state) => {
    AsyncStorage.setItem(key, JSON.stringify(state)).catch(console.error)
  })
}
