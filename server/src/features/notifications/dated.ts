import { NOTIFICATION_RETENTION_DAYS, type Happening } from '@sales/domain/notifications/kinds'
import { clockTimeIn } from '@sales/domain/notifications/settings'
import type { Row } from '@sales/domain/entities/registry'
import { ageingOf } from '@sales/domain/rules/ageing'
import { addDays, addMs, DAY_MS, dayIn, daysBetween, type Day } from '@sales/domain/rules/calendar'
import { groupBy } from '@sales/domain/rules/grouping'
import { moneyToWire } from '@sales/domain/rules/money'
import type { ServerContext } from '../../context'
import type { OrgWriter } from '../../storage/orgWriter'
import { notify } from './notify'

const MORNING = '08:00'
const WARNING_DAYS = { first: 14, last: 3 }

/** `subject` names the occasion, which is told once however many days it lasts. */
type Due = { subject: string; customer: Row<'customers'>; happening: Happening }

async function endingContracts(org: OrgWriter, today: Day): Promise<Due[]> {
  const contracts = await org.db
    .selectFrom('contracts')
    .select(['id', 'customerId', 'number', 'validTo'])
    .where('orgId', '=', org.orgId)
    .where('validTo', '>=', today)
    .where('validTo', '<=', addDays(today, WARNING_DAYS.first))
    .$narrowType<{ validTo: Day }>()
    .execute()
  const customers = await org.findMany(
    'customers',
    contracts.map(({ customerId }) => customerId),
  )
  return contracts.flatMap(({ id, customerId, number, validTo }): Due[] => {
    const customer = customers.get(customerId)
    if (!customer) return []
    const stage = daysBetween(today, validTo) <= WARNING_DAYS.last ? 'last' : 'first'
    const params = { customer: customer.name, number, day: validTo }
    const subject = `contract ${id} ${validTo} ${stage}`
    return [{ subject, customer, happening: { kind: 'contract_expiring', params } }]
  })
}

async function overdueDebts(org: OrgWriter, today: Day): Promise<Due[]> {
  const debts = await org.db
    .selectFrom('debts')
    .selectAll()
    .where('orgId', '=', org.orgId)
    .execute()
  const invoices = groupBy(debts, ({ customerId }) => customerId)
  const customers = await org.findBy('customers', 'id', invoices.keys())
  return customers.flatMap((customer): Due[] => {
    const { open, overdue } = ageingOf(customer.debt, invoices.get(customer.id) ?? [], today)
    const lateDays = open.filter(({ daysOverdue }) => daysOverdue > 0).map(({ dueDate }) => dueDate)
    if (lateDays.length === 0) return []
    const params = { customer: customer.name, amount: moneyToWire(overdue) }
    const subject = `debt ${customer.id} ${lateDays.sort().at(-1)}`
    return [{ subject, customer, happening: { kind: 'debt_overdue', params } }]
  })
}

async function removeOldNotifications(org: OrgWriter) {
  const old = await org.db
    .selectFrom('notifications')
    .select('id')
    .where('orgId', '=', org.orgId)
    .where('createdAt', '<', addMs(org.now, -NOTIFICATION_RETENTION_DAYS * DAY_MS))
    .execute()
  await org.remove(
    'notifications',
    old.map(({ id }) => id),
  )
}

/** The day is noted under the organisation's lock, so a second server finds it done. */
async function makeRound(org: OrgWriter, day: Day) {
  const { db, orgId } = org
  const last = await db
    .selectFrom('datedRounds')
    .selectAll()
    .where('orgId', '=', orgId)
    .executeTakeFirst()
  if (last && last.day >= day) return
  const due = [...(await endingContracts(org, day)), ...(await overdueDebts(org, day))]
  const told = new Set(last?.toldSubjects)
  await notify(
    org,
    due
      .filter(({ subject }) => !told.has(subject))
      .flatMap(({ customer: { id, agentIds }, happening }) =>
        agentIds.map((userId) => ({
          ...happening,
          userId,
          link: { kind: 'customer', id } as const,
        })),
      ),
  )
  await removeOldNotifications(org)
  const round = { day, toldSubjects: due.map(({ subject }) => subject) }
  await db
    .insertInto('datedRounds')
    .values({ orgId, ...round })
    .onConflict((conflict) => conflict.column('orgId').doUpdateSet(round))
    .execute()
}

export const subscribedOrganisations = ({ db }: ServerContext) =>
  db.selectFrom('organisations').selectAll().where('subscriptionActive', '=', true).execute()

/** Once a day for each organisation, in its own morning. */
export async function makeDatedNotifications(server: ServerContext) {
  for (const { id, timeZone } of await subscribedOrganisations(server)) {
    if (clockTimeIn(timeZone, server.now()) < MORNING) continue
    await server.store.write(id, (org) => makeRound(org, dayIn(timeZone, org.now)))
  }
}
