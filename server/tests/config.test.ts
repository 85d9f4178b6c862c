import { readFileSync } from 'node:fs'
import { parseEnv } from 'node:util'
import { describe, expect, it } from 'vitest'
import { buildServerEnvironment } from '../dev/server-process.js'
import { serverConfigSchema } from '../src/config.js'

const ENVIRONMENT = buildServerEnvironment('postgres://database.invalid/hookline')

function getInvalidVariables(overrides) {
  const { error } = serverConfigSchema.safeParse({ ...ENVIRONMENT, ...overrides })
  return error?.issues.map((issue) => issue.path[0])
}

describe('serverConfigSchema', () => {
  it.for(Object.keys(ENVIRONMENT))('requires %s', (variable) => {
    expect(getInvalidVariables({ [variable]: undefined })).toEqual([variable])
  })

  it.for([
    ['PORT', '70000'],
    ['DATABASE_URL', 'mysql://database.invalid/hookline'],
    ['SMTP_URL', 'mail.invalid:587'],
    ['SUPPORT_EMAIL', 'support'],
    ['LOGIN_CODE_SECRET', 'x'.repeat(31)],
    ['MODEL_BASE_URL', 'localhost:11434'],
    ['MODEL_EXTRA_BODY', '{max_tokens: null}'],
    ['MODEL_EXTRA_BODY', '[]'],
    ['TRUST_CLIENT_PLAN', 'sometimes'],
    ['CORS_ORIGINS', '*'],
    ['TRUST_PROXY_HOPS', 'true'],
  ])('rejects %s=%s', ([variable, value]) => {
    expect(getInvalidVariables({ [variable]: value })).toEqual([variable])
  })

  it('accepts credentials in MODEL_BASE_URL', () => {
    const overrides = { MODEL_BASE_URL: 'https://user:password@model.invalid/v1' }

    expect(getInvalidVariables(overrides)).toBeUndefined()
  })

  it('trusts no origin and no proxy by default', () => {
    expect(serverConfigSchema.parse(ENVIRONMENT)).toMatchObject({
      CORS_ORIGINS: [],
      TRUST_PROXY_HOPS: 0,
    })
  })

  it('ignores spaces and trailing slashes in CORS_ORIGINS', () => {
    const config = serverConfigSchema.parse({
      ...ENVIRONMENT,
      CORS_ORIGINS: 'https://a.example.com/, https://b.example.com',
    })

    expect(config.CORS_ORIGINS).toEqual(['https://a.example.com', 'https://b.example.com'])
  })

  it('ignores a trailing newline in MODEL_API_KEY', () => {
    const config = serverConfigSchema.parse({ ...ENVIRONMENT, MODEL_API_KEY: 'model-key\n' })

    expect(config.MODEL_API_KEY).toBe('model-key')
  })

  it('has the same variables as .env.example', () => {
    const example = parseEnv(readFileSync('.env.example', 'utf8'))

    expect(Object.keys(example).sort()).toEqual(Object.keys(serverConfigSchema.shape).sort())
  })
})
