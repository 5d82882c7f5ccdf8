import type { Role } from '@sales/domain/rules/access'
import { Server } from 'socket.io'
import type { Announcement } from '../storage/feed/publish'

export const rooms = {
  account: (userId: string) => `account:${userId}`,
  organisation: (orgId: string) => `organisation:${orgId}`,
  member: (orgId: string, userId: string) => `member:${orgId}:${userId}`,
  role: (orgId: string, role: Role) => `role:${orgId}:${role}`,
}

/** Reaches connected phones. A socket is only the fast path: what it misses comes by sync. */
export class Realtime {
  readonly io = new Server({ serveClient: false })

  emit(orgId: string, userId: string, event: string, payload: object) {
    this.io.to(rooms.member(orgId, userId)).emit(event, payload)
  }

  announce({ orgId, byRole, byUser }: Announcement) {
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
