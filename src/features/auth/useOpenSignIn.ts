import { useNavigation } from '@react-navigation/native'

import { setPendingAction } from '@/store/state/pendingActionStore'

/** Returns a function that opens the sign-in screen and runs `action` if the user signs in. */
export function useOpenSignIn(): (action: () => void) => void {
  const navigation = useNavigation()
  return (action) => {
    setPendingAction(action)
    navigation.navigate('SignIn')
  }
}
