import { Refusal } from '@sales/domain/protocol/refusal'
import { moneyToWire } from '@sales/domain/rules/money'

import { anyReply } from '../api/serverClient'
import type { Connected, PhoneFeature } from '../sync/phoneFeature'

/** A refused upload stores nothing, so cash that has left the outbox uncounted is reported apart. */
async function reportRefusedCash({ db, api, organisation }: Connected) {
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
