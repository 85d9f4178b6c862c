import { readFile, writeFile } from 'node:fs/promises'
import { parseArgs } from 'node:util'
import { format, resolveConfig } from 'prettier'
import { openApiDocument } from './openapi-document.js'

const OUTPUT_FILE = new URL('../openapi.json', import.meta.url)

const { values: options } = parseArgs({ options: { check: { type: 'boolean' } } })

const expectedContent = await format(JSON.stringify(openApiDocument), {
  ...(await resolveConfig(OUTPUT_FILE)),
  parser: 'json',
})

if (!options.check) {
  await writeFile(OUTPUT_FILE, expectedContent)
} else if ((await readFile(OUTPUT_FILE, 'utf8')) !== expectedContent) {
  console.error('openapi.json is stale. Run `npm run generate:openapi` in server/.')
  process.exitCode = 1
}
