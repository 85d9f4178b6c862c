import type { GenerateRequest } from './schemas.js'

export interface CardWriterInput extends Pick<
  GenerateRequest,
  'brand' | 'messages' | 'templateId' | 'targetDurationSec'
> {
  cardCount: number
}

export interface CardWriter {
  /** Returns unvalidated JSON text. Rejects with `signal.reason` when `signal` aborts. */
  writeCards(input: CardWriterInput, signal: AbortSignal): Promise<string>
}
