import { refreshCatalogues } from './catalogues'
import { applyFigures, invoiceRows, readFigures } from './debts'
import { groupRows, priceRows, priceTypeRows, productRows } from './goods'
import type { Link } from './link'
import { mirror, type Counts } from './mirror'
import { contractRows, customerRows } from './partners'
import { hideUnansweredCustomers } from './proposals'
import { followOrders } from './shipments'
import { closeShortfalls, sendShortfalls } from './shortfalls'

export async function pull(link: Link): Promise<Counts> {
  const counts = { created: 0, updated: 0, deleted: 0 }
  const all = await refreshCatalogues(link)
  await hideUnansweredCustomers(link, all)
  const contracts = await contractRows(link, all)
  const priceTypeIds = new Set(contracts.flatMap(({ priceTypeId }) => priceTypeId ?? []))
  const standard = all.priceTypes.get(all.agreements.get(link.settings.agreement)?.ВидЦен_Key ?? '')
  if (standard && !standard.DeletionMark) priceTypeIds.add(standard.Ref_Key)

  await mirror(link, 'productGroups', groupRows(all), counts)
  await mirror(link, 'priceTypes', priceTypeRows(all), counts)
  await mirror(link, 'products', await productRows(link, all), counts)
  await mirror(link, 'prices', await priceRows(link, all, priceTypeIds), counts)
  await mirror(link, 'customers', await customerRows(link, all), counts)
  await mirror(link, 'contracts', contracts, counts)

  // 1C works on while we read. In this order, whatever it posts meanwhile can only make a debt
  // look higher until the next pull, and never frees credit that is not there.
  await followOrders(link)
  await sendShortfalls(link, all)
  const figures = await readFigures(link, all)
  await closeShortfalls(link)
  await applyFigures(link, figures, counts)
  await mirror(link, 'debts', await invoiceRows(link, all), counts)
  return counts
}
