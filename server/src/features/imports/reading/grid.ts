import { IMPORT_LIMITS } from '@sales/domain/protocol/imports'
import { Fault } from '../notes'

/** A number is one that Excel holds as such; everything else is text, and an empty cell is ''. */
export type Cell = string | number

export interface GridRow {
  /** As a spreadsheet program numbers it, from 1. */
  number: number
  cells: Cell[]
  /** With the empty cells at its end, which `cells` leaves out. */
  width: number
}

/** How many rows of titles and notes may stand above the header. */
export const HEADER_DEPTH = 50

/** Null for an empty row. */
export function gridRowOf(number: number, cells: Cell[]): GridRow | null {
  const { columns } = IMPORT_LIMITS
  const width = cells.length
  while (cells.at(-1) === '') cells.pop()
  if (cells.length > columns) throw new Fault('too_many_columns', { limit: columns })
  // A table copied out of a chat comes between fences.
  return cells.length > 0 && !String(cells[0]).startsWith('```') ? { number, cells, width } : null
}

/** Stops a file as soon as it is too long wherever its header stands. */
export function checkRowCount(count: number) {
  const limit = IMPORT_LIMITS.rows
  if (count > limit + HEADER_DEPTH) throw new Fault('too_many_rows', { limit })
}

export function addGridRow(rows: GridRow[], number: number, cells: Cell[]) {
  checkRowCount(rows.length)
  const row = gridRowOf(number, cells)
  if (row) rows.push(row)
}
