import type { Instant } from '@sales/domain/rules/calendar'

import type { Workspace } from '../workspace'

/** Null until the first sync has run to its end. */
export async function lastSyncTime({ db }: Workspace): Promise<Instant | null> {
  return (await db.selectFrom('lastSync').select('at').executeTakeFirst())?.at ?? null
}
