import type { AxiosInstance } from 'axios'
import type { ZodType } from 'zod'

import type { Unsubscribe } from '@/services/unsubscribe'

import type { ApiSchemas, QuotaParams } from './apiTypes'
import { buildAuthorizationHeader, getRequestToken } from './httpClient'
import {
  emptyResponseSchema,
  errorResponseSchema,
  generateResponseSchema,
  quotaResponseSchema,
  sessionResponseSchema,
} from './responseSchemas'
import { sendRequest, type RequestConfig } from './sendRequest'

interface UnauthorizedEvent {
  rejectedToken: string | null
  isAccountDeleted: boolean
}

type UnauthorizedListener = (event: UnauthorizedEvent) => Promise<void>

/** The server's routes. A failed request rejects with an `ApiError`. */
export interface ApiClient {
  requestCode: (body: ApiSchemas['RequestCodeRequest']) => Promise<void>
  verifyCode: (body: ApiSchemas['VerifyRequest']) => Promise<ApiSchemas['Session']>
  signOut: (token: string) => Promise<void>
  deleteAccount: () => Promise<void>
  getQuota: (params: QuotaParams) => Promise<ApiSchemas['Quota']>
  generateCards: (body: ApiSchemas['GenerateRequest']) => Promise<ApiSchemas['GenerateResponse']>
  reportReply: (body: ApiSchemas['ReportRequest']) => Promise<void>
  /** Awaits `listener` on each 401 response, before the request rejects. */
  subscribeToUnauthorized: (listener: UnauthorizedListener) => Unsubscribe
}

export function createApiClient(httpClient: AxiosInstance): ApiClient {
  const unauthorizedListeners = new Set<UnauthorizedListener>()

  httpClient.interceptors.response.use(async (response) => {
    if (response.status !== 401) return response
    const error = errorResponseSchema.safeParse(response.data).data?.error
    const event = {
      rejectedToken: getRequestToken(response),
      isAccountDeleted: error?.isAccountDeleted ?? false,
    }
    for (const listener of unauthorizedListeners) await listener(event)
    return response
  })

  function requestJson<Body>(config: RequestConfig, schema: ZodType<Body>): Promise<Body> {
    return sendRequest(httpClient, config, schema)
  }

  async function requestNoContent(config: RequestConfig): Promise<void> {
    await requestJson(config, emptyResponseSchema)
  }

  return {
    requestCode: (data) => requestNoContent({ method: 'POST', url: '/auth/request-code', data }),
    verifyCode: (data) =>
      requestJson({ method: 'POST', url: '/auth/verify', data }, sessionResponseSchema),
    signOut: (token) =>
      requestNoContent({
        method: 'POST',
        url: '/auth/sign-out',
        headers: buildAuthorizationHeader(token),
      }),
    deleteAccount: () => requestNoContent({ method: 'DELETE', url: '/account' }),
    getQuota: (params) =>
      requestJson({ method: 'GET', url: '/quota', params }, quotaResponseSchema),
    generateCards: (data) =>
      requestJson({ method: 'POST', url: '/generate', data }, generateResponseSchema),
    reportReply: (data) => requestNoContent({ method: 'POST', url: '/reports', data }),
    subscribeToUnauthorized: (listener) => {
      unauthorizedListeners.add(listener)
      return () => unauthorizedListeners.delete(listener)
    },
  }
}
