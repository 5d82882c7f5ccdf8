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

const { fields } = documentTables.revisions
const columns = Object.keys(fields) as (keyof typeof fields)[]
const addRevisions = insertOf({ table: 'revisions', columns })

export function addRevision(org: OrgWriter, revision: NewRowOf<typeof fields>) {
  return addRevisions(org.db, [columns.map((column) => revision[column] ?? null)])
}

const isBlank = (value: unknown) => value === null || (Array.isArray(value) && value.length === 0)

/** Of a parsed body, whose keys are in its schema's order. Null, empty and absent are the same. */
export function fingerprintOf(parsed: object): string {
  return sha256(JSON.stringify(parsed, (_key, value) => (isBlank(value) ? undefined : value)))
}
