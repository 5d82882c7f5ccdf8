import { entityOf, type AnyRow, type Row } from '@sales/domain/entities/registry'
import type { ExchangeList } from '@sales/domain/protocol/exchange'
import {
  findPeriodProblem,
  findSpecialPriceProblem,
  TERMS_PROBLEMS,
} from '@sales/domain/rules/terms'
import { completeRow } from '@sales/domain/tables/fields'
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

/** Finds what is wrong with rows as they would be once merged with what is known of them. */
export async function findRowProblems(
  org: Pick<OrgWriter, 'findMany'>,
  list: ExchangeList,
  rows: readonly AnyRow[],
  known: ReadonlyMap<string, object>,
  { checkReferences = true } = {},
): Promise<RowProblem[]> {
  const { fields } = entityOf(list)
  const problems: RowProblem[] = []
  const merged = new Map(known) as Map<string, AnyRow>
  const required = Object.keys(fields).filter((field) => fields[field]?.required)
  const completed = rows.map((row, index) => {
    const earlier = merged.get(row.id)
    const whole = completeRow(fields, row, earlier) as AnyRow
    merged.set(row.id, whole)
    for (const field of required) {
      if (whole[field] === undefined)
        problems.push({ index, field, problem: 'A new row needs this', code: 'required' })
    }
    if (list === 'prices' && earlier && earlier.productId !== row.productId) {
      problems.push({ index, field: 'productId', problem: `Another price has the id ${row.id}` })
    }
    return whole
  })

  for (const [field, target] of Object.entries(REFERENCES)) {
    if (!checkReferences || !(field in fields)) continue
    // A reference that a row already holds may outlive its target; only a new one is checked.
    const named = rows.map(({ id, [field]: value }) =>
      typeof value === 'string' && value !== (known.get(id) as AnyRow | undefined)?.[field]
        ? value
        : null,
    )
    const targets = await org.findMany(
      target,
      named.filter((id) => id !== null),
    )
    named.forEach((id, index) => {
      if (id !== null && !targets.has(id)) {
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
