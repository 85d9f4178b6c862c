import { create } from 'zustand'

import type { ChatMessage } from '@/domain/chat/message'

import type { RecordMap } from './records'

export const useMessageStore = create<RecordMap<ChatMessage>>(() => new Map())
