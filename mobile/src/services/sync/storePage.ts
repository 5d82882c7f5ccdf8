import { ENTITY_NAMES, entityOf, type EntityName } from '@sales/domain/entities/registry'
import { documentTypeOf } from '@sales/domain/protocol/documents'
import {
  priceTypeOfStream,
  rowCountOf,
  stepsToOrdinals,
  type PulledPage,
} from '@sales/domain/protocol/sync'
import { searchTextOf } from '@sales/domain/rules/search'
import { fromStored } from '@sales/domain/tables/storedValues'
import { sql } from 'kysely'

import { doubtOwnMessages } from '../../storage/commands/messageRecovery'
import { listed } from '../../storage/queries/matching'
import { anyEntity, hasOrigin } from '../../storage/schema'
import type { Workspace } from '../../storage/workspace'
import { storePrices } from './storePrices'

/** The rows that sync may remove: never what only this phone has, nor own rejected documents. */
function removable({ db, me }: Workspace, entity: EntityName) {
  return anyEntity(db)
    .deleteFrom(entity)
    .$if(hasOrigin(entity), (query) => query.where('origin', '=', 'server'))
    .$if(documentTypeOf(entity) !== undefined, (query) =>
      query.where((eb) => eb('authorId', '!=', me.id).or('status', '!=', 'rejected')),
    )
}

/** Drops what a stream has brought. Own documents stay, marked, until the server confirms them. */
export async function clearStream(workspace: Workspace, stream: string) {
  const { db, me } = workspace
  await db.deleteFrom('cursors').where('stream', '=', stream).execute()
  const priceTypeId = priceTypeOfStream(stream)
  if (priceTypeId) await db.deleteFrom('prices').where('priceTypeId', '=', priceTypeId).execute()
  const entity = ENTITY_NAMES.find((name) => name === stream)
  if (!entity) return
  if (entity === 'messages') await doubtOwnMessages(workspace)
  if (documentTypeOf(entity)) {
    // With no head, the end of the pull looks for the documents that did not come back.
    await db.updateTable('lastSync').set({ head: null }).execute()
    await anyEntity(db)
      .updateTable(entity)
      .set({ origin: 'unconfirmed' })
      .where('origin', '=', 'server')
      .where('authorId', '=', me.id)
      .execute()
  }
  await removable(workspace, entity).execute()
}

/** One statement for the whole page: a phone's bridge to SQLite costs far more than the insert. */
async function upsert({ db }: Workspace, entity: EntityName, page: PulledPage) {
  const { fields, searched } = entityOf(entity)
  const columns = new Map(Object.entries(page.columns).filter(([column]) => column in fields))
  const count = rowCountOf(page)
  const eachRow = <Value>(make: (index: number) => Value) =>
    Array.from({ length: count }, (_, index) => make(index))
  if (page.columns.ordinal) columns.set('ordinal', stepsToOrdinals(page.columns.ordinal))
  if (searched) {
    const valueOf = (column: string, index: number) =>
      fromStored(fields[column]?.kind ?? 'text', columns.get(column)?.[index])
    columns.set(
      'search',
      eachRow((index) => searchTextOf(searched.map((column) => valueOf(column, index)))),
    )
  }
  const lists = [...columns.values()]
  const rows = eachRow((index) => lists.map((list) => list[index]))
  const values = new Map(
    [...columns.keys()].map((column, index) => [column, sql`value ->> ${sql.lit(index)}`]),
  )
  if (hasOrigin(entity)) values.set('origin', sql`'server'`)

  const names = [...values.keys()].map((column) => sql.id(column))
  await sql`
    insert into ${sql.table(entity)} (${sql.join(names)})
    select ${sql.join([...values.values()])} from json_each(${JSON.stringify(rows)}) where true
    on conflict (id) do update set ${sql.join(names.map((name) => sql`${name} = excluded.${name}`))}
    ${documentTypeOf(entity) ? sql`where excluded.revision >= revision` : sql``}
  `.execute(db)
}

/** A page and its cursor must be stored in one transaction. */
export async function storePage(workspace: Workspace, page: PulledPage, isFirst: boolean) {
  const { stream, cursor, deleted } = page
  if (isFirst || page.reset) await clearStream(workspace, stream)
  // A newer server may have entities that this app lacks.
  const entity = ENTITY_NAMES.find((name) => name === page.entity)
  if (entity === 'prices') {
    await storePrices(workspace, page)
  } else if (entity) {
    if (deleted.length > 0)
      await removable(workspace, entity).where('id', 'in', listed(deleted)).execute()
    if (rowCountOf(page) > 0) await upsert(workspace, entity, page)
  }
  await workspace.db.replaceInto('cursors').values({ stream, cursor }).execute()
}
