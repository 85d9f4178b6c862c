import type { IconName } from '@/components/ui'
import type { PaywallReason } from '@/domain/billing/access'
import { MONTHLY_CARD_LIMITS } from '@/domain/billing/entitlement'

export interface Benefit {
  icon: IconName
  title: string
}

export const BENEFITS = {
  camera: { icon: 'video', title: 'Record while you read' },
  quota: { icon: 'zap', title: `Up to ${MONTHLY_CARD_LIMITS.annual} AI cards a month` },
  brands: { icon: 'briefcase', title: 'Every brand and template' },
  widget: { icon: 'smartphone', title: 'A home screen widget' },
  stats: { icon: 'bar-chart-2', title: 'Stats on what you finish' },
} as const satisfies Record<string, Benefit>

/** The benefit that the Paywall shows first, worded for what the user tapped. */
interface FeaturedBenefit {
  benefit: Benefit
  title: string
  message: string
}

export function getFeaturedBenefit(reason: PaywallReason, quotaResetDate: string): FeaturedBenefit {
  switch (reason) {
    case 'quota':
      return {
        benefit: BENEFITS.quota,
        title: 'No free AI cards left',
        message: `They reset on ${quotaResetDate}. Pro gives you up to ${MONTHLY_CARD_LIMITS.annual} a month.`,
      }
    case 'upgrade':
    case 'camera':
      return {
        benefit: BENEFITS.camera,
        title: BENEFITS.camera.title,
        message: 'Film step by step, with your script right by the lens.',
      }
    case 'addBrand':
      return {
        benefit: BENEFITS.brands,
        title: 'Add all your brands',
        message: 'Each gets its own voice, its own chat and every template.',
      }
    case 'brandGeneration':
      return {
        benefit: BENEFITS.brands,
        title: 'AI cards for every brand',
        message: 'The free plan writes for your first brand only.',
      }
    case 'template':
      return {
        benefit: BENEFITS.brands,
        title: 'Unlock every template',
        message: 'Use the formats of every sector, for all your brands.',
      }
    case 'widget':
      return {
        benefit: BENEFITS.widget,
        title: 'See your next video at a glance',
        message: 'The widget keeps your next shoot on your home screen.',
      }
    case 'stats':
      return {
        benefit: BENEFITS.stats,
        title: 'See what you finish',
        message: 'Follow your cards from idea to published, week by week.',
      }
  }
}
