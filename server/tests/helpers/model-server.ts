import { vi } from 'vitest'
import { buildCompletion, startFakeModelServer } from '../../dev/fake-model-server.js'
import { buildCards, buildModelOutput } from './factories.js'

/** Replies with as many cards as the JSON schema of the request allows. */
export function sendRequestedCards(response) {
  const { schema } = response.req.body.response_format.json_schema
  const cards = buildCards(schema.properties.cards.maxItems)
  response.json(buildCompletion(buildModelOutput({ cards })))
}

export async function startModelServer() {
  const requests = []
  const sendResponse = vi.fn(sendRequestedCards)
  const server = await startFakeModelServer((request, response) => {
    requests.push(request)
    sendResponse(response)
  })

  return {
    ...server,
    requests,
    handleNextRequest(handler) {
      sendResponse.mockImplementationOnce(handler)
    },
    setNextOutput(content, finishReason) {
      this.handleNextRequest((response) => response.json(buildCompletion(content, finishReason)))
    },
    /** Resolves with the unsent responses once `requestCount` requests have arrived. */
    waitForRequests(requestCount) {
      return Promise.all(
        Array.from({ length: requestCount }, () => new Promise(this.handleNextRequest)),
      )
    },
  }
}
