import assert from 'node:assert/strict'
import { mkdtempSync, readFileSync, rmSync, statSync } from 'node:fs'
import { tmpdir } from 'node:os'
import path from 'node:path'
import { after, before, describe, it } from 'node:test'

import { runExpo } from './runExpo'

const MAX_IOS_EXPORT_BYTES = 7_000_000

const outputDirectory = mkdtempSync(path.join(tmpdir(), 'hookline-export-'))

function exportProductionEntry(apiBaseUrl: string) {
  runExpo(['export', '--source-maps', '--output-dir', outputDirectory], {
    env: { API_BASE_URL: apiBaseUrl },
  })
}

function readOutputJson(filePath: string) {
  return JSON.parse(readFileSync(path.join(outputDirectory, filePath), 'utf8'))
}

function readPlatformFiles(platform: string): { bundle: string; assets: { path: string }[] } {
  return readOutputJson('metadata.json').fileMetadata[platform]
}

describe('expo export', () => {
  before(() => exportProductionEntry('https://api.example.com'))

  after(() => rmSync(outputDirectory, { recursive: true }))

  for (const platform of ['ios', 'android']) {
    it(`bundles src/ and nothing from dev/ or test/ for ${platform}`, () => {
      const { sources } = readOutputJson(`${readPlatformFiles(platform).bundle}.map`)

      assert.ok(sources.includes('/src/App.tsx'))
      assert.deepEqual(
        sources.filter((source: string) => /^\/(dev|test)\//.test(source)),
        [],
      )
    })
  }

  it('bundles one build of react-hook-form', () => {
    const { sources } = readOutputJson(`${readPlatformFiles('ios').bundle}.map`)

    const builds = sources.filter((source: string) => source.includes('/react-hook-form/'))

    assert.equal(builds.length, 1, builds.join(', '))
  })

  it('keeps the iOS bytecode and assets within the size budget', (context) => {
    const { bundle, assets } = readPlatformFiles('ios')
    const filePaths = [...new Set([bundle, ...assets.map((asset) => asset.path)])]

    const byteCount = filePaths.reduce(
      (sum, filePath) => sum + statSync(path.join(outputDirectory, filePath)).size,
      0,
    )

    context.diagnostic(`iOS export: ${byteCount} bytes`)
    assert.ok(
      byteCount <= MAX_IOS_EXPORT_BYTES,
      `${byteCount} bytes exceeds ${MAX_IOS_EXPORT_BYTES}`,
    )
  })

  it('fails without an HTTPS API_BASE_URL', () => {
    assert.throws(
      () => exportProductionEntry('http://api.example.com'),
      /requires API_BASE_URL to be an https:\/\/ URL/,
    )
  })
})
