import { MAX_DOCUMENT_BYTES } from '@sales/domain/protocol/documentBody'
import { DOCUMENT_TYPES, DOCUMENTS, uploadReply } from '@sales/domain/protocol/documents'
import { DAY_MS } from '@sales/domain/rules/calendar'
import type { Feature } from '../feature'
import { idParams, inOrganisation, writeBody } from '../requests'
import { discardDocument, receiveDocument } from './receive'
import { retireOldWork } from './retire'

export const documentsFeature: Feature = {
  jobs: [{ name: 'retire old work', everyMs: DAY_MS, run: retireOldWork }],

  routes(api, server) {
    for (const type of DOCUMENT_TYPES) {
      const { ability, body } = DOCUMENTS[type]
      api.post(
        `/documents/${type}`,
        {
          config: { access: ability },
          bodyLimit: MAX_DOCUMENT_BYTES,
          schema: { summary: 'Upload; a repeat is harmless', body, response: { 200: uploadReply } },
        },
        (request) =>
          writeBody(server, request, (org, author) =>
            receiveDocument(server, org, author, type, request.body),
          ),
      )
    }

    api.post(
      '/documents/:id/discard',
      {
        schema: {
          summary: "Delete one's own rejected document",
          params: idParams,
          body: inOrganisation,
        },
      },
      (request) =>
        writeBody(server, request, (org, author) =>
          discardDocument(org, author, request.params.id),
        ),
    )
  },
}
