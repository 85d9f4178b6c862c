import { vi } from 'vitest'
import { buildCompletion, startFakeModelServer } from '../../dev/fake-model-server.js'
import { buildIdeas, buildModelOutput, buildNumberedCard } from './factories.js'

/** Sends a card that differs in each call, and ideas. The server reads the part that it asked for. */
export function sendValidOutput(response) {
  const card = buildNumberedCard(response.locals.callNumber)
  response.json(buildCompletion(buildModelOutput({ card, ideas: buildIdeas(12) })))
}

export async function startModelServer() {
  const requests = []
  const sendResponse = vi.fn(sendValidOutput)
  const server = await startFakeModelServer((request, response) => {
    requests.push(request)
    response.locals.callNumber = requests.length
    sendResponse(response)
  })

  return {
    ...server,
    requests,
    handleRequests(handler) {
      sendResponse.mockImplementation(handler)
    },
    handleNextRequest(handler) {
      sendResponse.mockImplementationOnce(handler)
    },
    setOutput(content) {
      this.handleRequests((response) => response.json(buildCompletion(content)))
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
