import { setTimeout as sleep } from 'node:timers/promises'
import type { EntityName } from '@sales/domain/entities/registry'
import type { Namespace } from 'socket.io'

export const TOLD_AT_ONCE = 25
const PAUSE_MS = 500

/**
 * Tells this server's phones in a room to pull, a few at a time. Stock changes with every order, and
 * a thousand phones that all pulled each change would leave the server no time for anything else.
 */
export class RoomNews {
  /** For each room that is being told, what has changed since that round began. */
  private readonly untold = new Map<string, Set<EntityName>>()

  constructor(private readonly phones: Namespace) {}

  tell(room: string, entities: readonly EntityName[]) {
    const untold = this.untold.get(room)
    if (untold) for (const entity of entities) untold.add(entity)
    else void this.tellInRounds(room, new Set(entities))
  }

  private async tellInRounds(room: string, untold: Set<EntityName>) {
    this.untold.set(room, untold)
    while (untold.size > 0) {
      const event = { entities: [...untold] }
      untold.clear()
      for (const [told, id] of [...(this.phones.adapter.rooms.get(room) ?? [])].entries()) {
        if (told > 0 && told % TOLD_AT_ONCE === 0) await sleep(PAUSE_MS, null, { ref: false })
        this.phones.sockets.get(id)?.emit('sync:changed', event)
      }
    }
    this.untold.delete(room)
  }
}
