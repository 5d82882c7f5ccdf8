export const ROLES = ['agent', 'forwarder', 'supervisor', 'admin'] as const
export type Role = (typeof ROLES)[number]

/** What each role may do. The server's guards and the app's tabs, drawer and buttons all read it. */
export const ABILITIES = {
  takeOrders: ['agent'],
  visitCustomers: ['agent'],
  fileReports: ['agent'],
  proposeCustomers: ['agent'],
  takePayments: ['agent', 'forwarder'],
  takeReturns: ['agent', 'forwarder'],
  workShifts: ['agent', 'forwarder'],
  deliver: ['forwarder'],
  seePrices: ['agent', 'supervisor', 'admin'],
  manageTeam: ['supervisor', 'admin'],
  administer: ['admin'],
} as const satisfies Record<string, readonly Role[]>
export type Ability = keyof typeof ABILITIES

export function can(role: Role, ability: Ability): boolean {
  const roles: readonly Role[] = ABILITIES[ability]
  return roles.includes(role)
}

/**
 * The ways in which a row can come within someone's sight:
 * - `all`: every row of the organisation
 * - `own`: the row names them
 * - `team`: the row names someone whom they supervise
 * - `manager`: the row is about their manager
 * - `customer`: the row is about a customer whom they hold
 * - `priceType`: the row is of a price type that one of their customers' contracts uses
 */
export type Reach = 'all' | 'own' | 'team' | 'manager' | 'customer' | 'priceType'

// prettier-ignore
const VISIBILITY = {
  everyone:         { agent: ['all'],             forwarder: ['all'],      supervisor: ['all'],                     admin: ['all'] },
  prices:           { agent: ['priceType'],       forwarder: [],           supervisor: ['priceType'],               admin: ['all'] },
  customerFile:     { agent: ['customer'],        forwarder: ['customer'], supervisor: ['customer'],                admin: ['all'] },
  customerTerms:    { agent: ['customer'],        forwarder: [],           supervisor: ['customer'],                admin: ['all'] },
  sharedDocuments:  { agent: ['own', 'customer'], forwarder: ['own'],      supervisor: ['own', 'team', 'customer'], admin: ['all'] },
  authorsDocuments: { agent: ['own'],             forwarder: ['own'],      supervisor: ['own', 'team', 'customer'], admin: ['all'] },
  personal:         { agent: ['own'],             forwarder: ['own'],      supervisor: ['own', 'team'],             admin: ['all'] },
  people:           { agent: ['own', 'manager'],  forwarder: ['own', 'manager'], supervisor: ['own', 'team', 'manager'], admin: ['all'] },
  private:          { agent: ['own'],             forwarder: ['own'],      supervisor: ['own'],                     admin: ['own'] },
} as const satisfies Record<string, Record<Role, readonly Reach[]>>
export type Visibility = keyof typeof VISIBILITY

export function reaches(role: Role, visibility: Visibility, reach: Reach): boolean {
  const granted: readonly Reach[] = VISIBILITY[visibility][role]
  return granted.includes(reach)
}

/** Whether some role sees such rows one by one, rather than all of them or by price type. */
export function isPersonallyScoped(visibility: Visibility): boolean {
  return ROLES.some(
    (role) => reaches(role, visibility, 'own') || reaches(role, visibility, 'customer'),
  )
}

export interface Person {
  id: string
  role: Role
  supervisorId: string | null
  managerId: string | null
}

/** An organisation's members by id. */
export type Staff = ReadonlyMap<string, Person>

/** A customer is held by its agents, their supervisors, and the forwarders of its orders. */
export function holdersOf(
  customer: { agentIds: readonly string[]; forwarderIds: readonly string[] },
  staff: Staff,
): string[] {
  const withRole = (role: Role, ids: readonly (string | null | undefined)[]) =>
    ids.filter((id): id is string => !!id && staff.get(id)?.role === role)
  const agents = withRole('agent', customer.agentIds)
  const supervisors = withRole(
    'supervisor',
    agents.map((id) => staff.get(id)?.supervisorId),
  )
  return [...agents, ...supervisors, ...withRole('forwarder', customer.forwarderIds)]
}

/** Who sees one row, leaving out the roles that see every row. */
export function viewersOf(
  visibility: Visibility,
  row: { people: readonly string[]; holders: readonly string[] },
  staff: Staff,
): Set<string> {
  const viewers = new Set<string>()
  const admit = (id: string | null | undefined, reach: Reach) => {
    const person = id ? staff.get(id) : undefined
    if (person && reaches(person.role, visibility, reach)) viewers.add(person.id)
  }
  for (const id of row.holders) admit(id, 'customer')
  for (const id of row.people) {
    admit(id, 'own')
    admit(staff.get(id)?.supervisorId, 'team')
  }
  if (ROLES.some((role) => reaches(role, visibility, 'manager'))) {
    for (const { id, managerId } of staff.values()) {
      if (managerId && row.people.includes(managerId)) admit(id, 'manager')
    }
  }
  return viewers
}

/** Admins decide for everyone, and supervisors within their team. */
export function manages(manager: Pick<Person, 'id' | 'role'>, person: Person): boolean {
  if (can(manager.role, 'administer')) return true
  return can(manager.role, 'manageTeam') && person.supervisorId === manager.id
}

interface Member {
  id: string
  role: Role
  supervisorId: string | null
  active: boolean
  joinedAt: string
}

/** Each member's manager: their supervisor, or else the longest-serving active admin. */
export function managersOf(members: readonly Member[]): Map<string, string | null> {
  const managers = members.filter(({ active, role }) => active && can(role, 'manageTeam'))
  const managerIds = new Set(managers.map(({ id }) => id))
  const [senior] = managers
    .filter(({ role }) => can(role, 'administer'))
    .sort((a, b) => (a.joinedAt + a.id < b.joinedAt + b.id ? -1 : 1))
  return new Map(
    members.map(({ id, supervisorId }) => {
      const managerId = supervisorId && managerIds.has(supervisorId) ? supervisorId : senior?.id
      return [id, managerId && managerId !== id ? managerId : null]
    }),
  )
}
