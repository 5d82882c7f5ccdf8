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

/** A reply, with the cursors that it answers. */
type Answer = PullReply & { sent: Cursors }

const rowsIn = (answers: readonly Answer[]) =>
  answers.flatMap(({ pages }) => pages).reduce((sum, page) => sum + rowCountOf(page), 0)

/** Each commit rewrites most of a large table's indexes, so a long pull commits less often. */
const REPLIES_A_COMMIT = { most: 5, oneMoreEveryRows: 25_000 }

function storeAnswers(workspace: Workspace, answers: readonly Answer[], knownHead?: string | null) {
  return inTransaction(workspace, async (inner) => {
    for (const { dropped, pages, sent } of answers) {
      for (const stream of dropped) await clearStream(inner, stream)
      for (const page of pages) await storePage(inner, page, !(page.stream in sent))
    }
    const head = answers.at(-1)?.head ?? null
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
  async function ask(cursors: Cursors, more?: Partial<PullBody>): Promise<Answer> {
    const body = { ...more, cursors, orgId: organisation.id, limit: pageSize }
    return { ...(await api.post('/sync', body, pullReply)), sent: cursors }
  }

  // An outbox reported empty would make the dates of the documents queued again unbelievable.
  const mayResend = !knownHead && (await hasDoubtedDocuments(workspace))
  let answer = await ask(Object.fromEntries(stored.map(({ stream, cursor }) => [stream, cursor])), {
    head: knownHead,
    unsent: mayResend ? null : await countUnsent(workspace),
    countRemaining: true,
  })
  const unstored = [answer]
  const total = rowsIn(unstored) + answer.remaining
  const { most, oneMoreEveryRows } = REPLIES_A_COMMIT
  let storing = Promise.resolve()
  try {
    for (let done = 0; answer.head === null; unstored.push(answer)) {
      if (unstored.length >= Math.min(most, done / oneMoreEveryRows)) {
        await storing
        // The next replies travel while these are stored. A failure comes out at the next wait.
        storing = storeAnswers(workspace, unstored.splice(0))
        storing.catch(() => {})
      }
      done += rowsIn([answer])
      onProgress?.({ done, total: Math.max(done, total, 1) })
      answer = await ask(advance(answer.sent, answer))
    }
  } finally {
    // What has arrived is kept even if the signal goes, but never after a gap.
    await storing
    await storeAnswers(workspace, unstored, knownHead)
  }
  return answer
}
