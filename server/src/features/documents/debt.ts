import type { DocumentRow } from '@sales/domain/entities/entity'
import type { Money } from '@sales/domain/rules/money'
import type { OrgWriter } from '../../storage/orgWriter'
import { inSlices } from '../../storage/slices'

type Subject = Pick<DocumentRow, 'id' | 'customerId'>

function moveOf(org: OrgWriter, documentId: string) {
  return org.db
    .selectFrom('debtMoves')
    .selectAll()
    .where('orgId', '=', org.orgId)
    .where('documentId', '=', documentId)
    .executeTakeFirst()
}

async function record(
  org: OrgWriter,
  document: Subject,
  amount: Money,
  sinceFigure: Money,
  step: Money,
) {
  const move = { customerId: document.customerId, amount, sinceFigure }
  await org.db
    .insertInto('debtMoves')
    .values({ ...move, orgId: org.orgId, documentId: document.id })
    .onConflict((conflict) => conflict.columns(['orgId', 'documentId']).doUpdateSet(move))
    .execute()
  const customer = await org.find('customers', document.customerId)
  if (!customer) return
  await org.amend('customers', customer, { id: customer.id, debt: customer.debt + step })
}

/** Makes the document's whole effect on the debt `amount`, moving it by whatever is still due. */
export async function setDebtEffect(org: OrgWriter, document: Subject, amount: Money) {
  const move = await moveOf(org, document.id)
  const step = amount - (move?.amount ?? 0)
  if (step !== 0) await record(org, document, amount, (move?.sinceFigure ?? 0) + step, step)
}

/** A figure that has come since already says what is owed, so only later moves are undone. */
export async function undoDebtEffect(org: OrgWriter, document: Subject) {
  const move = await moveOf(org, document.id)
  if (move) await record(org, document, 0, 0, -move.sinceFigure)
}

export async function noteDebtFigures(org: OrgWriter, customerIds: Iterable<string>) {
  await inSlices(customerIds, (slice) =>
    org.db
      .updateTable('debtMoves')
      .set({ sinceFigure: 0 })
      .where('orgId', '=', org.orgId)
      .where('customerId', 'in', slice)
      .where('sinceFigure', '!=', 0)
      .execute(),
  )
}
