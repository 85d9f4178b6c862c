import { deleteMessage, useMessageStore } from '@/store/state/messageStore'
import { getQuotaSummary } from '@/store/state/quotaStore'
import { listRecords } from '@/store/state/records'
import { readStoredData } from '@/store/storage/readStoredData'
import { buildAccount, buildBrand, buildMessage, buildQuota } from '@test/factories'
import { buildErrorResponse, buildGenerateResponse, REPLY_TEXT } from '@test/fakes/apiServer'
import { startStores, stopStores } from '@test/startStores'

import { sendPrompt } from './sendPrompt'

const prompt = buildMessage()

afterEach(stopStores)

function startSignedIn() {
  return startStores({ account: buildAccount(), brands: [buildBrand()] })
}

describe('sendPrompt', () => {
  it('writes the conversation to storage before it resolves', async () => {
    const services = await startSignedIn()

    await sendPrompt(services, prompt)

    expect((await readStoredData(services.storage)).data.messages).toMatchObject([
      { id: prompt.id, status: 'sent' },
      { role: 'assistant', text: REPLY_TEXT },
    ])
  })

  it('caches the quota of the response', async () => {
    const services = await startSignedIn()
    services.api.server.respondOnce(
      '/generate',
      buildGenerateResponse({ quota: buildQuota({ used: 1 }) }),
    )

    await sendPrompt(services, prompt)

    expect(getQuotaSummary().remainingCount).toBe(2)
  })

  it.each([
    [401, 'unauthorized', 'unauthorized'],
    [402, 'quota_exhausted', 'quotaExhausted'],
    [409, 'request_id_conflict', 'requestIdConflict'],
    [429, 'rate_limited', 'rateLimited'],
    [429, 'reply_limit_reached', 'replyLimit'],
    [500, 'internal_error', 'server'],
    [502, 'invalid_model_output', 'invalidOutput'],
    [504, 'model_timeout', 'timeout'],
  ] as const)('stores a %i %s response as the failure reason %s', async (status, code, reason) => {
    const services = await startSignedIn()
    services.api.server.respondOnce('/generate', buildErrorResponse(status, code))

    await sendPrompt(services, prompt)

    expect(listRecords(useMessageStore)).toMatchObject([{ status: 'failed', failure: { reason } }])
  })

  it('stores no failure for a prompt that was deleted during the request', async () => {
    const services = await startSignedIn()
    services.api.server.disconnectOnce('/generate')

    const request = sendPrompt(services, prompt)
    deleteMessage(prompt.id)
    await request

    expect(listRecords(useMessageStore)).toEqual([])
  })
})
