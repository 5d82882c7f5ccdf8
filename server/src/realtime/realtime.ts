import type { Role } from '@sales/domain/rules/access'
import { Server } from 'socket.io'
import type { Announcement } from '../storage/feed/publish'

export const rooms = {
  account: (userId: string) => `account:${userId}`,
  organisation: (orgId: string) => `organisation:${orgId}`,
  member: (orgId: string, userId: string) => `member:${orgId}:${userId}`,
  role: (orgId: string, role: Role) => `role:${orgId}:${role}`,
}

/** A larger packet ends the connection, so this leaves room to refuse an oversized one in words. */
const MAX_PACKET_BYTES = 6_000_000

/** Reaches connected phones. A socket is only the fast path: what it misses comes by sync. */
export class Realtime {
  readonly io = new Server({ serveClient: false, maxHttpBufferSize: MAX_PACKET_BYTES })

  emit(orgId: string, userId: string, event: string, payload: object) {
    this.io.to(rooms.member(orgId, userId)).emit(event, payload)
  }

  /** Asks the adapter, so the answer covers every server that shares it. */
  async connectedAmong(orgId: string, userIds: readonly string[]): Promise<Set<string>> {
    // No room at all would mean every socket.
    if (userIds.length === 0) return new Set()
    const among = this.io.in(userIds.map((id) => rooms.member(orgId, id)))
    // A server that has just died never answers, and its users are no longer connected.
    const sockets = await among.fetchSockets().catch(() => among.local.fetchSockets())
    return new Set(sockets.map(({ data }) => String(data.id)))
  }

  announce({ orgId, byRole, byUser, notifications }: Announcement) {
    for (const row of notifications) this.emit(orgId, String(row.userId), 'notification:new', row)
    for (const [role, entities] of byRole) {
      this.io.to(rooms.role(orgId, role)).emit('sync:changed', { entities: [...entities] })
    }
    for (const [userId, entities] of byUser) {
      this.emit(orgId, userId, 'sync:changed', { entities: [...entities] })
    }
  }

  /** Those who are still allowed in reconnect by themselves, and so learn what has changed. */
  disconnect(room: string) {
    this.io.in(room).disconnectSockets()
  }
}
