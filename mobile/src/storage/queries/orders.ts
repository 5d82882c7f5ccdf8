import type { Row } from '@sales/domain/entities/registry'
import { isApproved } from '@sales/domain/rules/credit'
import { defaultContract } from '@sales/domain/rules/drafting'

import { findDocument } from '../documents'
import { todayIn, type Workspace } from '../workspace'
import { findAccount } from './exposure'

/** Orders that were posted and stand, newest first. */
export function listRecentOrders({ db }: Workspace, customerId: string, limit: number) {
  return db
    .selectFrom('orders')
    .select(['contractId', 'lines'])
    .where('customerId', '=', customerId)
    .where('status', 'not in', ['draft', 'rejected'])
    .orderBy('postedAt', 'desc')
    .limit(limit)
    .execute()
}

/** A customer with their contracts, and the one that a new order would start with. */
export async function findBuyer(workspace: Workspace, customerId: string | null) {
  const { db } = workspace
  const customer = await db
    .selectFrom('customers')
    .select(['id', 'name', 'address', 'blocked', 'blockReason'])
    .where('id', '=', customerId)
    .executeTakeFirst()
  if (!customer) return null
  const contracts = await db
    .selectFrom('contracts')
    .selectAll()
    .where('customerId', '=', customer.id)
    .orderBy('number')
    .execute()
  const [last] = await listRecentOrders(workspace, customer.id, 1)
  const day = todayIn(workspace)
  const usualContract = defaultContract(contracts, last?.contractId, day)
  return { ...customer, contracts, usualContract, hasOrdered: last !== undefined, day }
}
export type Buyer = NonNullable<Awaited<ReturnType<typeof findBuyer>>>

export async function findCreditStanding(workspace: Workspace, order: Row<'orders'>) {
  const requests = await workspace.db
    .selectFrom('creditRequests')
    .selectAll()
    .where('orderId', '=', order.id)
    .execute()
  return {
    exposure: (await findAccount(workspace, order.customerId)).exposure,
    approved: isApproved(order, requests, workspace.now().toISOString()),
  }
}

/** An order with how it stands against its customer's credit. */
export async function findOrderInEditing(workspace: Workspace, id: string) {
  const order = await findDocument(workspace, 'order', id)
  return order && !order.deletedAt
    ? { order, ...(await findCreditStanding(workspace, order)) }
    : null
}

export function ownDrafts({ db, me }: Workspace) {
  return db.selectFrom('orders').where('status', '=', 'draft').where('authorId', '=', me.id)
}

/** The draft that the catalogue adds to while this customer is chosen there. */
export async function findOpenDraft(workspace: Workspace, customerId: string | null) {
  const draft = await ownDrafts(workspace)
    .selectAll()
    .where('customerId', '=', customerId)
    .orderBy('createdAt', 'desc')
    .executeTakeFirst()
  return draft ?? null
}

export async function findContractNumber({ db }: Workspace, id: string | null) {
  const contract = await db
    .selectFrom('contracts')
    .select('number')
    .where('id', '=', id)
    .executeTakeFirst()
  return contract?.number ?? null
}
