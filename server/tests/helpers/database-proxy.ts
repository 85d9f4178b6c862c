import { once } from 'node:events'
import { connect, createServer } from 'node:net'
import { pipeline, Transform } from 'node:stream'

/** Forwards to PostgreSQL, so that a test can simulate an outage without stopping the server. */
export async function startDatabaseProxy(databaseUrl) {
  const { hostname, port } = new URL(databaseUrl)
  const sockets = new Set()
  let isOnline = true
  let isFrozen = false

  const server = createServer((socket) => {
    if (!isOnline) {
      socket.destroy()
      return
    }
    sockets.add(socket)
    const filter = new Transform({
      transform: (chunk, _encoding, callback) => callback(null, isFrozen ? undefined : chunk),
    })
    pipeline(socket, filter, connect(port || 5432, hostname), socket, () => sockets.delete(socket))
  })
  await once(server.listen(0, '127.0.0.1').unref(), 'listening')

  const url = new URL(databaseUrl)
  url.host = `127.0.0.1:${server.address().port}`
  return {
    url: url.href,
    startOutage() {
      isOnline = false
      sockets.forEach((socket) => socket.destroy())
    },
    /** Keeps every connection open, but forwards nothing to PostgreSQL. */
    freezeConnections() {
      isFrozen = true
    },
    /** As in a quick restart, a query loses its connection and new connections succeed. */
    dropNextQuery() {
      sockets.forEach((socket) => socket.prependOnceListener('data', () => socket.destroy()))
    },
    endOutage() {
      isOnline = true
    },
  }
}
