export const STORAGE_FORMAT_VERSION = 2

/** Keys that hold one value. */
export const STORAGE_KEYS = {
  formatVersion: 'format-version',
  account: 'account',
  codeRequest: 'code-request',
  entitlement: 'entitlement',
  incompleteRestores: 'incomplete-restores',
  preferences: 'preferences',
  quota: 'quota',
} as const

/** A record's key is its collection's prefix followed by its id. */
export const KEY_PREFIXES = {
  brands: 'brand:',
  cards: 'card:',
  clips: 'clip:',
  drafts: 'draft:',
  messages: 'message:',
} as const

/** Followed by the key of a corrupt value, to hold a copy of its text. */
export const CORRUPT_COPY_PREFIX = 'corrupt:'
