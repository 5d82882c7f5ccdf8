import type { DocumentRow } from '@sales/domain/entities/entity'
import { entityOf, type AnyRow, type NewRow, type Row } from '@sales/domain/entities/registry'
import {
  DOCUMENTS,
  documentToWire,
  type DocumentEntity,
  type DocumentType,
} from '@sales/domain/protocol/documents'
import { invalidAt, Refusal } from '@sales/domain/protocol/refusal'
import { isEditable } from '@sales/domain/rules/lifecycle'
import { completeRow } from '@sales/domain/tables/fields'
import { z } from 'zod'

import { enqueue, enqueueRequest } from './outbox'
import { anyDocument, anyEntity } from './schema'
import { inTransaction, todayIn, type Workspace } from './workspace'

export type StoredDocument<Type extends DocumentType> = Row<DocumentEntity<Type>> & DocumentRow
type OwnFields<Fields> = Omit<Fields, Exclude<keyof DocumentRow, 'customerId' | 'customerName'>>
export type DraftFields<Type extends DocumentType> = OwnFields<NewRow<DocumentEntity<Type>>>
export type DraftChanges<Type extends DocumentType> = Partial<OwnFields<Row<DocumentEntity<Type>>>>

export interface QueuedDocument {
  type: DocumentType
  body: { id: string; revision: number }
}

export async function findDocument<Type extends DocumentType>(
  { db }: Workspace,
  type: Type,
  id: string,
) {
  const entity: DocumentEntity = DOCUMENTS[type].entity
  const row = await anyDocument(db)
    .selectFrom(entity)
    .selectAll()
    .where('id', '=', id)
    .executeTakeFirst()
  return row as StoredDocument<Type> | undefined
}

async function save({ db }: Workspace, type: DocumentType, ...sources: object[]) {
  const { entity } = DOCUMENTS[type]
  const row = completeRow(entityOf(entity).fields, ...sources) as AnyRow
  const customer = await db
    .selectFrom('customers')
    .select('name as customerName')
    .where('id', '=', String(row.customerId))
    .executeTakeFirst()
  await anyEntity(db)
    .replaceInto(entity)
    .values({ ...row, ...customer, origin: 'phone' })
    .execute()
  return row
}

export async function createDraft<Type extends DocumentType>(
  workspace: Workspace,
  type: Type,
  fields: DraftFields<Type> & { id?: string },
): Promise<string> {
  const { me, now, newId } = workspace
  const own = { id: newId(), authorId: me.id, authorName: me.name, createdAt: now().toISOString() }
  return (await save(workspace, type, fields, own)).id
}

async function findEditable(workspace: Workspace, type: DocumentType, id: string) {
  const row = await findDocument(workspace, type, id)
  if (row?.authorId !== workspace.me.id || !isEditable(row.status)) {
    throw new Refusal('not_editable', 'Only your own drafts and rejected documents can be changed')
  }
  return row
}

/** Editing a rejected document makes it a draft of the next revision. Its error stays in view. */
export function updateDraft<Type extends DocumentType>(
  workspace: Workspace,
  type: Type,
  id: string,
  changes: DraftChanges<Type>,
): Promise<void> {
  return inTransaction(workspace, async (inner) => {
    const row = await findEditable(inner, type, id)
    const reopened = row.status === 'rejected' && {
      status: 'draft',
      revision: row.revision + 1,
      backOfficeNumber: null,
      flags: [],
    }
    await save(inner, type, reopened || {}, changes, row)
  })
}

/** For an editor whose draft comes to be with its first change. */
export function saveDraft<Type extends DocumentType>(
  workspace: Workspace,
  type: Type,
  id: string,
  fields: DraftFields<Type> & DraftChanges<Type>,
): Promise<void> {
  return inTransaction(workspace, async (inner) => {
    if (await findDocument(inner, type, id)) await updateDraft(inner, type, id, fields)
    else await createDraft(inner, type, { ...fields, id })
  })
}

const ID_ANYWHERE = /[\da-f]{8}(?:-[\da-f]{4}){3}-[\da-f]{12}/gi

/** The body is frozen here, so that every try sends the very same one. */
export async function queueDocument(workspace: Workspace, type: DocumentType, row: object) {
  const { id } = await save(
    workspace,
    type,
    { status: 'queued', error: null, errorCode: null },
    row,
  )
  try {
    const body = documentToWire(type, { ...row, orgId: workspace.organisation.id })
    // It follows whatever it names that is itself still queued: its order, its photos.
    const waiting = await workspace.db.selectFrom('outbox').select('refId').execute()
    const named = new Set(JSON.stringify(body).match(ID_ANYWHERE))
    const after = waiting.map(({ refId }) => refId).filter((refId) => named.has(refId))
    await enqueue(workspace, { kind: 'document', refId: id, payload: { type, body }, after })
  } catch (error) {
    const [issue] = error instanceof z.core.$ZodError ? error.issues : []
    throw issue ? invalidAt(issue.path, issue.message) : error
  }
}

/** Refuses a body that the server would call malformed. The type's own rules are the caller's. */
export function postDocument(workspace: Workspace, type: DocumentType, id: string): Promise<void> {
  return inTransaction(workspace, async (inner) => {
    await updateDraft(inner, type, id, {})
    const posted = { postedAt: inner.now().toISOString(), postedDay: todayIn(inner) }
    await queueDocument(inner, type, { ...(await findEditable(inner, type, id)), ...posted })
  })
}

/** One that was ever posted is only hidden, since the cash in a payment must stay counted. */
export function deleteDocument(
  workspace: Workspace,
  type: DocumentType,
  id: string,
): Promise<void> {
  return inTransaction(workspace, async (inner) => {
    const { postedAt } = await findEditable(inner, type, id)
    const { entity } = DOCUMENTS[type]
    const db = anyDocument(inner.db)
    if (!postedAt) {
      await db.deleteFrom(entity).where('id', '=', id).execute()
      return
    }
    const hidden = { status: 'rejected', deletedAt: inner.now().toISOString() } as const
    await db.updateTable(entity).set(hidden).where('id', '=', id).execute()
    await enqueueRequest(inner, id, { path: `/documents/${id}/discard`, body: {} })
  })
}
