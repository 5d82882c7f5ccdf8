import { columnLabel, columnsOf, type FieldOf } from '@sales/domain/protocol/importColumns'
import { IMPORT_LIMITS, type SheetKind } from '@sales/domain/protocol/imports'
import { Fault } from '../notes'
import { inTurns } from '../pacing'
import type { ImportPlan } from '../plan'
import type { GridRow } from '../reading/grid'
import type { Body } from './body'
import { markProvedBy, type DecimalMark } from './numbers'
import { isDash, SheetRow } from './sheetRow'

const TOTAL = /^((grand |sub)?total|итого|всего)\s*:?$/i
export const ROWS_SAMPLED = 10_000

/** The rows under a header, whose columns are known by field. */
export class Sheet<Kind extends SheetKind> {
  private readonly indexes = new Map<string, number>()
  private readonly marks = new Map<number, DecimalMark | undefined>()
  private readonly sample: readonly GridRow[]
  private readonly limit: number
  private readonly usualWidth: number

  constructor(
    readonly plan: ImportPlan,
    private readonly kind: Kind,
    readonly header: GridRow,
    private readonly body: Body,
    /** Absent in a workbook. */
    readonly delimiter: string | undefined,
  ) {
    this.sample = body.rows.slice(0, ROWS_SAMPLED)
    this.usualWidth = Math.max(header.width, Math.min(...this.sample.map(({ width }) => width)))
    this.limit = kind === 'users' ? IMPORT_LIMITS.users : IMPORT_LIMITS.rows
    plan.columns.forEach(({ header: column, field }, index) => {
      if (!field || !Object.hasOwn(columnsOf(kind), field)) return
      const other = this.indexes.has(field) ? this.headerOf(field) : null
      if (other) plan.errors.add('repeated_column', { row: header.number, column }, { other })
      else this.indexes.set(field, index)
    })
    plan.columnOf = (field) => this.headerOf(field)
  }

  has = (field: FieldOf<Kind>) => this.indexes.has(field)

  indexOf = (column: string | number) =>
    typeof column === 'number' ? column : (this.indexes.get(column) ?? -1)

  /** The file's own header for a field; `customerId` may be there as `Customer`. */
  headerOf(column: string | number): string {
    const stem = String(column).replace(/Id$/, '')
    const kin = { product: 'sku', customer: 'taxId' }[stem] ?? stem
    const index = [column, stem, kin].map(this.indexOf).find((found) => found >= 0) ?? -1
    return this.plan.columns[index]?.header ?? columnLabel(this.kind, String(column), 'en')
  }

  /** The file must have at least one of these columns. */
  needs(...fields: FieldOf<Kind>[]) {
    if (fields.some(this.has)) return
    const label = (field: string) => columnLabel(this.kind, field, 'en')
    const names = fields
      .map((field) => `“${label(field)}” (${columnLabel(this.kind, field, 'ru')})`)
      .join(' / ')
    const place = { row: this.header.number, column: fields[0] }
    this.plan.errors.add('missing_column', place, { names })
  }

  sampleOf(index: number) {
    return this.sample
      .map(({ cells }) => cells[index] ?? '')
      .filter((cell) => cell !== '' && !isDash(cell))
  }

  /** The decimal mark that a column's other cells prove, unless they disagree. */
  markOf(index: number): DecimalMark | undefined {
    if (!this.marks.has(index)) {
      const [mark, other] = new Set(this.sampleOf(index).map(markProvedBy).filter(Boolean))
      this.marks.set(index, other ? undefined : mark)
    }
    return this.marks.get(index)
  }

  /** An unquoted 13,75 splits in two, and pushes a cell, or just a comma, past the last header. */
  private surplusOf({ cells, width }: GridRow) {
    if (this.delimiter && cells.length > this.header.cells.length) return cells.at(-1)
    const isSplit = width > this.usualWidth && this.delimiter === ',' && /\d,\d/.test(cells.join())
    return isSplit ? ',' : undefined
  }

  /** Reads to the end, or to the limit, before any row is looked at. */
  async refuseLongerThan(limit: number) {
    await this.body.reach(limit + 1)
    if (this.body.rows.length > limit) throw new Fault('too_many_rows', { limit })
  }

  /** A first pass over the rows, for what one row cannot tell by itself. */
  async lookAhead(visit: (row: SheetRow<Kind>) => void) {
    await this.refuseLongerThan(this.limit)
    for await (const rows of inTurns(this.body.rows)) {
      for (const row of rows) visit(new SheetRow(this, row))
    }
  }

  /** Visits every row of data, unless the header is already at fault. */
  async eachRow(visit: (row: SheetRow<Kind>) => void) {
    const { columns, errors, warnings } = this.plan
    for (const { header: column, field } of columns) {
      if (column && !field) warnings.add('column_skipped', { row: this.header.number, column })
    }
    if (errors.count > 0) return
    for await (const rows of this.body.take(this.limit, columns.length)) {
      for (const row of rows) if (this.isData(row)) visit(new SheetRow(this, row))
    }
  }

  /** Notes a total or an overlong row, and passes over a header that is repeated on a new page. */
  private isData(row: GridRow): boolean {
    const { columns, errors, warnings } = this.plan
    const { number, cells } = row
    const first = cells.find((cell) => cell !== '')
    if (typeof first === 'string' && TOTAL.test(first)) {
      warnings.add('total_skipped', { row: number })
      return false
    }
    const surplus = this.surplusOf(row)
    if (surplus) {
      errors.add('extra_cells', { row: number, column: columns.at(-1)?.header }, { value: surplus })
      return false
    }
    return this.header.cells.some((title, index) => title !== cells[index])
  }
}
