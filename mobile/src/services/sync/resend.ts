import { DOCUMENT_TYPES, DOCUMENTS } from '@sales/domain/protocol/documents'
import { ACCEPTED_STATUSES } from '@sales/domain/rules/lifecycle'
import { firstDayOnPhones } from '@sales/domain/rules/retention'

import { queuePhotos } from '../../storage/commands/photos'
import { queueDocument } from '../../storage/documents'
import { anyDocument } from '../../storage/schema'
import { todayIn, type Workspace } from '../../storage/workspace'
import { clearStream } from './storePage'

/** As after a reset: each own document stays until the server confirms it or gets it again. */
export async function doubtOwnDocuments(workspace: Workspace) {
  for (const type of DOCUMENT_TYPES) await clearStream(workspace, DOCUMENTS[type].entity)
  await clearStream(workspace, 'messages')
}

export async function hasDoubtedDocuments({ db }: Workspace): Promise<boolean> {
  for (const type of DOCUMENT_TYPES) {
    const doubted = anyDocument(db)
      .selectFrom(DOCUMENTS[type].entity)
      .select('id')
      .where('origin', '=', 'unconfirmed')
    if (await doubted.limit(1).executeTakeFirst()) return true
  }
  return false
}

/**
 * After a reset has been pulled to its end, an own document that did not come back is one that the
 * server has lost, as in a restore. It goes up again; a rejected one stays to be edited.
 */
export async function resendLostDocuments(workspace: Workspace) {
  const lastSync = await workspace.db.selectFrom('lastSync').select('head').executeTakeFirst()
  if (lastSync?.head) return
  const db = anyDocument(workspace.db)
  const lost = []
  for (const type of DOCUMENT_TYPES) {
    // One that is old enough may simply have been retired meanwhile.
    await db
      .deleteFrom(DOCUMENTS[type].entity)
      .where('origin', '=', 'unconfirmed')
      .where('postedDay', '<', firstDayOnPhones(todayIn(workspace)))
      .where('status', 'in', ACCEPTED_STATUSES)
      .execute()
    const rows = await db
      .updateTable(DOCUMENTS[type].entity)
      .set({ origin: 'phone' })
      .where('origin', '=', 'unconfirmed')
      .returningAll()
      .execute()
    lost.push(...rows.filter(({ status }) => status !== 'rejected').map((row) => ({ type, row })))
  }
  lost.sort((a, b) => Date.parse(a.row.postedAt ?? '') - Date.parse(b.row.postedAt ?? ''))
  for (const { type, row } of lost) {
    if ('photoIds' in row) await queuePhotos(workspace, row.photoIds as string[])
    await queueDocument(workspace, type, row)
  }
}
