import { messageBody } from '@sales/domain/protocol/chat'
import { parseOrRefuse } from '@sales/domain/protocol/refusal'
import { sql } from 'kysely'

import { inTransaction, type Workspace } from '../workspace'
import { queueBody } from './messages'

/** Puts a thread's doubted messages, in their order, before any that were never sent. */
const BEFORE_ALL_UNSENT = 2 ** 31

const queuedIds = ({ db }: Workspace) => db.selectFrom('outbox').select('refId')

/**
 * Before the synced messages are dropped: the user's own count as unsent until they come back,
 * since a restored server may have lost them. A credit request's card is the server's to make.
 */
export async function doubtOwnMessages(workspace: Workspace) {
  const { db, me } = workspace
  const written = ['id', 'threadId', 'text', 'attachment', 'replyToId', 'announcementId'] as const
  await db
    .insertInto('unsentMessages')
    .columns([...written, 'createdAt', 'position'])
    .expression(
      db
        .selectFrom('messages')
        .select([...written, 'sentAt', (eb) => eb('seq', '-', BEFORE_ALL_UNSENT).as('position')])
        .where('senderId', '=', me.id)
        .where(sql`attachment ->> 'kind'`, 'is not', sql.lit('credit')),
    )
    .onConflict((conflict) => conflict.doNothing())
    .execute()
  // The numbers that they cover may be given to other messages now.
  await db.deleteFrom('readMarks').where('threadId', 'not in', queuedIds(workspace)).execute()
}

/** After a pull: drops what this phone kept only until the server's own rows showed it. */
export async function dropConfirmed({ db, me }: Workspace) {
  await db
    .deleteFrom('unsentMessages')
    .where((eb) =>
      eb.exists(
        eb
          .selectFrom('messages')
          .select('messages.id')
          .whereRef('messages.id', '=', 'unsentMessages.id'),
      ),
    )
    .execute()
  await db
    .deleteFrom('readMarks')
    .where('upToSeq', '<=', (outer) =>
      outer
        .selectFrom('threads')
        .select((eb) =>
          eb
            .case()
            .when('userId', '=', me.id)
            .then(eb.ref('userReadSeq'))
            .else(eb.ref('managerReadSeq'))
            .end()
            .as('marker'),
        )
        .whereRef('threads.id', '=', 'readMarks.threadId'),
    )
    .execute()
}

/** After `dropConfirmed`: a doubted message that has not come back goes up again. */
export async function resendLostMessages(workspace: Workspace) {
  const lostIn = ({ db }: Workspace) =>
    db.selectFrom('unsentMessages').selectAll().where('position', '<', 0).orderBy('position')
  if (!(await lostIn(workspace).limit(1).executeTakeFirst())) return
  await inTransaction(workspace, async (inner) => {
    for (const row of await lostIn(inner).execute()) {
      await queueBody(inner, parseOrRefuse(messageBody, row))
    }
  })
}
