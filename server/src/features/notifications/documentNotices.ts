import type { DocumentRow } from '@sales/domain/entities/entity'
import type { Row } from '@sales/domain/entities/registry'
import type { DocumentType } from '@sales/domain/protocol/documents'
import { isAccepted } from '@sales/domain/rules/lifecycle'
import { moneyToWire } from '@sales/domain/rules/money'
import type { Change, OrgWriter } from '../../storage/orgWriter'
import type { Reactions } from '../../storage/store'
import { notify, type Notice } from './notify'

interface Step<Document> {
  before: Document | null
  after: Document
  /** This revision has just been uploaded. */
  arrived: boolean
  about: { document: DocumentType | 'presale'; customer: string; number: string; user: string }
  toAuthor: Pick<Notice, 'userId' | 'link'>
  toManager: Pick<Notice, 'userId' | 'link'>
}

type Particular<Document> = (org: OrgWriter, step: Step<Document>) => Notice[] | Promise<Notice[]>

function commonNotices(step: Step<DocumentRow>, toldOtherwise: boolean): Notice[] {
  const { before, after, arrived, about: params, toAuthor, toManager } = step
  const notices: Notice[] = []
  if (arrived && after.flags.length > 0) {
    const kind = after.flags.includes('price_below_rule') ? 'price_below_rule' : 'document_flagged'
    notices.push({ ...toManager, kind, params })
  }
  const earlier = arrived || !before ? 'sent' : before.status
  if (after.status === 'rejected' && earlier !== 'rejected') {
    const note = after.error ?? ''
    notices.push({ ...toAuthor, kind: 'document_rejected', params: { ...params, note } })
  }
  if (isAccepted(after.status) && earlier === 'sent' && !toldOtherwise) {
    notices.push({ ...toAuthor, kind: 'document_accepted', params, expected: arrived })
  }
  return notices
}

function reactTo<Document extends DocumentRow>(
  type: DocumentType,
  particular?: Particular<Document>,
) {
  return async (org: OrgWriter, changes: Change<Document>[]) => {
    const authorIds = changes.flatMap(({ after }) => after?.authorId ?? [])
    const authors = await org.pickBy('users', 'id', authorIds, ['id', 'managerId'])
    const managerIds = new Map(authors.map(({ id, managerId }) => [id, managerId]))
    const notices: Notice[] = []
    for (const { id, before, after } of changes) {
      if (!after) continue
      const link = { kind: 'document', type, id } as const
      const step: Step<Document> = {
        before,
        after,
        arrived: before?.revision !== after.revision,
        about: {
          document: 'type' in after && after.type === 'presale' ? 'presale' : type,
          customer: after.customerName || ('name' in after ? String(after.name) : ''),
          number: after.backOfficeNumber ?? '',
          user: after.authorName,
        },
        toAuthor: { userId: after.authorId, link },
        toManager: { userId: managerIds.get(after.authorId), link },
      }
      const own = (await particular?.(org, step)) ?? []
      // "Accepted with changes" already says that it was accepted; a visit always is.
      const toldOtherwise = type === 'visit' || own.some(({ kind }) => kind === 'order_changed')
      notices.push(...own, ...commonNotices(step, toldOtherwise))
    }
    await notify(org, notices)
  }
}

const quantitiesOf = ({ lines }: Row<'orders'>) =>
  String(lines.map(({ qty, confirmedQty }) => confirmedQty ?? qty))

const orderNotices: Particular<Row<'orders'>> = (
  _,
  { before, after, arrived, about, toAuthor },
) => {
  const notices: Notice[] = []
  if (before && !arrived && quantitiesOf(before) !== quantitiesOf(after)) {
    const amount = moneyToWire(after.confirmedTotal ?? after.total)
    notices.push({ ...toAuthor, kind: 'order_changed', params: { ...about, amount } })
  }
  if (after.status === 'delivered' && before?.status !== 'delivered') {
    notices.push({ ...toAuthor, kind: 'order_delivered', params: about })
  }
  if (after.forwarderId !== before?.forwarderId) {
    const params = { count: 1, customer: about.customer }
    notices.push({ userId: after.forwarderId, kind: 'deliveries_assigned', params })
  }
  return notices
}

const deliveryNotices: Particular<Row<'deliveries'>> = async (org, step) => {
  const { after, arrived, about, toManager } = step
  if (!arrived || after.outcome !== 'failed') return []
  const order = await org.find('orders', after.orderId)
  const failure = {
    kind: 'delivery_failed',
    params: { ...about, note: after.reason ?? '' },
  } as const
  // The agent sees the order, but not the forwarder's own document.
  const link = { kind: 'document', type: 'order', id: after.orderId } as const
  return [
    { ...failure, userId: order?.authorId, link },
    { ...failure, ...toManager },
  ]
}

const reportNotices: Particular<Row<'outletReports'>> = (_, step) => {
  const { before, after, arrived, about: params } = step
  if (arrived) return [{ ...step.toManager, kind: 'report_submitted', params }]
  const isReviewed = after.reviewedAt && after.reviewedAt !== before?.reviewedAt
  return isReviewed ? [{ ...step.toAuthor, kind: 'report_reviewed', params }] : []
}

export const documentReactions: Reactions = {
  orders: reactTo('order', orderNotices),
  deliveries: reactTo('delivery', deliveryNotices),
  outletReports: reactTo('outlet-report', reportNotices),
  payments: reactTo('payment'),
  returns: reactTo('return'),
  visits: reactTo('visit'),
  customerProposals: reactTo('customer'),
}
