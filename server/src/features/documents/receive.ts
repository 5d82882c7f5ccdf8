import { entityOf, type Row } from '@sales/domain/entities/registry'
import {
  DOCUMENTS,
  EARLIER_REVISION_WAITS,
  type DocumentBody,
  type DocumentEntity,
  type DocumentType,
  type UploadReply,
} from '@sales/domain/protocol/documents'
import { conflict, Refusal } from '@sales/domain/protocol/refusal'
import { dayIn } from '@sales/domain/rules/calendar'
import { judgedAt } from '@sales/domain/rules/lifecycle'
import { whoAnswers } from '@sales/domain/rules/routing'
import { completeRow } from '@sales/domain/tables/fields'
import { z } from 'zod'
import type { ServerContext } from '../../context'
import type { OrgWriter } from '../../storage/orgWriter'
import type { Member } from '../access/callers'
import { routingOf } from '../oneC/routing'
import { findContact } from '../sync/contacts'
import { answerDocument, nextDocumentNumber } from './answer'
import { lastKnownName } from './customerName'
import { kindOf } from './kind'
import { addRevision, fingerprintOf, revisionsOf } from './revisions'

const REPLY = ['status', 'backOfficeNumber', 'error'] as const

/** Stores an upload exactly once, however often it arrives, and says how it stands now. */
export async function receiveDocument(
  server: ServerContext,
  org: OrgWriter,
  author: Member,
  type: DocumentType,
  body: DocumentBody,
): Promise<UploadReply> {
  const revisions = await revisionsOf(org, body.id)
  const [latest] = revisions
  const repeated = revisions.find(({ revision }) => revision === body.revision)
  if (latest && (latest.type !== type || latest.authorId !== author.id)) {
    throw conflict('id_taken', 'Another document has this id')
  }
  if (repeated) {
    if (repeated.fingerprint !== fingerprintOf(body)) {
      throw conflict('other_contents', 'This revision was already uploaded with other contents')
    }
    if (repeated !== latest) return { status: 'rejected', error: repeated.error }
  } else {
    if (latest && (latest.status !== 'rejected' || body.revision < latest.revision)) {
      const mayYetBe = latest.status === 'sent' && body.revision > latest.revision
      throw conflict(
        mayYetBe ? EARLIER_REVISION_WAITS : 'not_rejected',
        'Only a rejected document can be posted again, with a higher revision',
      )
    }
    const { waitsFor } = await storeRevision(server, org, author, type, body, !latest)
    if (waitsFor) return { status: 'sent', backOfficeNumber: null, error: null }
  }
  const [row] = await org.pickBy(DOCUMENTS[type].entity, 'id', [body.id], REPLY)
  return {
    status: row?.status ?? 'sent',
    backOfficeNumber: row?.backOfficeNumber,
    error: row?.error,
  }
}

/** The upload in its wire form, with `added` beside or in place of its own fields. */
function itemOf(type: DocumentType, body: Record<string, unknown>, added: object) {
  const item: Record<string, unknown> = {}
  for (const [field, schema] of Object.entries<z.ZodType>(DOCUMENTS[type].body.shape)) {
    const value = body[field]
    if (!(field in added)) item[field] = typeof value === 'string' ? value : z.encode(schema, value)
  }
  return Object.assign(item, added)
}

async function storeRevision(
  server: ServerContext,
  org: OrgWriter,
  author: Member,
  type: DocumentType,
  body: DocumentBody,
  isFirst: boolean,
) {
  const { entity } = DOCUMENTS[type]
  const kind = kindOf(server, type)
  if (!kind) throw new Refusal('not_found', 'No such type of document')
  const { id, revision } = body
  const contact = await findContact(org.db, author)
  const judged = judgedAt(body.postedAt, org.now, contact?.outboxEmptyAt ?? null)
  const day = dayIn(org.organisation.timeZone, judged)
  const { fields, forBackOffice } = await kind.examine(org, { author, body, judgedAt: judged, day })

  const examined = completeRow(entityOf(entity).fields, fields, body, {
    status: 'sent',
    authorId: author.id,
    authorName: author.name,
    customerName: fields.customerName ?? (await lastKnownName(org, fields.customerId)),
    postedDay: dayIn(org.organisation.timeZone, body.postedAt < org.now ? body.postedAt : org.now),
  }) as Row<DocumentEntity>
  const answerer = whoAnswers({ ...examined, type }, await routingOf(org))
  const waitsFor = answerer === 'server' ? null : answerer
  const row = Object.assign(examined, { waitsFor })
  await org.patch(entity, [row], isFirst ? new Map() : undefined)

  await addRevision(org, {
    id,
    revision,
    type,
    waitsFor,
    item: itemOf(type, body, {
      ...forBackOffice,
      documentType: type,
      authorLogin: author.login,
      flags: row.flags,
    }),
    authorId: author.id,
    fingerprint: fingerprintOf(body),
    position: (await org.counters.lock()).next(),
    receivedAt: org.now,
    status: 'sent',
  })
  await kind.onStored?.(org, row)

  if (answerer === 'server') {
    const backOfficeNumber = type === 'visit' ? null : await nextDocumentNumber(org, type)
    await answerDocument(server, org, { id, revision, status: 'accepted', backOfficeNumber })
  }
  return { waitsFor }
}

/** Hides a rejected document from lists. Its revisions stay, as the cash in them must. */
export async function discardDocument(org: OrgWriter, author: Member, id: string) {
  const [latest] = await revisionsOf(org, id)
  if (latest?.authorId !== author.id) throw new Refusal('not_found', 'No such document')
  if (latest.status !== 'rejected')
    throw conflict('not_rejected', 'Only a rejected document can be deleted')
  await org.patch(DOCUMENTS[latest.type].entity, [{ id, deletedAt: org.now }])
}
