import { startDevServer } from './dev-server.js'
import { createMemoryRouter } from './memory-router.js'
import { MemoryStore } from './memory-store.js'

const store = new MemoryStore()

await startDevServer((cardWriter) => createMemoryRouter(store, cardWriter))
