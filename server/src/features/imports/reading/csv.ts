import { on } from 'node:events'
import { Worker } from 'node:worker_threads'
import { IMPORT_LIMITS } from '@sales/domain/protocol/imports'
import { parse } from 'csv-parse/sync'
import { Fault } from '../notes'
import { checkRowCount, gridRowOf, HEADER_DEPTH, type GridRow } from './grid'
import { decodeText, inChunks, tidy } from './text'

const DELIMITERS = [',', ';', '\t', '|']

/** Empty lines are no rows, but a file may not hold any number of them. */
const LINES_PER_ROW = 2

const OPTIONS = {
  record_delimiter: ['\r\n', '\n', '\r'],
  relax_column_count: true,
  relax_quotes: true,
  ltrim: true,
  max_record_size: 1_000_000,
}

/** The delimiter is the one under which the file's opening shows the most telling header. */
function findLayout(opening: string, rate: (cells: string[]) => number) {
  const lines = opening.split(/[\r\n]+/, HEADER_DEPTH * 4).join('\n')
  const present = DELIMITERS.filter((delimiter) => delimiter === ',' || lines.includes(delimiter))
  let best = { delimiter: ',', width: 1, rating: 0 }
  for (const delimiter of present) {
    const options = { ...OPTIONS, delimiter, to: HEADER_DEPTH * 2, skip_records_with_error: true }
    for (const cells of parse(lines, options)) {
      const rating = rate(cells)
      if (rating > best.rating) best = { delimiter, width: cells.length, rating }
    }
  }
  return best
}

/** One text and its cuts cross between threads several times quicker than arrays of cells do. */
export interface ParserReport {
  state: 'reading' | 'ended' | 'openQuote' | 'tooWide'
  /** How many records have been parsed so far. */
  count: number
  /** How many of those are not empty. */
  filled: number
  /** Every cell of a batch of records, end to end. */
  text: string
  lengths: number[]
  /** How many cells each record has. */
  widths: number[]
}

function refuseFaulty({ state, count, filled }: ParserReport) {
  checkRowCount(Math.max(filled, count / LINES_PER_ROW))
  if (state === 'openQuote') throw new Fault('open_quote', {}, { row: count + 1 })
  if (state === 'tooWide') throw new Fault('too_many_columns', { limit: IMPORT_LIMITS.columns })
}

type Layout = ReturnType<typeof findLayout>
const LINE_BREAK = /[\r\n]/

/** The parser lets the next quotation mark close a stray one, however many rows lie between. */
const holdsRows = (cell: string, { delimiter, width }: Layout) =>
  cell.startsWith('"') && LINE_BREAK.test(cell) && cell.split(delimiter).length >= width

async function* rowsIn(reports: AsyncIterable<unknown[]>, layout: Layout, checkAhead: () => void) {
  let number = 0
  for await (const [report] of reports) {
    checkAhead()
    const { state, text, lengths, widths } = report as ParserReport
    let [start, first] = [0, 0]
    const cells = lengths.map((length) => tidy(text.slice(start, (start += length))))
    const rows: GridRow[] = []
    const hasQuotes = text.includes('"')
    for (const width of widths) {
      const own = cells.slice(first, (first += width))
      number++
      if (hasQuotes && own.some((cell) => holdsRows(cell, layout))) {
        throw new Fault('open_quote', {}, { row: number })
      }
      const row = gridRowOf(number, own)
      if (row) rows.push(row)
    }
    yield rows
    if (state === 'ended') return
  }
}

/** Parses on another thread, until `signal` ends it, while the caller works on the first rows. */
export async function readCsv(
  { bytes, encoding }: { bytes: Buffer; encoding?: string },
  rateHeader: (cells: string[]) => number,
  signal: AbortSignal,
) {
  const text = decodeText(inChunks(bytes), encoding)
  const opening = (await text.next()).value ?? ''
  if (opening.includes('\0')) throw new Fault('wrong_encoding', { encoding: encoding ?? 'UTF-8' })
  // The tags of an XML or HTML file would pass for a header and its rows.
  if (/^\s*<[?!\p{L}]/u.test(opening)) throw new Fault('not_a_sheet')
  const layout = findLayout(opening, rateHeader)
  const { delimiter, width } = layout

  signal.throwIfAborted()
  const parser = new Worker(new URL('./csvParser.worker.js', import.meta.url), {
    workerData: { ...OPTIONS, delimiter, from: 2 },
    execArgv: [],
  })
  signal.addEventListener('abort', () => void parser.terminate())
  let newest: ParserReport
  parser.on('message', (report: ParserReport) => (newest = report))
  // The parser runs ahead of the caller, so a file that is broken or too long is refused early.
  const batches = rowsIn(on(parser, 'message'), layout, () => refuseFaulty(newest))
  // It is quick only on records as wide as its first, which in the file may be a title.
  parser.postMessage(`${delimiter.repeat(width - 1)}\n`)
  parser.postMessage(opening)
  for await (const chunk of text) parser.postMessage(chunk)
  parser.postMessage(null)
  return { batches, delimiter }
}
