import type { NewRowOf } from '@sales/domain/tables/fields'
import type { OrgWriter } from '../../storage/orgWriter'
import { sha256 } from '../../storage/secrets'
import { precompiled, insertOf } from '../../storage/statements'
import { documentTables } from './tables'

const revisionsIn = precompiled((db, orgId: string, documentId: string) =>
  db
    .selectFrom('revisions')
    .select(['revision', 'type', 'authorId', 'status', 'waitsFor', 'error'])
    .select(['fingerprint', 'answerFingerprint'])
    .where('orgId', '=', orgId)
    .where('id', '=', documentId)
    .orderBy('revision', 'desc'),
)

/** Newest first. */
export const revisionsOf = (org: OrgWriter, documentId: string) =>
  revisionsIn(org.db, org.orgId, documentId)

type Revision = Omit<NewRowOf<typeof documentTables.revisions.fields>, 'orgId'>

const columns = Object.keys(documentTables.revisions.fields).filter((column) => column !== 'orgId')
const addRevisions = insertOf({ table: 'revisions', columns })

export function addRevision({ db, orgId }: OrgWriter, revision: Revision) {
  return addRevisions(db, orgId, [columns.map((key) => revision[key as keyof Revision] ?? null)])
}

const isBlank = (value: unknown) => value === null || (Array.isArray(value) && value.length === 0)

/** Of a parsed body, whose keys are in its schema's order. Null, empty and absent are the same. */
export function fingerprintOf(parsed: object): string {
  return sha256(JSON.stringify(parsed, (_key, value) => (isBlank(value) ? undefined : value)))
}
