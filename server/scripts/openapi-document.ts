import { z } from 'zod'
import {
  createDocument,
  type ZodOpenApiPathsObject,
  type ZodOpenApiRequestBodyObject,
  type ZodOpenApiResponseObject,
} from 'zod-openapi'
import {
  requestCodeRequestSchema,
  sessionSchema,
  verifyRequestSchema,
} from '../src/auth/schemas.js'
import { generateRequestSchema, generateResponseSchema } from '../src/generation/schemas.js'
import { healthSchema } from '../src/health/schemas.js'
import { errorResponseSchema, STATUS_BY_ERROR_CODE, type ErrorCode } from '../src/http/api-error.js'
import { quotaParamsSchema, quotaSchema } from '../src/quota/schemas.js'
import { reportRequestSchema } from '../src/reports/schemas.js'

const COMMON_ERROR_CODES: ErrorCode[] = ['internal_error', 'database_unavailable']
const BODY_ERROR_CODES: ErrorCode[] = ['invalid_request', 'payload_too_large']

const rateLimitHeadersSchema = z.object({
  'Retry-After': z.int().positive().meta({ description: 'Seconds until the limit resets.' }),
})

function describeBody(schema: z.ZodType): ZodOpenApiRequestBodyObject {
  return { required: true, content: { 'application/json': { schema } } }
}

function describeResponse(description: string, schema: z.ZodType): ZodOpenApiResponseObject {
  return { description, content: { 'application/json': { schema } } }
}

/** Returns one response per HTTP status, which lists the error codes with that status. */
function describeErrors(routeCodes: ErrorCode[]): Record<string, ZodOpenApiResponseObject> {
  const codes: ErrorCode[] = [...routeCodes, ...COMMON_ERROR_CODES]
  const responses: Record<string, ZodOpenApiResponseObject> = {}
  for (const status of new Set(codes.map((code) => STATUS_BY_ERROR_CODE[code]))) {
    const codeList = codes.filter((code) => STATUS_BY_ERROR_CODE[code] === status).join(', ')
    responses[status] = {
      ...describeResponse(`Error codes: ${codeList}.`, errorResponseSchema),
      headers: status === STATUS_BY_ERROR_CODE.rate_limited ? rateLimitHeadersSchema : undefined,
    }
  }
  return responses
}

const paths: ZodOpenApiPathsObject = {
  '/auth/request-code': {
    post: {
      operationId: 'requestCode',
      summary: 'Email a six-digit login code',
      security: [],
      requestBody: describeBody(requestCodeRequestSchema),
      responses: {
        204: { description: 'The code was sent. It replaces any earlier code.' },
        ...describeErrors([...BODY_ERROR_CODES, 'rate_limited', 'mail_unavailable']),
      },
    },
  },
  '/auth/verify': {
    post: {
      operationId: 'verifyCode',
      summary: 'Exchange a login code for a session',
      security: [],
      requestBody: describeBody(verifyRequestSchema),
      responses: {
        200: describeResponse('A new session. The first one creates the account.', sessionSchema),
        ...describeErrors([
          ...BODY_ERROR_CODES,
          'invalid_code',
          'code_expired',
          'too_many_attempts',
          'rate_limited',
        ]),
      },
    },
  },
  '/auth/sign-out': {
    post: {
      operationId: 'signOut',
      summary: 'Revoke the current session',
      responses: {
        204: { description: 'The session was revoked.' },
        ...describeErrors(['unauthorized']),
      },
    },
  },
  '/generate': {
    post: {
      operationId: 'generateCards',
      summary: 'Generate a reply with up to three video cards, or with ideas',
      requestBody: describeBody(generateRequestSchema),
      responses: {
        200: describeResponse('The reply, and the quota after the charge.', generateResponseSchema),
        ...describeErrors([
          ...BODY_ERROR_CODES,
          'unauthorized',
          'quota_exhausted',
          'request_id_conflict',
          'rate_limited',
          'reply_limit_reached',
          'invalid_model_output',
          'model_unavailable',
          'model_timeout',
        ]),
      },
    },
  },
  '/quota': {
    get: {
      operationId: 'getQuota',
      summary: 'Read the quota of the current period',
      requestParams: { query: quotaParamsSchema },
      responses: {
        200: describeResponse('The current quota.', quotaSchema),
        ...describeErrors(['invalid_request', 'unauthorized']),
      },
    },
  },
  '/account': {
    delete: {
      operationId: 'deleteAccount',
      summary: 'Erase the account with its sessions, login code and usage',
      responses: {
        204: { description: 'The account was erased.' },
        ...describeErrors(['unauthorized']),
      },
    },
  },
  '/reports': {
    post: {
      operationId: 'reportReply',
      summary: 'Email an AI reply to support',
      requestBody: describeBody(reportRequestSchema),
      responses: {
        204: { description: 'The report was emailed. The server stores none of it.' },
        ...describeErrors([
          ...BODY_ERROR_CODES,
          'unauthorized',
          'rate_limited',
          'mail_unavailable',
        ]),
      },
    },
  },
  '/health': {
    get: {
      operationId: 'getHealth',
      summary: 'Check the database connection',
      security: [],
      responses: {
        200: describeResponse('The server can reach its database.', healthSchema),
        ...describeErrors([]),
      },
    },
  },
}

export const openApiDocument = createDocument({
  openapi: '3.1.0',
  info: { title: 'Hookline API', version: '1.1.0' },
  security: [{ sessionToken: [] }],
  paths,
  components: { securitySchemes: { sessionToken: { type: 'http', scheme: 'bearer' } } },
})
