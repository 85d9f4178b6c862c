export { APP_STORE } from './appStore'
export { PaywallScreen } from './PaywallScreen'
export { TermsSheet } from './TermsSheet'
export { useSubscription } from './useSubscription'
