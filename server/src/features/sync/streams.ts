import { entityOf, type AnyRow, type EntityName } from '@sales/domain/entities/registry'
import { invalidAt } from '@sales/domain/protocol/refusal'
import { can, isPersonallyScoped, reaches } from '@sales/domain/rules/access'
import { sql } from 'kysely'
import { isPostgres } from '../../storage/database'
import type { Heads } from '../../storage/feed/counters'
import { EVERYONE } from '../../storage/feed/holdings'
import { anyEntity, type Database } from '../../storage/schema'
import { sha256 } from '../../storage/secrets'
import { precompiled } from '../../storage/statements'
import type { Member } from '../access/callers'

const entitiesInFeed = precompiled((db, orgId: string, userId: string, positionsJson: string) => {
  const entries = sql.raw(isPostgres(db) ? 'json_each_text' : 'json_each')
  const query = sql<{ entity: string }>`
    select given.key as entity from ${entries}(${positionsJson}) given where exists (
      select 1 from feed where "orgId" = ${orgId} and audience in (${userId}, ${EVERYONE})
        and entity = given.key and seq > cast(given.value as bigint))`
  return { compile: () => query.compile(db) }
})

/** Of these entities, those whose feed holds something for this user after the given position. */
export async function stirredInFeed(db: Database, member: Member, positions: Map<string, number>) {
  const positionsJson = JSON.stringify(Object.fromEntries(positions))
  const rows = await entitiesInFeed(db, member.orgId, member.id, positionsJson)
  return new Set(rows.map(({ entity }) => entity))
}

export interface Page {
  rows: AnyRow[]
  deleted: string[]
  position: number
  hasMore: boolean
}

/** One entity as one user sees it, in order of change. */
export class Stream {
  readonly columns: string[]
  private readonly stamp: string
  private readonly head: number
  private readonly fromFeed: boolean

  constructor(
    private readonly db: Database,
    private readonly member: Member,
    heads: Heads,
    readonly entity: EntityName,
    /** Narrows an entity that goes by price type; null takes all of it. */
    private readonly priceTypeIds: readonly string[] | null,
    form: 'plain' | 'compact',
  ) {
    const { fields, visibility, lane = 'main', restricted = {} } = entityOf(entity)
    const allowed = Object.keys(fields).filter((column) => {
      const needed = restricted[column]
      return !needed || can(member.role, needed)
    })
    const compact: Partial<Record<EntityName, string[]>> = {
      products: [...allowed, 'ordinal'],
      prices: ['ordinal', 'price'],
    }
    this.columns = (form === 'compact' && compact[entity]) || allowed
    this.head = heads[lane]
    this.fromFeed = !priceTypeIds && !reaches(member.role, visibility, 'all')
    // When any of these changes, what the phone holds can no longer be mended row by row.
    const identity = [heads.epoch, member.id, member.role, this.columns, priceTypeIds]
    this.stamp = sha256(JSON.stringify(identity)).slice(0, 10)
  }

  cursorAt(position: number): string {
    return `${this.stamp}.${position}`
  }

  resume(cursor: string | undefined): { position: number; reset: boolean } {
    if (!cursor) return { position: 0, reset: false }
    const [, stamp, digits] = /^([\w-]{10})\.(\d{1,15})$/.exec(cursor) ?? []
    if (!stamp) throw invalidAt(['cursor'], 'Not a cursor that this server gave out')
    const holds = stamp === this.stamp && Number(digits) <= this.head
    return holds ? { position: Number(digits), reset: false } : { position: 0, reset: true }
  }

  /** `isFeedQuiet` spares asking the feed, where it is known to hold nothing after the position. */
  async read(after: number, limit: number, isFeedQuiet = false): Promise<Page> {
    const isEmpty = this.priceTypeIds?.length === 0 || after >= this.head
    const rows =
      isEmpty || (isFeedQuiet && this.fromFeed) ? [] : await this.live(after).rows(limit + 1)
    // Whoever starts from nothing has nothing to delete.
    const gone = isEmpty || isFeedQuiet || after === 0 ? [] : await this.gone(after, limit + 1)

    const positions = [...rows, ...gone].map(({ position }) => position)
    const hasMore = positions.length > limit
    const position = hasMore ? (positions.sort((a, b) => a - b)[limit - 1] ?? after) : this.head
    const taken = rows.filter((row) => row.position <= position)
    // Compact prices have no id; the phone applies their deletions first, to the same effect.
    const revived = new Set(gone.length > 0 ? taken.map(({ id }) => id) : [])
    const deleted = gone.filter((row) => row.position <= position && !revived.has(row.id))
    return { rows: taken, deleted: deleted.map(({ id }) => id), position, hasMore }
  }

  async countAfter(position: number): Promise<number> {
    return this.priceTypeIds?.length === 0 ? 0 : this.live(position).count()
  }

  private live(after: number) {
    const { entity, member, priceTypeIds } = this
    const position = sql.ref<number>(this.fromFeed ? 'feed.seq' : 'row.version')
    const conditions = [sql`"row"."orgId" = ${member.orgId}`, sql`${position} > ${after}`]
    if (isPersonallyScoped(entityOf(entity).visibility)) conditions.push(sql`"row".retired = 0`)
    if (this.fromFeed) {
      conditions.push(
        sql`feed."orgId" = ${member.orgId} and feed.audience = ${member.id}`,
        sql`feed.entity = ${entity} and feed.gone = 0 and feed.id = "row".id`,
      )
    }
    const { priceType } = entityOf(entity)
    if (priceType) {
      // Prices are indexed by type, so even a reader of them all names the types.
      const all = sql`select id from "priceTypes" where "orgId" = ${member.orgId}`
      const types = priceTypeIds ? sql.join(priceTypeIds) : all
      conditions.push(sql`${sql.ref(`row.${priceType}`)} in (${types})`)
    }
    // A cross join keeps SQLite reading the feed first, whatever it guesses of the tables' sizes.
    const source = sql`${sql.raw(this.fromFeed ? 'feed cross join' : '')} ${sql.table(entity)} as "row"
      where ${sql.join(conditions, sql` and `)}`
    const productOrdinal = sql`(select ordinal from products
      where "orgId" = "row"."orgId" and id = "row"."productId") as ordinal`
    const columns = sql.join(
      this.columns.map((column) =>
        entity === 'prices' && column === 'ordinal' ? productOrdinal : sql.ref(`row.${column}`),
      ),
    )
    return {
      rows: async (limit: number) => {
        const query = sql<AnyRow & { position: number }>`
          select ${columns}, ${position} as position from ${source} order by ${position} limit ${limit}`
        return (await query.execute(this.db)).rows
      },
      count: async () => {
        const query = sql<{ count: number }>`select count(*) as count from ${source}`
        return (await query.execute(this.db)).rows[0]?.count ?? 0
      },
    }
  }

  private gone(after: number, limit: number) {
    const { member, priceTypeIds } = this
    return anyEntity(this.db)
      .selectFrom('feed')
      .select(['id', 'seq as position'])
      .where('orgId', '=', member.orgId)
      .where('audience', '=', this.fromFeed ? member.id : EVERYONE)
      .where('entity', '=', this.entity)
      .where('seq', '>', after)
      .where('gone', '=', true)
      .$if(priceTypeIds !== null, (query) => query.where('priceTypeId', 'in', priceTypeIds))
      .orderBy('seq')
      .limit(limit)
      .execute()
  }
}

/** The price types to which a role's view of an entity is narrowed, or null for no narrowing. */
export function narrowing(member: Member, entity: EntityName, held: readonly string[]) {
  const { priceType, visibility } = entityOf(entity)
  return priceType && !reaches(member.role, visibility, 'all') ? held : null
}
