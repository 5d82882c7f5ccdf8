import { MAX_DOCUMENT_BYTES } from '@sales/domain/protocol/documentBody'
import { DOCUMENT_TYPES, DOCUMENTS, uploadReply } from '@sales/domain/protocol/documents'
import { idValue } from '@sales/domain/protocol/values'
import { DAY_MS } from '@sales/domain/rules/calendar'
import { z } from 'zod'
import type { Feature } from '../feature'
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
        async (request) => {
          const author = await request.memberOf(request.body.orgId)
          return server.store.write(
            author.orgId,
            (org) => receiveDocument(server, org, author, type, request.body),
            author.id,
          )
        },
      )
    }

    api.post(
      '/documents/:id/discard',
      {
        schema: {
          summary: "Delete one's own rejected document",
          params: z.object({ id: idValue }),
          body: z.object({ orgId: idValue }),
        },
      },
      async (request) => {
        const author = await request.memberOf(request.body.orgId)
        await server.store.write(author.orgId, (org) =>
          discardDocument(org, author, request.params.id),
        )
        return {}
      },
    )
  },
}
