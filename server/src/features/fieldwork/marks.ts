import { Refusal } from '@sales/domain/protocol/refusal'
import { can, manages } from '@sales/domain/rules/access'
import { seesRow } from '../../storage/feed/holdings'
import type { OrgWriter } from '../../storage/orgWriter'
import type { Member } from '../access/callers'
import { audit } from '../admin/audit'

/** The first review stands. */
export async function markReviewed(org: OrgWriter, reviewer: Member, id: string) {
  const report = await org.find('outletReports', id)
  if (!report || !(await seesRow(org.db, reviewer, 'outletReports', id))) {
    throw new Refusal('not_found', 'No such report')
  }
  const author = await org.find('users', report.authorId)
  if (author ? !manages(reviewer, author) : !can(reviewer.role, 'administer')) {
    throw new Refusal('forbidden', "Only its author's supervisor or an admin reviews a report")
  }
  if (report.reviewedAt) return { reviewedAt: report.reviewedAt }
  const after = { reviewedAt: org.now }
  await org.patch('outletReports', [{ id, ...after, reviewerName: reviewer.name }])
  const name = report.customerName
  await audit(org, {
    action: 'report_reviewed',
    subjectId: id,
    before: { name, reviewedAt: null },
    after: { name, ...after },
  })
  return after
}

/** A receipt for an earlier revision is no receipt for the payment as it stands. */
export async function markPrinted(org: OrgWriter, user: Member, id: string, revision?: number) {
  const payment = await org.find('payments', id)
  if (!payment || !(await seesRow(org.db, user, 'payments', id))) {
    throw new Refusal('not_found', 'No such payment')
  }
  if ((revision ?? payment.revision) !== payment.revision) return
  await org.patch('payments', [{ id, receiptPrinted: true }])
}
