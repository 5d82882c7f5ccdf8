import { columnsOf, meaningsOf, SKIPPED_COLUMN } from '@sales/domain/protocol/importColumns'
import type { SheetKind } from '@sales/domain/protocol/imports'
import { Fault } from '../notes'
import { HEADER_DEPTH, type Cell, type GridRow } from '../reading/grid'
import { foldName } from './words'

/** What the admin says a header means: a field, or one of the special columns. */
export type HeaderMapping = Record<string, string>

const keyOf = (header: string) => foldName(header).replace(/[^\p{L}\p{N}№#]/gu, '')

/** `Price, UZS` and `Stock (pcs)` are still the price and the stock. */
const UNIT = /\s*[,(]\s*(\p{Sc}|[A-Z]{3}|руб|р|сум|тг|шт|кг|дн|дни|дней|days|pcs|kg|%)\.?\s*\)?$/u
export const withoutUnit = (header: string) => header.replace(UNIT, '')

export class Headers {
  private readonly fields = new Map<string, string>()

  constructor(
    kind: SheetKind,
    private readonly mapping: HeaderMapping = {},
  ) {
    for (const [field, labels] of Object.entries(columnsOf(kind))) {
      for (const label of [field, ...labels]) this.fields.set(keyOf(label), field)
    }
    const meanings = meaningsOf(kind)
    for (const [column, value] of Object.entries(mapping)) {
      if (meanings.includes(value)) continue
      throw new Fault('not_an_option', { value, options: meanings.join(', ') }, { column })
    }
  }

  fieldOf(header: string): string | undefined {
    if (Object.hasOwn(this.mapping, header)) return this.mapping[header]
    if (['№', '#', '№пп'].includes(keyOf(header))) return SKIPPED_COLUMN
    return this.fields.get(keyOf(header)) ?? this.fields.get(keyOf(withoutUnit(header)))
  }

  /** How much a row looks like the header: by the fields that it names, then by its words. */
  readonly rate = (cells: readonly Cell[]): number => {
    const words = cells.map(String).filter((cell) => cell.length < 200 && /\p{L}/u.test(cell))
    const named = new Set(words.map((word) => this.fieldOf(word)).filter(Boolean))
    return named.size + Math.min(words.length, 2) / 4
  }

  /** The header's place among the rows, past any title above it, and how sure that is. */
  find(rows: readonly GridRow[]) {
    const ratings = rows.slice(0, HEADER_DEPTH).map(({ cells }) => this.rate(cells))
    const rating = Math.max(0, ...ratings)
    return { index: ratings.indexOf(rating), rating }
  }
}
