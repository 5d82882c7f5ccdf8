import { addMs, MINUTE_MS } from '@sales/domain/rules/calendar'
import type { ServerContext } from '../../context'
import type { Database } from '../../storage/schema'
import { precompiled } from '../../storage/statements'
import type { Member } from '../access/callers'

const contactsOf = precompiled((db, orgId: string, userId: string) =>
  db
    .selectFrom('phoneContacts')
    .selectAll()
    .where('orgId', '=', orgId)
    .where('userId', '=', userId),
)

export async function findContact(db: Database, { orgId, id }: Pick<Member, 'orgId' | 'id'>) {
  return (await contactsOf(db, orgId, id))[0]
}

export interface Visit {
  unsent?: number | null
  /** Whether the phone now has all the prices and terms that there are. */
  caughtUp: boolean
  receivedChanges: boolean
  /** Whether the phone would go on with older prices, should this reply be lost. */
  mayKeepOlder?: boolean
  shownHead?: string | null
}

/** A visit that tells nothing new is written once a minute at most, as each write costs a flush. */
export async function recordContact({ db, now }: ServerContext, member: Member, visit: Visit) {
  const at = now().toISOString()
  const last = await findContact(db, member)
  const unsent = visit.unsent ?? last?.unsent ?? null
  const isRecent = last && last.lastContactAt > addMs(at, -MINUTE_MS)
  if (isRecent && unsent === last.unsent && !(visit.caughtUp && visit.receivedChanges)) return
  const shownHead = visit.shownHead ?? undefined
  const earlierSync = shownHead && shownHead !== last?.shownHead ? last?.lastSyncedAt : undefined
  const contact = {
    shownHead,
    confirmedSyncAt: visit.caughtUp && !visit.mayKeepOlder ? at : earlierSync,
    lastContactAt: at,
    unsent,
    unsentSince: unsent ? (last?.unsentSince ?? at) : null,
    lastSyncedAt: visit.caughtUp ? at : undefined,
    outboxEmptyAt: visit.unsent === 0 ? at : undefined,
  }
  await db
    .insertInto('phoneContacts')
    .values({ ...contact, orgId: member.orgId, userId: member.id })
    .onConflict((conflict) => conflict.columns(['orgId', 'userId']).doUpdateSet(contact))
    .execute()
}
