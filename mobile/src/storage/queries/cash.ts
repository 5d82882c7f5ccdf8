import { NO_TAKING, summariseByMethod, unbackedCash, withCashTaken } from '@sales/domain/rules/cash'
import type { Day } from '@sales/domain/rules/calendar'
import type { Money } from '@sales/domain/rules/money'
import { sql } from 'kysely'

import type { Workspace } from '../workspace'

const SETTLEMENTS_SHOWN = 30

/**
 * The server's balances, and the cash of this phone's payments that they do not count yet. It is
 * one statement, or a pull between two would count a payment twice or not at all.
 */
async function readCash({ db }: Workspace) {
  const { rows } = await sql<{ userId: string | null; amount: Money; taken: Money; held: Money }>`
    select id as userId, onHand as amount, 0 as taken, 0 as held from ${sql.table('cashBalances')}
    union all
    select null, amount, coalesce(taken, 0), coalesce(held, 0)
    from ${sql.table('postedCash')} left join ${sql.table('cashTakings')} using (id)
  `.execute(db)
  const balances = new Map<string, Money>()
  let uncounted = 0
  for (const { userId, amount, taken, held } of rows) {
    if (userId) balances.set(userId, amount)
    else uncounted += withCashTaken({ ...NO_TAKING, taken, held }, amount).held - held
  }
  return { balances, uncounted }
}

/** Everyone in sight who has ever held cash. One's own includes what is not sent yet. */
export async function cashOnHandByUser(workspace: Workspace): Promise<Map<string, Money>> {
  const { id } = workspace.me
  const { balances, uncounted } = await readCash(workspace)
  return balances.set(id, (balances.get(id) ?? 0) + uncounted)
}

export async function cashOnHand(workspace: Workspace, userId = workspace.me.id): Promise<Money> {
  return (await cashOnHandByUser(workspace)).get(userId) ?? 0
}

export async function paymentsOfDay({ db }: Workspace, userId: string, day: Day) {
  const payments = await db
    .selectFrom('payments')
    .selectAll()
    .where('postedDay', '=', day)
    .where('authorId', '=', userId)
    .where('deletedAt', 'is', null)
    .orderBy('postedAt', 'desc')
    .execute()
  return { payments, byMethod: summariseByMethod(payments) }
}

export async function cashAccount(workspace: Workspace, userId: string) {
  const { db, me } = workspace
  const user = await db
    .selectFrom('users')
    .select('name')
    .where('id', '=', userId)
    .executeTakeFirst()
  const balance = await db
    .selectFrom('cashBalances')
    .selectAll()
    .where('id', '=', userId)
    .executeTakeFirst()
  const takings = await db
    .selectFrom('cashTakings')
    .selectAll()
    .where('userId', '=', userId)
    .where('countedAt', '>', balance?.clearedAt ?? '')
    .whereRef('held', '>', 'backed')
    .orderBy('countedAt', 'desc')
    .execute()
  const settlements = await db
    .selectFrom('cashSettlements')
    .selectAll()
    .where('userId', '=', userId)
    .orderBy('at', 'desc')
    .limit(SETTLEMENTS_SHOWN)
    .execute()
  return {
    name: user?.name,
    onHand: await cashOnHand(workspace, userId),
    unsent: userId === me.id ? (await readCash(workspace)).uncounted : 0,
    unbacked: takings
      .map((taking) => ({ ...taking, amount: unbackedCash(taking, balance) }))
      .filter(({ amount }) => amount > 0),
    settlements,
  }
}
export type CashAccount = Awaited<ReturnType<typeof cashAccount>>
