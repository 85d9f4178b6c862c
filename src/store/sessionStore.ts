import { create } from 'zustand'

import type { Account } from '@/domain/account'

export const useSessionStore = create<{ account: Account | null }>(() => ({ account: null }))
