import { useNavigation } from '@react-navigation/native'
import type { ReactElement } from 'react'

import { ListItem, showToast } from '@/components/ui'
import { useServices } from '@/services/ServicesContext'
import { useSessionStore } from '@/store/state/sessionStore'
import { signOut } from '@/store/use-cases/session'

import { DeleteAccountItem } from './DeleteAccountItem'
import { SettingsSection } from './SettingsSection'

export function AccountSection(): ReactElement {
  const navigation = useNavigation()
  const services = useServices()
  const account = useSessionStore((state) => state.account)

  async function signOutWithToast(): Promise<void> {
    await signOut(services)
    showToast({ message: 'Signed out. Your cards are still here.' })
  }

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
        onPress={() => void signOutWithToast()}
      />
      <DeleteAccountItem />
    </SettingsSection>
  )
}
