import { z } from 'zod'
import { inTurns } from '../imports/pacing'
import { dropCopies, keepCopies, readCopies } from './copies'
import type { Link } from './link'
import type { Source } from './odata'
import { CATALOGUES } from './sets'

type Name = keyof typeof CATALOGUES
export type Item<N extends Name> = z.output<(typeof CATALOGUES)[N]['row']>
/** By `Ref_Key`. Those marked for deletion stay, since work already done may name them. */
export type Catalogues = { [N in Name]: Map<string, Item<N>> }

const stamp = z.object({ Ref_Key: z.string(), DataVersion: z.string() })
type Stamp = z.output<typeof stamp>

// Past this many, paging through the whole catalogue takes fewer requests than asking by key.
const MOST_BY_KEY = 300

export async function loadCatalogues(link: Link): Promise<Catalogues> {
  const catalogues: Record<string, unknown> = {}
  for (const [name, source] of Object.entries(CATALOGUES)) {
    catalogues[name] = await readCopies(link, source.name)
  }
  return catalogues as Catalogues
}

/** Reads these objects afresh, or the whole catalogue where they are many. */
export async function reread(link: Link, all: Catalogues, name: Name, keys: readonly string[]) {
  const { base, server, orgId } = link
  const source: Source<Stamp> = CATALOGUES[name]
  const known: Map<string, Stamp> = all[name]
  const fresh = new Map<string, Stamp>()
  if (keys.length > MOST_BY_KEY)
    for (const row of await base.read(source)) fresh.set(row.Ref_Key, row)
  // A row can slip between two pages, so nothing counts as gone until it was asked for by key.
  const unseen = keys.filter((key) => !fresh.has(key))
  for (const [key, row] of await base.readByKeys(source, unseen)) fresh.set(key, row)
  const gone = keys.filter((key) => !fresh.has(key))

  const shelf = { orgId, shelf: source.name }
  for await (const part of inTurns([...fresh])) await keepCopies(server.db, shelf, part)
  await dropCopies(server.db, shelf, gone)
  for (const [key, row] of fresh) known.set(key, row)
  for (const key of gone) known.delete(key)
}

/** `DataVersion` is a stamp and no cursor: all are listed, and only what differs is fetched. */
export async function refreshCatalogues(link: Link): Promise<Catalogues> {
  const all = await loadCatalogues(link)
  for (const name of Object.keys(CATALOGUES) as Name[]) {
    const stamps = await link.base.read({ name: CATALOGUES[name].name, row: stamp })
    const versions = new Map(stamps.map((row) => [row.Ref_Key, row.DataVersion]))
    const differing = [...new Set([...versions.keys(), ...all[name].keys()])].filter(
      (key) => all[name].get(key)?.DataVersion !== versions.get(key),
    )
    await reread(link, all, name, differing)
  }
  return all
}

/** In order of key, so that "the first" is the same one every time. */
export const living = <Row extends Stamp & { DeletionMark: boolean }>(rows: Map<string, Row>) =>
  [...rows.values()]
    .filter((row) => !row.DeletionMark)
    .sort((a, b) => (a.Ref_Key < b.Ref_Key ? -1 : 1))

export const vatRateOf = (all: Catalogues, product?: Item<'products'>) =>
  all.vatRates.get(product?.СтавкаНДС_Key ?? '')?.Ставка ?? 0
