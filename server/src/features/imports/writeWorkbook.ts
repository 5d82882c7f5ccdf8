import { once } from 'node:events'
import { createRequire } from 'node:module'
import { Worker } from 'node:worker_threads'
import type { Cell } from 'write-excel-file/node'
import { inTurns } from './pacing'

export interface WorkbookSheet {
  name: string
  titles: string[]
  rows: Cell[][]
}

// Plain JavaScript, so that it runs the same from the sources and from the built package.
const WRITER = `
  const { parentPort, workerData: { library, sheets } } = require('node:worker_threads')
  const loaded = require(library)
  parentPort.on('message', async (part) => {
    if (part) sheets[part.index].data.push(...part.rows)
    else parentPort.postMessage(await (loaded.default ?? loaded)(sheets).toBuffer())
  })
`

/** A big workbook takes seconds to write, so it is written on a thread of its own. */
export async function writeWorkbook(contents: WorkbookSheet[]): Promise<Buffer> {
  const library = createRequire(import.meta.url).resolve('write-excel-file/node')
  const sheets = contents.map(({ name, titles }) => ({
    sheet: name,
    data: [titles.map((value) => ({ value, fontWeight: 'bold' }))],
    columns: titles.map(() => ({ width: 22 })),
    stickyRowsCount: 1,
  }))
  const worker = new Worker(WRITER, { eval: true, workerData: { library, sheets } })
  async function sendRows() {
    for (const [index, sheet] of contents.entries()) {
      for await (const rows of inTurns(sheet.rows)) worker.postMessage({ index, rows })
    }
    worker.postMessage(null)
  }
  try {
    const [[bytes]] = await Promise.all([once(worker, 'message'), sendRows()])
    return Buffer.from(bytes as Uint8Array)
  } finally {
    await worker.terminate()
  }
}
