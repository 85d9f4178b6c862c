import { usePreferencesStore } from '@/store/state/preferencesStore'
import { buildAccount, buildCollections, buildProEntitlement, buildQuota } from '@test/factories'
import { startStores, stopStores } from '@test/startStores'

import { createBackupFiles, shareBackupFile } from './backup'

afterEach(stopStores)

describe('createBackupFiles', () => {
  it('omits the account, the token, the entitlement and the quota', async () => {
    await startStores({
      account: buildAccount(),
      entitlement: buildProEntitlement(),
      quota: buildQuota(),
    })

    const backup = JSON.parse(createBackupFiles()[0].content)

    expect(Object.keys(backup)).toEqual([
      'format',
      'formatVersion',
      'exportedAt',
      'preferences',
      'brands',
      'cards',
      'messages',
      'clips',
    ])
  })
})

describe('shareBackupFile', () => {
  const file = { fileName: 'backup.json', content: '{}', part: { number: 1, count: 1 } }

  it('does not record an export before its last file', async () => {
    const services = await startStores(buildCollections())

    await shareBackupFile(services, { ...file, part: { number: 1, count: 2 } })

    expect(usePreferencesStore.getState().lastExportedAt).toBeNull()
  })

  it('does not record an export that failed', async () => {
    const services = await startStores(buildCollections())
    services.sharing.shareFile.mockRejectedValue(new Error('ENOSPC'))

    await expect(shareBackupFile(services, file)).rejects.toThrow('ENOSPC')

    expect(usePreferencesStore.getState().lastExportedAt).toBeNull()
  })
})
