import type { VideoCard } from '@/domain/cards/card'
import { getHashtagKey } from '@/domain/cards/hashtags'
import { findHashtags } from '@/domain/cards/hashtagSyntax'
import { formatCount, formatNumber } from '@/domain/text'

/** Lengths are in UTF-16 code units. */
export interface SocialPlatform {
  name: string
  maxCaptionLength: number
  maxHashtagCount: number
  /** Set when the platform takes a title beside the caption. */
  maxTitleLength?: number
}

export const SOCIAL_PLATFORM_IDS = ['instagram', 'tiktok', 'youtubeShorts'] as const

export type SocialPlatformId = (typeof SOCIAL_PLATFORM_IDS)[number]

export const SOCIAL_PLATFORMS: Record<SocialPlatformId, SocialPlatform> = {
  instagram: { name: 'Instagram', maxCaptionLength: 2200, maxHashtagCount: 5 },
  tiktok: { name: 'TikTok', maxCaptionLength: 4000, maxHashtagCount: 5 },
  youtubeShorts: {
    name: 'YouTube Shorts',
    maxCaptionLength: 5000,
    maxHashtagCount: 60,
    maxTitleLength: 100,
  },
}

export interface LimitUsage {
  unit: 'character' | 'hashtag'
  count: number
  limit: number
}

/** Returns the text to post: the caption, then each hashtag that it does not already contain. */
export function buildCaptionText(card: Pick<VideoCard, 'caption' | 'hashtags'>): string {
  const inlineKeys = new Set(findHashtags(card.caption).map(getHashtagKey))
  const hashtags = card.hashtags.filter((hashtag) => !inlineKeys.has(getHashtagKey(hashtag)))
  return `${card.caption.trim()}\n\n${hashtags.join(' ')}`.trim()
}

export function measureCaption(text: string, platform: SocialPlatform): LimitUsage[] {
  return [
    measureLength(text, platform.maxCaptionLength),
    { unit: 'hashtag', count: findHashtags(text).length, limit: platform.maxHashtagCount },
  ]
}

export function measureLength(text: string, limit: number): LimitUsage {
  return { unit: 'character', count: text.length, limit }
}

/** Returns "110 / 2,200 characters · 3 / 5 hashtags". */
export function formatUsages(usages: readonly LimitUsage[]): string {
  return usages
    .map(({ unit, count, limit }) => `${formatNumber(count)} / ${formatCount(limit, unit)}`)
    .join(' · ')
}

/** Returns what the user must remove, or null when the text is within every limit. */
export function getLimitWarning(
  usages: readonly LimitUsage[],
  platformName: string,
): string | null {
  const excesses = usages
    .filter(({ count, limit }) => count > limit)
    .map(({ unit, count, limit }) => formatCount(count - limit, unit))
  if (excesses.length === 0) return null
  return `Remove ${excesses.join(' and ')} before you post to ${platformName}.`
}
