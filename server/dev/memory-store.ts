import { randomUUID } from 'node:crypto'
import type { Session } from '../src/auth/schemas.js'
import { throwUnauthorized } from '../src/auth/sessions.js'
import { hashSessionToken } from '../src/hashing.js'
import {
  computeCardAllowance,
  computeQuotaStatus,
  type Charge,
  type QuotaStatus,
  type UsageEntry,
} from '../src/quota/rules.js'
import type { QuotaParams } from '../src/quota/schemas.js'
import type { ChargeRequest } from '../src/quota/service.js'

interface User {
  id: string
  email: string
  billingDay: number | null
  chargesByRequestId: Map<string, Charge & UsageEntry>
}

/** The state of the in-memory stand-in. It applies the same quota rules as the real server. */
export class MemoryStore {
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
    const userId = this.userIdsByTokenHash.get(tokenHash)
    return userId && this.usersById.has(userId) ? userId : throwUnauthorized()
  }

  deleteSession(tokenHash: string): void {
    this.userIdsByTokenHash.delete(tokenHash)
  }

  deleteUser(userId: string): void {
    this.usersById.delete(userId)
  }

  getQuotaStatus(userId: string, params: QuotaParams): QuotaStatus {
    const { billingDay, chargesByRequestId } = this.getUser(userId)
    const history = { billingDay, entries: [...chargesByRequestId.values()] }
    return computeQuotaStatus(history, params, new Date())
  }

  getCardAllowance({ userId, requestId, promptHmac, quotaParams }: ChargeRequest): number {
    const { quota } = this.getQuotaStatus(userId, quotaParams)
    const existingCharge = this.getUser(userId).chargesByRequestId.get(requestId)
    return computeCardAllowance(quota, existingCharge, promptHmac)
  }

  /** Returns the number of cards to deliver. */
  chargeCards(request: ChargeRequest, generatedCardCount: number): number {
    const { userId, requestId, promptHmac, quotaParams } = request
    const user = this.getUser(userId)
    const cardCount = Math.min(generatedCardCount, this.getCardAllowance(request))

    const existingCharge = user.chargesByRequestId.get(requestId)
    if (existingCharge) {
      existingCharge.deliveryCount += 1
      return cardCount
    }

    const { tier, localDate, periodStartDay } = this.getQuotaStatus(userId, quotaParams)
    const charge = { promptHmac, tier, chargedOn: localDate, cardCount, deliveryCount: 1 }
    user.chargesByRequestId.set(requestId, charge)
    if (tier === 'pro') {
      user.billingDay = periodStartDay
    }
    return cardCount
  }

  private createUser(email: string): User {
    const user: User = { id: randomUUID(), email, billingDay: null, chargesByRequestId: new Map() }
    this.usersById.set(user.id, user)
    return user
  }

  private getUser(userId: string): User {
    return this.usersById.get(userId) ?? throwUnauthorized()
  }
}
