import type { NavigatorScreenParams, RouteProp } from '@react-navigation/native'
import type { StackScreenProps } from '@react-navigation/stack'

import type { PaywallReason } from '@/domain/billing/access'
import type { CardFilters } from '@/domain/cards/filters'

export type TabParamList = {
  Home: undefined
  Chat: { templateId?: string; shouldFocusInput?: boolean } | undefined
  /** `filters` replaces the current filters. Those that it omits are turned off. */
  Library: { filters?: Partial<CardFilters> } | undefined
  /** Without `dayKey` the current day is selected, and without `brandId` every brand shows. */
  Calendar: { dayKey?: string; brandId?: string } | undefined
}

/** `batchCardIds` lists every card of a Shoot all run, in order. */
interface ShootParams {
  cardId: string
  batchCardIds?: string[]
  /** Set when a run continues from another screen. */
  batchStartedAt?: string
}

/** A card whose script contains `pastedText`, which is to be converted in place. */
export interface PasteTarget {
  cardId: string
  pastedText: string
}

export type RootStackParamList = {
  Onboarding: undefined
  CreateBrand: undefined
  Tabs: NavigatorScreenParams<TabParamList> | undefined
  Brands: undefined
  BrandEditor: { brandId: string } | undefined
  SignIn: undefined
  Templates: undefined
  Paste: { brandId?: string | null; target?: PasteTarget } | undefined
  /** `isPosting` opens the card at Copy caption and Mark published. */
  CardDetail: { cardId: string; isNew?: boolean; isPosting?: boolean }
  Teleprompter: ShootParams
  Camera: ShootParams
  ShootSummary: {
    batchCardIds: string[]
    batchStartedAt: string
    screenName: 'Teleprompter' | 'Camera'
  }
  Paywall: { reason: PaywallReason }
  Stats: undefined
  Settings: undefined
  WidgetHelp: undefined
  Privacy: undefined
}

export type RootScreenProps<Name extends keyof RootStackParamList> = StackScreenProps<
  RootStackParamList,
  Name
>

export interface TabScreenProps<Name extends keyof TabParamList> {
  route: RouteProp<TabParamList, Name>
}

declare global {
  namespace ReactNavigation {
    interface RootParamList extends RootStackParamList {}
  }
}
