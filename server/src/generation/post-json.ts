import http, { type IncomingMessage, type OutgoingHttpHeaders } from 'node:http'
import https from 'node:https'
import { text as readText } from 'node:stream/consumers'

interface PostOptions {
  headers: OutgoingHttpHeaders
  signal: AbortSignal
}

class ResponseStatusError extends Error {
  constructor(readonly status: number | undefined) {
    super(`Response status is ${status}, expected 200`)
  }
}

async function readResponseBody(response: IncomingMessage): Promise<string> {
  const body = await readText(response)
  if (response.statusCode !== 200) {
    throw new ResponseStatusError(response.statusCode)
  }
  return body
}

/**
 * Resolves with the body of a 200 response. `node:http` releases `body` once it is sent, whereas
 * `fetch` retains several copies of it until the response arrives.
 */
export function postJson(
  url: URL,
  body: object,
  { headers, signal }: PostOptions,
): Promise<string> {
  const client = url.protocol === 'https:' ? https : http
  const options = {
    method: 'POST',
    headers: { ...headers, 'Content-Type': 'application/json' },
    signal,
  }
  return new Promise<IncomingMessage>((resolve, reject) => {
    client.request(url, options, resolve).on('error', reject).end(JSON.stringify(body))
  }).then(readResponseBody)
}
