import { creditMessageId, creditRequestBody } from '@sales/domain/protocol/creditRequest'
import { Refusal } from '@sales/domain/protocol/refusal'
import { z } from 'zod'

import { findDocument } from '../documents'
import { enqueue } from '../outbox'
import { findAccount } from '../queries/exposure'
import { findManagerThreadId } from '../queries/threads'
import { inTransaction, type Workspace } from '../workspace'
import { keepUnsent, laneOfThread } from './messages'

/** Queues the request in the thread's order, and shows its card there at once with the phone's figures. */
export function askForCredit(
  workspace: Workspace,
  orderId: string,
  typedNote: string,
): Promise<string> {
  return inTransaction(workspace, async (inner) => {
    const { db, me, organisation } = inner
    const order = await findDocument(inner, 'order', orderId)
    const contract = await db
      .selectFrom('contracts')
      .selectAll()
      .where('id', '=', order?.contractId ?? '')
      .executeTakeFirst()
    if (!order || !contract) throw new Refusal('contract_not_valid', 'Choose a contract first')
    const { customerId, customerName, total } = order
    const { debt, exposure } = await findAccount(inner, customerId)
    const lines = order.lines.map(({ name, unit, qty, price }) => ({ name, unit, qty, price }))
    const id = inner.newId()
    const asked = {
      id,
      orderId,
      customerId,
      contractId: contract.id,
      total,
      lines,
      note: typedNote.trim() || null,
    }
    const figures = { debt, exposure, creditLimit: contract.creditLimit }
    const own = { agentId: me.id, agentName: me.name, createdAt: inner.now().toISOString() }
    await db
      .insertInto('creditRequests')
      .values({ ...asked, ...figures, ...own, customerName, origin: 'phone' })
      .execute()

    const threadId = (await findManagerThreadId(inner)) ?? ''
    const refId = creditMessageId(id)
    await keepUnsent(inner, {
      id: refId,
      threadId,
      text: asked.note ?? '',
      attachment: { kind: 'credit', id },
    })
    const payload = z.encode(creditRequestBody, { ...asked, orgId: organisation.id })
    await enqueue(inner, { kind: 'creditRequest', refId, payload, lane: laneOfThread(threadId) })
    return id
  })
}
