import type { FieldOf } from '@sales/domain/protocol/importColumns'
import type { NoteCode, SheetKind } from '@sales/domain/protocol/imports'
import { MAX_MONEY, moneyToWire, parseMoney, type Money } from '@sales/domain/rules/money'
import { Fault, type NoteValues } from '../notes'
import type { ImportPlan } from '../plan'
import type { Cell, GridRow } from '../reading/grid'
import { decimalsOf, plainNumber, toHundredths, type DecimalMark } from './numbers'
import { readCode, unwrapCode } from './words'

/** What a row needs of its sheet. */
interface Columns {
  plan: ImportPlan
  delimiter: string | undefined
  indexOf(column: string | number): number
  headerOf(column: string | number): string
  markOf(index: number): DecimalMark | undefined
}

const FORMULA_ERROR = /^#(N\/A|Н\/Д|NAME\?|ИМЯ\?|[A-ZА-Я/0]+!|#+)$/
export const isDash = (cell: Cell) => cell === '-' || cell === '–' || cell === '—'
const UNIT = /\s*(%|days?|дн\p{L}*\.?|день)$/iu

/**
 * Reads one row's cells. Each reader gives undefined for an empty cell, which keeps a known value,
 * and null for a dash, which clears it. A bad cell is noted and spoils the row.
 */
export class SheetRow<Kind extends SheetKind> {
  readonly number: number
  isSound = true

  constructor(
    private readonly sheet: Columns,
    private readonly row: GridRow,
  ) {
    this.number = row.number
  }

  placeOf(column: FieldOf<Kind> | number) {
    return { row: this.number, column: this.sheet.headerOf(column) }
  }

  fail(column: FieldOf<Kind> | number, code: NoteCode, values?: NoteValues): undefined {
    this.isSound = false
    this.sheet.plan.errors.add(code, this.placeOf(column), values)
  }

  private cell(column: string | number): Cell {
    const index = this.sheet.indexOf(column)
    return index < 0 ? '' : (this.row.cells[index] ?? '')
  }

  isFilled(column: FieldOf<Kind> | number) {
    const cell = this.cell(column)
    return cell !== '' && !isDash(cell)
  }

  /** A cell's text as it stands, unchecked; '' for none. */
  peek(field: FieldOf<Kind>): string {
    return this.isFilled(field) ? unwrapCode(this.cell(field)) : ''
  }

  /** At least one of these cells must be filled in. */
  needs(...fields: [FieldOf<Kind>, ...FieldOf<Kind>[]]) {
    for (const field of fields) if (this.isFilled(field)) return
    this.fail(fields.find((field) => this.sheet.indexOf(field) >= 0) ?? fields[0], 'required')
  }

  read<Value>(column: FieldOf<Kind> | number, reader: (cell: Cell) => Value) {
    const cell = this.cell(column)
    if (cell === '') return undefined
    if (isDash(cell)) return null
    if (typeof cell === 'string' && cell[0] === '#' && FORMULA_ERROR.test(cell)) {
      return this.fail(column, 'formula_error', { value: cell })
    }
    try {
      return reader(cell)
    } catch (error) {
      if (!(error instanceof Fault)) throw error
      return this.fail(column, error.code, error.values)
    }
  }

  text(field: FieldOf<Kind>) {
    return this.read(field, String)
  }

  code(field: FieldOf<Kind>) {
    return this.read(field, readCode)
  }

  money(column: FieldOf<Kind> | number, { signed = false } = {}) {
    return this.read(column, (cell): Money => {
      const asOnWire = typeof cell === 'string' ? parseMoney(cell) : null
      if (asOnWire !== null && asOnWire >= 0) return asOnWire
      const plain = plainNumber(cell, () => {
        // Money has no third decimal, so 1,250 is clear only where the comma groups thousands.
        const mark = this.sheet.markOf(this.sheet.indexOf(column))
        return mark && String(cell).includes(mark) ? undefined : mark
      })
      if (decimalsOf(plain) > 2) {
        // A workbook's formula has more decimals than its cell shows; typed text means them.
        if (typeof cell === 'string') throw new Fault('too_precise', { value: cell, limit: 2 })
        this.sheet.plan.warnings.addOnce('rounded', '', this.placeOf(column), { value: cell })
      }
      const amount = toHundredths(plain)
      const min = signed ? -MAX_MONEY : 0
      if (amount >= min && amount <= MAX_MONEY) return amount
      const range = { min: moneyToWire(min), max: moneyToWire(MAX_MONEY) }
      throw new Fault('out_of_range', { value: cell, ...range })
    })
  }

  decimal(field: FieldOf<Kind>, { min = 0, max = 100, decimals = 3 }) {
    return this.read(field, (cell) => {
      const bare = typeof cell === 'string' ? cell.replace(UNIT, '') || cell : cell
      const plain = plainNumber(bare, () => {
        // Excel separates with semicolons exactly where the comma is the decimal mark.
        const usual = ({ ',': '.', ';': ',' } as const)[this.sheet.delimiter ?? '']
        const written = String(cell).includes(',') ? ',' : '.'
        if (max < 1000) return written
        return (
          this.sheet.markOf(this.sheet.indexOf(field)) ?? (usual === written ? usual : undefined)
        )
      })
      if (decimalsOf(plain) > decimals) {
        throw new Fault(decimals ? 'too_precise' : 'not_whole', { value: cell, limit: decimals })
      }
      const value = Number(plain)
      if (value >= min && value <= max) return value
      throw new Fault('out_of_range', { value: cell, min, max })
    })
  }
}
