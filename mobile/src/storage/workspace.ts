import type { Organisation, SessionUser } from '@sales/domain/protocol/session'
import { dayIn, type Day } from '@sales/domain/rules/calendar'

import type { LocalDatabase } from './schema'

/** One user in one organisation: the first argument of every local query and command. */
export interface Workspace {
  db: LocalDatabase
  me: SessionUser
  organisation: Organisation
  now(): Date
  newId(): string
}

export const todayIn = ({ organisation, now }: Workspace): Day =>
  dayIn(organisation.timeZone, now())

/** Joins the caller's transaction if there is one. Inside, use only the workspace handed in. */
export function inTransaction<Result>(
  workspace: Workspace,
  work: (workspace: Workspace) => Promise<Result>,
): Promise<Result> {
  if (workspace.db.isTransaction) return work(workspace)
  return workspace.db.transaction().execute((db) => work({ ...workspace, db }))
}
