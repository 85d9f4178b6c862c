import { availableParallelism } from 'node:os'

import { defineConfig, type Project, type ViewportSize } from '@playwright/test'
import which from 'which'

import { SERVER_PORT } from './dev/serverPort'
import { TIME_ZONE } from './test/clock'

// Test data is built in Node, so Node must be in the page's time zone.
process.env.TZ = TIME_ZONE

const PREVIEW_PORT = process.env.PREVIEW_PORT ?? '8082'
const PREVIEW_URL = process.env.PREVIEW_URL ?? `http://localhost:${PREVIEW_PORT}`
/** A container can report more cores than it may use. */
const MAX_WORKER_COUNT = 4
const LARGE_VIEWPORT = { width: 390, height: 844 }
const SMALL_VIEWPORT = { width: 320, height: 568 }
const TABLET_VIEWPORT = { width: 1280, height: 800 }

function createScreenshotProject(
  name: string,
  colorScheme: 'light' | 'dark',
  viewport: ViewportSize,
): Project {
  return {
    name,
    testDir: 'e2e/screenshots',
    testMatch: '*.screenshots.ts',
    use: { viewport, colorScheme, deviceScaleFactor: 2, reducedMotion: 'reduce' },
  }
}

export default defineConfig({
  fullyParallel: true,
  workers: Math.min(MAX_WORKER_COUNT, availableParallelism()),
  timeout: 90_000,
  expect: { timeout: 15_000 },
  reporter: 'list',
  use: {
    baseURL: PREVIEW_URL,
    viewport: LARGE_VIEWPORT,
    hasTouch: true,
    locale: 'en-GB',
    timezoneId: TIME_ZONE,
    actionTimeout: 20_000,
    launchOptions: { executablePath: process.env.CHROMIUM_PATH ?? which.sync('chromium') },
  },
  projects: [
    { name: 'e2e', testDir: 'e2e', testMatch: '*.spec.ts' },
    { name: 'benchmark', testDir: 'benchmarks', testMatch: '*.benchmark.ts', timeout: 900_000 },
    createScreenshotProject('light-390', 'light', LARGE_VIEWPORT),
    createScreenshotProject('dark-390', 'dark', LARGE_VIEWPORT),
    createScreenshotProject('light-320', 'light', SMALL_VIEWPORT),
    createScreenshotProject('dark-320', 'dark', SMALL_VIEWPORT),
    createScreenshotProject('tablet', 'light', TABLET_VIEWPORT),
  ],
  webServer: [
    {
      command: 'npm run dev --prefix server',
      url: `http://localhost:${SERVER_PORT}/health`,
      reuseExistingServer: !process.env.CI,
    },
    {
      command: `npm run export:preview && serve dev/dist --listen ${PREVIEW_PORT} --no-clipboard --no-compression`,
      env: { NO_UPDATE_CHECK: '1' },
      url: PREVIEW_URL,
      timeout: 600_000,
      reuseExistingServer: process.env.PREVIEW_URL !== undefined,
    },
  ],
})
