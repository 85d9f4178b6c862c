import { randomUUID } from 'node:crypto'
import { describe, expect, vi } from 'vitest'
import { disabledRateLimiter } from '../dev/disabled-rate-limiter.js'
import { getUsedCount, sendConcurrently } from './helpers/api-client.js'
import { it as baseIt } from './helpers/fixtures.js'
import { sendValidOutput } from './helpers/model-server.js'

// The model replies only when every request has passed the first quota check, so all of them
// compete for the charge.
const it = baseIt.extend('generateConcurrently', async ({ startApp, session, modelServer }) => {
  // Stops the model and pool timeouts, so that the result does not depend on machine speed.
  vi.useFakeTimers({ toFake: ['setTimeout', 'clearTimeout'] })
  const instances = [
    await startApp({ rateLimiter: disabledRateLimiter }),
    await startApp({ rateLimiter: disabledRateLimiter }),
  ]

  return async (requestCount, body) => {
    const modelResponses = modelServer.waitForRequests(requestCount * (body.cardCount ?? 1))
    const responses = sendConcurrently(requestCount, (index) =>
      instances[index % 2].withToken(session.sessionToken).generateCards(body),
    )
    for (const modelResponse of await modelResponses) {
      sendValidOutput(modelResponse)
    }
    return responses
  }
})

describe('concurrent requests over two app instances', () => {
  it.for([
    [3, 'none', 1],
    [50, 'monthly', 3],
    [100, 'annual', 3],
  ])(
    'deliver exactly %i cards for 200 requests on plan %s',
    async ([limit, plan, cardCount], { generateConcurrently }) => {
      const responses = await generateConcurrently(200, { plan, cardCount })

      expect(responses.flatMap(({ body }) => body.cards ?? [])).toHaveLength(limit)
      expect(new Set(responses.map(({ status }) => status))).toEqual(new Set([200, 402]))
    },
  )

  it('charge one requestId once', async ({ generateConcurrently, signedInApi }) => {
    await generateConcurrently(20, { requestId: randomUUID() })

    expect(await getUsedCount(signedInApi)).toBe(1)
  })

  it('deliver one requestId three times', async ({ generateConcurrently }) => {
    const responses = await generateConcurrently(20, { requestId: randomUUID() })

    expect(responses.filter((response) => response.ok)).toHaveLength(3)
  })
})
