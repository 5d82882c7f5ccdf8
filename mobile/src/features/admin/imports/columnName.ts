import { columnLabel, columnsOf } from '@sales/domain/protocol/importColumns'
import type { ColumnReading, ImportKind } from '@sales/domain/protocol/imports'
import { isSheetKind } from '@sales/domain/protocol/imports'

import type { Language } from '../../../i18n/i18n'

/** A note names its column by the file's own header or, where the file lacks it, in English. */
export function columnName(
  column: string,
  kind: ImportKind,
  inFile: readonly ColumnReading[],
  language: Language,
): string {
  if (!isSheetKind(kind) || inFile.some(({ header }) => header === column)) return column
  const field = Object.keys(columnsOf(kind)).find(
    (each) => each === column || columnLabel(kind, each, 'en') === column,
  )
  return field ? columnLabel(kind, field, language) : column
}
