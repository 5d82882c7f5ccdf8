import { entityOf, type AnyRow, type EntityName } from '@sales/domain/entities/registry'
import { holdersOf, reaches, ROLES, viewersOf, type Person } from '@sales/domain/rules/access'
import type { OrgWriter } from '../orgWriter'
import { isAmong, precompiled } from '../statements'

export const isSeenThroughCustomer = (entity: EntityName) =>
  ROLES.some((role) => reaches(role, entityOf(entity).visibility, 'customer'))

const PERSON = ['id', 'role', 'supervisorId', 'managerId'] as const

const forwardersOf = precompiled((db, orgId: string, customerIds: readonly string[]) =>
  db
    .selectFrom('orders')
    .select(['customerId', 'forwarderId'])
    .distinct()
    .where('orgId', '=', orgId)
    .where(isAmong(db, 'customerId', customerIds))
    .where('forwarderId', 'is not', null)
    .where('retired', '=', false)
    .$narrowType<{ forwarderId: string }>(),
)

const isText = (value: unknown) => typeof value === 'string'

/** Works out who sees rows as things stand, reading each person and customer once. */
export class Audiences {
  private readonly staff = new Map<string, Person>()
  private readonly holders = new Map<string, string[]>()

  constructor(private readonly org: OrgWriter) {}

  async of(entity: EntityName, rows: readonly AnyRow[]): Promise<Map<string, Set<string>>> {
    const { visibility, people = [], customer } = entityOf(entity)
    const subjects = rows.map((row) => ({
      id: row.id,
      people: people.map((column) => row[column]).filter(isText),
      customerId: customer && isSeenThroughCustomer(entity) ? String(row[customer]) : null,
    }))
    await this.loadHolders(subjects.map(({ customerId }) => customerId).filter(isText))
    await this.loadStaff(entity === 'users' ? 'all' : subjects.flatMap((subject) => subject.people))
    return new Map(
      subjects.map(({ id, people, customerId }) => {
        const holders = this.holders.get(customerId ?? '') ?? []
        return [id, viewersOf(visibility, { people, holders }, this.staff)]
      }),
    )
  }

  private async loadStaff(ids: readonly string[] | 'all') {
    const { db, orgId } = this.org
    const unknown = ids === 'all' ? [] : ids.filter((id) => !this.staff.has(id))
    const people =
      ids === 'all'
        ? await db.selectFrom('users').select(PERSON).where('orgId', '=', orgId).execute()
        : await this.org.pickBy('users', 'id', unknown, PERSON)
    for (const person of people) this.staff.set(person.id, person)
    const supervisorIds = people.map(({ supervisorId }) => supervisorId).filter(isText)
    if (supervisorIds.length > 0) await this.loadStaff(supervisorIds)
  }

  private async loadHolders(customerIds: readonly string[]) {
    const { db, orgId } = this.org
    const unknown = new Set(customerIds.filter((id) => !this.holders.has(id)))
    const customers = await this.org.pickBy('customers', 'id', unknown, ['id', 'agentIds'])
    const assignments = unknown.size > 0 ? await forwardersOf(db, orgId, [...unknown]) : []
    await this.loadStaff([
      ...customers.flatMap(({ agentIds }) => agentIds),
      ...assignments.map(({ forwarderId }) => forwarderId),
    ])
    const forwarders = new Map<string, string[]>()
    for (const { customerId, forwarderId } of assignments) {
      forwarders.set(customerId, [...(forwarders.get(customerId) ?? []), forwarderId])
    }
    for (const { id, agentIds } of customers) {
      const forwarderIds = forwarders.get(id) ?? []
      this.holders.set(id, holdersOf({ agentIds, forwarderIds }, this.staff))
    }
  }
}
