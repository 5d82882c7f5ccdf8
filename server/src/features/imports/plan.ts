import { createHash } from 'node:crypto'
import type { AnyRow } from '@sales/domain/entities/registry'
import type { ExchangeList, ExchangeRow } from '@sales/domain/protocol/exchange'
import type { ColumnReading } from '@sales/domain/protocol/imports'
import type { OrgWriter } from '../../storage/orgWriter'
import { Notes } from './notes'
import { PlannedPrices } from './plannedPrices'
import type { HeaderMapping } from './sheets/headers'
import type { Slice } from './slices'

export interface ImportFile {
  name: string
  bytes: Buffer
  encoding?: string
  mapping?: HeaderMapping
}

/** An organisation as read outside any transaction, so that a long import locks nothing. */
export type OrgReader = Pick<
  OrgWriter,
  'db' | 'orgId' | 'organisation' | 'findMany' | 'findBy' | 'pickBy'
>

export interface PlannedRow {
  /** The file's row or line that it comes from. */
  number: number
  row: AnyRow
}

/** Prices are too many to be planned as the other lists are. */
type RowList = Exclude<ExchangeList, 'prices'>

/** A file's row with no id gets the same one every time. */
export function stableId(...parts: unknown[]): string {
  return createHash('sha256').update(JSON.stringify(parts)).digest('hex').slice(0, 24)
}

/** Everything that a file asks for and everything wrong with it, before anything is stored. */
export class ImportPlan {
  readonly errors = new Notes()
  readonly warnings = new Notes()
  readonly tally = { created: 0, updated: 0, unchanged: 0, deleted: 0 }
  private readonly lists = new Map<RowList, Map<string, PlannedRow>>()
  readonly prices = new PlannedPrices()
  /** The lists whose rows the tally counts; the others only come along, as a product's group does. */
  counted: ExchangeList[] = []
  /** Work other than rows of the exchange lists. It is applied before them. */
  readonly slices: Slice[] = []
  /** Runs once the file is known to be sound, and never in a dry run. */
  prepare?: () => Promise<void>
  /** Stops whatever is still reading the file. */
  readonly reading = new AbortController()
  columns: ColumnReading[] = []
  columnOf = (field: string) => field

  constructor(readonly org: OrgReader) {}

  /** Whether this is a sheet with no such header. */
  lacks(column: string) {
    return this.columns.length > 0 && this.columns.every(({ header }) => header !== column)
  }

  rowsOf(list: RowList) {
    let rows = this.lists.get(list)
    if (!rows) this.lists.set(list, (rows = new Map<string, PlannedRow>()))
    return rows
  }

  /** Whether a row is the first about its subject. Another may only repeat it exactly. */
  isFirst(earlier: PlannedRow | undefined, next: PlannedRow, keyField: string): boolean {
    if (!earlier) return true
    const isExact = JSON.stringify(earlier.row) === JSON.stringify(next.row)
    this.noteRepeat(earlier.number, next.number, isExact, keyField)
    return false
  }

  private noteRepeat(other: number, row: number, isExact: boolean, keyField: string) {
    const place = { row, column: this.columnOf(keyField) }
    if (isExact) this.warnings.add('duplicate_skipped', place, { other })
    else this.errors.add('repeated_row', place, { other })
  }

  /** `keyField` is the column to blame for a repeat. Without one, a later row amends an earlier. */
  add<List extends RowList>(
    list: List,
    number: number,
    given: { [Key in keyof ExchangeRow<List>]?: ExchangeRow<List>[Key] | null },
    keyField?: string,
  ) {
    const row = given as object as AnyRow
    const planned = { number, row }
    const rows = this.rowsOf(list)
    const earlier = rows.get(row.id)
    if (earlier && !keyField) {
      for (const [field, value] of Object.entries(row)) {
        if (value !== undefined) earlier.row[field] = value
      }
    } else if (this.isFirst(earlier, planned, keyField ?? 'id')) {
      rows.set(row.id, planned)
    }
  }

  /** As `add`. */
  addPrice(number: number, given: ExchangeRow<'prices'>, keyField?: string) {
    const { prices } = this
    const earlier = prices.placeOf(given.productId, given.priceTypeId)
    if (earlier === undefined || !keyField) return prices.set(number, given)
    const isExact = prices.amountAt(earlier) === given.price
    this.noteRepeat(prices.rowNumberAt(earlier), number, isExact, keyField)
  }
}
