import { once } from 'node:events'
import type { AddressInfo } from 'node:net'
import type { Express } from 'express'

/** Longer than the model timeout, so that a generation in flight can finish. */
const SHUTDOWN_TIMEOUT_MS = 28_000

interface HttpServer {
  port: number
  /** Stops accepting connections and resolves when the requests in flight have finished. */
  close(): Promise<void>
}

export async function startHttpServer(app: Express, port: number): Promise<HttpServer> {
  const server = app.listen(port)
  await once(server, 'listening')

  return {
    port: (server.address() as AddressInfo).port,
    async close() {
      const timer = setTimeout(() => server.closeAllConnections(), SHUTDOWN_TIMEOUT_MS)
      await once(server.close(), 'close')
      clearTimeout(timer)
    },
  }
}
