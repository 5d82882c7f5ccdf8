import { priceId } from '@sales/domain/entities/catalogue'
import { priceTypeOfStream, stepsToOrdinals, type PulledPage } from '@sales/domain/protocol/sync'
import { sql } from 'kysely'

import { listed } from '../../storage/queries/matching'
import type { Workspace } from '../../storage/workspace'

/** Prices outnumber all other rows together, so they are kept as they travel: two integers each. */
export async function storePrices({ db }: Workspace, { stream, columns, deleted }: PulledPage) {
  const priceTypeId = priceTypeOfStream(stream) ?? ''
  if (deleted.length > 0) {
    const suffix = priceId({ productId: '', priceTypeId })
    const productIds = deleted.map((id) => id.slice(0, -suffix.length))
    // A deleted product has gone already, so its price is found by having no product left.
    const stillPriced = db
      .selectFrom('products')
      .select('ordinal')
      .where('id', 'not in', listed(productIds))
    await db
      .deleteFrom('prices')
      .where('priceTypeId', '=', priceTypeId)
      .where('ordinal', 'not in', stillPriced)
      .execute()
  }
  const pairs = stepsToOrdinals(columns.ordinal ?? []).map(
    (ordinal, index) => `"${ordinal}":${Number(columns.price?.[index])}`,
  )
  await sql`
    replace into ${sql.table('prices')} (priceTypeId, ordinal, price)
    select ${priceTypeId}, key, value from json_each(${`{${pairs}}`})
  `.execute(db)
}
