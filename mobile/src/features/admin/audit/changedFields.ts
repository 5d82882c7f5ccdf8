import type { AuditEntry } from '@sales/domain/protocol/admin'

const HIDDEN = ['id', 'orgId', 'version', 'source']

/** The fields in which an entry's two snapshots differ. */
export function changedFields({ before, after }: AuditEntry) {
  return Object.keys({ ...before, ...after })
    .filter((field) => !HIDDEN.includes(field))
    .map((field) => ({ field, from: before?.[field] ?? null, to: after?.[field] ?? null }))
    .filter(({ from, to }) => JSON.stringify(from) !== JSON.stringify(to))
}
