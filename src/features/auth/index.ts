export { SignInScreen } from './SignInScreen'
export { useAccountDeletedToast } from './useAccountDeletedToast'
export { useOpenSignIn } from './useOpenSignIn'
