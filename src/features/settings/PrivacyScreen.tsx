import type { ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'

import { Screen, ScreenScrollView, StackHeader } from '@/components/layout'
import { ListItem, Text } from '@/components/ui'
import { APP_STORE } from '@/features/paywall'
import { spacing } from '@/theme'

import { SettingsSection } from './SettingsSection'

export function PrivacyScreen(): ReactElement {
  return (
    <Screen>
      <StackHeader title="Privacy" />
      <ScreenScrollView contentContainerStyle={styles.content}>
        <View style={styles.introduction}>
          <Text role="heading" variant="title">
            What leaves your phone
          </Text>
          <Text color="textSecondary">
            Your brands, cards, chats and videos are stored only on this phone. Follow my voice
            listens on this phone too, and keeps nothing. Hookline has no adverts and no tracking.
          </Text>
        </View>
        <SettingsSection title="Sent to our server">
          <ListItem
            alignTop
            title="When you sign in"
            subtitle="Your email address, so that we can send you a code."
            icon="mail"
            iconColor="blue"
          />
          <ListItem
            alignTop
            title="While you’re signed in"
            subtitle="Your account ID, plan, purchase date and time zone, to count the AI cards you have left."
            icon="user"
            iconColor="teal"
          />
          <ListItem
            alignTop
            title="When you use AI"
            subtitle="The brand’s profile with its prices, hours and links, the last 20 messages of its chat with their cards and ideas, your options, and any card you attach. Never your notes or the rest of your Library. Our server stores none of this text. It passes it to an AI model, which another company may run."
            icon="zap"
            iconColor="violet"
          />
          <ListItem
            alignTop
            title="When you report a reply"
            subtitle="That reply and its cards or ideas, which are emailed to our support team with your account ID."
            icon="flag"
            iconColor="orange"
          />
        </SettingsSection>
        <SettingsSection
          title="Kept on our server"
          footer={`Payments go through ${APP_STORE.name}, so we never see your payment details. Exports go only where you share them.`}
        >
          <ListItem
            alignTop
            title="Your account"
            subtitle="Your email address, sign-ins, purchase date and how many AI cards you have used. Delete account, in Settings, erases them all."
            icon="server"
            iconColor="green"
          />
        </SettingsSection>
      </ScreenScrollView>
    </Screen>
  )
}

const styles = StyleSheet.create({
  content: { gap: spacing.sm },
  introduction: { gap: spacing.sm, paddingHorizontal: spacing.xs },
})
