import type { ReactElement } from 'react'
import { useStore } from 'zustand'

import type { ChipOption } from '@/components/ui'
import { FREE_ENTITLEMENT, isProActive, type Entitlement } from '@/domain/billing/entitlement'
import { setEntitlement } from '@/store/state/entitlementStore'
import {
  createSubscription,
  type FakeBillingService,
  type FakeBillingState,
} from '@dev/fakes/billing'

import { MenuChoice } from './MenuChoice'

type PlanPreset = Entitlement['plan'] | 'trial' | 'expired'

const PLAN_OPTIONS: ChipOption<PlanPreset>[] = [
  { value: 'none', label: 'Free' },
  { value: 'trial', label: 'Trial' },
  { value: 'monthly', label: 'Monthly' },
  { value: 'annual', label: 'Annual' },
  { value: 'expired', label: 'Expired' },
]

const PURCHASE_OPTIONS: ChipOption<FakeBillingState['purchaseOutcome']>[] = [
  { value: 'purchased', label: 'Succeeds' },
  { value: 'cancelled', label: 'Is cancelled' },
  { value: 'failed', label: 'Fails' },
]

const TRIAL_OPTIONS: ChipOption<boolean>[] = [
  { value: false, label: 'Eligible' },
  { value: true, label: 'Already used' },
]

const RESTORE_OPTIONS: ChipOption<boolean>[] = [
  { value: false, label: 'Finds nothing' },
  { value: true, label: 'Finds an annual plan' },
]

const STORE_OPTIONS: ChipOption<FakeBillingState['storeStatus']>[] = [
  { value: 'available', label: 'Available' },
  { value: 'noProducts', label: 'No products' },
  { value: 'unreachable', label: 'Unreachable' },
  { value: 'unresponsive', label: 'Unresponsive' },
]

/** The developer menu's controls for the fake store. */
export function BillingControls({ billing }: { billing: FakeBillingService }): ReactElement {
  const { store } = billing
  const state = useStore(store)

  function applyPlanPreset(preset: PlanPreset): void {
    store.setState({ entitlement: createPresetEntitlement(preset) })
    if (preset === 'expired') billing.expireSubscription()
    // The app would otherwise see the change only on its next foreground.
    setEntitlement(store.getState().entitlement)
  }

  return (
    <>
      <MenuChoice
        label="Plan"
        options={PLAN_OPTIONS}
        value={getPlanPreset(state.entitlement)}
        onChange={applyPlanPreset}
      />
      <MenuChoice
        label="Next purchase"
        options={PURCHASE_OPTIONS}
        value={state.purchaseOutcome}
        onChange={(purchaseOutcome) => store.setState({ purchaseOutcome })}
      />
      <MenuChoice
        label="Free trial"
        options={TRIAL_OPTIONS}
        value={state.isTrialUsed}
        onChange={(isTrialUsed) => store.setState({ isTrialUsed })}
      />
      <MenuChoice
        label="Restore purchases"
        options={RESTORE_OPTIONS}
        value={state.restorableEntitlement !== null}
        onChange={(isRestorable) =>
          store.setState({
            restorableEntitlement: isRestorable ? createSubscription('annual') : null,
          })
        }
      />
      <MenuChoice
        label="Store"
        options={STORE_OPTIONS}
        value={state.storeStatus}
        onChange={(storeStatus) => store.setState({ storeStatus })}
      />
    </>
  )
}

function createPresetEntitlement(preset: PlanPreset): Entitlement {
  if (preset === 'none') return FREE_ENTITLEMENT
  return createSubscription(preset === 'annual' ? 'annual' : 'monthly', preset === 'trial')
}

function getPlanPreset(entitlement: Entitlement): PlanPreset {
  if (entitlement.tier === 'free') return 'none'
  if (!isProActive(entitlement, new Date())) return 'expired'
  return entitlement.inTrial ? 'trial' : entitlement.plan
}
