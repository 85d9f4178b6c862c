/** The part of AsyncStorage's interface that the app uses. */
export interface KeyValueStorage {
  getAllKeys: () => Promise<readonly string[]>
  getItem: (key: string) => Promise<string | null>
  multiGet: (keys: readonly string[]) => Promise<readonly (readonly [string, string | null])[]>
  multiSet: (entries: [string, string][]) => Promise<void>
  multiRemove: (keys: readonly string[]) => Promise<void>
}
