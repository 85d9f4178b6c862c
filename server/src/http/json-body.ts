import express, { type NextFunction, type Request, type Response } from 'express'
import { ApiError } from './api-error.js'

const BODY_LIMIT_KB = 512

/** Replaces an error of `express.json()`, whose message quotes the request body. */
function convertBodyError(
  error: Error & { type?: string },
  _request: Request,
  _response: Response,
  next: NextFunction,
): void {
  next(
    error.type === 'entity.too.large'
      ? new ApiError('payload_too_large', `body: Must be at most ${BODY_LIMIT_KB} kB`)
      : new ApiError('invalid_request', 'body: Must be a JSON object in UTF-8'),
  )
}

export const parseJsonBody = [express.json({ limit: `${BODY_LIMIT_KB}kb` }), convertBodyError]
