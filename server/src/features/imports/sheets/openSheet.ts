import type { SheetKind } from '@sales/domain/protocol/imports'
import { Fault } from '../notes'
import { inTurns } from '../pacing'
import type { ImportFile, ImportPlan } from '../plan'
import { readCsv } from '../reading/csv'
import { HEADER_DEPTH } from '../reading/grid'
import { openWorkbook, type Worksheet } from '../reading/xlsx'
import { Body } from './body'
import { Headers } from './headers'
import { unmerge } from './mergedCells'
import { ROWS_SAMPLED, Sheet } from './sheet'

const ZIP_SIGNATURE = '504b0304'
/** An .xls workbook, or an .xlsx with a password. */
const COMPOUND_SIGNATURE = 'd0cf11e0'

/** Of a workbook's sheets, the first whose header names the most fields. */
async function readBestSheet(plan: ImportPlan, bytes: Buffer, headers: Headers) {
  let best = { name: '', sheet: { rows: [], merges: [] } as Worksheet, rating: -1 }
  let filled = 0
  for (const { name, read } of await openWorkbook(bytes)) {
    const sheet = await read()
    const { rating } = headers.find(sheet.rows)
    if (sheet.rows.length > 0) filled++
    if (rating > best.rating) best = { name, sheet, rating }
  }
  if (filled > 1) plan.warnings.add('other_sheets', {}, { value: best.name })
  return { batches: inTurns(await unmerge(best.sheet, headers)), delimiter: undefined }
}

export async function openSheet<Kind extends SheetKind>(
  plan: ImportPlan,
  kind: Kind,
  file: ImportFile,
): Promise<Sheet<Kind>> {
  const { bytes, mapping } = file
  const headers = new Headers(kind, mapping)
  const signature = bytes.toString('hex', 0, 4)
  if (signature === COMPOUND_SIGNATURE) throw new Fault('not_a_sheet')
  const { batches, delimiter } =
    signature === ZIP_SIGNATURE
      ? await readBestSheet(plan, bytes, headers)
      : await readCsv(file, headers.rate, plan.reading.signal)

  const body = new Body(batches)
  await body.reach(HEADER_DEPTH + ROWS_SAMPLED)
  const header = body.rows.splice(0, headers.find(body.rows).index + 1).at(-1)
  if (!header || body.rows.length === 0) throw new Fault('no_rows')

  plan.columns = header.cells
    .map(String)
    .map((text) => ({ header: text, field: headers.fieldOf(text) ?? null }))
  return new Sheet(plan, kind, header, body, delimiter)
}
