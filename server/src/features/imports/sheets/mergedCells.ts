import { Fault } from '../notes'
import { inTurns } from '../pacing'
import { MAX_CELLS, type Worksheet } from '../reading/xlsx'
import type { Headers } from './headers'

/** Repeated in every row that its cell spans, one of these would count several times. */
const SUMS = ['debt', 'amount', 'stockQty', 'targetAmount']

/**
 * The rows as a reader takes them. Below the header, a cell that is merged down counts for each of
 * its rows, and a lone one that is merged across the columns is a section's title.
 */
export async function unmerge({ rows, merges }: Worksheet, headers: Headers) {
  const header = rows[headers.find(rows).index]
  const inBody = merges.filter(({ top }) => header && top > header.number)
  if (!header || inBody.length === 0) return rows
  const limit = Math.floor(MAX_CELLS / header.cells.length)
  if (rows.length > limit) throw new Fault('too_many_rows', { limit })

  const isRepeated = header.cells.map((cell) => !SUMS.includes(headers.fieldOf(String(cell)) ?? ''))
  const places = new Map(rows.map(({ number }, place) => [number, place]))
  const titles = new Set<number>()
  for await (const part of inTurns(inBody)) {
    for (const { top, bottom, left, right } of part) {
      const place = places.get(top) ?? -1
      const cells = rows[place]?.cells ?? []
      const value = cells[left] ?? ''
      if (value === '') continue
      const isAlone = cells.every((cell, index) => index === left || cell === '')
      if (isAlone && header.cells.slice(left, right + 1).filter(Boolean).length > 1) titles.add(top)
      if (!isRepeated[left]) continue
      for (const below of rows.slice(place + 1, place + 1 + bottom - top)) {
        if (below.number > bottom) break
        while (below.cells.length < left) below.cells.push('')
        below.cells[left] = value
      }
    }
  }
  return rows.filter(({ number }) => !titles.has(number))
}
