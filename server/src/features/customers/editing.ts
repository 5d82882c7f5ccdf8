import type { EditedList, EditedRow } from '@sales/domain/protocol/customerBody'
import { invalidAt, Refusal } from '@sales/domain/protocol/refusal'
import { rowToWire } from '@sales/domain/protocol/wire'
import type { OrgWriter } from '../../storage/orgWriter'
import { audit } from '../admin/audit'
import { applyChanges } from '../exchange/applyChanges'

const AUDITED_AS = { customers: 'customer', contracts: 'contract', specialPrices: 'special_price' }

function requireEditable(rows: readonly ({ source: string } | undefined)[]) {
  if (rows.some((row) => row?.source === 'backOffice')) {
    throw new Refusal('read_only', 'This comes from the back office, and is changed there')
  }
}

export async function saveRow(org: OrgWriter, list: EditedList, row: EditedRow<EditedList>) {
  const before = await org.find(list, row.id)
  requireEditable([before])
  if (before && 'customerId' in before && 'customerId' in row) {
    if (before.customerId !== row.customerId) {
      throw invalidAt(['customerId'], 'It cannot move to another customer')
    }
  }
  const { unchanged } = await applyChanges(org, { [list]: [row] }, 'app').catch(
    (error: unknown) => {
      // The request holds one row, so its refusal names the bare field.
      const { path, problem } = (error instanceof Refusal && error.details) || {}
      throw Array.isArray(path) ? invalidAt(path.slice(2), String(problem)) : error
    },
  )
  if (unchanged > 0) return
  const after = await org.find(list, row.id)
  await audit(org, {
    action: `${AUDITED_AS[list]}_${before ? 'changed' : 'created'}`,
    subjectId: row.id,
    before: before && rowToWire(list, before),
    after: after && rowToWire(list, after),
  })
}

async function requireUnused(org: OrgWriter, customerId: string, debt: number) {
  const order = await org.db
    .selectFrom('orders')
    .select('id')
    .where('orgId', '=', org.orgId)
    .where('customerId', '=', customerId)
    .where('status', '!=', 'rejected')
    .limit(1)
    .executeTakeFirst()
  if (order || debt !== 0) {
    throw new Refusal('customer_in_use', 'A customer with orders or a balance can only be blocked')
  }
}

/** What goes with a row must be the app's to delete as well. */
export async function deleteRow(org: OrgWriter, list: EditedList, id: string) {
  const row = await org.find(list, id)
  if (!row) throw new Refusal('not_found', 'No such row')
  requireEditable([row])
  if (list === 'contracts') requireEditable(await org.findBy('specialPrices', 'contractId', [id]))
  if ('debt' in row) {
    requireEditable(await org.findBy('contracts', 'customerId', [id]))
    requireEditable(await org.findBy('specialPrices', 'customerId', [id]))
    await requireUnused(org, id, row.debt)
  }
  await applyChanges(org, { deleted: { [list]: [id] } }, 'app')
  const action = `${AUDITED_AS[list]}_deleted`
  await audit(org, { action, subjectId: id, before: rowToWire(list, row) })
}
