import { createHmac, createSecretKey, timingSafeEqual, type KeyObject } from 'node:crypto'
import type { TokenPair } from '@sales/domain/protocol/session'
import type { Role } from '@sales/domain/rules/access'
import { MINUTE_MS } from '@sales/domain/rules/calendar'
import { jwtVerify, SignJWT } from 'jose'

const ACCESS_TOKEN_LIFE_MS = 15 * MINUTE_MS
const VERIFIED_KEPT = 20_000

interface Claims {
  sessionId: string
  expiresAt: number
}

interface Session {
  id: string
  generation: number
}

export class Tokens {
  private readonly key: KeyObject
  /** A signature need be checked only once. Whether its session is open is asked every time. */
  private readonly verified = new Map<string, Claims>()

  constructor(
    secret: Buffer,
    private readonly now: () => Date,
  ) {
    this.key = createSecretKey(secret)
  }

  async issue(user: { id: string; role: Role }, session: Session): Promise<TokenPair> {
    const accessToken = await new SignJWT({ role: user.role, sid: session.id })
      .setProtectedHeader({ alg: 'HS256' })
      .setSubject(user.id)
      .setIssuedAt(this.now())
      .setExpirationTime(new Date(this.now().getTime() + ACCESS_TOKEN_LIFE_MS))
      .sign(this.key)
    return { accessToken, refreshToken: this.refreshToken(session) }
  }

  async readAccessToken(token: string): Promise<Claims | null> {
    const claims = this.verified.get(token) ?? (await this.verify(token))
    return claims && claims.expiresAt > this.now().getTime() ? claims : null
  }

  private async verify(token: string): Promise<Claims | null> {
    try {
      const { payload } = await jwtVerify<{ sid: string; exp: number }>(token, this.key, {
        algorithms: ['HS256'],
        currentDate: this.now(),
      })
      const claims = { sessionId: payload.sid, expiresAt: payload.exp * 1000 }
      if (this.verified.size >= VERIFIED_KEPT) this.verified.clear()
      this.verified.set(token, claims)
      return claims
    } catch {
      return null
    }
  }

  readRefreshToken(token: string): Session | null {
    const [id = '', generation] = token.split('.')
    const session = { id, generation: Number(generation) }
    const [given, expected] = [Buffer.from(token), Buffer.from(this.refreshToken(session))]
    return given.length === expected.length && timingSafeEqual(given, expected) ? session : null
  }

  // Derived rather than stored, so that a refresh whose reply was lost gets the same token again.
  private refreshToken({ id, generation }: Session): string {
    const proof = createHmac('sha256', this.key).update(`refresh ${id} ${generation}`)
    return `${id}.${generation}.${proof.digest('base64url')}`
  }
}
