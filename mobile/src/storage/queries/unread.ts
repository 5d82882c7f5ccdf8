import type { Workspace } from '../workspace'

export async function countUnreadNotifications({ db }: Workspace): Promise<number> {
  const row = await db
    .selectFrom('notifications')
    .select((eb) => eb.fn.countAll<number>().as('count'))
    .where('readAt', 'is', null)
    .executeTakeFirstOrThrow()
  return row.count
}
