import { DEFAULT_PREFERENCES } from '@/domain/preferences'
import { useBrandStore } from '@/store/state/brandStore'
import { deleteCards } from '@/store/state/cardStore'
import { getDraft, setDraftText } from '@/store/state/draftStore'
import { runUndoable, useUndoStore } from '@/store/state/undoStore'
import { buildFakeVideo } from '@dev/fakes/clipFiles'
import {
  buildAccount,
  buildClip,
  buildCollections,
  buildPreferences,
  buildProEntitlement,
  buildQuota,
  buildReply,
  buildScheduledCard,
} from '@test/factories'
import { createFakeServices } from '@test/fakes/services'
import { startStores, stopStores } from '@test/startStores'

import { deleteAllData } from './deleteAllData'

const entitlement = buildProEntitlement()
const card = buildScheduledCard('2027-01-10T10:00', { reminderOffsetMin: 60 })

afterEach(stopStores)

/** Starts as a signed-in subscriber who has one record of each kind and a reminder. */
async function startWithData(services = createFakeServices()) {
  services.permissions.store.setState({ notifications: 'granted' })
  const data = {
    ...buildCollections({ cards: [card], messages: [buildReply()], clips: [buildClip(card.id)] }),
    account: buildAccount(),
    entitlement,
    preferences: buildPreferences({ appearance: 'dark' }),
    quota: buildQuota({ plan: 'monthly' }),
  }
  return startStores(data, services)
}

describe('deleteAllData', () => {
  it('leaves only the default preferences and the entitlement in storage', async () => {
    const services = await startWithData()

    await deleteAllData(services)

    expect(Object.fromEntries(services.storage.values)).toEqual({
      'format-version': '2',
      entitlement: JSON.stringify(entitlement),
      preferences: JSON.stringify(DEFAULT_PREFERENCES),
    })
  })

  it('removes a corrupt value and its copy', async () => {
    const services = createFakeServices()
    services.storage.values.set('card:corrupt', '{"title":"Private')
    await startWithData(services)

    await deleteAllData(services)

    expect([...services.storage.values.values()].join()).not.toContain('Private')
  })

  it('deletes the session token when the server is unreachable', async () => {
    const services = await startWithData()
    services.api.signOut.mockRejectedValue(new Error('Network Error'))

    await deleteAllData(services)

    expect(await services.tokenStorage.getToken()).toBeNull()
  })

  it('deletes the temporary export files', async () => {
    const services = await startWithData()
    services.sharing.deleteTemporaryFiles.mockClear()

    await deleteAllData(services)

    expect(services.sharing.deleteTemporaryFiles).toHaveBeenCalled()
  })

  it('cancels the reminders before it resolves', async () => {
    const services = await startWithData()
    expect(services.notifications.getReminders()).toHaveLength(1)

    await deleteAllData(services)

    expect(services.notifications.getReminders()).toEqual([])
  })

  it('clears the widget before it resolves', async () => {
    const services = await startWithData()
    expect(services.widget.getContent()).toMatchObject({ kind: 'card' })

    await deleteAllData(services)

    expect(services.widget.getContent()).toEqual({ kind: 'empty' })
  })

  it('deletes the clip files before it resolves', async () => {
    const services = await startWithData()
    services.clipFiles.writeFile(buildFakeVideo(buildClip(card.id)))

    await deleteAllData(services)

    expect(services.clipFiles.store.getState().files).toEqual([])
  })

  it('removes the records while the sign-out request is pending', async () => {
    const services = await startWithData()
    services.api.signOut.mockReturnValue(new Promise(() => undefined))

    void deleteAllData(services)
    await jest.advanceTimersByTimeAsync(0)

    expect(services.storage.values.has(`card:${card.id}`)).toBe(false)
  })

  it('clears the chat drafts', async () => {
    const services = await startWithData()
    setDraftText(card.brandId, 'Our spring offer')

    await deleteAllData(services)

    expect(getDraft(card.brandId).text).toBe('')
  })

  it('clears the undo entries', async () => {
    const services = await startWithData()
    runUndoable('Card deleted', () => deleteCards(() => true))

    await deleteAllData(services)

    expect(useUndoStore.getState().entries).toEqual([])
  })

  it('rejects and keeps the stores when the records cannot be removed', async () => {
    const services = await startWithData()
    jest.spyOn(services.storage, 'multiRemove').mockRejectedValueOnce(new Error('EIO'))

    await expect(deleteAllData(services)).rejects.toThrow('EIO')

    expect(useBrandStore.getState().size).toBe(1)
  })
})
