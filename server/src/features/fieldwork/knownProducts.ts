import { invalidAt } from '@sales/domain/protocol/refusal'
import { EVERYONE } from '../../storage/feed/holdings'
import type { OrgWriter } from '../../storage/orgWriter'
import { inSlices } from '../../storage/slices'

/** Returns the lines' products. One deleted since is left out; one that never existed is refused. */
export async function requireKnownProducts(
  org: OrgWriter,
  lines: readonly { productId: string }[],
  path: readonly PropertyKey[],
) {
  const ids = lines.map(({ productId }) => productId)
  const products = await org.findMany('products', ids)
  const deletions = await inSlices(new Set(ids.filter((id) => !products.has(id))), (slice) =>
    org.db
      .selectFrom('feed')
      .select('id')
      .where('orgId', '=', org.orgId)
      .where('entity', '=', 'products')
      .where('id', 'in', slice)
      .where('audience', '=', EVERYONE)
      .execute(),
  )
  const deleted = new Set(deletions.map(({ id }) => id))
  const unknown = ids.findIndex((id) => !products.has(id) && !deleted.has(id))
  if (unknown >= 0) throw invalidAt([...path, unknown, 'productId'], 'No such product')
  return products
}
