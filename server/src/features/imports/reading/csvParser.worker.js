// JavaScript, so that a thread can start it from the source as well as from the build.
import { on } from 'node:events'
import { pipeline } from 'node:stream/promises'
import { parentPort, workerData } from 'node:worker_threads'
import { CsvError, parse } from 'csv-parse'

const CELLS_A_BATCH = 6000
/** The parser's own limit on a record counts no delimiters. */
const MAX_RECORD_TEXT = 4_000_000

if (!parentPort) throw new Error('This file runs only as a worker thread')
const port = parentPort
const parser = parse(workerData)
// The parser makes an error, and drops it, for each record of an unexpected width.
Error.stackTraceLimit = 0

/** @type {Pick<import('./csv').ParserReport, 'text' | 'lengths' | 'widths'>} */
let batch = { text: '', lengths: [], widths: [] }
let [count, filled, textSinceRecord] = [0, 0, 0]

/** @param {import('./csv').ParserReport['state']} state */
function report(state) {
  port.postMessage({ ...batch, state, count, filled })
  batch = { text: '', lengths: [], widths: [] }
}

parser.on('data', (/** @type {string[]} */ cells) => {
  for (const cell of cells) {
    batch.text += cell
    batch.lengths.push(cell.length)
  }
  batch.widths.push(cells.length)
  textSinceRecord = 0
  if (cells.some(Boolean)) filled++
  count++
  if (batch.lengths.length >= CELLS_A_BATCH) report('reading')
})

async function* chunks() {
  for await (const [chunk] of on(port, 'message')) {
    if (chunk === null) return
    if ((textSinceRecord += chunk.length) > MAX_RECORD_TEXT) throw new RangeError()
    yield chunk
  }
}

try {
  await pipeline(chunks, parser)
  report('ended')
} catch (error) {
  if (!(error instanceof CsvError || error instanceof RangeError)) throw error
  // Records that were parsed but not yet handed on count too.
  count = parser.info.records - 1
  report(error instanceof CsvError ? 'openQuote' : 'tooWide')
}
