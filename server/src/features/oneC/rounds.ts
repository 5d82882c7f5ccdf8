import { randomUUID } from 'node:crypto'
import { Refusal } from '@sales/domain/protocol/refusal'
import { addMs, DAY_MS, MINUTE_MS } from '@sales/domain/rules/calendar'
import type { Updateable } from 'kysely'
import type { SchemaOf } from '@sales/domain/tables/table'
import type { ServerContext } from '../../context'
import { pause } from '../access/lease'
import { logSync } from '../admin/syncLog'
import type { Link } from './link'
import { checkMetadata, requireComplete } from './metadata'
import { OData, OneCFault } from './odata'
import { unseal } from './password'
import { pull } from './pull'
import { sendWaiting } from './send'
import type { oneCTables } from './tables'

const TICK_MS = 5000
const RETRY_MS = MINUTE_MS

const liveConnections = ({ db }: ServerContext) =>
  db
    .selectFrom('oneCConnections')
    .innerJoin('organisations', 'organisations.id', 'oneCConnections.orgId')
    .where('backOffice', '=', 'external')
    .where('subscriptionActive', '=', true)

export function noteOnConnection(
  { db }: ServerContext,
  orgId: string,
  changes: Updateable<SchemaOf<typeof oneCTables>['oneCConnections']>,
) {
  return db.updateTable('oneCConnections').set(changes).where('orgId', '=', orgId).execute()
}

/** Does what is due. Sending and pulling never overlap, which is what keeps debt figures true. */
async function playRound(server: ServerContext, orgId: string, stopping?: AbortSignal) {
  const stored = await liveConnections(server)
    .selectAll('oneCConnections')
    .where('orgId', '=', orgId)
    .executeTakeFirst()
  if (!stored) return
  const settings = stored.oneCSettings
  const { sealedPassword } = stored
  const inMs = (ms: number) => addMs(server.now(), ms)
  let isChecked = stored.checkedAt > inMs(-DAY_MS)

  /** Returns what went wrong, if anything did. */
  async function attempt(
    action: string,
    work: (link: Link) => Promise<Record<string, number> | null>,
  ) {
    try {
      const password = await unseal(server.settings, sealedPassword)
      if (password === null) {
        throw new OneCFault(
          'denied',
          'The key to the stored password is gone. Enter the password again',
        )
      }
      const base = new OData(settings, password, stopping)
      // An update of 1C may rename a field, and would then drop it from our documents in silence.
      if (!isChecked) {
        requireComplete(await checkMetadata(await base.metadata(), settings))
        await noteOnConnection(server, orgId, { checkedAt: inMs(0) })
        isChecked = true
      }
      const counts = await work({ server, orgId, settings, base, changeId: randomUUID() })
      if (counts) await logSync(server, orgId, { source: 'oneC', action, counts })
      return null
    } catch (error) {
      if (stopping?.aborted) return null
      if (!(error instanceof Refusal)) server.log.error({ err: error, orgId }, '1C exchange failed')
      const { code, message } =
        error instanceof Refusal ? error : { code: 'internal', message: "See the server's log" }
      await logSync(server, orgId, { source: 'oneC', action, error: { code, message } })
      return message
    }
  }

  // Documents are made from the catalogues, so they wait for the first pull.
  if (stored.pulledAt && stored.sendDueAt <= inMs(0)) {
    const sendProblem = await attempt('documents', sendWaiting)
    if (sendProblem || stored.sendProblem) {
      await noteOnConnection(server, orgId, {
        sendProblem,
        sendDueAt: inMs(sendProblem ? RETRY_MS : 0),
      })
    }
  }
  if (stored.pullDueAt <= inMs(0)) {
    // Set first, so that a request to exchange that comes meanwhile is not overwritten.
    await noteOnConnection(server, orgId, { pullDueAt: inMs(settings.pullMinutes * MINUTE_MS) })
    const pullProblem = await attempt('changes', pull)
    const isDone = !pullProblem && !stopping?.aborted
    const next = isDone ? { pulledAt: inMs(0) } : { pullDueAt: inMs(RETRY_MS) }
    await noteOnConnection(server, orgId, { ...next, pullProblem })
  }
}

const underWay = new Map<string, Promise<void>>()

/** One organisation's rounds take turns. */
export function runRound(server: ServerContext, orgId: string, stopping?: AbortSignal) {
  const round = Promise.resolve(underWay.get(orgId))
    .then(() => playRound(server, orgId, stopping))
    .catch((error: unknown) => server.log.error({ err: error, orgId }, '1C round failed'))
    .finally(() => underWay.get(orgId) === round && underWay.delete(orgId))
  underWay.set(orgId, round)
  return round
}

/** Organisations run side by side, so that one's slow base holds up no other's. */
export async function keepExchanging(server: ServerContext, stopping: AbortSignal) {
  const rounds = new Map<string, Promise<void>>()
  while (!stopping.aborted) {
    try {
      for (const { orgId } of await liveConnections(server).select('orgId').execute()) {
        if (!underWay.has(orgId)) rounds.set(orgId, runRound(server, orgId, stopping))
      }
    } catch (error) {
      server.log.error({ err: error }, '1C connections could not be listed')
    }
    await pause(TICK_MS, stopping)
  }
  await Promise.all(rounds.values())
}
