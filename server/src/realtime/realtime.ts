import type { EntityName } from '@sales/domain/entities/registry'
import type { Role } from '@sales/domain/rules/access'
import { Server, type ServerOptions } from 'socket.io'
import type { Announcement } from '../storage/feed/publish'
import { RoomNews } from './roomNews'

export const rooms = {
  account: (userId: string) => `account:${userId}`,
  organisation: (orgId: string) => `organisation:${orgId}`,
  member: (orgId: string, userId: string) => `member:${orgId}:${userId}`,
  role: (orgId: string, role: Role) => `role:${orgId}:${role}`,
}

/** A larger packet ends the connection, so this leaves room to refuse an oversized one in words. */
const MAX_PACKET_BYTES = 6_000_000

/** An announcement in a form that can travel between servers. */
interface News extends Pick<Announcement, 'orgId' | 'notifications'> {
  byRole: [Role, EntityName[]][]
  byUser: [string, EntityName[]][]
}

const listed = <Key>(entitiesBy: Map<Key, Set<EntityName>>) =>
  [...entitiesBy].map(([key, entities]): [Key, EntityName[]] => [key, [...entities]])

/** Reaches connected phones. A socket is only the fast path: what it misses comes by sync. */
export class Realtime {
  readonly io = new Server({ serveClient: false, maxHttpBufferSize: MAX_PACKET_BYTES })
  private readonly roomNews = new RoomNews(this.io.sockets)
  private hasOtherServers = false

  /** The adapter carries events between the servers that share a database. */
  shareThrough(adapter: NonNullable<ServerOptions['adapter']>) {
    this.io.adapter(adapter)
    this.io.on('news', (news: News) => this.tellOwnPhones(news))
    this.hasOtherServers = true
  }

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
    if (byRole.size + byUser.size === 0) return
    const news: News = { orgId, byRole: listed(byRole), byUser: listed(byUser), notifications }
    this.tellOwnPhones(news)
    // As one event, since each costs the database a transaction.
    if (this.hasOtherServers) this.io.serverSideEmit('news', news)
  }

  private tellOwnPhones({ orgId, byRole, byUser, notifications }: News) {
    const phonesOf = (userId: string) => this.io.local.to(rooms.member(orgId, userId))
    for (const row of notifications) phonesOf(String(row.userId)).emit('notification:new', row)
    for (const [role, entities] of byRole) this.roomNews.tell(rooms.role(orgId, role), entities)
    for (const [userId, entities] of byUser) phonesOf(userId).emit('sync:changed', { entities })
  }

  /** Those who are still allowed in reconnect by themselves, and so learn what has changed. */
  disconnect(room: string) {
    this.io.in(room).disconnectSockets()
  }
}
