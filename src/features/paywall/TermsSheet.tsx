import type { ReactElement } from 'react'

import { ListGroup, ListItem, Sheet } from '@/components/ui'
import { MONTHLY_CARD_LIMITS } from '@/domain/billing/entitlement'

import { APP_STORE } from './appStore'

const { none, monthly, annual } = MONTHLY_CARD_LIMITS

const TERMS = [
  {
    title: 'Payment and renewal',
    text: `You pay through ${APP_STORE.name}. Pro renews every month or year, at the price shown, until you cancel.`,
  },
  {
    title: 'Free trial',
    text: 'The monthly plan has one free trial per store account. It becomes a paid subscription unless you cancel.',
  },
  {
    title: 'Cancelling',
    text: `Cancel in ${APP_STORE.name} at least 24 hours before the next payment. You keep Pro until that date. Deleting the app or your account doesn’t cancel it.`,
  },
  {
    title: 'AI cards',
    text: `Each month you get ${none} on the free plan, ${monthly} on the monthly plan or ${annual} on the annual plan. Unused cards don’t roll over, and a failed reply uses none.`,
  },
  {
    title: 'When Pro ends',
    text: 'You can still edit and export every card, and your takes stay in Photos. AI writes for your first brand only.',
  },
  {
    title: 'Your content',
    text: 'Your cards and videos are yours, and you are responsible for what you post. AI can be wrong, so check each card first.',
  },
]

interface TermsSheetProps {
  onClose: () => void
}

export function TermsSheet({ onClose }: TermsSheetProps): ReactElement {
  return (
    <Sheet title="Terms of use" onClose={onClose}>
      <ListGroup>
        {TERMS.map(({ title, text }) => (
          <ListItem key={title} title={title} subtitle={text} />
        ))}
      </ListGroup>
    </Sheet>
  )
}
