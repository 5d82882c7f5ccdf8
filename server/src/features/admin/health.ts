import type { Health } from '@sales/domain/protocol/admin'
import { addMs, DAY_MS } from '@sales/domain/rules/calendar'
import { isExchangeStalled } from '@sales/domain/rules/health'
import type { ServerContext } from '../../context'
import type { Member } from '../access/callers'
import { notifyAdmins } from '../notifications/notify'
import { listAccounts } from './accounts'

async function exchangeState({ db, now }: ServerContext, orgId: string) {
  const backlog = await db
    .selectFrom('revisions')
    .select((eb) => [
      eb.fn.countAll<number>().as('waiting'),
      eb.fn.min<string | null>('receivedAt').as('oldestWaitingAt'),
    ])
    .where('orgId', '=', orgId)
    .where('waitsFor', '=', 'backOffice')
    .executeTakeFirstOrThrow()
  const contact = await db
    .selectFrom('backOfficeContacts')
    .selectAll()
    .where('orgId', '=', orgId)
    .executeTakeFirst()
  const state = { ...backlog, lastContactAt: contact?.lastContactAt ?? null }
  return {
    ...state,
    stalled: isExchangeStalled(state, now()),
    reported: !!contact?.stallReportedAt,
  }
}

export async function readHealth(server: ServerContext, admin: Member): Promise<Health> {
  const { db, now } = server
  const errors = await db
    .selectFrom('syncLog')
    .select((eb) => ['source', 'userId', eb.fn.countAll<number>().as('count')])
    .where('orgId', '=', admin.orgId)
    .where('at', '>', addMs(now(), -DAY_MS))
    .where('errorCode', 'is not', null)
    .where('source', '!=', 'import')
    .groupBy(['source', 'userId'])
    .execute()
  const ofPhones = new Map(
    errors.filter(({ source }) => source === 'phone').map((row) => [row.userId, row.count]),
  )
  const key = await db
    .selectFrom('exchangeKeys')
    .select('orgId')
    .where('orgId', '=', admin.orgId)
    .executeTakeFirst()
  return {
    backOffice: {
      ...(await exchangeState(server, admin.orgId)),
      hasKey: key !== undefined,
      errors: errors.reduce((sum, { source, count }) => sum + (source === 'phone' ? 0 : count), 0),
    },
    devices: (await listAccounts(server, admin))
      .filter(({ active }) => active)
      .map((account) => ({ ...account, errors: ofPhones.get(account.id) ?? 0 })),
  }
}

/** One notification a stall, however long it lasts. */
export async function reportStalledExchanges(server: ServerContext) {
  const organisations = await server.db
    .selectFrom('organisations')
    .select('id')
    .where('subscriptionActive', '=', true)
    .execute()
  for (const { id: orgId } of organisations) {
    const { stalled, reported, waiting } = await exchangeState(server, orgId)
    if (stalled === reported) continue
    await server.store.write(orgId, async (org) => {
      const stallReportedAt = stalled ? org.now : null
      await org.db
        .insertInto('backOfficeContacts')
        .values({ orgId, stallReportedAt })
        .onConflict((conflict) => conflict.column('orgId').doUpdateSet({ stallReportedAt }))
        .execute()
      if (stalled) await notifyAdmins(org, { kind: 'exchange_stalled', params: { waiting } })
    })
  }
}
