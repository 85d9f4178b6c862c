import { createHmac, hash } from 'node:crypto'

/** For values with too little entropy to survive a plain hash: codes, addresses and prompts. */
export function computeHmac(secret: string, value: string): string {
  return createHmac('sha256', secret).update(value).digest('hex')
}

export function hashSessionToken(sessionToken: string): string {
  return hash('sha256', sessionToken)
}
