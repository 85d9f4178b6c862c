import { useNavigation } from '@react-navigation/native'

import { setSignInAction } from '@/store/state/signInStore'

/** Returns a function that opens the sign-in screen and runs `action` if the user signs in. */
export function useOpenSignIn(): (action: () => void) => void {
  const navigation = useNavigation()
  return (action) => {
    setSignInAction(action)
    navigation.navigate('SignIn')
  }
}
