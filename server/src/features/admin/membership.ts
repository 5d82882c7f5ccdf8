import { Refusal } from '@sales/domain/protocol/refusal'
import { can, managersOf } from '@sales/domain/rules/access'
import type { OrgWriter } from '../../storage/orgWriter'

/** Copies an account into the organisation's member list, or takes it out. */
export async function mirrorMember(org: OrgWriter, userId: string, belongs: boolean) {
  if (belongs) {
    const account = await org.db
      .selectFrom('accounts')
      .select(['id', 'login', 'name', 'role', 'supervisorId', 'active'])
      .where('id', '=', userId)
      .executeTakeFirstOrThrow()
    const joinedAt = (await org.find('users', userId))?.joinedAt ?? org.now
    await org.put('users', [{ ...account, joinedAt }])
  } else {
    await org.remove('users', [userId])
  }

  const members = await org.db
    .selectFrom('users')
    .selectAll()
    .where('orgId', '=', org.orgId)
    .execute()
  if (!members.some(({ role, active }) => active && can(role, 'administer'))) {
    throw new Refusal(
      'last_admin',
      `${org.organisation.name} would be left with no active admin. Appoint another one first`,
      { organisation: org.organisation.name },
    )
  }
  const managers = managersOf(members)
  await org.patch(
    'users',
    members
      .filter(({ id, managerId }) => managers.get(id) !== managerId)
      .map(({ id }) => ({ id, managerId: managers.get(id) })),
  )
}
