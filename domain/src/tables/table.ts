import type { ColumnType } from 'kysely'
import type { Fields, RowOf } from './fields'

export interface Table<F extends Fields = Fields> {
  fields: F
  key: readonly string[]
  indexes?: readonly (readonly string[])[]
  unique?: readonly (readonly string[])[]
  /** For rows that are little more than their key, which SQLite then stores only once. */
  narrow?: boolean
}
export type Tables = Record<string, Table>

type Columns<F> = readonly NoInfer<keyof F & string>[]

export function defineTable<F extends Fields>(table: {
  fields: F
  key: Columns<F>
  indexes?: readonly Columns<F>[]
  unique?: readonly Columns<F>[]
  narrow?: boolean
}): Table<F> {
  return table
}

/** The table as Kysely wants it described: fields with a fallback are optional in an insert. */
export type ColumnsOf<F extends Fields> = {
  [Key in keyof F]: F[Key]['required'] extends true
    ? RowOf<F>[Key]
    : ColumnType<RowOf<F>[Key], RowOf<F>[Key] | undefined, RowOf<F>[Key]>
}

export type SchemaOf<T extends Tables> = { [Name in keyof T]: ColumnsOf<T[Name]['fields']> }
