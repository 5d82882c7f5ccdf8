import {
  EXCHANGE_LISTS,
  exchangeChanges,
  exchangeResults,
  MAX_EXCHANGE_ROWS,
} from '@sales/domain/protocol/exchange'
import { Refusal } from '@sales/domain/protocol/refusal'
import { z } from 'zod'
import type { Feature } from '../feature'
import { applyChanges } from './applyChanges'
import { applyResults, listWaitingDocuments, within } from './results'
import { standaloneReactions } from './standalone/reactions'
import { rerouteStrandedDocuments } from './standalone/reroute'

const options = { config: { access: 'exchange' }, bodyLimit: 64 * 1024 * 1024 } as const
const MAX_DOCUMENTS = 1000

const partOf = (value: unknown, key: string): unknown => Object(value)[key]

/** Counted before the rows are parsed, so that an oversized request is refused at once. */
function refuseTooManyRows(changes: unknown) {
  const lists = [changes, partOf(changes, 'deleted')].flatMap((holder) =>
    EXCHANGE_LISTS.map((list) => partOf(holder, list)),
  )
  const rows = lists.reduce<number>((sum, list) => sum + (Array.isArray(list) ? list.length : 0), 0)
  if (rows > MAX_EXCHANGE_ROWS) {
    throw new Refusal('too_large', `A request takes at most ${MAX_EXCHANGE_ROWS} rows, not ${rows}`)
  }
}

export const exchangeFeature: Feature = {
  reactions: standaloneReactions,
  jobs: [{ name: 'reroute documents', everyMs: 10_000, run: rerouteStrandedDocuments }],

  routes(api, server) {
    api.post(
      '/exchange/changes',
      {
        ...options,
        schema: { summary: 'Store changed rows, all or nothing', body: exchangeChanges },
        preValidation: async ({ body }) => refuseTooManyRows(body),
      },
      ({ exchangeOrgId, body }) =>
        server.store.write(exchangeOrgId, (org) => applyChanges(org, body)),
    )

    api.get(
      '/exchange/documents',
      {
        config: options.config,
        schema: {
          summary: 'The documents that wait for an answer, oldest first',
          querystring: z.object({
            limit: z.coerce.number().int().min(1).default(100),
            after: z.coerce.number().int().min(0).optional(),
          }),
        },
      },
      ({ exchangeOrgId, query }) =>
        listWaitingDocuments(
          server.db,
          exchangeOrgId,
          Math.min(query.limit, MAX_DOCUMENTS),
          query.after,
        ),
    )

    api.post(
      '/exchange/results',
      {
        ...options,
        schema: { summary: 'Accept or reject documents', body: exchangeResults },
        preValidation: async ({ body }) => refuseTooManyRows(partOf(body, 'changes')),
      },
      ({ exchangeOrgId, body: { results, changes } }) =>
        server.store.write(exchangeOrgId, async (org) => ({
          ...(await applyResults(server, org, results)),
          changes: changes ? await within(['changes'], applyChanges(org, changes)) : undefined,
        })),
    )
  },
}
