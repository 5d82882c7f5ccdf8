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
import { toStored } from '@sales/domain/tables/storedValues'
import type { Counters } from './feed/counters'
import { anyEntity, type Database } from './schema'
import { inSlices } from './slices'
import { selectWhereIn, upsertRows } from './statements'

/** `before` is null for a new row, and `after` for a deleted one. */
export interface Change<R = AnyRow> {
  id: string
  before: R | null
  after: R | null
}
export type Changes = Map<EntityName, Map<string, Change>>

export function recordChange(changes: Changes, entity: EntityName, change: Change) {
  const ofEntity = changes.get(entity) ?? new Map<string, Change>()
  const earlier = ofEntity.get(change.id)
  ofEntity.set(change.id, earlier ? { ...change, before: earlier.before } : change)
  changes.set(entity, ofEntity)
}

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

  async findBy<Name extends EntityName>(
    entity: Name,
    column: (keyof Row<Name> & string) | 'id',
    values: Iterable<string>,
  ): Promise<(Row<Name> & { id: string })[]> {
    const columns = Object.keys(entityOf(entity).fields)
    const query = { table: entity, columns, orgId: this.orgId, column }
    const rows = await selectWhereIn(this.db, query, new Set(values))
    return rows as (Row<Name> & { id: string })[]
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
    const name: EntityName = entity
    const { fields, lane } = entityOf(name)
    const columns = Object.keys(fields)
    const counter = await this.counters.lock(lane)
    const ids = patches.map(({ id }) => id)
    const existing = (known ?? (await this.findMany(entity, ids))) as ReadonlyMap<string, AnyRow>

    const merged = new Map<string, AnyRow>()
    for (const patch of patches) {
      const base = merged.get(patch.id) ?? existing.get(patch.id)
      merged.set(patch.id, completeRow(fields, patch, base) as AnyRow)
    }
    const changes = [...merged.values()]
      .map((after) => ({ id: after.id, before: existing.get(after.id) ?? null, after }))
      .filter(
        ({ before, after }) =>
          !before || columns.some((column) => toStored(before[column]) !== toStored(after[column])),
      )

    const updated = [...columns, 'version', 'retired']
    await upsertRows(
      this.db,
      {
        table: name,
        columns: [...updated, 'ordinal', 'orgId'],
        key: ['orgId', 'id'],
        updated: updated.filter((column) => column !== 'id'),
      },
      changes.map(({ after }) => {
        const version = counter.next()
        return [...columns.map((column) => after[column]), version, false, version, this.orgId]
      }),
    )
    for (const change of changes) recordChange(this.changes, name, change)
    return changes as Change<Row<Name>>[]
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
    for (const [id, before] of existing) {
      recordChange(this.changes, name, { id, before: before as AnyRow, after: null })
    }
    return [...existing.values()]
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
    for (const before of rows) {
      recordChange(this.retirements, entity, { id: before.id, before, after: null })
    }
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
