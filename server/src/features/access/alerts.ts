import type { ServerContext } from '../../context'
import { notifyAdmins } from '../notifications/notify'
import { organisationsOf } from './callers'

/** Tells the admins of each of the user's organisations. */
export async function alertAdmins(
  { db, store }: ServerContext,
  { kind, user }: { kind: 'device_refused' | 'sign_in_locked'; user: { id: string; name: string } },
) {
  for (const { id } of await organisationsOf(db, user.id)) {
    await store.write(id, (org) => notifyAdmins(org, { kind, params: { user: user.name } }))
  }
}
