import { searchWords } from '@sales/domain/rules/search'
import { sql, type RawBuilder } from 'kysely'

/** A condition: the folded text in `column` holds every typed word. `%` and `_` are just text. */
export function matchesSearch(typed: string, column = 'search'): RawBuilder<boolean> {
  const conditions = searchWords(typed).map((word) => sql`instr(${sql.ref(column)}, ${word}) > 0`)
  return sql<boolean>`(${sql.join([sql`1`, ...conditions], sql` and `)})`
}

/** For `in`: a list of any length as one parameter. */
export const listed = <Value extends string | number>(values: readonly (Value | null)[]) =>
  sql<Value>`(select value from json_each(${JSON.stringify(values)}))`

/** A condition: the list in `column` holds the value. */
export const holds = (column: string, value: string | number) =>
  sql<boolean>`exists (select 1 from json_each(${sql.ref(column)}) where value = ${value})`
