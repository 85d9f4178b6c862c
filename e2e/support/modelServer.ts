import { spawn } from 'node:child_process'
import { once } from 'node:events'
import { createServer } from 'node:http'
import type { AddressInfo } from 'node:net'
import path from 'node:path'
import { createInterface } from 'node:readline'
import { text as readText } from 'node:stream/consumers'

import { SERVER_PORT } from '@dev/serverPort'

import { test as baseTest } from './fixtures'

export const MODEL_CARD = {
  title: 'The cool rinse',
  hook: 'Your shower is stealing your colour.',
  spareHooks: ['Why does your colour fade so fast?', 'One habit keeps your colour for weeks.'],
  steps: ['Close-up: turn the tap to cool'],
  script: 'Hot water lifts the cuticle, so finish with a cool rinse.',
  caption: 'One habit that keeps your colour for longer.',
  hashtags: ['#haircolour'],
}

const COMPLETION = {
  choices: [
    {
      finish_reason: 'stop',
      message: { content: JSON.stringify({ reply: 'Here is your video.', card: MODEL_CARD }) },
    },
  ],
}

/** A chat completions endpoint on the loopback interface that always writes `MODEL_CARD`. */
async function startModelServer() {
  const requestBodies: string[] = []
  const server = createServer(async (request, response) => {
    requestBodies.push(await readText(request))
    response.setHeader('Content-Type', 'application/json').end(JSON.stringify(COMPLETION))
  })
  await once(server.listen(0, '127.0.0.1'), 'listening')

  return {
    baseUrl: `http://127.0.0.1:${(server.address() as AddressInfo).port}/v1`,
    requestBodies,
    stop: () => once(server.close(), 'close'),
  }
}

/** Starts a second dev server on a free port. `MODEL_BASE_URL` selects the real `CardWriter`. */
async function startApiServer(modelBaseUrl: string) {
  const child = spawn(process.execPath, ['--import', 'tsx', 'dev/main.ts'], {
    cwd: path.join(__dirname, '../../server'),
    env: { ...process.env, PORT: '0', MODEL_BASE_URL: modelBaseUrl, MODEL_NAME: 'test-model' },
    stdio: ['ignore', 'pipe', 'inherit'],
  })
  const [firstLine] = await once(createInterface(child.stdout), 'line')
  return { url: firstLine.replace('Hookline API: ', ''), stop: () => child.kill() }
}

/** With `modelRequestBodies`, the app's cards come from a loopback model server. */
export const test = baseTest.extend<{ modelRequestBodies: string[] }>({
  modelRequestBodies: async ({ page }, runTest) => {
    const modelServer = await startModelServer()
    const apiServer = await startApiServer(modelServer.baseUrl)
    const defaultApiUrl = `http://localhost:${SERVER_PORT}`
    await page.route(`${defaultApiUrl}/**`, (route, request) =>
      route.continue({ url: request.url().replace(defaultApiUrl, apiServer.url) }),
    )

    await runTest(modelServer.requestBodies)

    apiServer.stop()
    await modelServer.stop()
  },
})
