import { sql } from 'kysely'
import { noSuchOrganisation } from '../organisations'
import type { Database } from '../schema'
import { randomToken } from '../secrets'
import { precompiled } from '../statements'

export type Lane = 'main' | 'chat'

const counterOf = (db: Database, orgId: string, lane: Lane) =>
  db.updateTable('counters').where('orgId', '=', orgId).where('lane', '=', lane)

const lockCounter = precompiled((db, orgId: string, lane: Lane) =>
  counterOf(db, orgId, lane)
    .set({ head: sql.ref<number>('head') })
    .returning('head'),
)
const moveCounter = precompiled((db, orgId: string, lane: Lane, head: number) =>
  counterOf(db, orgId, lane).set({ head }),
)
const countersOf = precompiled((db, orgId: string) =>
  db.selectFrom('counters').select(['lane', 'head', 'epoch']).where('orgId', '=', orgId),
)

class Counter {
  moved = false
  constructor(public head: number) {}

  next(): number {
    this.moved = true
    return ++this.head
  }
}

/** An organisation's change counters, as held by one transaction. */
export class Counters {
  private readonly locked = new Map<Lane, Counter>()

  constructor(
    private readonly db: Database,
    private readonly orgId: string,
  ) {}

  async lock(lane: Lane = 'main'): Promise<Counter> {
    const held = this.locked.get(lane)
    if (held) return held
    // One order of locking for everyone, or two writers could wait for each other.
    if (this.locked.has('chat')) throw new Error('A chat transaction may write only chat rows')
    const [row] = await lockCounter(this.db, this.orgId, lane)
    if (!row) throw noSuchOrganisation()
    const counter = new Counter(row.head)
    this.locked.set(lane, counter)
    return counter
  }

  async save() {
    for (const [lane, { head, moved }] of this.locked) {
      if (moved) await moveCounter(this.db, this.orgId, lane, head)
    }
  }
}

export async function createCounters(db: Database, orgId: string) {
  const lanes: Lane[] = ['main', 'chat']
  await db
    .insertInto('counters')
    .values(lanes.map((lane) => ({ orgId, lane, head: 0, epoch: randomToken(9) })))
    .execute()
}

/** Makes every phone drop what it has synced and pull it afresh, as it must after a restore. */
export async function voidAllCursors(db: Database, now = new Date()) {
  await db
    .updateTable('counters')
    .set({ epoch: randomToken(9), restoredAt: now.toISOString() })
    .execute()
}

export async function readHeads(db: Database, orgId: string) {
  const rows = await countersOf(db, orgId)
  const headOf = (lane: Lane) => rows.find((row) => row.lane === lane)?.head ?? 0
  const epoch = rows.find((row) => row.lane === 'main')?.epoch ?? ''
  return { epoch, main: headOf('main'), chat: headOf('chat') }
}
export type Heads = Awaited<ReturnType<typeof readHeads>>
