import type { Row } from '@sales/domain/entities/registry'
import {
  creditMessageId,
  type CreditDecision,
  type CreditRequestBody,
} from '@sales/domain/protocol/creditRequest'
import { invalidAt, Refusal } from '@sales/domain/protocol/refusal'
import { moneyToWire } from '@sales/domain/rules/money'
import type { ServerContext } from '../../context'
import type { OrgWriter } from '../../storage/orgWriter'
import type { Member } from '../access/callers'
import { audit } from '../admin/audit'
import { appendMessage } from '../chat/messages'
import { threadIdOf } from '../chat/threads'
import { requireEverHeld } from '../documents/kind'
import { notify } from '../notifications/notify'
import { loadExposure } from '../orders/facts'
import { answersFor } from '../team/members'

export const noSuchRequest = () => new Refusal('not_found', 'No such credit request')

const IDENTITY = ['agentId', 'orderId', 'customerId', 'contractId', 'total'] as const

/** Stores the request once, puts its card in the agent's thread and tells their manager. */
export async function requestCredit(
  server: ServerContext,
  org: OrgWriter,
  agent: Member,
  body: CreditRequestBody,
) {
  const asked = { ...body, agentId: agent.id }
  const known = await org.find('creditRequests', body.id)
  if (known) {
    if (IDENTITY.every((field) => known[field] === asked[field])) return known.status
    throw new Refusal('conflict', 'Another credit request has this id')
  }
  await requireEverHeld(org, agent, 'customers', body.customerId)
  const customer = await org.find('customers', body.customerId)
  if (!customer) throw new Refusal('not_found', 'No such customer')
  const contract = await org.find('contracts', body.contractId)
  if (contract?.customerId !== customer.id) {
    throw invalidAt(['contractId'], 'This customer has no such contract')
  }
  await org.put('creditRequests', [
    {
      ...asked,
      agentName: agent.name,
      customerName: customer.name,
      createdAt: org.now,
      debt: customer.debt,
      exposure: await loadExposure(org, customer),
      creditLimit: contract.creditLimit,
    },
  ])

  const link = { kind: 'credit', id: body.id } as const
  const params = { customer: customer.name, user: agent.name, amount: moneyToWire(body.total) }
  await notify(org, { userId: agent.managerId, kind: 'credit_requested', params, link })
  const thread = await org.find('threads', threadIdOf(org.orgId, agent.id, agent.managerId ?? ''))
  const id = creditMessageId(body.id)
  if (thread && !(await org.find('messages', id))) {
    const card = { id, senderId: agent.id, text: body.note ?? '', attachment: link }
    await appendMessage(server, org, thread, card)
  }
  return 'pending'
}

/** The first decision stands. Its maker may repeat it, as after a lost reply. */
export async function decideCredit(
  org: OrgWriter,
  manager: Member,
  id: string,
  { decision, note }: CreditDecision,
): Promise<Row<'creditRequests'>['status']> {
  const request = await org.find('creditRequests', id)
  if (!request || !(await answersFor(org, manager, request.agentId))) throw noSuchRequest()
  if (request.status === decision && request.deciderId === manager.id) return decision
  if (request.status !== 'pending') {
    throw new Refusal('conflict', 'This request has already been decided', {
      reason: 'credit_already_decided',
    })
  }

  const outcome = { status: decision, decisionNote: note?.trim() || null }
  const decider = { deciderId: manager.id, deciderName: manager.name, decidedAt: org.now }
  await org.patch('creditRequests', [{ id, ...outcome, ...decider }])
  const facts = { customer: request.customerName, amount: moneyToWire(request.total) }
  const audited = { name: facts.customer, amount: facts.amount }
  await audit(org, {
    action: 'credit_decided',
    subjectId: id,
    before: { ...audited, status: request.status },
    after: { ...audited, status: decision, note: outcome.decisionNote },
  })
  await notify(org, {
    userId: request.agentId,
    kind: 'credit_decided',
    params: { ...facts, context: decision, note: outcome.decisionNote ?? '' },
    link: { kind: 'credit', id },
  })
  return decision
}
