import { pullReply, rowCountOf, type PullBody, type PullReply } from '@sales/domain/protocol/sync'

import { countUnsent } from '../../storage/outbox'
import { inTransaction, type Workspace } from '../../storage/workspace'
import type { ServerClient } from '../api/serverClient'
import { hasDoubtedDocuments, resendLostDocuments } from './resend'
import { clearStream, storePage } from './storePage'

export interface PullOptions {
  /** Rows in one reply; the server's choice where left out. */
  pageSize?: number
  onProgress?(progress: { done: number; total: number }): void
}

type Cursors = Record<string, string>

function advance(cursors: Cursors, { pages, dropped }: PullReply): Cursors {
  const kept = Object.entries(cursors).filter(([stream]) => !dropped.includes(stream))
  return Object.fromEntries([...kept, ...pages.map(({ stream, cursor }) => [stream, cursor])])
}

function storeReply(
  workspace: Workspace,
  reply: PullReply,
  sent: Cursors,
  knownHead?: string | null,
) {
  return inTransaction(workspace, async (inner) => {
    for (const stream of reply.dropped) await clearStream(inner, stream)
    for (const page of reply.pages) await storePage(inner, page, !(page.stream in sent))
    const { head } = reply
    if (head === null) {
      await inner.db.updateTable('lastSync').set({ head }).execute()
      return
    }
    if (head !== knownHead) await resendLostDocuments(inner)
    await inner.db
      .replaceInto('lastSync')
      .values({ id: 1, at: inner.now().toISOString(), head })
      .execute()
  })
}

/** Pulls until the phone has everything. Cut off anywhere, it carries on from there next time. */
export async function pullChanges(
  workspace: Workspace,
  api: ServerClient,
  { pageSize, onProgress }: PullOptions = {},
): Promise<PullReply> {
  const { db, organisation } = workspace
  const stored = await db.selectFrom('cursors').selectAll().execute()
  const knownHead = (await db.selectFrom('lastSync').select('head').executeTakeFirst())?.head
  const ask = (body: Omit<PullBody, 'orgId'>) =>
    api.post('/sync', { ...body, orgId: organisation.id, limit: pageSize }, pullReply)

  let cursors: Cursors = Object.fromEntries(stored.map(({ stream, cursor }) => [stream, cursor]))
  // An outbox reported empty would make the dates of the documents queued again unbelievable.
  const mayResend = !knownHead && (await hasDoubtedDocuments(workspace))
  let reply = await ask({
    cursors,
    head: knownHead,
    unsent: mayResend ? null : await countUnsent(workspace),
    countRemaining: true,
  })
  const rowsIn = ({ pages }: PullReply) => pages.reduce((sum, page) => sum + rowCountOf(page), 0)
  const total = rowsIn(reply) + reply.remaining
  for (let done = 0; reply.head === null;) {
    const advanced = advance(cursors, reply)
    // The next reply travels while this one is stored.
    const [storing, next] = await Promise.allSettled([
      storeReply(workspace, reply, cursors),
      ask({ cursors: advanced }),
    ])
    if (storing.status === 'rejected') throw storing.reason
    done += rowsIn(reply)
    onProgress?.({ done, total: Math.max(done, total, 1) })
    if (next.status === 'rejected') throw next.reason
    cursors = advanced
    reply = next.value
  }
  await storeReply(workspace, reply, cursors, knownHead)
  return reply
}
