import { getCalendars } from 'expo-localization'

import { getActivePlan, type Entitlement, type Plan } from '@/domain/billing/entitlement'
import { BRAND_LIMITS, type BrandProfile } from '@/domain/brands/brand'
import { DEFAULT_LANGUAGE_NAME } from '@/domain/brands/languages'
import { CARD_LIMITS, type CardContent } from '@/domain/cards/card'
import {
  MAX_CARDS_PER_REPLY,
  MAX_MESSAGE_LENGTH,
  type ChatMessage,
  type Idea,
} from '@/domain/chat/message'
import { truncateText } from '@/domain/text'

import type { ApiSchemas, QuotaParams } from './apiTypes'
import { cardTextSchema, hashtagSchema, MAX_FORMAT_LENGTH, MAX_IDEA_COUNT } from './responseSchemas'

// Stored records have no length limits and can come from an edited backup, so every builder
// reduces its input to what the server accepts.

const MAX_MESSAGE_COUNT = 20
const MAX_TEMPLATE_ID_LENGTH = 80
const BLANK_TEXT_PLACEHOLDER = '-'

/** Control characters and lone surrogates: 6 bytes each in JSON, enough to exceed the body limit. */
const UNPRINTABLE_PATTERN = /(?![\n\t])[\p{Cc}\p{Cs}]/gu

export function buildQuotaParams(
  entitlement: Entitlement,
  now: Date,
): QuotaParams & { plan: Plan } {
  const plan = getActivePlan(entitlement, now)
  const [{ timeZone }] = getCalendars()
  return {
    plan,
    purchasedAt: plan === 'none' ? undefined : (entitlement.purchasedAt ?? undefined),
    // A phone can report an offset such as "GMT+05:30", and the server accepts only IANA names.
    timeZone: timeZone?.includes('/') ? timeZone : undefined,
  }
}

/** `conversation` holds the brand's messages from oldest to newest. */
export function buildGenerateRequest(
  prompt: ChatMessage,
  brand: BrandProfile,
  conversation: readonly ChatMessage[],
): ApiSchemas['GenerateRequest'] {
  const history = conversation.filter((message) => message.status === 'sent')
  const messages = [...history, { ...prompt, role: 'user' as const }].slice(-MAX_MESSAGE_COUNT)
  const latestCardsIndex = messages.findLastIndex(
    ({ role, cards }) => role === 'assistant' && cards.length > 0,
  )

  return {
    requestId: prompt.id,
    brand: buildBrandFields(brand),
    messages: messages.map((message, index) => ({
      role: message.role,
      text: sanitizeRequiredText(message.text, MAX_MESSAGE_LENGTH),
      cards: index === latestCardsIndex ? getValidCards(message) : undefined,
      titles: index === latestCardsIndex ? undefined : getTitles(message),
    })),
    templateId: sanitizeText(prompt.templateId ?? '', MAX_TEMPLATE_ID_LENGTH) || null,
    ...prompt.options,
    ...buildTaskFields(prompt),
  }
}

export function buildReportRequest(reply: ChatMessage): ApiSchemas['ReportRequest'] {
  return {
    reply: sanitizeRequiredText(reply.text, MAX_MESSAGE_LENGTH),
    cards: getValidCards(reply),
    ideas: reply.ideas?.slice(0, MAX_IDEA_COUNT).map(buildIdea),
  }
}

function buildBrandFields(brand: BrandProfile): ApiSchemas['Brand'] {
  return {
    name: sanitizeRequiredText(brand.name, BRAND_LIMITS.name),
    description: sanitizeRequiredText(brand.description, BRAND_LIMITS.description),
    audience: sanitizeText(brand.audience, BRAND_LIMITS.audience),
    tone: sanitizeText(brand.tone, BRAND_LIMITS.tone),
    sector: brand.sector,
    outputLanguage:
      sanitizeText(brand.outputLanguage, BRAND_LIMITS.outputLanguage) || DEFAULT_LANGUAGE_NAME,
    businessDetails: sanitizeText(brand.businessDetails, BRAND_LIMITS.businessDetails),
  }
}

function buildTaskFields({ task }: ChatMessage): Partial<ApiSchemas['GenerateRequest']> {
  switch (task?.type) {
    case 'ideas':
      return { ideaCount: MAX_IDEA_COUNT }
    case 'revision':
      return { attachedCard: buildAttachedCard(task.card) }
    case 'topics':
      return { topics: task.ideas.slice(0, MAX_CARDS_PER_REPLY).map(buildIdea) }
    case undefined:
      return {}
  }
}

function buildAttachedCard(card: CardContent): ApiSchemas['AttachedCard'] {
  return {
    title: sanitizeText(card.title, CARD_LIMITS.title),
    hook: sanitizeText(card.hook, CARD_LIMITS.hook),
    steps: card.steps.map((step) => sanitizeText(step, CARD_LIMITS.step)).filter(Boolean),
    script: sanitizeText(card.script, CARD_LIMITS.script),
    caption: sanitizeText(card.caption, CARD_LIMITS.caption),
    hashtags: card.hashtags.filter((hashtag) => hashtagSchema.safeParse(hashtag).success),
  }
}

function buildIdea({ title, format }: Idea): ApiSchemas['Idea'] {
  return {
    title: sanitizeRequiredText(title, CARD_LIMITS.title),
    format: sanitizeText(format, MAX_FORMAT_LENGTH),
  }
}

function getTitles({ cards, ideas = [] }: ChatMessage): string[] {
  return [...cards, ...ideas]
    .slice(0, MAX_IDEA_COUNT)
    .map(({ title }) => sanitizeRequiredText(title, CARD_LIMITS.title))
}

function getValidCards({ cards }: ChatMessage): ApiSchemas['GeneratedCard'][] {
  return cards
    .flatMap((card) => cardTextSchema.safeParse(card).data ?? [])
    .slice(0, MAX_CARDS_PER_REPLY)
}

function sanitizeText(text: string, maxLength: number): string {
  return truncateText(text.replace(UNPRINTABLE_PATTERN, '').trim(), maxLength)
}

function sanitizeRequiredText(text: string, maxLength: number): string {
  return sanitizeText(text, maxLength) || BLANK_TEXT_PLACEHOLDER
}
