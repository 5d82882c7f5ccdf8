import {
  ENTITY_NAMES,
  entityOf,
  type AnyRow,
  type EntityName,
} from '@sales/domain/entities/registry'
import {
  ordinalsToSteps,
  priceStream,
  type pullBody,
  type PullReply,
} from '@sales/domain/protocol/sync'
import { rowToWire } from '@sales/domain/protocol/wire'
import { completeRow } from '@sales/domain/tables/fields'
import type { z } from 'zod'
import type { ServerContext } from '../../context'
import { readHeads, type Heads, type Lane } from '../../storage/feed/counters'
import type { Member } from '../access/callers'
import { recordContact } from './contacts'
import { priceTypesHeldBy } from './heldPriceTypes'
import { narrowing, stirredInFeed, Stream } from './streams'

const PLAIN_LIMIT = { usual: 1000, most: 5000 }
const BATCH_LIMIT = { usual: 5000, most: 50_000 }

/** A compact price is so small that this many count as one row towards a reply's limit. */
const PRICES_PER_ROW = 5

const clamp = (limit: number | null | undefined, { usual, most }: typeof PLAIN_LIMIT) =>
  Math.min(limit ?? usual, most)

/** One page of one entity, as plain objects. */
export async function pullEntity(
  server: ServerContext,
  member: Member,
  entity: EntityName,
  query: { cursor?: string; limit?: number },
) {
  const { fields, priceType } = entityOf(entity)
  const reply = await server.store.read(async (db) => {
    const heads = await readHeads(db, member.orgId)
    const held = priceType ? await priceTypesHeldBy(db, member, heads.epoch) : []
    const stream = new Stream(db, member, heads, entity, narrowing(member, entity, held), 'plain')
    const { position, reset } = stream.resume(query.cursor)
    const page = await stream.read(position, clamp(query.limit, PLAIN_LIMIT))
    return {
      items: page.rows.map((row) => ({
        ...rowToWire(entity, completeRow(fields, row)),
        orgId: member.orgId,
        version: row.position,
      })),
      deleted: page.deleted,
      nextCursor: stream.cursorAt(page.position),
      hasMore: page.hasMore,
      ...(reset ? { reset } : {}),
    }
  })
  const caughtUp = entity === 'prices' && !reply.hasMore
  await recordContact(server, member, { caughtUp, receivedChanges: true })
  return reply
}

function byColumn(columns: readonly string[], rows: readonly AnyRow[]) {
  return Object.fromEntries(
    columns.map((column) => {
      const values = rows.map((row) => row[column])
      return [column, column === 'ordinal' ? ordinalsToSteps(values as number[]) : values]
    }),
  )
}

const headOf = ({ epoch, main, chat }: Heads, member: Member) =>
  [epoch, member.role, main, chat].join('.')

/** The lanes in which nothing has happened since the phone's last complete pull. */
function stillLanes(known: string | null | undefined, heads: Heads, member: Member): Lane[] {
  const [epoch, role, main, chat] = known?.split('.') ?? []
  if (epoch !== heads.epoch || role !== member.role) return []
  const positions = { main, chat }
  return (['main', 'chat'] as const).filter((lane) => positions[lane] === String(heads[lane]))
}

/** Every entity from one snapshot, so that a small change never reaches a phone in halves. */
export async function pullAll(
  server: ServerContext,
  member: Member,
  { cursors, head, limit, unsent, countRemaining }: z.output<typeof pullBody>,
): Promise<PullReply> {
  const { id, login, name, role, organisation } = member
  const user = { id, login, name, role }
  const reply: PullReply = { pages: [], dropped: [], head: null, remaining: 0, user, organisation }

  if (head && head === headOf(await readHeads(server.db, member.orgId), member)) {
    reply.head = head
  } else {
    await server.store.read(async (snapshot) => {
      // Rows go out as they are stored, since the phone stores them the same way.
      const db = snapshot.withoutPlugins()
      const heads = await readHeads(db, member.orgId)
      const held = await priceTypesHeldBy(db, member, heads.epoch)
      const streams = new Map<string, Stream>()
      for (const entity of ENTITY_NAMES) {
        const add = (key: string, priceTypeIds: readonly string[] | null) =>
          streams.set(key, new Stream(db, member, heads, entity, priceTypeIds, 'compact'))
        if (entity === 'prices') held.forEach((typeId) => add(priceStream(typeId), [typeId]))
        else add(entity, narrowing(member, entity, held))
      }
      reply.dropped = Object.keys(cursors).filter((key) => !streams.has(key))

      const still = stillLanes(head, heads, member)
      const due = [...streams]
        .filter(
          ([key, { entity }]) => !cursors[key] || !still.includes(entityOf(entity).lane ?? 'main'),
        )
        .map(([key, stream]) => ({ key, stream, ...stream.resume(cursors[key]) }))
      const earliest = new Map<string, number>()
      for (const { stream, position } of due) {
        earliest.set(stream.entity, Math.min(position, earliest.get(stream.entity) ?? position))
      }
      const stirred = await stirredInFeed(db, member, earliest)

      // Products come before prices, so the phone has the product of every price that it is sent.
      let room = clamp(limit, BATCH_LIMIT)
      let complete = true
      for (const { key, stream, position, reset } of due) {
        if (room === 0) {
          complete = false
          if (countRemaining) reply.remaining += await stream.countAfter(position)
          continue
        }
        const rowsPerUnit = stream.entity === 'prices' ? PRICES_PER_ROW : 1
        const page = await stream.read(position, room * rowsPerUnit, !stirred.has(stream.entity))
        const size = page.rows.length + page.deleted.length
        room = page.hasMore ? 0 : Math.max(0, room - Math.ceil(size / rowsPerUnit))
        if (page.hasMore) {
          complete = false
          if (countRemaining) reply.remaining += await stream.countAfter(page.position)
        }
        if (size === 0 && !page.hasMore && !reset && cursors[key]) continue
        reply.pages.push({
          stream: key,
          entity: stream.entity,
          columns: byColumn(stream.columns, page.rows),
          deleted: page.deleted,
          cursor: stream.cursorAt(page.position),
          reset,
        })
      }
      if (complete) reply.head = headOf(heads, member)
    })
  }
  const receivedChanges = reply.pages.length > 0
  await recordContact(server, member, {
    // After a restore the phone has yet to find out which of its documents must go up again.
    unsent: reply.pages.some(({ reset }) => reset) ? null : unsent,
    caughtUp: reply.head !== null,
    receivedChanges,
    mayKeepOlder: receivedChanges && Object.keys(cursors).length > 0,
    shownHead: head,
  })
  return reply
}
