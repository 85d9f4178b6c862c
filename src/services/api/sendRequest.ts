import type { AxiosInstance, AxiosRequestConfig, AxiosResponse } from 'axios'
import { addSeconds } from 'date-fns/addSeconds'
import type { ZodType } from 'zod'

import { ApiError, type ApiErrorCode } from './apiError'
import { errorResponseSchema } from './responseSchemas'
import type { paths } from './schema.generated'

const REQUEST_TIMEOUT_MS = 30_000

/** Applies to an error response without the API's error body, such as one from a proxy. */
const ERROR_CODE_BY_STATUS: Partial<Record<number, ApiErrorCode>> = {
  401: 'unauthorized',
  402: 'quota_exhausted',
  429: 'rate_limited',
}

export interface RequestConfig extends AxiosRequestConfig {
  url: keyof paths
}

/** Resolves to the validated response body, or rejects with an `ApiError`. */
export async function sendRequest<Body>(
  httpClient: AxiosInstance,
  config: RequestConfig,
  bodySchema: ZodType<Body>,
): Promise<Body> {
  const response = await fetchResponse(httpClient, config)
  if (response.status >= 300) throw createResponseError(response)

  const body = bodySchema.safeParse(response.data)
  if (body.success) return body.data
  throw new ApiError('invalid_response', `Response body of ${config.url} is invalid`, {
    cause: body.error,
  })
}

async function fetchResponse(
  httpClient: AxiosInstance,
  config: RequestConfig,
): Promise<AxiosResponse<unknown>> {
  // On Android, axios reports its own `timeout` as a network error.
  const controller = new AbortController()
  const timer = setTimeout(() => controller.abort(), REQUEST_TIMEOUT_MS)
  try {
    return await httpClient.request({ ...config, signal: controller.signal, validateStatus: null })
  } catch (error) {
    if (controller.signal.aborted) {
      throw new ApiError('request_timeout', `${config.url} exceeded ${REQUEST_TIMEOUT_MS} ms`)
    }
    // An axios error holds the session token and the request body, so it is not the `cause`.
    throw new ApiError('network_error', `Request to ${config.url} failed: ${String(error)}`)
  } finally {
    clearTimeout(timer)
  }
}

function createResponseError({ status, data, headers }: AxiosResponse<unknown>): ApiError {
  const { code, message } = errorResponseSchema.safeParse(data).data?.error ?? {
    code: ERROR_CODE_BY_STATUS[status] ?? 'internal_error',
    message: `Response status is ${status}`,
  }
  const retryAfterSec = Number(headers['retry-after'])
  const retryAt = retryAfterSec > 0 ? addSeconds(new Date(), retryAfterSec) : undefined
  return new ApiError(code, message, { retryAt })
}
