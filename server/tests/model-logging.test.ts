import { describe, expect } from 'vitest'
import { buildModelOutput } from './helpers/factories.js'
import { it } from './helpers/fixtures.js'

describe('the log of a failed model call', () => {
  it('names the status, code and parameter from the provider', async ({
    signedInApi,
    modelServer,
    logEntries,
  }) => {
    const error = {
      type: 'invalid_request_error',
      code: 'unsupported_parameter',
      param: 'max_tokens',
    }
    modelServer.handleNextRequest((response) => response.status(400).json({ error }))

    await signedInApi.generateCards()

    expect(logEntries[0].err.cause).toMatchObject({
      status: 400,
      providerType: 'invalid_request_error',
      code: 'unsupported_parameter',
      param: 'max_tokens',
    })
  })

  it('names the finish reason', async ({ signedInApi, modelServer, logEntries }) => {
    modelServer.setNextOutput(buildModelOutput(), 'length')

    await signedInApi.generateCards()

    expect(logEntries[0].err.message).toContain('finish_reason length')
  })

  it.for([
    ['the request fails', 1, 'request failed'],
    ['another call delivers a card', 2, 'model call failed'],
  ])(
    'has the correlation id when %s',
    async ([, cardCount, msg], { signedInApi, modelServer, logEntries }) => {
      modelServer.setNextOutput('Not JSON')

      const { headers } = await signedInApi.generateCards({ cardCount })

      expect(logEntries[0]).toMatchObject({
        msg,
        correlationId: headers['x-request-id'],
        err: { code: 'invalid_model_output' },
      })
    },
  )
})
