import { posix } from 'node:path'
import { IMPORT_LIMITS, MEGABYTE } from '@sales/domain/protocol/imports'
import { addDays } from '@sales/domain/rules/calendar'
import { Fault } from '../notes'
import { addGridRow, type Cell, type GridRow } from './grid'
import { decodeText, tidy } from './text'
import { childOf, childrenOf, readXml, type XmlElement, type XmlRecords } from './xml'
import { openZip } from './zip'

// Read here, not by a spreadsheet library, because a cell's format is part of its meaning: Excel
// holds 7.5% as 0.075 and the code 00123 as 123. It also lets a big sheet stream.

const MAX_STRINGS_BYTES = 300 * MEGABYTE
export const MAX_CELLS = 50_000_000
const LAST_SERIAL = 2_958_465

/** The standard's built-in formats that change what a number means. */
function builtInFormat(id: number): string {
  if (id === 9 || id === 10) return '0%'
  const isDate = (id >= 14 && id <= 17) || id === 22 || (id >= 27 && id <= 36)
  return isDate ? 'yyyy' : ''
}

export const dayOfSerial = (serial: number, from1904 = false) =>
  addDays(from1904 ? '1904-01-01' : '1899-12-30', Math.floor(serial))

/** Excel keeps 15 digits; anything beyond them is a float's noise. */
const asShown = (value: number) => Number(value.toPrecision(15))

function readerOfFormat(code: string, from1904: boolean): (value: number) => Cell {
  const pattern = code.replace(/"[^"]*"|\[[^\]]*\]|[\\_*].|general/gi, '')
  if (pattern.includes('%')) return (value) => `${asShown(value * 100)}%`
  if (/^0{2,}$/.test(pattern)) {
    return (value) =>
      Number.isInteger(value) && value < 1e15 ? String(value).padStart(pattern.length, '0') : value
  }
  if (!/[dy]|mmm/i.test(pattern)) return asShown
  return (value) => (value >= 0 && value <= LAST_SERIAL ? dayOfSerial(value, from1904) : value)
}

function richText(element: XmlElement | undefined): string {
  const runs = [element, ...childrenOf(element, 'r')].map((run) => childOf(run, 't')?.text ?? '')
  const unescape = (_: string, hex: string) => String.fromCharCode(parseInt(hex, 16))
  return tidy(runs.join('').replace(/_x([0-9A-F]{4})_/g, unescape))
}

function columnIndex(reference: string): number {
  let index = 0
  for (let at = 0; reference.charCodeAt(at) >= 65; at++) {
    index = index * 26 + reference.charCodeAt(at) - 64
  }
  return index - 1
}

function cornersOf(range: string) {
  const [first = '', last = first] = range.split(':')
  const rowOf = (reference: string) => Number(reference.replace(/\D/g, ''))
  return {
    top: rowOf(first),
    bottom: rowOf(last),
    left: columnIndex(first),
    right: columnIndex(last),
  }
}

export interface Worksheet {
  rows: GridRow[]
  /** Only the first cell of each holds its value. */
  merges: ReturnType<typeof cornersOf>[]
}

/** The workbook's visible sheets, each read only when asked for. */
export async function openWorkbook(bytes: Buffer) {
  const parts = new Map((await openZip(bytes)).map((entry) => [entry.path, entry]))
  async function read(path: string, records: XmlRecords) {
    const part = parts.get(path)
    if (part) await readXml(decodeText(part.read()), records)
  }
  if (!parts.has('xl/workbook.xml')) throw new Fault('not_a_sheet')

  const paths = new Map<string, string>()
  await read('xl/_rels/workbook.xml.rels', {
    Relationship({ attributes: { Id = '', Type = '', Target = '' } }) {
      const path = posix.resolve('/xl', Target).slice(1)
      paths.set(Id, path).set(posix.basename(Type), path)
    },
  })

  let from1904 = false
  const sheets: { name: string; path: string }[] = []
  await read('xl/workbook.xml', {
    workbookPr: ({ attributes }) => void (from1904 ||= /1|true/.test(attributes.date1904 ?? '')),
    sheet({ attributes: { name = '', state = 'visible', ...rest } }) {
      const id = Object.entries(rest).find(([key]) => key.endsWith(':id'))?.[1] ?? ''
      if (state === 'visible') sheets.push({ name, path: paths.get(id) ?? '' })
    },
  })

  const formats = new Map<number, string>()
  const styles: ((value: number) => Cell)[] = []
  await read(paths.get('styles') ?? '', {
    'numFmts/numFmt': ({ attributes: { numFmtId, formatCode = '' } }) =>
      void formats.set(Number(numFmtId), formatCode),
    'cellXfs/xf'({ attributes: { numFmtId } }) {
      const id = Number(numFmtId)
      styles.push(readerOfFormat(formats.get(id) ?? builtInFormat(id), from1904))
    },
  })

  const strings: string[] = []
  const stringsPath = paths.get('sharedStrings') ?? ''
  if ((parts.get(stringsPath)?.size ?? 0) > MAX_STRINGS_BYTES) {
    throw new Fault('unpacks_too_big', { limit: MAX_STRINGS_BYTES / MEGABYTE })
  }
  await read(stringsPath, { si: (item) => void strings.push(richText(item)) })

  function valueOf(cell: XmlElement): Cell {
    const { t: type = 'n', s: style } = cell.attributes
    if (type === 'inlineStr') return richText(childOf(cell, 'is'))
    const value = childOf(cell, 'v')?.text
    // A formula that was saved without its result.
    if (!value) return type === 'n' && childOf(cell, 'f') ? '#N/A' : ''
    if (type === 's') return strings[Number(value)] ?? ''
    if (type === 'b') return value === '1' ? 'true' : 'false'
    if (type !== 'n' || !Number.isFinite(Number(value))) return tidy(value)
    return (styles[Number(style ?? 0)] ?? asShown)(Number(value))
  }

  async function readSheet(path: string): Promise<Worksheet> {
    const { rows, merges }: Worksheet = { rows: [], merges: [] }
    let number = 0
    let held = 0
    await read(path, {
      row({ attributes, children }) {
        number = Number(attributes.r) || number + 1
        const cells: Cell[] = []
        let index = -1
        for (const cell of children) {
          index = cell.attributes.r ? columnIndex(cell.attributes.r) : index + 1
          const value = valueOf(cell)
          if (value === '') continue
          while (cells.length < Math.min(index, IMPORT_LIMITS.columns)) cells.push('')
          cells.push(value)
        }
        held += cells.length
        if (held > MAX_CELLS) throw new Fault('too_many_rows', { limit: rows.length })
        addGridRow(rows, number, cells)
      },
      mergeCell: ({ attributes }) => void merges.push(cornersOf(attributes.ref ?? '')),
    })
    return { rows, merges }
  }
  return sheets.map(({ name, path }) => ({ name, read: () => readSheet(path) }))
}
