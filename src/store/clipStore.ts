import { create } from 'zustand'

import type { Clip } from '@/domain/clips/clip'

import type { RecordMap } from './records'

export const useClipStore = create<RecordMap<Clip>>(() => new Map())
