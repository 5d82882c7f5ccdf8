import { columnLabel, columnsOf } from '@sales/domain/protocol/importColumns'
import type { SheetKind, SheetLanguage } from '@sales/domain/protocol/imports'
import { writeWorkbook } from './writeWorkbook'

/** Other ways to name the same thing, which a template leaves out. */
const ALTERNATIVE = /^(id|(?!tax|messenger)\w+Id|lat|lon|contacts|kind|product|photoUrls)$/

export function templateOf(kind: SheetKind, language: SheetLanguage) {
  const fields = Object.keys(columnsOf(kind)).filter((field) => !ALTERNATIVE.test(field))
  const titles = fields.map((field) => columnLabel(kind, field, language))
  return writeWorkbook([{ name: kind, titles, rows: [] }])
}
