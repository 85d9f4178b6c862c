import { z } from 'zod'
import { jsonTextSchema } from './json-text.js'

const originSchema = z
  .url({ protocol: /^https?$/, error: 'Must be a comma-separated list of http(s) origins' })
  .transform((url) => new URL(url).origin)

export const databaseConfigSchema = z.object({
  DATABASE_URL: z.url({ protocol: /^postgres(ql)?$/, error: 'Must be a postgres:// URL' }),
})

const jsonObjectSchema = jsonTextSchema.pipe(
  z.record(z.string(), z.unknown(), 'Must be a JSON object'),
)

export const modelConfigSchema = z.object({
  MODEL_BASE_URL: z.url({ protocol: /^https?$/, error: 'Must be an http:// or https:// URL' }),
  MODEL_NAME: z.string('Must be the name of a model').trim(),
  MODEL_API_KEY: z.string().trim().optional(),
  MODEL_EXTRA_BODY: jsonObjectSchema.optional(),
})

export const serverConfigSchema = z.object({
  ...databaseConfigSchema.shape,
  ...modelConfigSchema.shape,
  PORT: z.coerce.number('Must be a port number').int().min(0).max(65535),
  SMTP_URL: z.url({ protocol: /^smtps?$/, error: 'Must be an smtp:// or smtps:// URL' }),
  MAIL_FROM: z.string('Must be a sender, such as Hookline <login@example.com>').includes('@'),
  SUPPORT_EMAIL: z.email('Must be an email address'),
  LOGIN_CODE_SECRET: z.string('Must have at least 32 characters').min(32),
  TRUST_CLIENT_PLAN: z.stringbool('Must be true or false'),
  CORS_ORIGINS: z
    .string()
    .transform((list) => list.split(','))
    .pipe(z.array(originSchema))
    .default([]),
  TRUST_PROXY_HOPS: z.coerce.number('Must be a number of proxies').int().min(0).default(0),
})

export type ModelConfig = z.infer<typeof modelConfigSchema>

/** Reads `process.env`, where a blank variable counts as unset. Exits on an invalid value. */
export function loadConfigOrExit<Config>(schema: z.ZodType<Config>): Config {
  const variables = Object.entries(process.env).filter(([, value]) => value?.trim())
  const result = schema.safeParse(Object.fromEntries(variables))
  if (!result.success) {
    for (const issue of result.error.issues) {
      console.error(`Environment variable ${String(issue.path[0])}: ${issue.message}`)
    }
    process.exit(1)
  }
  return result.data
}
