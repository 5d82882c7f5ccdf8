import type { DocumentResult } from '@sales/domain/protocol/exchange'
import { invalidAt, Refusal } from '@sales/domain/protocol/refusal'
import type { ServerContext } from '../../context'
import type { OrgWriter } from '../../storage/orgWriter'
import type { Database } from '../../storage/schema'
import { answerDocument } from '../documents/answer'
import { revisionsOf } from '../documents/revisions'

/** Oldest first. A document is listed again and again until it has its answer. */
export async function listWaitingDocuments(db: Database, orgId: string, limit: number, after = 0) {
  const rows = await db
    .selectFrom('revisions')
    .select(['item', 'position'])
    .where('orgId', '=', orgId)
    .where('waitsFor', '=', 'backOffice')
    .where('position', '>', after)
    .orderBy('position')
    .limit(limit + 1)
    .execute()
  const page = rows.slice(0, limit)
  const next = rows.length > limit ? String(page.at(-1)?.position) : undefined
  return { items: page.map(({ item }) => item), next }
}

/** Says where in the request a refusal arose, for one that knows only its place within a part. */
export async function within<Result>(path: readonly PropertyKey[], work: Promise<Result>) {
  try {
    return await work
  } catch (error) {
    if (!(error instanceof Refusal) || !Array.isArray(error.details?.path)) throw error
    throw invalidAt([...path, ...error.details.path], String(error.details.problem))
  }
}

/** A result for a document that is unknown, as after a restore, is reported and holds up no other. */
export async function applyResults(
  server: ServerContext,
  org: OrgWriter,
  results: readonly DocumentResult[],
) {
  const outcome = { applied: 0, unchanged: 0, unknown: [] as string[] }
  for (const [index, result] of results.entries()) {
    const [latest] = await revisionsOf(org, result.id)
    const effect =
      latest?.waitsFor === 'person'
        ? 'unknown'
        : await within(['results', index], answerDocument(server, org, result))
    if (effect === 'unknown') outcome.unknown.push(result.id)
    else outcome[effect]++
  }
  return outcome
}
