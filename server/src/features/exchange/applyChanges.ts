import { priceId, priceRow } from '@sales/domain/entities/catalogue'
import { entityOf, type AnyRow, type RowPatch } from '@sales/domain/entities/registry'
import {
  EXCHANGE_LISTS,
  type ExchangeChanges,
  type ExchangeList,
} from '@sales/domain/protocol/exchange'
import { invalidAt } from '@sales/domain/protocol/refusal'
import type { OrgWriter } from '../../storage/orgWriter'
import { noteDebtFigures } from '../documents/debt'
import { findRowProblems, REFERENCES } from './checkRows'

export interface Tally {
  created: number
  updated: number
  unchanged: number
  deleted: number
}

/** A file's new rows stay editable in the app, and its known rows stay whose they were. */
type Source = 'backOffice' | 'app' | 'file'

type Reader = Pick<OrgWriter, 'findBy'>

async function customerRows(org: Reader, customers: NonNullable<ExchangeChanges['customers']>) {
  const fold = (login: string) => login.trim().toLowerCase()
  const logins = customers.flatMap(({ agentLogins }) => agentLogins ?? []).map(fold)
  const users = await org.findBy('users', 'login', logins)
  const idByLogin = new Map(users.map(({ login, id }) => [login, id]))
  return customers.map(({ agentLogins, debt, ...customer }, index) => {
    const agentIds = (agentLogins ?? []).map((login) => {
      const id = idByLogin.get(fold(login))
      if (!id)
        throw invalidAt(['customers', index, 'agentLogins'], `No user has the login ${login}`)
      return id
    })
    return {
      ...customer,
      // Null is no figure: it must not wipe out what a customer owes.
      debt: debt ?? undefined,
      agentIds: agentLogins === undefined ? undefined : [...new Set(agentIds)].sort(),
    }
  })
}

export async function storedRowsOf(
  org: Reader,
  changes: ExchangeChanges,
  list: ExchangeList,
): Promise<AnyRow[]> {
  if (list === 'customers') return customerRows(org, changes.customers ?? [])
  if (list === 'prices') return (changes.prices ?? []).map(priceRow)
  return changes[list] ?? []
}

/** What cannot stand without the row that it refers to. Products and contracts outlive theirs. */
const DEPENDANTS: Partial<Record<ExchangeList, ExchangeList[]>> = {
  productGroups: ['specialPrices'],
  priceTypes: ['prices'],
  products: ['specialPrices'],
  customers: ['contracts', 'specialPrices', 'debts'],
  contracts: ['specialPrices'],
}

async function removeWithDependants(org: OrgWriter, list: ExchangeList, ids: readonly string[]) {
  const removed = (await org.remove(list, ids)).map(({ id }) => id)
  if (removed.length === 0) return 0
  const column = Object.keys(REFERENCES).find((field) => REFERENCES[field] === list)
  for (const dependant of DEPENDANTS[list] ?? []) {
    const rows = await org.findBy(dependant, column as 'id', removed)
    await org.remove(
      dependant,
      rows.map(({ id }) => id),
    )
  }
  if (list === 'products') {
    const types = await org.db
      .selectFrom('priceTypes')
      .select('id')
      .where('orgId', '=', org.orgId)
      .execute()
    await org.remove(
      'prices',
      removed.flatMap((productId) =>
        types.map(({ id }) => priceId({ productId, priceTypeId: id })),
      ),
    )
  }
  return removed.length
}

/**
 * The one way in for catalogue and customer data, whether it comes from the exchange API, a file
 * or a connector. A refusal names the list, row and field, and fails the whole transaction.
 */
export async function applyChanges(
  org: OrgWriter,
  changes: ExchangeChanges,
  source: Source = 'backOffice',
): Promise<Tally> {
  const tally: Tally = { created: 0, updated: 0, unchanged: 0, deleted: 0 }
  for (const list of EXCHANGE_LISTS) {
    const given = await storedRowsOf(org, changes, list)
    if (given.length === 0) continue
    const ids = new Set(given.map(({ id }) => id))
    const contradicted = changes.deleted?.[list]?.findIndex((id) => ids.has(id)) ?? -1
    if (contradicted >= 0) {
      throw invalidAt(['deleted', list, contradicted], 'This row is also listed as changed')
    }

    const known = await org.findMany(list, ids)
    const sourceOf = (id: string) =>
      source !== 'file' ? source : known.has(id) ? undefined : 'app'
    const rows =
      'source' in entityOf(list).fields
        ? given.map((row) => ({ ...row, source: sourceOf(row.id) }))
        : given
    const [first] = await findRowProblems(org, list, rows, known)
    if (first) throw invalidAt([list, first.index, first.field], first.problem)
    const changed = await org.patch(list, rows as RowPatch<ExchangeList>[], known)
    const created = changed.filter(({ before }) => !before).length
    tally.created += created
    tally.updated += changed.length - created
    tally.unchanged += ids.size - changed.length
  }
  for (const list of EXCHANGE_LISTS) {
    const ids = changes.deleted?.[list]
    if (ids) tally.deleted += await removeWithDependants(org, list, ids)
  }
  const withFigure = (changes.customers ?? []).filter(({ debt }) => typeof debt === 'number')
  await noteDebtFigures(
    org,
    withFigure.map(({ id }) => id),
  )
  return tally
}
