import { Refusal } from '@sales/domain/protocol/refusal'
import { can, manages } from '@sales/domain/rules/access'
import type { OrgWriter } from '../../storage/orgWriter'
import type { Database } from '../../storage/schema'
import type { Member } from '../access/callers'

/** The same answer for what does not exist and for what is another team's. */
export const notFound = (subject: string) => new Refusal('not_found', `No such ${subject}`)

/** The people for whom a manager decides, by id. */
export async function teamOf(db: Database, manager: Member) {
  const staff = await db
    .selectFrom('users')
    .select(['id', 'name', 'role', 'active', 'supervisorId', 'managerId'])
    .where('orgId', '=', manager.orgId)
    .execute()
  return new Map(staff.filter((person) => manages(manager, person)).map((one) => [one.id, one]))
}
export type Team = Awaited<ReturnType<typeof teamOf>>

/** What someone left behind on leaving the organisation is for an admin to decide. */
export async function answersFor(org: OrgWriter, manager: Member, userId: string) {
  const person = await org.find('users', userId)
  return person ? manages(manager, person) : can(manager.role, 'administer')
}

export async function listContacts(db: Database, manager: Member) {
  const team = await teamOf(db, manager)
  const contacts = await db
    .selectFrom('phoneContacts')
    .select(['userId', 'lastContactAt', 'unsent'])
    .where('orgId', '=', manager.orgId)
    .execute()
  return contacts.filter(({ userId }) => team.has(userId))
}
