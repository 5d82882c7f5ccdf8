import {
  account,
  administeredOrganisation,
  auditPage,
  health,
  invite,
  listOf,
  MAX_LOG_PAGE,
  oneTimeCode,
  syncLogEntry,
  type SyncSource,
} from '@sales/domain/protocol/admin'
import type { NewUser, OrganisationSettings, UserChanges } from '@sales/domain/protocol/session'
import { z } from 'zod'

import type { Connected } from '../sync/phoneFeature'
import { anyReply } from './serverClient'

const created = z.object({ id: z.string() })

export const fetchAccount = ({ api }: Connected, id: string) =>
  api.get(`/admin/users/${id}`, {}, account)

export const createUser = ({ api }: Connected, user: NewUser) =>
  api.post('/admin/users', user, created)

export const changeUser = ({ api }: Connected, id: string, changes: UserChanges) =>
  api.patch(`/admin/users/${id}`, changes, anyReply)

export const resetDevice = ({ api }: Connected, id: string) =>
  api.post(`/admin/users/${id}/reset-device`, {}, anyReply)

export const createInvite = ({ api }: Connected, id: string) =>
  api.post(`/admin/users/${id}/invite`, {}, invite)

export const issueOneTimeCode = ({ api }: Connected, id: string) =>
  api.post(`/admin/users/${id}/one-time-code`, {}, oneTimeCode)

export async function fetchOrganisations({ api }: Connected) {
  return (await api.get('/admin/organisations', {}, listOf(administeredOrganisation))).items
}

export const createOrganisation = ({ api }: Connected, settings: OrganisationSettings) =>
  api.post('/admin/organisations', settings, created)

export const changeOrganisation = (
  { api }: Connected,
  id: string,
  settings: OrganisationSettings,
) => api.patch(`/admin/organisations/${id}`, settings, anyReply)

export async function replaceExchangeKey({ api }: Connected, id: string) {
  return (
    await api.post(`/admin/organisations/${id}/exchange-key`, {}, z.object({ key: z.string() }))
  ).key
}

export const fetchHealth = ({ api, organisation }: Connected) =>
  api.get('/admin/health', { orgId: organisation.id }, health)

const pageOf = ({ organisation }: Connected, limit: number) => ({
  orgId: organisation.id,
  limit: Math.min(limit, MAX_LOG_PAGE),
})

export async function fetchSyncLog(
  connected: Connected,
  filter: { source?: SyncSource; userId?: string; errorsOnly?: boolean },
  limit: number,
) {
  const query = { ...pageOf(connected, limit), ...filter }
  return (await connected.api.get('/admin/sync-log', query, listOf(syncLogEntry))).items
}

export function fetchAuditLog(connected: Connected, subjectId: string | undefined, limit: number) {
  return connected.api.get('/admin/audit', { ...pageOf(connected, limit), subjectId }, auditPage)
}
