export { SignInScreen } from './SignInScreen'
export { useOpenSignIn } from './useOpenSignIn'
