import { searchWords } from '@sales/domain/rules/search'
import { sql } from 'kysely'

import type { Workspace } from '../workspace'

interface ProductIndex {
  /** Products change only when their cursor does. */
  cursor: string | undefined
  /** A line for each product, in name order: its folded text, a tab, and its ordinal. */
  text: string
}

let latest: ProductIndex | undefined

async function currentIndex({ db }: Workspace): Promise<ProductIndex> {
  const cursorQuery = db.selectFrom('cursors').select('cursor').where('stream', '=', 'products')
  const cursor = (await cursorQuery.executeTakeFirst())?.cursor
  if (latest && latest.cursor === cursor) return latest
  const { rows } = await sql<ProductIndex>`
    select ${cursorQuery} as cursor, coalesce(group_concat(line, ''), '') as text
    from (select replace(search, char(10), ' ') || char(9) || ordinal || char(10) as line
          from ${sql.table('products')} order by search)
  `.execute(db)
  latest = rows[0]
  return latest ?? { cursor, text: '' }
}

/** So that the first keystroke does not wait for it. A search reports any failure itself. */
export function prepareProductSearch(workspace: Workspace) {
  currentIndex(workspace).catch(() => {})
}

/**
 * The ordinals of the first products, by name, that hold every typed word. A browser's SQLite has no
 * text index, and one `indexOf` through all the names is several times quicker than its scan.
 */
export async function findProductOrdinals(workspace: Workspace, typed: string, limit = Infinity) {
  const words = searchWords(typed).sort((a, b) => b.length - a.length)
  const [longest = '\t'] = words
  const { text } = await currentIndex(workspace)
  const ordinals: number[] = []
  for (let at = text.indexOf(longest); at >= 0 && ordinals.length < limit;) {
    const end = text.indexOf('\n', at)
    const tab = text.lastIndexOf('\t', end)
    const searched = text.slice(text.lastIndexOf('\n', at) + 1, tab)
    if (words.every((word) => searched.includes(word)))
      ordinals.push(Number(text.slice(tab + 1, end)))
    at = text.indexOf(longest, end)
  }
  return ordinals
}
