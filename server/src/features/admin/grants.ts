import { Refusal } from '@sales/domain/protocol/refusal'
import type { ServerContext } from '../../context'
import type { Database } from '../../storage/schema'
import type { Caller } from '../access/callers'
import { audit } from './audit'
import { withUserOrganisations } from './users'

/** Stores a way into an active user's account, which each of their audit logs records. */
export function grantEntry(
  server: ServerContext,
  admin: Caller | null,
  userId: string,
  action: 'code_issued' | 'invite_created',
  store: (db: Database) => Promise<unknown>,
) {
  return withUserOrganisations(server, admin, { userId }, async (orgs, db) => {
    for (const org of orgs) {
      if (!(await org.find('users', userId))?.active) {
        throw new Refusal('user_inactive', 'This user is deactivated. Activate them first')
      }
      await audit(org, { action, subjectId: userId })
    }
    await store(db)
  })
}
