import type { Row } from '@sales/domain/entities/registry'
import { ageingOf } from '@sales/domain/rules/ageing'
import { addDays, isValidOn } from '@sales/domain/rules/calendar'
import { buyingHabitsOf } from '@sales/domain/rules/habits'
import { ACCEPTED_STATUSES, PENDING_STATUSES } from '@sales/domain/rules/lifecycle'
import { creditStandingOf, creditUnder, validityOf } from '@sales/domain/rules/standing'
import { statementOf, STATEMENT_DAYS } from '@sales/domain/rules/statement'
import { sql } from 'kysely'

import { todayIn, type Workspace } from '../workspace'
import { findCustomer } from './customers'
import { findAccount } from './exposure'

const postedOrders = ({ db }: Workspace, customerId: string) =>
  db
    .selectFrom('orders')
    .where('customerId', '=', customerId)
    .where('status', 'in', [...PENDING_STATUSES, ...ACCEPTED_STATUSES])

/** Null where the customer is not, or no longer, on this device. */
export async function findCustomerCard(workspace: Workspace, id: string) {
  const { db } = workspace
  const today = todayIn(workspace)
  const [customer, account, invoices, contracts, specials, agents, anOrder] = await Promise.all([
    findCustomer(workspace, id),
    findAccount(workspace, id),
    db.selectFrom('debts').selectAll().where('customerId', '=', id).execute(),
    db
      .selectFrom('contracts')
      .leftJoin('priceTypes', 'priceTypes.id', 'contracts.priceTypeId')
      .selectAll('contracts')
      .select('priceTypes.name as priceTypeName')
      .where('customerId', '=', id)
      .orderBy('number')
      .execute(),
    db
      .selectFrom('specialPrices')
      .select(['contractId', 'validFrom', 'validTo'])
      .where('customerId', '=', id)
      .execute(),
    db
      .selectFrom('users')
      .select('name')
      .where(
        'id',
        'in',
        sql<string>`(select value from ${sql.table('customers')} c, json_each(agentIds) where c.id = ${id})`,
      )
      .execute(),
    postedOrders(workspace, id).select('id').limit(1).executeTakeFirst(),
  ])
  if (!customer) return null

  return {
    customer,
    account,
    today,
    ageing: ageingOf(customer.debt, invoices, today),
    credit: creditStandingOf(contracts, account.exposure, today),
    /** Those that can be used today come first. */
    contracts: contracts
      .map((contract) => ({
        ...contract,
        isValid: isValidOn(contract, today),
        validity: validityOf(contract, today),
        specialPriceCount: specials.filter(
          (special) =>
            (special.contractId ?? contract.id) === contract.id && isValidOn(special, today),
        ).length,
        credit: creditUnder(contract.creditLimit, account.exposure),
      }))
      .sort((a, b) => Number(b.isValid) - Number(a.isValid)),
    /** Only the agents whom this user may see. */
    agentNames: agents.map(({ name }) => name),
    hasOrders: anOrder !== undefined,
  }
}
export type CustomerCard = NonNullable<Awaited<ReturnType<typeof findCustomerCard>>>
export type CardContract = CustomerCard['contracts'][number]

export async function listSpecialPrices(workspace: Workspace, customerId: string, limit: number) {
  const rows = await workspace.db
    .selectFrom('specialPrices')
    .leftJoin('products', 'products.id', 'specialPrices.productId')
    .leftJoin('productGroups', 'productGroups.id', 'specialPrices.groupId')
    .leftJoin('contracts', 'contracts.id', 'specialPrices.contractId')
    .selectAll('specialPrices')
    .select(['products.unit', 'contracts.number as contractNumber'])
    .select((eb) => eb.fn.coalesce('products.name', 'productGroups.name').as('targetName'))
    .where('specialPrices.customerId', '=', customerId)
    .orderBy('targetName')
    .orderBy('minQty')
    .limit(limit)
    .execute()
  return rows.map((row) => ({ ...row, validity: validityOf(row, todayIn(workspace)) }))
}
export type ListedSpecialPrice = Awaited<ReturnType<typeof listSpecialPrices>>[number]

/** Newest first. A note that only this device has, and that has left the outbox, was refused. */
export async function listNotes({ db }: Workspace, customerId: string) {
  const notes = await db
    .selectFrom('customerNotes')
    .selectAll()
    .where('customerId', '=', customerId)
    .orderBy('createdAt', 'desc')
    .execute()
  const queued = await db
    .selectFrom('outbox')
    .select('refId')
    .where('kind', '=', 'customerNote')
    .execute()
  return notes.map((note) => {
    const isQueued = queued.some(({ refId }) => refId === note.id)
    const status = note.origin !== 'phone' ? null : isQueued ? 'queued' : 'rejected'
    return { ...note, status } as const
  })
}

export async function findBuyingHabits(workspace: Workspace, customerId: string) {
  const orders = await postedOrders(workspace, customerId)
    .select(['postedDay', 'lines', 'total', 'confirmedTotal', 'shortfall'])
    .execute()
  return buyingHabitsOf(orders, todayIn(workspace))
}

export async function findStatement(
  workspace: Workspace,
  { id, debt }: { id: string; debt: number },
) {
  const from = addDays(todayIn(workspace), 1 - STATEMENT_DAYS)
  const accepted = <Entity extends 'orders' | 'payments' | 'returns'>(entity: Entity) =>
    workspace.db
      .selectFrom(entity as 'orders')
      .selectAll()
      .where('customerId', '=', id)
      .where('status', 'in', ACCEPTED_STATUSES)
      .where('postedDay', '>=', from)
      .execute() as Promise<unknown> as Promise<Row<Entity>[]>
  const documents = {
    orders: await accepted('orders'),
    payments: await accepted('payments'),
    returns: await accepted('returns'),
  }
  return { from, ...statementOf(debt, documents) }
}
