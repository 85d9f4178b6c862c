import { once } from 'node:events'
import type { ServerResponse } from 'node:http'
import type { AddressInfo } from 'node:net'
import type { Express } from 'express'

/** Longer than the model timeout, so that a generation in flight can finish. */
const SHUTDOWN_TIMEOUT_MS = 28_000

/** Longer than a reverse proxy's usual 60 s, so that it never reuses a connection that is closing. */
const KEEP_ALIVE_TIMEOUT_MS = 65_000

interface HttpServer {
  port: number
  /** Stops accepting requests and resolves when the requests in flight have finished. */
  close(): Promise<void>
}

/** Otherwise a client, such as a reverse proxy, keeps sending requests to a closed server. */
function disableKeepAlive(response: ServerResponse): void {
  if (!response.headersSent) {
    response.setHeader('Connection', 'close')
  }
}

export async function startHttpServer(app: Express, port: number): Promise<HttpServer> {
  const server = app.listen(port)
  server.keepAliveTimeout = KEEP_ALIVE_TIMEOUT_MS
  const pendingResponses = new Set<ServerResponse>()
  server.on('request', (_request, response) => {
    pendingResponses.add(response)
    response.on('close', () => pendingResponses.delete(response))
  })
  await once(server, 'listening')

  return {
    port: (server.address() as AddressInfo).port,
    async close() {
      pendingResponses.forEach(disableKeepAlive)
      const timer = setTimeout(() => server.closeAllConnections(), SHUTDOWN_TIMEOUT_MS)
      await once(server.close(), 'close')
      clearTimeout(timer)
    },
  }
}
