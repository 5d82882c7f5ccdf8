import { Refusal } from '@sales/domain/protocol/refusal'
import type { CustomerAssignment, OrderAssignment } from '@sales/domain/protocol/team'
import { can } from '@sales/domain/rules/access'
import type { OrgWriter } from '../../storage/orgWriter'
import type { Member } from '../access/callers'
import { audit } from '../admin/audit'
import { notFound, teamOf, type Team } from './members'

function requireWorking(team: Team, id: string, role: 'agent' | 'forwarder') {
  const person = team.get(id)
  if (!person) throw notFound(role)
  if (person.role === role && person.active) return
  throw new Refusal('invalid', `${person.name} is not an active ${role}`, {
    reason: `not_active_${role}`,
    name: person.name,
  })
}

/** Whether the manager decides for any of these people. An admin needs none of them. */
function decidesFor(manager: Member, team: Team, people: readonly (string | null)[]) {
  return can(manager.role, 'administer') || people.some((id) => id !== null && team.has(id))
}

/** All or nothing. A supervisor replaces only their own agents, as a customer may be shared. */
export async function assignCustomers(
  org: OrgWriter,
  manager: Member,
  { customerIds, agentIds, insteadOf }: CustomerAssignment,
) {
  const team = await teamOf(org.db, manager)
  const known = await org.findMany('customers', customerIds)
  const customers = [...known.values()].filter((customer) =>
    decidesFor(
      manager,
      team,
      customer.agentIds.filter((id) => team.get(id)?.role === 'agent'),
    ),
  )
  if (customers.length < new Set(customerIds).size) throw notFound('customer')
  if (insteadOf && !team.has(insteadOf)) throw notFound('agent')
  for (const id of agentIds) {
    const isNew = customers.some((customer) => !customer.agentIds.includes(id))
    if (isNew) requireWorking(team, id, 'agent')
  }

  const isReplaced = (id: string) =>
    !agentIds.includes(id) && (insteadOf ? id === insteadOf : decidesFor(manager, team, [id]))
  const patches = customers.map(({ id, agentIds: present }) => ({
    id,
    agentIds: [...new Set([...present.filter((agentId) => !isReplaced(agentId)), ...agentIds])],
  }))
  const changes = await org.patch('customers', patches, known)
  for (const { id, before, after } of changes) {
    await audit(org, {
      action: 'customer.assign',
      subjectId: id,
      before: { name: before?.name, agentIds: before?.agentIds },
      after: { name: after?.name, agentIds: after?.agentIds },
    })
  }
  return { changed: changes.length }
}

/** All or nothing. An order is the team's if one of the team took it or carries it. */
export async function assignOrders(
  org: OrgWriter,
  manager: Member,
  { orderIds, forwarderId }: OrderAssignment,
) {
  const team = await teamOf(org.db, manager)
  const known = await org.findMany('orders', orderIds)
  const orders = [...known.values()].filter((order) =>
    decidesFor(manager, team, [order.authorId, order.forwarderId]),
  )
  if (orders.length < new Set(orderIds).size) throw notFound('order')
  if (forwarderId) requireWorking(team, forwarderId, 'forwarder')
  const closed = orders.find((order) => order.status !== 'accepted')
  if (closed) {
    const { id, status, customerName } = closed
    const message = `Only accepted orders can be assigned, and the one for ${customerName} is ${status}`
    throw new Refusal('not_deliverable', message, { reason: 'not_assignable', id, customerName })
  }

  const patches = orders.map(({ id }) => ({ id, forwarderId }))
  const changes = await org.patch('orders', patches, known)
  for (const { id, before } of changes) {
    const name = before?.backOfficeNumber ?? before?.customerName
    await audit(org, {
      action: 'order.assign',
      subjectId: id,
      before: { name, forwarderId: before?.forwarderId },
      after: { name, forwarderId },
    })
  }
  return { changed: changes.length }
}
