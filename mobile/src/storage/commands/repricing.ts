import type { OrderLine } from '@sales/domain/entities/orders'
import type { Row } from '@sales/domain/entities/registry'
import { repriceLine } from '@sales/domain/rules/drafting'

import { offersById, quoteAt } from '../queries/catalogue'
import { ownDrafts } from '../queries/orders'
import { inTransaction, type Workspace } from '../workspace'
import { saveLines, withOrder } from './orderLines'

type Draft = Pick<Row<'orders'>, 'id' | 'contractId' | 'lines'>

/** Between the pages of a pull, a contract may be here without its prices, or the reverse. */
async function isSyncWhole({ db }: Workspace): Promise<boolean> {
  return Boolean((await db.selectFrom('lastSync').select('head').executeTakeFirst())?.head)
}

export async function linesAtPresentPrices(workspace: Workspace, { lines, contractId }: Draft) {
  const offers = await offersById(
    workspace,
    lines.map(({ productId }) => productId),
    contractId,
  )
  return lines.map((line): OrderLine => {
    const quote = quoteAt(offers.get(line.productId), line.qty)
    return repriceLine(line, quote?.price ?? null, 'terms')
  })
}

/** Returns whether any line changed. */
export async function repriceDraft(workspace: Workspace, draft: Draft): Promise<boolean> {
  if (!(await isSyncWhole(workspace))) return false
  const lines = await linesAtPresentPrices(workspace, draft)
  const changed = lines.some((line, index) => line !== draft.lines[index])
  if (changed) await saveLines(workspace, draft.id, lines)
  return changed
}

export function repriceAllDrafts(workspace: Workspace): Promise<void> {
  return inTransaction(workspace, async (inner) => {
    const drafts = await ownDrafts(inner).select(['id', 'contractId', 'lines']).execute()
    for (const draft of drafts) await repriceDraft(inner, draft)
  })
}

/** The agent has seen what moved. */
export function acknowledgeMoves(workspace: Workspace, id: string) {
  return withOrder(workspace, id, (inner, { lines }) =>
    saveLines(
      inner,
      id,
      lines.map((line) => ({ ...line, moved: null })),
    ),
  )
}
