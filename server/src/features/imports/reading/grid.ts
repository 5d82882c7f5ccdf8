import { IMPORT_LIMITS } from '@sales/domain/protocol/imports'
import { Fault } from '../notes'

/** A number is one that Excel holds as such; everything else is text, and an empty cell is ''. */
export type Cell = string | number

export interface GridRow {
  /** As a spreadsheet program numbers it, from 1. */
  number: number
  cells: Cell[]
}

/** How many rows of titles and notes may stand above the header. */
export const HEADER_DEPTH = 50

/** Adds a row unless it is empty, and stops a file as soon as it passes a limit. */
export function addGridRow(rows: GridRow[], number: number, cells: Cell[]) {
  const { rows: maxRows, columns } = IMPORT_LIMITS
  while (cells.at(-1) === '') cells.pop()
  if (cells.length > columns) throw new Fault('too_many_columns', { limit: columns })
  if (rows.length > maxRows + HEADER_DEPTH) throw new Fault('too_many_rows', { limit: maxRows })
  // A table copied out of a chat comes between fences.
  if (cells.length > 0 && !String(cells[0]).startsWith('```')) rows.push({ number, cells })
}
