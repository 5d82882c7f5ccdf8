import { Refusal } from '@sales/domain/protocol/refusal'
import { addMs, MINUTE_MS } from '@sales/domain/rules/calendar'
import type { ServerContext } from '../../context'

const PER_MINUTE = {
  failuresFromAddress: 300,
  wrongPasswords: 120,
  codesSent: 10,
}
export type Attempt = readonly [kind: keyof typeof PER_MINUTE, who: string]

export async function refuseIfExhausted({ db, now }: ServerContext, ...attempts: Attempt[]) {
  for (const attempt of attempts) {
    const exhausted = await db
      .selectFrom('attempts')
      .select('subject')
      .where('subject', '=', attempt.join(' '))
      .where('count', '>=', PER_MINUTE[attempt[0]])
      .where('expiresAt', '>', now().toISOString())
      .executeTakeFirst()
    if (exhausted) throw new Refusal('rate_limited', 'Too many attempts. Wait a minute')
  }
}

export async function countAttempts({ db, now }: ServerContext, ...attempts: Attempt[]) {
  await db.deleteFrom('attempts').where('expiresAt', '<=', now().toISOString()).execute()
  const expiresAt = addMs(now(), MINUTE_MS)
  await db
    .insertInto('attempts')
    .values(attempts.map((attempt) => ({ subject: attempt.join(' '), count: 1, expiresAt })))
    .onConflict((conflict) =>
      conflict.column('subject').doUpdateSet((eb) => ({ count: eb('attempts.count', '+', 1) })),
    )
    .execute()
}
