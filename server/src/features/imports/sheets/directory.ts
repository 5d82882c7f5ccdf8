import { setImmediate as nextTurn } from 'node:timers/promises'
import type { EntityName, Row } from '@sales/domain/entities/registry'
import { anyEntity } from '../../../storage/schema'
import { Fault } from '../notes'
import type { OrgReader } from '../plan'
import { foldName } from './words'

const PAGE = 5000

function addTo<Entry>(index: Map<string, Entry[]>, value: unknown, entry: Entry) {
  if (typeof value !== 'string') return
  const folded = foldName(value)
  if (!index.get(folded)?.push(entry)) index.set(folded, [entry])
}

/** An entity's rows, by the words that people know them by. */
export class Directory<Entry extends { id: string }> {
  readonly byId = new Map<string, Entry>()
  /** By folded value. Each is made when it is first searched, as most files search only one. */
  private readonly indexes = new Map<keyof Entry, Map<string, Entry[]>>()

  add(entry: Entry) {
    this.byId.set(entry.id, entry)
    for (const [key, index] of this.indexes) addTo(index, entry[key], entry)
  }

  private indexBy(key: keyof Entry) {
    let index = this.indexes.get(key)
    if (index) return index
    this.indexes.set(key, (index = new Map()))
    for (const entry of this.byId.values()) addTo(index, entry[key], entry)
    return index
  }

  matching(key: keyof Entry, value: string): Entry[] {
    if (key !== 'id') return this.indexBy(key).get(foldName(value)) ?? []
    const entry = this.byId.get(value)
    return entry ? [entry] : []
  }

  /** Tries the keys in turn. Where several rows match, `narrow` may tell them apart. */
  find(keys: readonly (keyof Entry)[], value: string, narrow?: (entry: Entry) => boolean) {
    for (const key of keys) {
      const matches = this.matching(key, value)
      const narrowed = matches.length > 1 && narrow ? matches.filter(narrow) : matches
      if (narrowed.length === 1) return narrowed[0]
      if (matches.length > 0) throw new Fault('several_found', { value })
    }
    return undefined
  }

  require(keys: readonly (keyof Entry)[], value: string, narrow?: (entry: Entry) => boolean) {
    const entry = this.find(keys, value, narrow)
    if (!entry) throw new Fault('not_found', { value })
    return entry
  }
}

/** Reads these columns of every row, a page at a time, in about the order that they are stored. */
export async function loadDirectory<Name extends EntityName, Key extends keyof Row<Name> & string>(
  org: OrgReader,
  entity: Name,
  keys: readonly Key[] = [],
) {
  type Entry = Pick<Row<Name>, Key> & { id: string }
  const directory = new Directory<Entry>()
  const name: EntityName = entity
  const columns: string[] = ['id', 'version', ...keys]
  for (let after: number | undefined = 0; after !== undefined;) {
    const page = (await anyEntity(org.db)
      .selectFrom(name)
      .select(columns)
      .where('orgId', '=', org.orgId)
      .where('version', '>', after)
      .orderBy('version')
      .limit(PAGE)
      .execute()) as (Entry & { version: number })[]
    for (const entry of page) directory.add(entry)
    after = page[PAGE - 1]?.version
    await nextTurn()
  }
  return directory
}
