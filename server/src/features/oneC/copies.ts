import { setImmediate as nextTurn } from 'node:timers/promises'
import type { Database } from '../../storage/schema'
import { inSlices } from '../../storage/slices'
import type { Link } from './link'

const PAGE = 5000

export async function readCopies<Row>({ server, orgId }: Link, shelf: string) {
  const copies = new Map<string, Row>()
  for (let after: string | undefined = ''; after !== undefined;) {
    const page: { id: string; copyText: string }[] = await server.db
      .selectFrom('oneCCopies')
      .select(['id', 'copyText'])
      .where('orgId', '=', orgId)
      .where('shelf', '=', shelf)
      .where('id', '>', after)
      .orderBy('id')
      .limit(PAGE)
      .execute()
    for (const { id, copyText } of page) copies.set(id, JSON.parse(copyText) as Row)
    after = page[PAGE - 1]?.id
    await nextTurn()
  }
  return copies
}

type Shelf = { orgId: string; shelf: string }

export async function keepCopies(db: Database, shelf: Shelf, rows: Iterable<[string, object]>) {
  await inSlices(rows, (slice) =>
    db
      .insertInto('oneCCopies')
      .values(slice.map(([id, row]) => ({ ...shelf, id, copyText: JSON.stringify(row) })))
      .onConflict((conflict) =>
        conflict
          .columns(['orgId', 'shelf', 'id'])
          .doUpdateSet((eb) => ({ copyText: eb.ref('excluded.copyText') })),
      )
      .execute(),
  )
}

export async function dropCopies(db: Database, { orgId, shelf }: Shelf, ids: Iterable<string>) {
  await inSlices(ids, (slice) =>
    db
      .deleteFrom('oneCCopies')
      .where('orgId', '=', orgId)
      .where('shelf', '=', shelf)
      .where('id', 'in', slice)
      .execute(),
  )
}
