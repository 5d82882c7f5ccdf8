import { setImmediate as nextTurn } from 'node:timers/promises'
import type { EntityName, Row } from '@sales/domain/entities/registry'
import { anyEntity } from '../../../storage/schema'
import { Fault } from '../notes'
import type { OrgReader } from '../plan'
import { foldName } from './words'

const PAGE = 5000

/** An entity's rows, by the words that people know them by. */
export class Directory<Entry extends { id: string }> {
  readonly byId = new Map<string, Entry>()
  private readonly indexes = new Map<keyof Entry, Map<string, Entry[]>>()
  private readonly folded = new Map<string, string>()

  constructor(keys: readonly (keyof Entry)[]) {
    for (const key of keys) this.indexes.set(key, new Map())
  }

  /** A price list names the same product or price type in row after row. */
  private fold(value: string) {
    const folded = this.folded.get(value) ?? foldName(value)
    this.folded.set(value, folded)
    return folded
  }

  add(entry: Entry) {
    this.byId.set(entry.id, entry)
    for (const [key, index] of this.indexes) {
      const value = entry[key]
      if (typeof value !== 'string') continue
      const folded = foldName(value)
      const namesakes = index.get(folded)
      if (namesakes) namesakes.push(entry)
      else index.set(folded, [entry])
    }
  }

  matching(key: keyof Entry, value: string): Entry[] {
    if (key !== 'id') return this.indexes.get(key)?.get(this.fold(value)) ?? []
    const entry = this.byId.get(value)
    return entry ? [entry] : []
  }

  /** Tries the keys in turn. Where several rows match, `narrow` may tell them apart. */
  find(keys: readonly (keyof Entry)[], value: string, narrow?: (entry: Entry) => boolean) {
    for (const key of keys) {
      const matches = this.matching(key, value)
      const [only, second] = matches.length > 1 && narrow ? matches.filter(narrow) : matches
      if (only && !second) return only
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

/** Reads `keys`, which are searched, and `others`, a page at a time. */
export async function loadDirectory<Name extends EntityName, Key extends keyof Row<Name> & string>(
  org: OrgReader,
  entity: Name,
  keys: readonly Key[],
  others: readonly Key[] = [],
) {
  type Entry = Pick<Row<Name>, Key> & { id: string }
  const directory = new Directory<Entry>(keys)
  const name: EntityName = entity
  const columns: string[] = ['id', ...keys, ...others]
  for (let after: string | undefined = ''; after !== undefined;) {
    const page = (await anyEntity(org.db)
      .selectFrom(name)
      .select(columns)
      .where('orgId', '=', org.orgId)
      .where('id', '>', after)
      .orderBy('id')
      .limit(PAGE)
      .execute()) as Entry[]
    for (const entry of page) directory.add(entry)
    after = page[PAGE - 1]?.id
    await nextTurn()
  }
  return directory
}
