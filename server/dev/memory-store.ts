import { randomUUID } from 'node:crypto'
import type { Session } from '../src/auth/schemas.js'
import { throwAccountDeleted, throwUnauthorized } from '../src/auth/sessions.js'
import { hashSessionToken } from '../src/hashing.js'
import {
  computeCardAllowance,
  computeQuotaStatus,
  type CardAllowance,
  type Charge,
  type QuotaStatus,
} from '../src/quota/rules.js'
import type { Quota, QuotaParams } from '../src/quota/schemas.js'
import type { ChargeRequest, ChargeResult, QuotaService } from '../src/quota/service.js'
import type { BillingState, UsageEntry } from '../src/quota/usage.js'

interface User {
  id: string
  email: string
  billingState: BillingState
  chargesByRequestId: Map<string, Charge & UsageEntry>
}

/** The state of the in-memory stand-in. It applies the same quota rules as the real server. */
export class MemoryStore implements QuotaService {
  private readonly usersById = new Map<string, User>()
  private readonly userIdsByTokenHash = new Map<string, string>()

  createSession(email: string): Session {
    const existingUser = [...this.usersById.values()].find((user) => user.email === email)
    const { id: userId } = existingUser ?? this.createUser(email)
    const sessionToken = randomUUID()
    this.userIdsByTokenHash.set(hashSessionToken(sessionToken), userId)
    return { userId, sessionToken }
  }

  getSessionUserId(tokenHash: string): string {
    const userId = this.userIdsByTokenHash.get(tokenHash) ?? throwUnauthorized()
    return this.usersById.has(userId) ? userId : throwAccountDeleted()
  }

  deleteSession(tokenHash: string): void {
    this.userIdsByTokenHash.delete(tokenHash)
  }

  deleteAccount(tokenHash: string): void {
    this.usersById.delete(this.userIdsByTokenHash.get(tokenHash) ?? throwUnauthorized())
  }

  getQuota(userId: string, params: QuotaParams): Promise<Quota> {
    return Promise.resolve(this.getQuotaStatus(userId, params).quota)
  }

  getCardAllowance(request: ChargeRequest): Promise<CardAllowance> {
    const { quota } = this.getQuotaStatus(request.userId, request.quotaParams)
    const existingCharge = this.getUser(request.userId).chargesByRequestId.get(request.requestId)
    return Promise.resolve(computeCardAllowance(quota, existingCharge, request))
  }

  async chargeCards(
    request: ChargeRequest,
    writtenCardCount: number,
    signal: AbortSignal,
  ): Promise<ChargeResult> {
    signal.throwIfAborted()
    const { userId, requestId, promptHmac, optionsHmac, quotaParams } = request
    const user = this.getUser(userId)
    const { quota, billingState, ...entry } = this.getQuotaStatus(userId, quotaParams)
    const existingCharge = user.chargesByRequestId.get(requestId)
    const { maxCardCount } = computeCardAllowance(quota, existingCharge, request)
    const cardCount = Math.min(writtenCardCount, maxCardCount)

    if (existingCharge) {
      existingCharge.cardCount = cardCount
      existingCharge.deliveryCount += 1
    } else {
      const charge = { ...entry, promptHmac, optionsHmac, cardCount, deliveryCount: 1 }
      user.chargesByRequestId.set(requestId, charge)
      if (entry.tier === 'pro') {
        user.billingState = billingState
      }
    }
    return { deliveredCardCount: cardCount, quota: await this.getQuota(userId, quotaParams) }
  }

  private getQuotaStatus(userId: string, params: QuotaParams): QuotaStatus {
    const { billingState, chargesByRequestId } = this.getUser(userId)
    const history = { ...billingState, entries: [...chargesByRequestId.values()] }
    return computeQuotaStatus(history, params, new Date())
  }

  private createUser(email: string): User {
    const user: User = {
      id: randomUUID(),
      email,
      billingState: { billingDay: null, purchasedAt: null, periodRestartedAt: null },
      chargesByRequestId: new Map(),
    }
    this.usersById.set(user.id, user)
    return user
  }

  private getUser(userId: string): User {
    return this.usersById.get(userId) ?? throwUnauthorized()
  }
}
