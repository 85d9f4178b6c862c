export { PrivacyScreen } from './PrivacyScreen'
export { SettingsScreen } from './SettingsScreen'
export { WidgetHelpScreen } from './WidgetHelpScreen'
