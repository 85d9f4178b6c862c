import { useNavigation } from '@react-navigation/native'
import { useMutation } from '@tanstack/react-query'
import type { ReactElement } from 'react'

import { ListItem, showToast } from '@/components/ui'
import { useShowError } from '@/hooks/useShowError'
import { useServices } from '@/services/ServicesContext'
import { signOut, useSessionStore } from '@/store/state/sessionStore'

import { DeleteAccountItem } from './DeleteAccountItem'
import { SettingsSection } from './SettingsSection'

export function AccountSection(): ReactElement {
  const navigation = useNavigation()
  const services = useServices()
  const showError = useShowError()
  const account = useSessionStore((state) => state.account)
  const signOutMutation = useMutation({
    mutationFn: () => signOut(services),
    onSuccess: () => showToast({ message: 'Signed out. Your cards are still here.' }),
    onError: (error) => showError('Couldn’t sign you out. Try again.', error),
  })

  if (account === null) {
    return (
      <SettingsSection title="Account" footer="You need an account only for AI cards.">
        <ListItem
          title="Sign in"
          icon="log-in"
          variant="accent"
          onPress={() => navigation.navigate('SignIn')}
        />
      </SettingsSection>
    )
  }
  return (
    <SettingsSection title="Account">
      <ListItem title={account.email} subtitle="Signed in" icon="user" />
      <ListItem
        title="Sign out"
        icon="log-out"
        variant="accent"
        loading={signOutMutation.isPending}
        onPress={() => signOutMutation.mutate()}
      />
      <DeleteAccountItem />
    </SettingsSection>
  )
}
