import { MAX_LOG_PAGE } from '@sales/domain/protocol/admin'
import { termFields, type Terms } from '@sales/domain/entities/customers'
import {
  changeLogReply,
  EDITED_LISTS,
  termsBody,
  type EditedList,
  type EditedRow,
} from '@sales/domain/protocol/customerBody'
import { completeRow } from '@sales/domain/tables/fields'
import { z } from 'zod'

import { findNames } from '../../storage/queries/terms'
import type { Connected } from '../sync/phoneFeature'
import { anyReply } from './serverClient'

export function saveRow<List extends EditedList>(
  { api, organisation }: Connected,
  list: List,
  row: EditedRow<List>,
) {
  const schema: z.ZodObject = EDITED_LISTS[list].row
  const body = { ...z.encode(schema, row), orgId: organisation.id }
  return api.post(EDITED_LISTS[list].path, body, anyReply)
}

export function deleteRow({ api, organisation }: Connected, list: EditedList, id: string) {
  const url = `${EDITED_LISTS[list].path}/${encodeURIComponent(id)}`
  return api.call({ method: 'DELETE', url, params: { orgId: organisation.id } }, anyReply)
}

const termsPath = ({ organisation }: Connected) =>
  `/admin/organisations/${organisation.id}/default-terms`

export async function fetchDefaultTerms(connected: Connected): Promise<Terms> {
  return completeRow(termFields, await connected.api.get(termsPath(connected), {}, termsBody))
}

export function saveDefaultTerms(connected: Connected, terms: Terms) {
  return connected.api.patch(termsPath(connected), z.encode(termsBody, terms), anyReply)
}

/** The log holds ids, so it comes with the names that this device has for them. */
export async function fetchChangeLog(connected: Connected, customerId: string, limit: number) {
  const { api, organisation } = connected
  const path = `/customers/${encodeURIComponent(customerId)}/changes`
  const { items } = await api.get(
    path,
    { orgId: organisation.id, limit: Math.min(limit, MAX_LOG_PAGE) },
    changeLogReply,
  )
  const values = items.flatMap(({ subject, fieldChanges }) => [
    subject,
    ...fieldChanges.flatMap(({ before, after }) => [before, after].flat()),
  ])
  const ids = [...new Set(values)].filter((value) => typeof value === 'string')
  return { items, names: await findNames(connected, ids) }
}
