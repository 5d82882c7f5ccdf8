import { uploadReply } from '@sales/domain/protocol/documents'
import {
  changedReply,
  planTargetsBody,
  teamContactsReply,
  type CustomerAssignment,
  type DocumentDecision,
  type OrderAssignment,
  type PlanTarget,
} from '@sales/domain/protocol/team'
import { teamTracksReply, trackReply } from '@sales/domain/protocol/tracks'
import type { Day } from '@sales/domain/rules/calendar'
import { z } from 'zod'

import { inTransaction } from '../../storage/workspace'
import type { Connected } from '../sync/phoneFeature'
import { anyReply } from './serverClient'

type Own<Body> = Omit<Body, 'orgId'>

export function assignCustomers({ api, organisation }: Connected, body: Own<CustomerAssignment>) {
  return api.post('/customers/assign', { ...body, orgId: organisation.id }, changedReply)
}

export function assignOrders({ api, organisation }: Connected, body: Own<OrderAssignment>) {
  return api.post('/orders/assign', { ...body, orgId: organisation.id }, changedReply)
}

export function decideDocument(
  { api, organisation }: Connected,
  id: string,
  body: Own<DocumentDecision>,
) {
  return api.post(`/documents/${id}/decision`, { ...body, orgId: organisation.id }, uploadReply)
}

export function setPlanTarget({ api, organisation }: Connected, target: PlanTarget) {
  const body = z.encode(planTargetsBody, { orgId: organisation.id, targets: [target] })
  return api.post('/admin/plan-targets', body, anyReply)
}

export function fetchTrack({ api, organisation }: Connected, userId: string, date: Day) {
  return api.get('/tracks', { orgId: organisation.id, userId, date }, trackReply)
}

export async function fetchTeamTracks({ api, organisation }: Connected, date: Day) {
  return (await api.get('/team/tracks', { orgId: organisation.id, date }, teamTracksReply)).items
}

/** Where the server cannot be asked, its last answer stays. */
export async function refreshContacts(connected: Connected): Promise<void> {
  const reply = await connected.api
    .get('/team/contacts', { orgId: connected.organisation.id }, teamContactsReply)
    .catch(() => null)
  if (!reply) return
  const rows = reply.items.map((contact) => ({ ...contact, checkedAt: reply.checkedAt }))
  await inTransaction(connected, async ({ db }) => {
    await db.deleteFrom('teamContacts').execute()
    if (rows.length > 0) await db.insertInto('teamContacts').values(rows).execute()
  })
}
