import { readFile } from 'node:fs/promises'
import { Refusal } from '@sales/domain/protocol/refusal'
import { z } from 'zod'
import type { ServerContext } from '../../../context'
import type { Api } from '../../../http/api'
import { pictureFile } from './storage'

const PICTURE_NAME = /^[0-9a-f]{32}\.webp$/

export function addPictureRoutes(api: Api, { settings }: ServerContext) {
  api.get(
    '/pictures/:name',
    {
      // One office's phones share an address, and each asks for a whole catalogue of thumbnails.
      config: { access: 'public', rateLimit: false },
      schema: {
        summary: "A product's picture, or its thumbnail",
        params: z.object({ name: z.string() }),
        querystring: z.object({ size: z.enum(['thumb', 'full']).default('full') }),
      },
    },
    async ({ params: { name }, query: { size } }, reply) => {
      const bytes =
        PICTURE_NAME.test(name) &&
        (await readFile(pictureFile(settings, name, size)).catch(() => null))
      if (!bytes) throw new Refusal('not_found', 'No such picture')
      return reply
        .type('image/webp')
        .header('cache-control', 'private, max-age=31536000, immutable')
        .header('cross-origin-resource-policy', 'cross-origin')
        .send(bytes)
    },
  )
}
