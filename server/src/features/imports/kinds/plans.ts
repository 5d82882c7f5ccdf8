import type { PlanTarget } from '@sales/domain/protocol/team'
import { can } from '@sales/domain/rules/access'
import { targetIdOf } from '../../team/targets'
import { Fault } from '../notes'
import { inTurns } from '../pacing'
import { readMonth } from '../sheets/dates'
import { customerFinder, productFinder, userFinder } from '../sheets/references'
import type { Sheet } from '../sheets/sheet'
import { optionReader } from '../sheets/words'
import { SLICE_ROWS } from '../slices'

const readKind = optionReader({
  total: ['общий', 'всего', 'итого'],
  product: ['товар'],
  customer: ['клиент'],
})

export async function planTargets(sheet: Sheet<'plans'>) {
  const { plan } = sheet
  const required = ['agent', 'month', 'targetAmount'] as const
  for (const field of required) sheet.needs(field)
  const findUser = await userFinder(plan.org)
  const finders = {
    product: await productFinder(plan.org),
    customer: await customerFinder(plan.org),
  }
  const targets = new Map<string, { number: number; row: PlanTarget & { id: string } }>()

  await sheet.eachRow((row) => {
    for (const field of required) row.needs(field)
    const agentId = row.read('agent', (cell) => {
      const user = findUser(cell)
      if (!can(user.role, 'takeOrders')) throw new Fault('not_an_agent', { value: cell })
      return user.id
    })
    const month = row.read('month', readMonth)
    const targetAmount = row.money('targetAmount') ?? 0
    const named = { product: finders.product.inRow(row), customer: finders.customer.inRow(row) }
    if (row.isFilled('refId')) row.needs('kind')
    const kind =
      row.read('kind', readKind) ??
      (named.product ? 'product' : named.customer ? 'customer' : 'total')
    const refId = kind === 'total' ? null : (row.read('refId', finders[kind].byAny) ?? named[kind])
    if (!row.isSound || !agentId || !month) return
    const subjects = [named.product, named.customer, row.isFilled('refId')].filter(Boolean).length
    if (subjects !== (kind === 'total' ? 0 : 1) || (kind !== 'total' && !refId)) {
      const detail = 'A target names one product, one customer or, as a total, neither'
      return row.fail(sheet.has('refId') ? 'refId' : 'productId', 'bad_value', { detail })
    }
    const target = { agentId, month, kind, refId, targetAmount }
    const entry = { number: row.number, row: { ...target, id: targetIdOf(target) } }
    if (plan.isFirst(targets.get(entry.row.id), entry, 'agent')) targets.set(entry.row.id, entry)
  })

  for await (const rows of inTurns(
    [...targets.values()].map(({ row }) => row),
    SLICE_ROWS,
  )) {
    const known = await plan.org.findMany(
      'planTargets',
      rows.map(({ id }) => id),
    )
    const changed = rows.filter(
      ({ id, targetAmount }) => known.get(id)?.targetAmount !== targetAmount,
    )
    plan.tally.unchanged += rows.length - changed.length
    for (const { id } of changed) plan.tally[known.has(id) ? 'updated' : 'created']++
    if (changed.length > 0) plan.slices.push({ targets: changed })
  }
}
