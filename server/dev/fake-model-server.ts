import { once } from 'node:events'
import type { AddressInfo } from 'node:net'
import express, { type RequestHandler } from 'express'

interface FakeModelServer {
  baseUrl: string
  close(): Promise<void>
}

export function buildCompletion(content: string, finishReason = 'stop'): object {
  const message = { role: 'assistant', content }
  return {
    object: 'chat.completion',
    choices: [{ index: 0, finish_reason: finishReason, message }],
  }
}

/** A chat completions endpoint on the loopback interface, for tests and the benchmark. */
export async function startFakeModelServer(
  handleRequest: RequestHandler,
): Promise<FakeModelServer> {
  const app = express().post('/v1/chat/completions', express.json({ limit: '5mb' }), handleRequest)
  const server = app.listen(0, '127.0.0.1')
  await once(server, 'listening')

  return {
    baseUrl: `http://127.0.0.1:${(server.address() as AddressInfo).port}/v1`,
    async close() {
      server.close().closeAllConnections()
      await once(server, 'close')
    },
  }
}
