import { IMPORT_NOTES, type ImportNote, type NoteCode } from '@sales/domain/protocol/imports'

const NOTES_KEPT = 200
const QUOTED_LENGTH = 200

export type NoteValues = ImportNote['values']

export interface Place {
  row?: number | null
  column?: string | null
}

/** Something wrong with a cell or a file. Whoever catches it knows where it is. */
export class Fault extends Error {
  constructor(
    readonly code: NoteCode,
    readonly values: NoteValues = {},
    readonly place: Place = {},
  ) {
    super(code)
  }
}

/** Keeps the first notes and counts the rest, so that a million bad rows make a short reply. */
export class Notes {
  readonly kept: ImportNote[] = []
  count = 0
  private readonly said = new Set<string>()

  get isFull() {
    return this.kept.length >= NOTES_KEPT
  }

  add(code: NoteCode, { row = null, column = null }: Place = {}, given: NoteValues = {}) {
    this.count++
    if (this.isFull) return
    const values = Object.fromEntries(
      Object.entries(given).map(([key, value]) => [key, String(value).slice(0, QUOTED_LENGTH)]),
    )
    const message = IMPORT_NOTES[code].replace(/{{(\w+)}}/g, (_, key: string) => values[key] ?? '')
    this.kept.push({ row, column, message, code, values })
  }

  /** For what is true of many rows but worth saying once per `subject`. */
  addOnce(code: NoteCode, subject: string, place: Place = {}, values?: NoteValues) {
    const key = `${code} ${subject}`
    if (!this.said.has(key)) this.add(code, place, values ?? { value: subject })
    this.said.add(key)
  }

  addFault(error: unknown, place: Place = {}) {
    if (!(error instanceof Fault)) throw error
    this.add(error.code, { ...place, ...error.place }, error.values)
  }

  clear() {
    this.kept.length = this.count = 0
  }

  inRowOrder() {
    return this.kept.toSorted((a, b) => (a.row ?? 0) - (b.row ?? 0))
  }
}
