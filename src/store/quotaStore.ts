import { create } from 'zustand'

import type { QuotaState } from '@/domain/chat/quota'

export const useQuotaStore = create<{ quota: QuotaState | null }>(() => ({ quota: null }))
