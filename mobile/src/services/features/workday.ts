import { Refusal } from '@sales/domain/protocol/refusal'
import { moneyToWire } from '@sales/domain/rules/money'

import { anyReply } from '../api/serverClient'
import type { Connected, PhoneFeature } from '../sync/phoneFeature'

/** A refused upload stores nothing, so cash that has left the outbox uncounted is reported apart. */
async function reportRefusedCash({ db, api, organisation }: Connected) {
  // A rejected payment is not uploaded again after a restore, but its cash is still in hand.
  await db
    .insertInto('postedCash')
    .columns(['id', 'customerName', 'amount'])
    .expression(
      db
        .selectFrom('payments')
        .select(['id', 'customerName', 'amount'])
        .where('status', '=', 'rejected')
        .where('origin', '=', 'phone')
        .where('method', '=', 'cashRegister')
        .where('deletedAt', 'is', null)
        .where('id', 'not in', db.selectFrom('cashTakings').select('id')),
    )
    .onConflict((conflict) => conflict.doNothing())
    .execute()
  await db
    .deleteFrom('postedCash')
    .where('amount', '<=', (eb) =>
      eb.selectFrom('cashTakings').select('taken').whereRef('cashTakings.id', '=', 'postedCash.id'),
    )
    .execute()
  const refused = await db
    .selectFrom('postedCash')
    .selectAll()
    .where('id', 'not in', db.selectFrom('outbox').select('refId'))
    .execute()
  for (const { id: paymentId, customerName, amount } of refused) {
    const body = { orgId: organisation.id, paymentId, customerName, amount: moneyToWire(amount) }
    await api.post('/cash/refused', body, anyReply).catch((error: unknown) => {
      // It stays counted on this phone and is reported again, rather than failing every sync.
      if (!(error instanceof Refusal)) throw error
    })
  }
}

export const workdayFeature: PhoneFeature = { afterPull: reportRefusedCash }
