import { MAX_LOG_PAGE } from '@sales/domain/protocol/admin'
import {
  changeLogReply,
  EDITED_LIST_NAMES,
  EDITED_LISTS,
  noteBody,
  termsBody,
  type EditedRow,
} from '@sales/domain/protocol/customerBody'
import { Refusal } from '@sales/domain/protocol/refusal'
import { z } from 'zod'
import { seesRow } from '../../storage/feed/holdings'
import type { Feature } from '../feature'
import { idParams as params, inOrganisation, writeAs, writeBody } from '../requests'
import { logChanges, readChangeLog } from './changeLog'
import { endDefaultContracts, giveDefaultContracts } from './defaultContracts'
import { findDefaultTerms, setDefaultTerms } from './defaultTerms'
import { deleteRow, saveRow } from './editing'
import { addNote, dropNotesOfDeleted, removeNote } from './notes'
import { proposalKind } from './proposalKind'

const forAdmins = { access: 'administer' } as const

export const customersFeature: Feature = {
  documents: { customer: proposalKind },

  reactions: {
    async customers(org, changes) {
      await logChanges(org, 'customers', changes)
      await dropNotesOfDeleted(org, changes)
    },
    async contracts(org, changes) {
      await logChanges(org, 'contracts', changes)
      await endDefaultContracts(org, changes)
    },
    specialPrices: (org, changes) => logChanges(org, 'specialPrices', changes),
    customerProposals: giveDefaultContracts,
  },

  routes(api, server) {
    api.post(
      '/customer-notes',
      { schema: { summary: 'Leave a note on a customer; a repeat is harmless', body: noteBody } },
      (request) => writeBody(server, request, addNote),
    )

    api.post(
      '/customer-notes/:id/remove',
      {
        schema: {
          summary: "Remove one's own note, or as a manager any",
          params,
          body: inOrganisation,
        },
      },
      (request) =>
        writeBody(server, request, (org, member) => removeNote(org, member, request.params.id)),
    )

    api.get(
      '/customers/:id/changes',
      {
        config: { access: 'manageTeam' },
        schema: {
          summary: 'Who changed what in a customer and its terms, newest first',
          params,
          querystring: inOrganisation.extend({
            limit: z.coerce.number().int().min(1).max(MAX_LOG_PAGE).default(100),
            before: z.coerce.number().int().min(0).optional(),
          }),
          response: { 200: changeLogReply },
        },
      },
      async (request) => {
        const manager = await request.memberOf(request.query.orgId)
        if (!(await seesRow(server.db, manager, 'customers', request.params.id))) {
          throw new Refusal('not_found', 'No such customer')
        }
        return readChangeLog(server.db, request.params.id, request.query)
      },
    )

    for (const list of EDITED_LIST_NAMES) {
      const { path, row } = EDITED_LISTS[list]
      const body = inOrganisation.extend(row.shape)
      api.post(
        path,
        {
          config: forAdmins,
          schema: { summary: 'Create or change a row that is kept in the app', body },
        },
        (request) => {
          const { orgId, ...fields } = request.body
          return writeAs(server, request, orgId, (org) =>
            saveRow(org, list, fields as EditedRow<typeof list>),
          )
        },
      )
      api.delete(
        `${path}/:id`,
        {
          config: forAdmins,
          schema: {
            summary: 'Delete a row that is kept in the app',
            params,
            querystring: inOrganisation,
          },
        },
        (request) =>
          writeAs(server, request, request.query.orgId, (org) =>
            deleteRow(org, list, request.params.id),
          ),
      )
    }

    api.get(
      '/admin/organisations/:id/default-terms',
      {
        config: forAdmins,
        schema: { summary: "The terms of a new customer's first contract", params },
      },
      async (request) => {
        const { orgId } = await request.memberOf(request.params.id)
        return z.encode(termsBody, await findDefaultTerms(server.db, orgId))
      },
    )

    api.patch(
      '/admin/organisations/:id/default-terms',
      {
        config: forAdmins,
        schema: { summary: 'Change the default terms', params, body: termsBody },
      },
      (request) =>
        writeAs(server, request, request.params.id, (org) => setDefaultTerms(org, request.body)),
    )
  },
}
