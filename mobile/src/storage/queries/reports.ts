import { can } from '@sales/domain/rules/access'

import type { Workspace } from '../workspace'

export const listTemplates = ({ db }: Workspace) =>
  db.selectFrom('surveyTemplates').selectAll().orderBy('name').execute()

export const findTemplate = async ({ db }: Workspace, id: string) =>
  (await db.selectFrom('surveyTemplates').selectAll().where('id', '=', id).executeTakeFirst()) ??
  null

const posted = ({ db }: Workspace) =>
  db.selectFrom('outletReports').where('deletedAt', 'is', null).where('status', '!=', 'draft')

/** Those that this user can mark: an admin, all; a supervisor, their own team's. */
function awaitingReview(workspace: Workspace) {
  const { db, me } = workspace
  return posted(workspace)
    .where('reviewedAt', 'is', null)
    .where('status', '!=', 'rejected')
    .$if(!can(me.role, 'administer'), (query) =>
      query.where(
        'authorId',
        'in',
        db.selectFrom('users').select('id').where('supervisorId', '=', me.id),
      ),
    )
}

export type ReportFilter = 'toReview' | 'all'

export function listReports(workspace: Workspace, filter: ReportFilter, limit: number) {
  return (filter === 'toReview' ? awaitingReview(workspace) : posted(workspace))
    .select(['id', 'status', 'templateName', 'customerName', 'authorName', 'postedAt'])
    .select(['photoIds', 'reviewedAt'])
    .orderBy('postedAt', 'desc')
    .limit(limit)
    .execute()
}

export async function countReportsToReview(workspace: Workspace): Promise<number> {
  const { count } = await awaitingReview(workspace)
    .select((eb) => eb.fn.countAll<number>().as('count'))
    .executeTakeFirstOrThrow()
  return count
}

export async function awaitsMyReview(workspace: Workspace, id: string): Promise<boolean> {
  const rows = await awaitingReview(workspace).select('id').where('id', '=', id).execute()
  return rows.length > 0
}
