import { loadConfigOrExit, modelConfigSchema } from '../src/config.js'
import { startHttpServer } from '../src/http/http-server.js'
import { createModelCardWriter } from '../src/model/model-card-writer.js'
import { devConfig, TEST_LOGIN_CODE } from './config.js'
import { createDevApp, type RouterFactory } from './dev-app.js'
import { fakeCardWriter } from './fake-writer/fake-card-writer.js'
import { devLogger } from './logger.js'

export async function startDevServer(createRouter: RouterFactory): Promise<void> {
  const cardWriter = devConfig.MODEL_BASE_URL
    ? createModelCardWriter(loadConfigOrExit(modelConfigSchema))
    : fakeCardWriter
  const app = createDevApp(createRouter, cardWriter, devLogger)
  const { port } = await startHttpServer(app, devConfig.PORT)

  console.log(`Hookline API: http://localhost:${port}`)
  console.log(`Test login: any email, code ${TEST_LOGIN_CODE}`)
  console.log(`Model: ${devConfig.MODEL_BASE_URL ?? 'fake (MODEL_BASE_URL is not set)'}`)
}
