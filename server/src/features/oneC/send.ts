import type { EntityName, Row } from '@sales/domain/entities/registry'
import type { DocumentEntity, DocumentType } from '@sales/domain/protocol/documents'
import type { DocumentResult, ExchangeChanges } from '@sales/domain/protocol/exchange'
import { anyEntity } from '../../storage/schema'
import { answerDocument, nextDocumentNumber } from '../documents/answer'
import { applyChanges } from '../exchange/applyChanges'
import { orderBody, paymentBody, returnBody } from './bodies'
import { loadCatalogues, type Catalogues } from './catalogues'
import { keyFor, type Link } from './link'
import { OneCFault, type Source } from './odata'
import { contractRows } from './partners'
import { deliver, verdictOn, type Head } from './posting'
import { correctCustomer, createCustomer, newCustomerKey } from './proposals'
import { DOCUMENT_SETS } from './sets'

const MOST_SILENCES = 3

type Waiting = { id: string; revision: number; type: DocumentType }
type Answer = Omit<DocumentResult, 'id' | 'revision'>

function answer(
  { server, orgId }: Link,
  { id, revision }: Waiting,
  result: Answer,
  changes?: ExchangeChanges,
) {
  return server.store.write(orgId, async (org) => {
    await answerDocument(server, org, { id, revision, ...result })
    if (changes) await applyChanges(org, changes)
  })
}

async function sendDocument(
  link: Link,
  waiting: Waiting,
  set: Source<Head>,
  compose: () => Promise<object | string>,
) {
  const outcome = await deliver(link, set, keyFor(link, waiting.id, waiting.revision), compose)
  if ('number' in outcome) {
    return answer(link, waiting, {
      status: 'accepted',
      backOfficeNumber: outcome.number,
      invoiced: false,
    })
  }
  await answer(link, waiting, { status: 'rejected', error: outcome.error })
  // The mended revision will be a document of its own, so nobody should post this one by hand.
  if (outcome.draft)
    await verdictOn(link.base.change(set.name, outcome.draft, { DeletionMark: true }))
}

async function sendProposal(
  link: Link,
  all: Catalogues,
  waiting: Waiting,
  proposal: Row<'customerProposals'>,
) {
  const error = await (proposal.correctionOf ? correctCustomer : createCustomer)(
    link,
    all,
    proposal,
  )
  if (error) return answer(link, waiting, { status: 'rejected', error })
  if (proposal.correctionOf) return answer(link, waiting, { status: 'accepted' })
  const customerId = newCustomerKey(link, proposal)
  const partner = all.partners.get(customerId)
  const contracts = await contractRows(link, all, partner ? [partner] : [])
  return answer(link, waiting, { status: 'accepted', customerId }, { contracts })
}

async function sendOne(link: Link, all: Catalogues, waiting: Waiting) {
  const { server, orgId } = link
  const { id, revision, type } = waiting
  const rowOf = <Entity extends DocumentEntity>(entity: Entity) =>
    anyEntity(server.db)
      .selectFrom<EntityName>(entity)
      .selectAll()
      .where('orgId', '=', orgId)
      .where('id', '=', id)
      .executeTakeFirstOrThrow() as Promise<unknown> as Promise<Row<Entity>>

  switch (type) {
    case 'order':
      return sendDocument(link, waiting, DOCUMENT_SETS.order, async () =>
        orderBody(link, all, await rowOf('orders')),
      )
    case 'return':
      return sendDocument(link, waiting, DOCUMENT_SETS.return, async () =>
        returnBody(link, all, await rowOf('returns')),
      )
    case 'payment': {
      const payment = await rowOf('payments')
      return sendDocument(link, waiting, DOCUMENT_SETS[payment.method], () =>
        paymentBody(link, all, payment),
      )
    }
    case 'customer':
      return sendProposal(link, all, waiting, await rowOf('customerProposals'))
    default:
      // One that was waiting for another back office when 1C was connected.
      return server.store.write(orgId, async (org) => {
        const backOfficeNumber = await nextDocumentNumber(org, type)
        await answerDocument(server, org, { id, revision, status: 'accepted', backOfficeNumber })
      })
  }
}

/** Oldest first. One that fails stays waiting and holds up no other, unless 1C itself is silent. */
export async function sendWaiting(link: Link) {
  const waiting = await link.server.db
    .selectFrom('revisions')
    .select(['id', 'revision', 'type'])
    .where('orgId', '=', link.orgId)
    .where('waitsFor', '=', 'backOffice')
    .orderBy('position')
    .execute()
  if (waiting.length === 0) return null

  const all = await loadCatalogues(link)
  const failures: unknown[] = []
  let silences = 0
  for (const document of waiting) {
    try {
      await sendOne(link, all, document)
      silences = 0
    } catch (error) {
      failures.push(error)
      const isSilence = error instanceof OneCFault && error.kind === 'unreachable'
      if (isSilence && ++silences === MOST_SILENCES) break
    }
  }
  if (failures.length > 0) throw failures[0]
  return { applied: waiting.length }
}
