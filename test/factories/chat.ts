import { randomUUID } from 'node:crypto'

import { MONTHLY_CARD_LIMITS } from '@/domain/billing/entitlement'
import type { CardContent } from '@/domain/cards/card'
import type { CardPreview, ChatMessage, Idea } from '@/domain/chat/message'
import type { QuotaState } from '@/domain/chat/quota'
import { NOW } from '@test/clock'

import { BRAND_ID } from './records'

/** The user that the fake API server signs in. */
export const USER_ID = '00000000-0000-4000-8000-0000000000aa'

/** A user message that was sent. */
export function buildMessage(overrides: Partial<ChatMessage> = {}): ChatMessage {
  return {
    id: randomUUID(),
    brandId: BRAND_ID,
    role: 'user',
    text: 'Clients keep cutting their own fringe',
    templateId: null,
    cardIds: [],
    cards: [],
    status: 'sent',
    createdAt: '2027-01-08T09:00:00.000Z',
    ...overrides,
  }
}

/** An assistant message with one preview, which follows `buildMessage()`. */
export function buildReply(overrides: Partial<ChatMessage> = {}): ChatMessage {
  return buildMessage({
    role: 'assistant',
    text: 'Here is one you can film alone, between two clients.',
    cards: [buildPreview()],
    createdAt: '2027-01-08T09:00:05.000Z',
    ...overrides,
  })
}

export function buildGeneratedCard(overrides: Partial<CardContent> = {}): CardContent {
  return {
    title: 'Three fringe mistakes',
    hook: 'Put the kitchen scissors down.',
    steps: ['You, holding scissors', 'Close-up of a wet fringe', 'Point-cutting, from the side'],
    script:
      'Wet hair shrinks as it dries. [Show the fringe] Cut it dry, point the scissors up and take less than you think. Or pop in and we will do it for you.',
    caption: 'Read this before your next trim.',
    hashtags: ['#fringe', '#haircut', '#hairtips'],
    ...overrides,
  }
}

export function buildPreview(overrides: Partial<CardPreview> = {}): CardPreview {
  return { ...buildGeneratedCard(), id: randomUUID(), ...overrides }
}

/** Ideas with the titles "Idea 1", "Idea 2" and so on. */
export function buildIdeas(count: number): Idea[] {
  return Array.from({ length: count }, (_, index) => ({
    id: randomUUID(),
    title: `Idea ${index + 1}`,
    format: 'Quick tip',
  }))
}

/** The unused quota at `NOW`. A paid `plan` gets the period of `buildProEntitlement()`. */
export function buildQuota({ plan = 'none', ...overrides }: Partial<QuotaState> = {}): QuotaState {
  const period =
    plan === 'none'
      ? { periodStart: '2027-01-01', periodEnd: '2027-02-01' }
      : { periodStart: '2026-12-16', periodEnd: '2027-01-16' }
  return {
    userId: USER_ID,
    plan,
    ...period,
    limit: MONTHLY_CARD_LIMITS[plan],
    used: 0,
    syncedAt: NOW.toISOString(),
    ...overrides,
  }
}
