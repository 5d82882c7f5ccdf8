import type { Row } from '@sales/domain/entities/registry'
import { Refusal } from '@sales/domain/protocol/refusal'
import { totalOf } from '@sales/domain/rules/money'
import { findReturnGaps } from '@sales/domain/rules/returning'
import { findAnswerProblems, photoIdsOf } from '@sales/domain/rules/survey'

import { postDocument, saveDraft } from '../documents'
import { findPresentPrice, listBoughtGoods } from '../queries/returns'
import { inTransaction, type Workspace } from '../workspace'
import { queuePhotos } from './photos'

export type ReturnDraft = Pick<
  Row<'returns'>,
  'id' | 'customerId' | 'orderId' | 'lines' | 'reason' | 'photoIds'
>
export type ReportDraft = Pick<
  Row<'outletReports'>,
  'id' | 'customerId' | 'templateId' | 'templateEdition' | 'templateName' | 'questions' | 'answers'
>

/** Gives a product so many in a return, at the price that the rule sets for that quantity. */
export async function setReturnedQty(
  workspace: Workspace,
  draft: ReturnDraft,
  productId: string,
  qty: number,
) {
  const { customerId, orderId, lines } = draft
  const known = lines.find((line) => line.productId === productId)
  const bought = await listBoughtGoods(workspace, customerId, orderId)
  const sold = bought.find((line) => line.productId === productId)
  const product = await workspace.db
    .selectFrom('products')
    .selectAll()
    .where('id', '=', productId)
    .executeTakeFirst()
  const { name = productId, unit = null } = product ?? sold ?? known ?? {}
  const present =
    product && !sold ? await findPresentPrice(workspace, customerId, product, qty) : null
  const price = sold?.price ?? present ?? known?.price
  if (price === undefined) throw new Refusal('no_return_price', 'No price', { name })
  const line = { productId, name, unit, qty, price }
  return known ? lines.map((each) => (each === known ? line : each)) : [...lines, line]
}

export function saveReturn(workspace: Workspace, draft: ReturnDraft) {
  const { id, customerId, orderId, lines, reason, photoIds } = draft
  const fields = { customerId, orderId, lines, reason, photoIds, total: totalOf(lines) }
  return saveDraft(workspace, 'return', id, fields)
}

export function postReturn(workspace: Workspace, draft: ReturnDraft) {
  return inTransaction(workspace, async (inner) => {
    if (findReturnGaps(draft).includes('photos')) throw new Refusal('photos_required', 'No photo')
    await saveReturn(inner, draft)
    await queuePhotos(inner, draft.photoIds)
    await postDocument(inner, 'return', draft.id)
  })
}

export function saveReport(workspace: Workspace, draft: ReportDraft) {
  const { id, customerId, templateId, templateEdition, templateName, questions, answers } = draft
  const template = { templateId, templateEdition, templateName, questions }
  const fields = { ...template, customerId, answers, photoIds: photoIdsOf(questions, answers) }
  return saveDraft(workspace, 'outlet-report', id, fields)
}

export function postReport(workspace: Workspace, draft: ReportDraft) {
  const { id, questions, answers } = draft
  return inTransaction(workspace, async (inner) => {
    if (findAnswerProblems(questions, answers).length > 0)
      throw new Refusal('answers_required', 'An answer is missing')
    await saveReport(inner, draft)
    await queuePhotos(inner, photoIdsOf(questions, answers))
    await postDocument(inner, 'outlet-report', id)
  })
}
