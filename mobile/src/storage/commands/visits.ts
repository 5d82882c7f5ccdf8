import { Refusal } from '@sales/domain/protocol/refusal'
import type { Geo } from '@sales/domain/protocol/values'

import { createDraft, postDocument, updateDraft } from '../documents'
import { openVisit, visitUnderWay } from '../queries/route'
import { openShift } from '../queries/shift'
import { inTransaction, type Workspace } from '../workspace'

/** Starts at once. `locate` is asked only during a shift, and its answer is added when it comes. */
export async function startVisit(
  workspace: Workspace,
  customerId: string,
  locate: () => Promise<Geo | null>,
) {
  const id = await inTransaction(workspace, async (inner) => {
    if (await openVisit(inner)) throw new Refusal('visit_open', 'Another visit is under way')
    return createDraft(inner, 'visit', { customerId, startedAt: inner.now().toISOString() })
  })
  async function addPosition() {
    const position = (await openShift(workspace)) && (await locate())
    if (!position) return
    await inTransaction(workspace, async (inner) => {
      const isWanted = (await openVisit(inner))?.id === id && (await openShift(inner))
      if (isWanted)
        await updateDraft(inner, 'visit', id, { geo: { lat: position.lat, lon: position.lon } })
    })
  }
  // A visit with no position is still a visit.
  return { id, located: addPosition().catch(() => {}) }
}

export function endVisit(workspace: Workspace, reason?: string): Promise<void> {
  return inTransaction(workspace, async (inner) => {
    const visit = await visitUnderWay(inner)
    if (!visit) return
    const noOrderReason = visit.hasOrder ? null : reason?.trim()
    if (!visit.hasOrder && !noOrderReason) {
      throw new Refusal('no_order_reason', 'A visit without an order needs a reason')
    }
    // The phone's clock may have been set back meanwhile.
    const endedAt = [inner.now().toISOString(), visit.startedAt].sort()[1]
    await updateDraft(inner, 'visit', visit.id, { endedAt, noOrderReason })
    await postDocument(inner, 'visit', visit.id)
  })
}
