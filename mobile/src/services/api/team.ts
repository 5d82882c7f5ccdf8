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
import { measureTrack, teamTracksReply, trackReply } from '@sales/domain/protocol/tracks'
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

/** One member's whole track or, with no member, an overview of everyone's. */
export async function fetchTracks(
  { api, organisation }: Connected,
  day: Day,
  userId: string | null,
) {
  const query = { orgId: organisation.id, date: day }
  const tracks = userId
    ? [measureTrack(userId, await api.get('/tracks', { ...query, userId }, trackReply))]
    : (await api.get('/team/tracks', query, teamTracksReply)).items
  return { day, userId, tracks }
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
