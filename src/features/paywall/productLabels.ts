import { addDays } from 'date-fns/addDays'

import type { PaidPlan } from '@/domain/billing/entitlement'
import type { Product } from '@/services/billing'
import { formatLongDate } from '@/services/locale'

import { APP_STORE } from './appStore'

export const BILLING_PERIOD_LABELS: Record<PaidPlan, string> = {
  monthly: 'a month',
  annual: 'a year',
}

export function formatPurchaseLabel({ plan, price, trialDays }: Product): string {
  return trialDays > 0
    ? `Start ${trialDays}-day free trial`
    : `Subscribe for ${price} ${BILLING_PERIOD_LABELS[plan]}`
}

export function formatRenewalTerms({ plan, price, trialDays }: Product, now: Date): string {
  const periodPrice = `${price} ${BILLING_PERIOD_LABELS[plan]}`
  const payment =
    trialDays > 0
      ? `Free until ${formatLongDate(addDays(now, trialDays), now)}, then ${periodPrice}.`
      : `${periodPrice}, starting today.`
  return `${payment} Renews until you cancel in ${APP_STORE.name}.`
}
