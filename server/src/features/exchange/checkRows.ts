import { entityOf, type AnyRow, type Row } from '@sales/domain/entities/registry'
import type { ExchangeList } from '@sales/domain/protocol/exchange'
import {
  findPeriodProblem,
  findSpecialPriceProblem,
  TERMS_PROBLEMS,
} from '@sales/domain/rules/terms'
import { completeRow, type Fields } from '@sales/domain/tables/fields'
import type { OrgWriter } from '../../storage/orgWriter'

export interface RowProblem {
  /** The row's place in its list, from 0. */
  index: number
  field: string
  problem: string
  code?: 'required' | keyof typeof TERMS_PROBLEMS
}

/** The columns that refer to a row of another list. */
export const REFERENCES: Record<string, ExchangeList> = {
  groupId: 'productGroups',
  productId: 'products',
  priceTypeId: 'priceTypes',
  customerId: 'customers',
  contractId: 'contracts',
}

type Known = ReadonlyMap<string, AnyRow>

function completeInTurn(fields: Fields, rows: readonly AnyRow[], known: Known): AnyRow[] {
  const merged = new Map<string, AnyRow>()
  return rows.map((row) => {
    const whole = completeRow(fields, row, merged.get(row.id) ?? known.get(row.id)) as AnyRow
    merged.set(row.id, whole)
    return whole
  })
}

/** Where ids hold colons, `a:b` with `c` and `a` with `b:c` would be one price. */
export function findSharedPriceIds(prices: readonly AnyRow[], known: Known): RowProblem[] {
  const hasColon = ({ productId, priceTypeId }: AnyRow) =>
    String(productId).includes(':') || String(priceTypeId).includes(':')
  const holders = new Map<string, AnyRow>()
  for (const [index, price] of prices.entries()) {
    if (!hasColon(price)) continue
    const holder = holders.get(price.id) ?? known.get(price.id) ?? price
    if (holder.productId !== price.productId) {
      return [{ index, field: 'productId', problem: `Another price has the id ${price.id}` }]
    }
    holders.set(price.id, price)
  }
  return []
}

/** Finds what is wrong with rows as they would be once merged with what is known of them. */
export async function findRowProblems(
  org: Pick<OrgWriter, 'findMany' | 'pickBy'>,
  list: ExchangeList,
  rows: readonly AnyRow[],
  known: Known,
  { checkReferences = true } = {},
): Promise<RowProblem[]> {
  const { fields } = entityOf(list)
  const problems: RowProblem[] = []
  const required = Object.keys(fields).filter((field) => fields[field]?.required)
  // A price always comes whole, so there is nothing to merge, and there are very many of them.
  const completed = list === 'prices' ? [] : completeInTurn(fields, rows, known)
  completed.forEach((whole, index) => {
    for (const field of required) {
      if (whole[field] === undefined)
        problems.push({ index, field, problem: 'A new row needs this', code: 'required' })
    }
  })
  if (list === 'prices') problems.push(...findSharedPriceIds(rows, known))

  for (const [field, target] of Object.entries(REFERENCES)) {
    if (!checkReferences || !(field in fields)) continue
    // A reference that a row already holds may outlive its target; only a new one is checked.
    const newReferenceOf = ({ id, [field]: value }: AnyRow) =>
      typeof value === 'string' && value !== known.get(id)?.[field] ? value : ''
    const missing = new Set(rows.map(newReferenceOf))
    missing.delete('')
    for (const { id } of await org.pickBy(target, 'id', missing, ['id'])) missing.delete(id)
    if (missing.size === 0) continue
    rows.map(newReferenceOf).forEach((id, index) => {
      if (missing.has(id)) {
        problems.push({ index, field, problem: `Nothing in ${target} has the id ${id}` })
      }
    })
  }

  if (list === 'contracts' || list === 'specialPrices') {
    const terms = completed as Row<'specialPrices'>[]
    const contracts = await org.findMany(
      'contracts',
      terms.flatMap(({ contractId }) => contractId ?? []),
    )
    terms.forEach((row, index) => {
      const found =
        list === 'contracts'
          ? findPeriodProblem(row)
          : findSpecialPriceProblem(row, contracts.get(row.contractId ?? ''))
      if (found) problems.push({ index, ...found, problem: TERMS_PROBLEMS[found.code] })
    })
  }
  return problems.sort((a, b) => a.index - b.index)
}
