import { NO_TAKING, summariseByMethod, unbackedCash, withCashTaken } from '@sales/domain/rules/cash'
import type { Day } from '@sales/domain/rules/calendar'
import { sumMoney, type Money } from '@sales/domain/rules/money'

import { inTransaction, type Workspace } from '../workspace'

const SETTLEMENTS_SHOWN = 30

/** Cash of this phone's payments that the server's balance does not count yet. */
async function uncountedCash({ db }: Workspace): Promise<Money> {
  const rows = await db
    .selectFrom('postedCash')
    .leftJoin('cashTakings', 'cashTakings.id', 'postedCash.id')
    .select(['amount', 'taken', 'held'])
    .execute()
  return sumMoney(
    rows.map(({ amount, taken, held }) => {
      const counted = { ...NO_TAKING, taken: taken ?? 0, held: held ?? 0 }
      return withCashTaken(counted, amount).held - counted.held
    }),
  )
}

/** Everyone in sight who has ever held cash. One's own includes what is not sent yet. */
export function cashOnHandByUser(workspace: Workspace): Promise<Map<string, Money>> {
  // One transaction, or a pull between the two reads would count a payment twice or not at all.
  return inTransaction(workspace, async (inner) => {
    const balances = await inner.db.selectFrom('cashBalances').select(['id', 'onHand']).execute()
    const byUser = new Map(balances.map(({ id, onHand }) => [id, onHand]))
    return byUser.set(inner.me.id, (byUser.get(inner.me.id) ?? 0) + (await uncountedCash(inner)))
  })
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
    unsent: userId === me.id ? await uncountedCash(workspace) : 0,
    unbacked: takings
      .map((taking) => ({ ...taking, amount: unbackedCash(taking, balance) }))
      .filter(({ amount }) => amount > 0),
    settlements,
  }
}
export type CashAccount = Awaited<ReturnType<typeof cashAccount>>
