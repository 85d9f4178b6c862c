import { once } from 'node:events'
import { connect, createServer } from 'node:net'
import { pipeline } from 'node:stream'

/** Forwards to PostgreSQL, so that a test can simulate an outage without stopping the server. */
export async function startDatabaseProxy(databaseUrl) {
  const { hostname, port } = new URL(databaseUrl)
  const sockets = new Set()
  let isOnline = true

  const server = createServer((socket) => {
    if (!isOnline) {
      socket.destroy()
      return
    }
    sockets.add(socket)
    pipeline(socket, connect(port || 5432, hostname), socket, () => sockets.delete(socket))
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
    endOutage() {
      isOnline = true
    },
  }
}
