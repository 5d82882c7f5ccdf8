import type { OrgWriter } from '../../storage/orgWriter'
import { sha256 } from '../../storage/secrets'

/** Newest first. */
export function revisionsOf(org: OrgWriter, documentId: string) {
  return org.db
    .selectFrom('revisions')
    .select(['revision', 'type', 'authorId', 'status', 'waitsFor', 'error'])
    .select(['fingerprint', 'answerFingerprint'])
    .where('orgId', '=', org.orgId)
    .where('id', '=', documentId)
    .orderBy('revision', 'desc')
    .execute()
}

const isBlank = (value: unknown) => value === null || (Array.isArray(value) && value.length === 0)

/** Of a parsed body, whose keys are in its schema's order. Null, empty and absent are the same. */
export function fingerprintOf(parsed: object): string {
  return sha256(JSON.stringify(parsed, (_key, value) => (isBlank(value) ? undefined : value)))
}
