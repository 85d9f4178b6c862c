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

/** `runRoute` handles the request as usual, including its charge. */
type Interceptor = (runRoute: () => FakeResponse) => FakeResponse | Promise<FakeResponse>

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

/** The API for one user, without a socket. It charges each `requestId` once. */
export function createFakeApiServer() {
  const quotas = new Map<Plan, QuotaState>()
  const chargedCounts = new Map<string | undefined, number>()
  const interceptors = new Map<string | undefined, Interceptor>()

  function getQuota(plan: Plan = 'none'): QuotaState {
    return { ...(quotas.get(plan) ?? buildQuota({ plan })), syncedAt: new Date().toISOString() }
  }

  function setQuota(quota: QuotaState) {
    quotas.set(quota.plan, quota)
  }

  function generateCards({ plan, requestId, cardCount = 1 }: ApiSchemas['GenerateRequest']) {
    if (!chargedCounts.has(requestId)) {
      const quota = getQuota(plan)
      const chargedCount = Math.min(cardCount, quota.limit - quota.used)
      if (chargedCount === 0) return buildErrorResponse(402, 'quota_exhausted')
      chargedCounts.set(requestId, chargedCount)
      setQuota({ ...quota, used: quota.used + chargedCount })
    }
    const cards = Array(chargedCounts.get(requestId)).fill(buildGeneratedCard())
    return buildJsonResponse({ reply: REPLY_TEXT, cards, quota: getQuota(plan) })
  }

  function routeRequest({ url, data, params, headers }: InternalAxiosRequestConfig): FakeResponse {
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
    if (url === '/generate') return generateCards(JSON.parse(data))
    return NO_CONTENT
  }

  async function handleRequest(config: InternalAxiosRequestConfig): Promise<FakeResponse> {
    const interceptor = interceptors.get(config.url)
    interceptors.delete(config.url)
    return interceptor ? interceptor(() => routeRequest(config)) : routeRequest(config)
  }

  /** Answers the next request to `path` with `response`, without running the route. */
  function respondOnce(path: keyof paths, response: FakeResponse) {
    interceptors.set(path, () => response)
  }

  /** Fails the next request to `path` with a network error. */
  function disconnectOnce(path: keyof paths) {
    interceptors.set(path, () => Promise.reject(new Error('Network Error')))
  }

  /** Runs the next request to `path`, and defers its response until the returned function is called. */
  function deferResponse(path: keyof paths): () => void {
    let sendResponse = () => {}
    interceptors.set(path, (runRoute) => {
      const response = runRoute()
      return new Promise((resolve) => {
        sendResponse = () => resolve(response)
      })
    })
    return () => sendResponse()
  }

  return { handleRequest, getQuota, setQuota, respondOnce, disconnectOnce, deferResponse }
}
