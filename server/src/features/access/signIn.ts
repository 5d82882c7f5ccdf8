import { hash, verify } from '@node-rs/argon2'
import { Refusal } from '@sales/domain/protocol/refusal'
import type { codeBody, loginBody } from '@sales/domain/protocol/session'
import { addMs, MINUTE_MS, type Instant } from '@sales/domain/rules/calendar'
import type { z } from 'zod'
import type { ServerContext } from '../../context'
import { randomToken, sha256 } from '../../storage/secrets'
import { countAttempts, refuseIfExhausted, type Attempt } from './attempts'
import { alertAdmins } from './alerts'
import { hasOneTimeCode, randomCode, spendOneTimeCode } from './oneTimeCodes'
import { loadProfile, openSession } from './sessions'

const CODE_LIFE_MS = 5 * MINUTE_MS
const LOCK_MS = 5 * MINUTE_MS
const WRONG_CODES_TO_LOCK = 3

const locked = (until: Instant, now: Date) =>
  new Refusal('locked', 'Sign-in is blocked for 5 minutes after three wrong codes', {
    until,
    secondsLeft: Math.ceil((Date.parse(until) - now.getTime()) / 1000),
  })
const wrongCode = (triesLeft?: number) =>
  new Refusal('wrong_code', 'The code is wrong or has expired', { triesLeft })
const notLinked = () =>
  new Refusal('messenger_not_linked', 'Your Telegram is not linked. Ask an admin for an invite')

const codeMessage = (code: string) =>
  `${code}\nYour Sales Agent sign-in code. Tell it to nobody.\nВаш код для входа в Sales Agent. Никому его не сообщайте.`

export async function sendCode(
  server: ServerContext,
  { login, password }: z.output<typeof loginBody>,
  address: string,
): Promise<{ pendingToken: string }> {
  const { db, now, messenger } = server
  const failures: Attempt[] = [
    ['failuresFromAddress', address],
    ['wrongPasswords', login],
  ]
  await refuseIfExhausted(server, ...failures)
  const account = await db
    .selectFrom('accounts')
    .selectAll()
    .where('login', '=', login)
    .where('active', '=', true)
    .executeTakeFirst()
  // An unknown login costs a hash too, so that timing does not tell which logins exist.
  const matches = await (account ? verify(account.passwordHash, password) : hash(password))
  if (!account || matches !== true) {
    await countAttempts(server, ...failures)
    throw new Refusal('invalid_credentials', 'The login or password is wrong')
  }
  if (account.lockedUntil && account.lockedUntil > now().toISOString()) {
    throw locked(account.lockedUntil, now())
  }
  const needsMessenger = !(await hasOneTimeCode(db, account.id, now()))
  if (needsMessenger && !account.messengerChatId) throw notLinked()
  await refuseIfExhausted(server, ['codesSent', account.id])
  await countAttempts(server, ['codesSent', account.id])

  const code = randomCode()
  const pendingToken = randomToken()
  const { outcome } = account.messengerChatId
    ? await messenger.send(account.messengerChatId, codeMessage(code))
    : { outcome: 'unlinked' }
  if (needsMessenger && outcome === 'unlinked') throw notLinked()
  if (needsMessenger && outcome === 'unavailable') {
    throw new Refusal('messenger_unavailable', 'The code could not be sent through Telegram')
  }
  await db
    .insertInto('pendingSignIns')
    .values({
      tokenHash: sha256(pendingToken),
      userId: account.id,
      // A code that reached nobody is not left there to be guessed.
      codeHash: outcome === 'sent' ? sha256(pendingToken + code) : '',
      expiresAt: addMs(now(), CODE_LIFE_MS),
    })
    .execute()
  return { pendingToken }
}

export async function checkCode(
  server: ServerContext,
  { pendingToken, code, deviceId, deviceName }: z.output<typeof codeBody>,
  address: string,
) {
  await refuseIfExhausted(server, ['failuresFromAddress', address])
  const now = server.now()
  const tokenHash = sha256(pendingToken)

  const alerts: Parameters<typeof alertAdmins>[1][] = []

  // Refusals are returned, not thrown, so that a wrong code stays counted and a used one spent.
  const outcome = await server.db.transaction().execute(async (db) => {
    const pendingRow = db.selectFrom('pendingSignIns').where('tokenHash', '=', tokenHash)
    // Writing the row first locks it, so that parallel guesses take turns.
    const account = await db
      .updateTable('accounts')
      .set(({ ref }) => ({ wrongCodes: ref('wrongCodes') }))
      .where('id', '=', pendingRow.select('userId'))
      .returningAll()
      .executeTakeFirst()
    const pending = await pendingRow.selectAll().executeTakeFirst()
    if (!account || !pending) return wrongCode()
    if (account.lockedUntil && account.lockedUntil > now.toISOString()) {
      return locked(account.lockedUntil, now)
    }
    if (pending.expiresAt <= now.toISOString()) return wrongCode()

    const update = db.updateTable('accounts').where('id', '=', account.id)
    const isRight =
      pending.codeHash === sha256(pendingToken + code) ||
      (await spendOneTimeCode(db, account.id, code, now))
    if (!isRight) {
      const wrongCodes = (account.wrongCodes + 1) % WRONG_CODES_TO_LOCK
      const lockedUntil = wrongCodes === 0 ? addMs(now, LOCK_MS) : null
      await update.set({ wrongCodes, lockedUntil }).execute()
      if (!lockedUntil) return wrongCode(WRONG_CODES_TO_LOCK - wrongCodes)
      alerts.push({ kind: 'sign_in_locked', user: account })
      return locked(lockedUntil, now)
    }
    await db.deleteFrom('pendingSignIns').where('tokenHash', '=', tokenHash).execute()
    if ((account.deviceId ?? deviceId) !== deviceId) {
      alerts.push({ kind: 'device_refused', user: account })
      return new Refusal('device_not_registered', 'This account is bound to another device', {
        deviceId,
      })
    }
    const profile = await loadProfile(db, account.id)
    await update.set({ wrongCodes: 0, deviceId, deviceName: deviceName ?? null }).execute()
    return { profile, session: await openSession(db, account.id, now) }
  })

  if (outcome instanceof Refusal) {
    await countAttempts(server, ['failuresFromAddress', address])
    for (const alert of alerts) await alertAdmins(server, alert)
    throw outcome
  }
  return {
    ...(await server.tokens.issue(outcome.profile.user, outcome.session)),
    ...outcome.profile,
  }
}
