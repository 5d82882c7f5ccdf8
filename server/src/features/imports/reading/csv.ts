import { pipeline } from 'node:stream/promises'
import { CsvError, parse } from 'csv-parse'
import { parse as parseAtOnce } from 'csv-parse/sync'
import { Fault } from '../notes'
import { addGridRow, HEADER_DEPTH, type GridRow } from './grid'
import { decodeText, inChunks, tidy } from './text'

const DELIMITERS = [',', ';', '\t', '|']

const OPTIONS = {
  record_delimiter: ['\r\n', '\n', '\r'],
  relax_column_count: true,
  relax_quotes: true,
  ltrim: true,
  max_record_size: 1_000_000,
}

/** The delimiter is the one under which the file's opening shows the most telling header. */
function chooseDelimiter(opening: string, rate: (cells: string[]) => number): string {
  const lines = opening.split(/[\r\n]+/, HEADER_DEPTH * 4).join('\n')
  const present = DELIMITERS.filter((delimiter) => delimiter === ',' || lines.includes(delimiter))
  const rated = present.map((delimiter) => {
    const options = { ...OPTIONS, delimiter, to: HEADER_DEPTH * 2, skip_records_with_error: true }
    return { delimiter, rating: Math.max(0, ...parseAtOnce(lines, options).map(rate)) }
  })
  return rated.reduce((best, next) => (next.rating > best.rating ? next : best)).delimiter
}

export async function readCsv(
  bytes: Buffer,
  encoding: string | undefined,
  rateHeader: (cells: string[]) => number,
) {
  const text = decodeText(inChunks(bytes), encoding)
  const opening = (await text.next()).value ?? ''
  if (opening.includes('\0')) throw new Fault('wrong_encoding', { encoding: encoding ?? 'UTF-8' })
  const delimiter = chooseDelimiter(opening, rateHeader)

  const rows: GridRow[] = []
  let number = 0
  const parser = parse({ ...OPTIONS, delimiter })
  parser.on('data', (cells: string[]) => {
    try {
      addGridRow(rows, ++number, cells.map(tidy))
    } catch (error) {
      parser.destroy(error as Error)
    }
  })
  try {
    await pipeline(async function* () {
      yield opening
      yield* text
    }, parser)
  } catch (error) {
    if (!(error instanceof CsvError)) throw error
    throw new Fault('open_quote', {}, { row: parser.info.records + 1 })
  }
  return { rows, delimiter }
}
