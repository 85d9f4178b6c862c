import type { components, operations } from './schema.generated'

export type ApiSchemas = components['schemas']

export type QuotaParams = NonNullable<operations['getQuota']['parameters']['query']>
