import type { InternalAxiosRequestConfig } from 'axios'

import type { Plan } from '@/domain/billing/entitlement'
import type { QuotaState } from '@/domain/chat/quota'
import type { ApiSchemas } from '@/services/api/apiTypes'
import type { paths } from '@/services/api/schema.generated'
import { buildGeneratedCard, buildQuota, USER_ID } from '@test/factories'

export const LOGIN_CODE = '123456'
export const SESSION_TOKEN = 'session-token'
export const REPLY_TEXT = 'Here is an idea for this week.'

const NO_CONTENT: FakeResponse = { status: 204, body: '' }

export interface FakeResponse {
  status: number
  body: string
  headers?: Record<string, string>
}

type Responder = (defaultResponse: FakeResponse) => FakeResponse | Promise<FakeResponse>

export function buildJsonResponse(body: unknown, status = 200): FakeResponse {
  return { status, body: JSON.stringify(body) }
}

export function buildErrorResponse(status: number, code: ApiSchemas['ErrorCode']): FakeResponse {
  return buildJsonResponse({ error: { code, message: code } }, status)
}

export function buildRateLimitResponse(retryAfterSec: number): FakeResponse {
  return {
    ...buildErrorResponse(429, 'rate_limited'),
    headers: { 'retry-after': String(retryAfterSec) },
  }
}

/** A reply with one card. */
export function buildGenerateResponse(overrides: Partial<ApiSchemas['GenerateResponse']> = {}) {
  const cards = [buildGeneratedCard()]
  return buildJsonResponse({ reply: REPLY_TEXT, cards, quota: buildQuota(), ...overrides })
}

/** Scripted responses for one user, without a socket. It has no charge rules: a test sets the quota. */
export function createFakeApiServer() {
  const quotas = new Map<Plan, QuotaState>()
  const responderQueues = new Map<string | undefined, Responder[]>()

  function getQuota(plan: Plan = 'none'): QuotaState {
    return { ...(quotas.get(plan) ?? buildQuota({ plan })), syncedAt: new Date().toISOString() }
  }

  function setQuota(quota: QuotaState) {
    quotas.set(quota.plan, quota)
  }

  function getDefaultResponse({ url, data, params, headers }: InternalAxiosRequestConfig) {
    if (url === '/auth/request-code') return NO_CONTENT
    if (url === '/auth/verify') {
      return JSON.parse(data).code === LOGIN_CODE
        ? buildJsonResponse({ userId: USER_ID, sessionToken: SESSION_TOKEN })
        : buildErrorResponse(400, 'invalid_code')
    }
    if (headers.Authorization !== `Bearer ${SESSION_TOKEN}`) {
      return buildErrorResponse(401, 'unauthorized')
    }
    if (url === '/quota') return buildJsonResponse(getQuota(params.plan))
    if (url === '/generate')
      return buildGenerateResponse({ quota: getQuota(JSON.parse(data).plan) })
    return NO_CONTENT
  }

  async function handleRequest(config: InternalAxiosRequestConfig): Promise<FakeResponse> {
    const responder = responderQueues.get(config.url)?.shift()
    const defaultResponse = getDefaultResponse(config)
    return responder ? responder(defaultResponse) : defaultResponse
  }

  /** Each responder handles one request to `path`, in the order of the calls. */
  function enqueueResponder(path: keyof paths, responder: Responder) {
    responderQueues.set(path, [...(responderQueues.get(path) ?? []), responder])
  }

  function respondOnce(path: keyof paths, response: FakeResponse) {
    enqueueResponder(path, () => response)
  }

  /** Fails one request with a network error. */
  function disconnectOnce(path: keyof paths) {
    enqueueResponder(path, () => Promise.reject(new Error('Network Error')))
  }

  /** Defers one response until the returned function is called. */
  function deferResponse(path: keyof paths, response?: FakeResponse): () => void {
    let sendResponse = () => {}
    enqueueResponder(
      path,
      (defaultResponse) =>
        new Promise((resolve) => {
          sendResponse = () => resolve(response ?? defaultResponse)
        }),
    )
    return () => sendResponse()
  }

  return { handleRequest, setQuota, respondOnce, disconnectOnce, deferResponse }
}
