import type { AxiosInstance } from 'axios'
import type { ZodType } from 'zod'

import type { Unsubscribe } from '@/services/unsubscribe'

import { hasErrorCode } from './apiError'
import type { ApiSchemas, QuotaParams } from './apiTypes'
import {
  emptyResponseSchema,
  generateResponseSchema,
  quotaResponseSchema,
  sessionResponseSchema,
} from './responseSchemas'
import { sendRequest, type RequestConfig } from './sendRequest'

/** The server's routes. A failed request rejects with an `ApiError`. */
export interface ApiClient {
  requestCode: (body: ApiSchemas['RequestCodeRequest']) => Promise<void>
  verifyCode: (body: ApiSchemas['VerifyRequest']) => Promise<ApiSchemas['Session']>
  signOut: () => Promise<void>
  deleteAccount: () => Promise<void>
  getQuota: (params: QuotaParams) => Promise<ApiSchemas['Quota']>
  generateCards: (body: ApiSchemas['GenerateRequest']) => Promise<ApiSchemas['GenerateResponse']>
  reportReply: (body: ApiSchemas['ReportRequest']) => Promise<void>
  /** Calls `listener` on each 401 response, before the request rejects. */
  subscribeToUnauthorized: (listener: () => void) => Unsubscribe
}

export function createApiClient(httpClient: AxiosInstance): ApiClient {
  const unauthorizedListeners = new Set<() => void>()

  async function requestJson<Body>(config: RequestConfig, schema: ZodType<Body>): Promise<Body> {
    try {
      return await sendRequest(httpClient, config, schema)
    } catch (error) {
      if (hasErrorCode(error, 'unauthorized')) {
        unauthorizedListeners.forEach((listener) => listener())
      }
      throw error
    }
  }

  async function requestNoContent(config: RequestConfig): Promise<void> {
    await requestJson(config, emptyResponseSchema)
  }

  return {
    requestCode: (data) => requestNoContent({ method: 'POST', url: '/auth/request-code', data }),
    verifyCode: (data) =>
      requestJson({ method: 'POST', url: '/auth/verify', data }, sessionResponseSchema),
    signOut: () => requestNoContent({ method: 'POST', url: '/auth/sign-out' }),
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
