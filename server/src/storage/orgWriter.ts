import {
  entityOf,
  type AnyRow,
  type EntityName,
  type NewRow,
  type Row,
  type RowPatch,
} from '@sales/domain/entities/registry'
import type { Organisation } from '@sales/domain/protocol/session'
import type { Instant } from '@sales/domain/rules/calendar'
import { completeRow } from '@sales/domain/tables/fields'
import { isSameRow } from '@sales/domain/tables/storedValues'
import { statementsOf } from './entityStatements'
import type { Counters } from './feed/counters'
import { anyEntity, type Database } from './schema'
import { inSlices } from './slices'

/** `before` is null for a new row, and `after` for a deleted one. */
export interface Change<R = AnyRow> {
  id: string
  before: R | null
  after: R | null
}
export type Changes = Map<EntityName, Map<string, Change>>

/** Takes `added` over, so the caller must not use it again. */
export function recordChanges(changes: Changes, entity: EntityName, added: Map<string, Change>) {
  const ofEntity = changes.get(entity)
  if (!ofEntity) {
    if (added.size > 0) changes.set(entity, added)
    return
  }
  for (const [id, change] of added) {
    const earlier = ofEntity.get(id)
    ofEntity.set(id, earlier ? { id, before: earlier.before, after: change.after } : change)
  }
}

const deletionsOf = (rows: readonly AnyRow[]) =>
  new Map<string, Change>(rows.map((before) => [before.id, { id: before.id, before, after: null }]))

const distinct = (values: Iterable<string>) => [
  ...(values instanceof Set ? (values as Set<string>) : new Set(values)),
]

/**
 * One organisation inside one transaction. Every write of a synced row goes through here, so that
 * the change feed and the features' reactions follow by themselves.
 */
export class OrgWriter {
  readonly orgId: string
  private changes: Changes = new Map()
  /** To phones these are deletions, but nothing has happened that a feature should react to. */
  readonly retirements: Changes = new Map()
  readonly commitListeners: (() => void)[] = []

  constructor(
    /** The transaction. On SQLite, using any other handle meanwhile would wait for ever. */
    readonly db: Database,
    readonly organisation: Organisation,
    readonly counters: Counters,
    readonly now: Instant,
    /** The user on whose behalf this is written; null for a back office or a job. */
    readonly actorId: string | null,
  ) {
    this.orgId = organisation.id
  }

  async find<Name extends EntityName>(entity: Name, id: string): Promise<Row<Name> | undefined> {
    return (await this.findMany(entity, [id])).get(id)
  }

  async findMany<Name extends EntityName>(entity: Name, ids: Iterable<string>) {
    const rows = await this.findBy(entity, 'id', ids)
    return new Map<string, Row<Name>>(rows.map((row) => [row.id, row]))
  }

  findBy<Name extends EntityName>(
    entity: Name,
    column: (keyof Row<Name> & string) | 'id',
    values: Iterable<string>,
  ) {
    const rows = statementsOf(entity).finderBy(column)(this.db, this.orgId, distinct(values))
    return rows as Promise<(Row<Name> & { id: string })[]>
  }

  /** As `findBy`, reading only some columns. */
  pickBy<Name extends EntityName, Column extends keyof Row<Name> & string>(
    entity: Name,
    column: (keyof Row<Name> & string) | 'id',
    values: Iterable<string>,
    selected: readonly Column[],
  ) {
    const find = statementsOf(entity).finderBy(column, selected)
    return find(this.db, this.orgId, distinct(values)) as Promise<Pick<Row<Name>, Column>[]>
  }

  /** Adds or updates rows. A field left out keeps its value, and an unchanged row is no change. */
  put<Name extends EntityName>(entity: Name, rows: readonly NewRow<Name>[]) {
    return this.patch(entity, rows)
  }

  /** As `put`, for rows that are known to exist. `known` spares reading them again. */
  async patch<Name extends EntityName>(
    entity: Name,
    patches: readonly RowPatch<Name>[],
    known?: ReadonlyMap<string, Row<Name>>,
  ): Promise<Change<Row<Name>>[]> {
    if (patches.length === 0) return []
    const name: EntityName = entity
    const { fields, lane } = entityOf(name)
    const { columns, upsert } = statementsOf(name)
    const counter = await this.counters.lock(lane)
    const existing = (known ??
      (await this.findMany(
        entity,
        patches.map(({ id }) => id),
      ))) as ReadonlyMap<string, AnyRow>

    const merged = new Map<string, Change & { after: AnyRow }>()
    for (const patch of patches) {
      const { id } = patch
      const before = existing.get(id)
      const after = completeRow(fields, patch, merged.get(id)?.after ?? before) as AnyRow
      merged.set(id, { id, before: before ?? null, after })
    }
    for (const { id, before, after } of merged.values()) {
      if (before && isSameRow(columns, before, after)) merged.delete(id)
    }
    const changes = [...merged.values()]
    await upsert(
      this.db,
      this.orgId,
      changes.map(({ after }) => {
        const version = counter.next()
        const values: unknown[] = [version, false, version]
        for (const column of columns) values.push(after[column])
        return values
      }),
    )
    recordChanges(this.changes, name, merged)
    return changes as Change<Row<Name>>[]
  }

  /** As `patch`, for a row that this transaction has read and not changed since. */
  amend<Name extends EntityName>(entity: Name, row: Row<Name>, patch: RowPatch<Name>) {
    return this.patch(entity, [patch], new Map([[patch.id, row]]))
  }

  /** Returns the rows that were there to remove. */
  async remove<Name extends EntityName>(entity: Name, ids: Iterable<string>): Promise<Row<Name>[]> {
    const name: EntityName = entity
    await this.counters.lock(entityOf(name).lane)
    const existing = await this.findMany(entity, ids)
    await inSlices(existing.keys(), (slice) =>
      anyEntity(this.db)
        .deleteFrom(name)
        .where('orgId', '=', this.orgId)
        .where('id', 'in', slice)
        .execute(),
    )
    const removed = [...existing.values()]
    recordChanges(this.changes, name, deletionsOf(removed as AnyRow[]))
    return removed
  }

  /** Takes rows off the phones and keeps them here. */
  async retire(entity: EntityName, rows: readonly AnyRow[]) {
    await this.counters.lock(entityOf(entity).lane)
    await inSlices(rows, (slice) =>
      anyEntity(this.db)
        .updateTable(entity)
        .set({ retired: true })
        .where('orgId', '=', this.orgId)
        .where(
          'id',
          'in',
          slice.map(({ id }) => id),
        )
        .execute(),
    )
    recordChanges(this.retirements, entity, deletionsOf(rows))
  }

  /** For what must not happen if the transaction fails, such as telling a phone. */
  afterCommit(listener: () => void) {
    this.commitListeners.push(listener)
  }

  takeChanges(): Changes {
    const taken = this.changes
    this.changes = new Map()
    return taken
  }
}
