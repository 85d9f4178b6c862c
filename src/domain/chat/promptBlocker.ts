import { hasAccess } from '@/domain/billing/access'
import type { Entitlement } from '@/domain/billing/entitlement'
import type { BrandProfile } from '@/domain/brands/brand'
import { findTemplate } from '@/domain/templates'

import type { Prompt } from './conversation'
import { mayBeCharged } from './message'
import { findExceededLimit } from './revision'

export type PromptBlocker =
  | 'replyPending'
  | 'offline'
  | 'cardTooLong'
  | 'brandLocked'
  | 'templateLocked'
  | 'quotaExhausted'
  | 'consentMissing'
  | 'unauthorized'

export interface SendContext {
  brands: readonly BrandProfile[]
  entitlement: Entitlement
  remainingCount: number
  hasConsent: boolean
  isOnline: boolean
  isReplyPending: boolean
  isSignedIn: boolean
}

/** Returns the first thing that prevents sending `prompt`, whether it is new or a retry. */
export function findPromptBlocker(
  prompt: Prompt,
  context: SendContext,
  now: Date,
): PromptBlocker | null {
  const { brandId, templateId, task } = prompt
  const { brands, entitlement } = context

  if (context.isReplyPending) return 'replyPending'
  if (!context.isOnline) return 'offline'
  if (task?.type === 'revision' && findExceededLimit(task.card)) return 'cardTooLong'

  // A charged request is redelivered regardless of the current plan and quota.
  if (!mayBeCharged(prompt)) {
    const proOnly = findTemplate(templateId)?.proOnly ?? false
    if (!hasAccess({ feature: 'brandGeneration', brandId, brands }, entitlement, now))
      return 'brandLocked'
    if (!hasAccess({ feature: 'template', proOnly }, entitlement, now)) return 'templateLocked'
    if (context.remainingCount === 0) return 'quotaExhausted'
  }

  if (!context.hasConsent) return 'consentMissing'
  return context.isSignedIn ? null : 'unauthorized'
}
