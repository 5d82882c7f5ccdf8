import { z } from 'zod'
import { TERMS_PROBLEMS } from '../rules/terms'

/** In the order in which a new company loads them: each may refer to those before it. */
export const SHEET_KINDS = [
  'users',
  'products',
  'prices',
  'customers',
  'contracts',
  'special-prices',
  'debts',
  'plans',
] as const
export type SheetKind = (typeof SHEET_KINDS)[number]

export const IMPORT_KINDS = [...SHEET_KINDS, 'pictures', 'commerceml'] as const
export type ImportKind = (typeof IMPORT_KINDS)[number]

export const isSheetKind = (kind: ImportKind): kind is SheetKind =>
  kind !== 'pictures' && kind !== 'commerceml'

export const MEGABYTE = 1024 * 1024

export const IMPORT_LIMITS = {
  bytes: 100 * MEGABYTE,
  rows: 1_000_000,
  columns: 1000,
  users: 2000,
  /** Rows times price columns, in a list with a column per price type. */
  priceCells: 5_000_000,
  unpackedBytes: 1024 * MEGABYTE,
  zipEntries: 50_000,
  pictureBytes: 30 * MEGABYTE,
  nesting: 64,
} as const

export const XLSX_TYPE = 'application/vnd.openxmlformats-officedocument.spreadsheetml.sheet'

export const SHEET_LANGUAGES = ['en', 'ru'] as const
export type SheetLanguage = (typeof SHEET_LANGUAGES)[number]

/** What an import can say about a file. The app words each in the reader's language. */
export const IMPORT_NOTES = {
  ...TERMS_PROBLEMS,
  too_many_rows: 'A file takes at most {{limit}} rows. Split it',
  too_many_columns: 'A file takes at most {{limit}} columns',
  unpacks_too_big: 'The archive unpacks to more than {{limit}} MB',
  too_many_files: 'An archive takes at most {{limit}} files',
  nested_too_deep: 'The XML is nested more than {{limit}} levels deep',
  unknown_encoding: '{{encoding}} is not a known encoding',
  wrong_encoding: 'The file is not {{encoding}} text. Choose the encoding that it was saved in',
  wrong_name_encoding:
    'The names in this archive are not {{encoding}}. For one made in Russian Windows, choose ibm866',
  not_a_sheet: 'This is not a CSV or XLSX file. In Excel, save it as .xlsx with no password',
  broken_zip: 'This is not a ZIP archive that can be read: {{detail}}',
  broken_xml: 'The XML is broken: {{detail}}',
  open_quote: 'A quotation mark is opened here and never closed',
  not_commerceml: 'This is not a CommerceML catalogue or offers file',
  orders_file: 'This CommerceML file holds orders, not a catalogue or offers',
  no_rows: 'The file has no rows to import',
  missing_column: 'The file needs a column {{names}}',
  repeated_column: 'This column means the same as “{{other}}”. Remove or skip one of them',
  extra_cells:
    '“{{value}}” is beyond the last header. Is a comma or a quotation mark out of place?',
  required: 'This cannot be empty',
  column_for_new_row: 'This row is new, so the file needs this column',
  bad_value: '{{detail}}',
  formula_error: 'The formula gives {{value}} and no value. Fix it in Excel and save again',
  not_a_number: '“{{value}}” is not a number',
  ambiguous_number: '“{{value}}” may mean thousands or decimals. Write it as 1234 or as 1.23',
  too_precise: '“{{value}}” has more than {{limit}} decimals',
  out_of_range: '“{{value}}” must be from {{min}} to {{max}}',
  not_whole: '“{{value}}” is not a whole number',
  not_a_date: '“{{value}}” is not a date. Write it as 2027-04-03 or 03.04.2027',
  ambiguous_date:
    '“{{value}}” may have the day or the month first. Write it as 2027-04-03 or 03.04.2027',
  not_a_month: '“{{value}}” is not a month. Write it as 2027-04',
  not_yes_or_no: '“{{value}}” is neither yes nor no',
  not_an_option: '“{{value}}” is not one of: {{options}}',
  mangled_code:
    'Excel turned this code into {{value}} and lost digits. Format the column as text and enter it again',
  not_found: '“{{value}}” was not found. Check the spelling, or import it first',
  several_found: 'More than one matches “{{value}}”. Add a column with the id',
  repeated_row: 'Row {{other}} is about the same thing, with other values',
  login_taken: 'The login {{value}} belongs to someone in another organisation',
  not_a_manager: '{{value}} is not a supervisor or an admin',
  not_an_agent: '{{value}} is not an agent',
  manager_loop: 'That would make a loop of managers',
  admin_steps_down: 'A file cannot demote or deactivate an admin. Do that under Users',
  not_a_picture: 'This is not a picture that can be read',
  picture_too_big: 'A picture takes at most {{limit}} MB',
  column_skipped: 'This column was not recognised and is skipped',
  total_skipped: 'This row of totals is skipped',
  duplicate_skipped: 'This repeats row {{other}} and is skipped',
  other_sheets: 'Only the sheet “{{value}}” is read',
  rounded: 'Amounts such as {{value}} are rounded to 2 decimals',
  new_price_type: '“{{value}}” is a new price type',
  base_prices: 'The file names no price type, so this column sets base prices',
  password_kept: 'Passwords of existing users are left as they are',
  debt_from_invoices: 'Customers with no debt so far now owe the sum of their invoices',
  invoices_exceed_debt:
    '{{value}} owes less than these invoices add up to, so the oldest count as paid',
  unknown_offer: 'The offer {{value}} has no name and its product is unknown, so it is skipped',
  deleted_offer: 'The offer {{value}} is for a deleted product, so it is skipped',
  unknown_group: 'The group {{value}} is unknown, so its products have no group',
  unnamed_price_type: 'The price type {{value}} has no name until its classifier is imported',
  without_vat: 'The prices of “{{value}}” exclude VAT, and are taken as they stand',
  other_currency: 'Prices are in {{value}}, not {{currency}}, and are taken as they stand',
  unmatched_picture: 'No product has this picture path or SKU',
  row_outdated: 'A row was left out, as what it refers to changed meanwhile: {{detail}}',
} as const
export type NoteCode = keyof typeof IMPORT_NOTES

const importNote = z.object({
  /** The file's own row or line, from 1. Null for the file as a whole. */
  row: z.number().nullable(),
  /** The header as the file has it, an XML element or a file within an archive. */
  column: z.string().nullable(),
  message: z.string(),
  code: z.string(),
  values: z.record(z.string(), z.union([z.string(), z.number()])),
})
export type ImportNote = z.output<typeof importNote>

/** How a header was understood. `field` is null for one that is skipped. */
const columnReading = z.object({ header: z.string(), field: z.string().nullable() })
export type ColumnReading = z.output<typeof columnReading>

const counts = {
  created: z.number(),
  updated: z.number(),
  unchanged: z.number(),
  deleted: z.number(),
}

/** The lists hold the first notes only; the counts cover them all. */
export const importReport = z.object({
  ...counts,
  warnings: z.array(importNote),
  warningCount: z.number(),
  errors: z.array(importNote),
  errorCount: z.number(),
  columns: z.array(columnReading),
})
export type ImportReport = z.output<typeof importReport>

export const IMPORT_STATES = ['staging', 'applying', 'done'] as const

export const importRun = z.object({
  id: z.string(),
  kind: z.enum(IMPORT_KINDS),
  fileName: z.string(),
  state: z.enum(IMPORT_STATES),
  startedAt: z.string(),
  sliceCount: z.number(),
  slicesApplied: z.number(),
  ...counts,
})
