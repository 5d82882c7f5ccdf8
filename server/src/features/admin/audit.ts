import type { OrgWriter } from '../../storage/orgWriter'

/** Records a decision of the transaction's actor. Never pass it a password, code or key. */
export async function audit(
  org: OrgWriter,
  entry: {
    action: string
    subjectId: string
    actorId?: string
    before?: object | null
    after?: object | null
  },
) {
  const position = (await org.counters.lock()).next()
  await org.db
    .insertInto('auditLog')
    .values({ actorId: org.actorId, ...entry, orgId: org.orgId, position, at: org.now })
    .execute()
}
