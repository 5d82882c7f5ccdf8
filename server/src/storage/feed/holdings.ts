import { entityOf, type EntityName } from '@sales/domain/entities/registry'
import { reaches, type Role } from '@sales/domain/rules/access'
import type { Database } from '../schema'
import { precompiled } from '../statements'

/** The audience that lists deletions, for those who read an entity whole. */
export const EVERYONE = '*'

interface Viewer {
  id: string
  orgId: string
  role: Role
}

const feedEntries = precompiled((db, orgId: string, entity: string, id: string, userId: string) =>
  db
    .selectFrom('feed')
    .select('gone')
    .where('orgId', '=', orgId)
    .where('entity', '=', entity)
    .where('id', '=', id)
    .where('audience', '=', userId),
)

async function feedEntry(db: Database, viewer: Viewer, entity: EntityName, id: string) {
  return (await feedEntries(db, viewer.orgId, entity, id, viewer.id))[0]
}

/** Whether sync gives this user the row now. For a role that sees all, it need not exist. */
export async function seesRow(db: Database, viewer: Viewer, entity: EntityName, id: string) {
  if (reaches(viewer.role, entityOf(entity).visibility, 'all')) return true
  return (await feedEntry(db, viewer, entity, id))?.gone === false
}

/** Work done offline is taken from whoever holds its subject or once held it. */
export async function hasEverHeld(db: Database, viewer: Viewer, entity: EntityName, id: string) {
  return (await feedEntry(db, viewer, entity, id)) !== undefined
}

/** Only for an entity that some role reads whole. */
export async function wasEverDeleted(
  { db, orgId }: { db: Database; orgId: string },
  entity: EntityName,
  id: string,
) {
  return (await feedEntries(db, orgId, entity, id, EVERYONE)).length > 0
}
