import { FREE_ENTITLEMENT } from '@/domain/billing/entitlement'
import { markShot } from '@/domain/cards/status'
import { useBrandStore } from '@/store/state/brandStore'
import { updateCard, useCardStore } from '@/store/state/cardStore'
import { useEntitlementStore } from '@/store/state/entitlementStore'
import { putRecords } from '@/store/state/records'
import { createFakeLifecycleService } from '@dev/fakes/lifecycle'
import { createFakeWidgetService } from '@dev/fakes/widget'
import { buildBrand, buildProEntitlement, buildScheduledCard } from '@test/factories'

import { SYNC_DELAY_MS } from './debouncedSync'
import { startWidgetSync } from './widgetSync'

const FIRST_CARD = buildScheduledCard('2027-01-10T16:00')
const SECOND_CARD = buildScheduledCard('2027-01-12T09:00')

let stopSync = () => {}

afterEach(() => stopSync())

async function startSync() {
  putRecords(useBrandStore, [buildBrand()])
  putRecords(useCardStore, [FIRST_CARD, SECOND_CARD])
  useEntitlementStore.setState({ entitlement: buildProEntitlement() })
  const services = {
    widget: createFakeWidgetService(),
    lifecycle: createFakeLifecycleService(),
    reportError: jest.fn(),
  }
  stopSync = startWidgetSync(services)
  await jest.advanceTimersByTimeAsync(0)
  return services
}

describe('startWidgetSync', () => {
  it('shows the next card at startup', async () => {
    const { widget } = await startSync()

    expect(widget.getContent()).toMatchObject({ cardId: FIRST_CARD.id })
  })

  it('shows the following card when the next one is shot', async () => {
    const { widget } = await startSync()

    updateCard(FIRST_CARD.id, markShot)
    await jest.advanceTimersByTimeAsync(SYNC_DELAY_MS)

    expect(widget.getContent()).toMatchObject({ cardId: SECOND_CARD.id })
  })

  it('advances to the following card while the app is closed', async () => {
    const { widget } = await startSync()

    stopSync()
    jest.setSystemTime(new Date('2027-01-10T16:00'))

    expect(widget.getContent()).toMatchObject({ cardId: SECOND_CARD.id })
  })

  it('shows the upgrade message when the entitlement becomes free', async () => {
    const { widget } = await startSync()

    useEntitlementStore.setState({ entitlement: FREE_ENTITLEMENT })
    await jest.advanceTimersByTimeAsync(SYNC_DELAY_MS)

    expect(widget.getContent()).toEqual({ kind: 'upgrade' })
  })

  it('does not update the widget when a script is edited', async () => {
    const { widget } = await startSync()
    const setTimeline = jest.spyOn(widget, 'setTimeline')

    updateCard(FIRST_CARD.id, (card) => ({ ...card, script: 'A new script.' }))
    await jest.advanceTimersByTimeAsync(SYNC_DELAY_MS)

    expect(setTimeline).not.toHaveBeenCalled()
  })

  it('does not update the widget when only a reminder changes', async () => {
    const { widget } = await startSync()
    const setTimeline = jest.spyOn(widget, 'setTimeline')

    updateCard(FIRST_CARD.id, (card) => ({ ...card, reminderOffsetMin: 60 }))
    await jest.advanceTimersByTimeAsync(SYNC_DELAY_MS)

    expect(setTimeline).not.toHaveBeenCalled()
  })

  it('sends an unchanged timeline again on foreground, in case the time zone changed', async () => {
    const { widget, lifecycle } = await startSync()
    const setTimeline = jest.spyOn(widget, 'setTimeline')

    lifecycle.simulateForeground()
    await jest.advanceTimersByTimeAsync(0)

    expect(setTimeline).toHaveBeenCalledTimes(1)
  })
})
