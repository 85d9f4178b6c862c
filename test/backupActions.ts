import type { PickedFile } from '@/services/documentPicker'
import type { StoredData } from '@/store/storage/readStoredData'

import { buildPickedFile } from './fakes/documentPicker'
import { launchApp, navigateTo, pressButton, renderApp } from './renderApp'

export async function pickFileInSettings(file: PickedFile | null, data: Partial<StoredData> = {}) {
  const services = await renderApp(data)
  services.documentPicker.pickJsonFile.mockResolvedValue(file)
  await navigateTo('Settings')
  await pressButton('Restore a backup')
  return services
}

export async function pickFileInOnboarding(text: string) {
  const services = await launchApp()
  services.documentPicker.pickJsonFile.mockResolvedValue(buildPickedFile(text))
  await pressButton('Restore a backup')
  return services
}
