import type { KyselyPlugin, UnknownRow } from 'kysely'
import type { ColumnKind } from './fields'
import type { Tables } from './table'

/** Every database holds booleans as 0 and 1 and structures as JSON text, so one query fits all. */
export function toStored(value: unknown): unknown {
  if (typeof value === 'boolean') return Number(value)
  return typeof value === 'object' && value !== null ? JSON.stringify(value) : value
}

type Values = Record<string, unknown>

export const isSameRow = (columns: readonly string[], a: Values, b: Values) =>
  columns.every((key) => a[key] === b[key] || toStored(a[key]) === toStored(b[key]))

export function fromStored(kind: ColumnKind, value: unknown): unknown {
  if (kind === 'boolean') return value === null ? null : Boolean(value)
  return kind === 'json' && typeof value === 'string' ? JSON.parse(value) : value
}

const needsDecoding = (kind: ColumnKind) => kind === 'boolean' || kind === 'json'

/**
 * Turns results back into booleans and structures. A result does not say which table a column came
 * from, so this goes by the column's name, and such a name must mean one kind in every table.
 */
export function decodeStoredValues(tables: Tables): KyselyPlugin {
  const kinds = new Map<string, ColumnKind>()
  for (const [table, { fields }] of Object.entries(tables)) {
    for (const [column, { kind }] of Object.entries(fields)) {
      const known = kinds.get(column) ?? kind
      if (known !== kind && (needsDecoding(known) || needsDecoding(kind))) {
        throw new Error(`${table}.${column} is ${kind}, but that name is ${known} in another table`)
      }
      kinds.set(column, kind)
    }
  }

  function decode(rows: UnknownRow[]) {
    for (const column of Object.keys(rows[0] ?? {})) {
      const kind = kinds.get(column)
      if (!kind || !needsDecoding(kind)) continue
      for (const row of rows) row[column] = fromStored(kind, row[column])
    }
  }

  return {
    transformQuery: ({ node }) => node,
    async transformResult({ result }) {
      decode(result.rows)
      return result
    },
  }
}
