/** Ends a variable-length field of a GS1 code. */
const GS = '\u001d'
export const MAX_MARK_CODE_LENGTH = 255
const MAX_SERIAL_LENGTH = 20
const TOBACCO_PACK_LENGTH = 29

export type MarkFault = 'plain_barcode' | 'pallet' | 'check_digit' | 'no_serial' | 'unreadable'

export type Mark = {
  ok: true
  gtin: string
  serial: string
  /** Identifies the unit: two scans are the same goods exactly when this is equal. */
  unit: string
  /** The whole code with its separators, less what the scanner put around it. */
  code: string
}

export type MarkReading = Mark | { ok: false; fault: MarkFault }

/** Where the serial ends when a scanner has dropped every separator, by product group. */
const SHAPES_WITHOUT_SEPARATORS = [
  /^(.{7})93.{4}$/, // beer, alcohol
  /^(.{7})8005\d{6}(?:93.{4})?(?:240.+)?$/, // tobacco block
  /^(.{6}|.{8}|.{13})93.{4}(?:3103\d{6})?$/, // dairy, water
  /^(.{13})(?:17\d{6}|7003\d{10})93.{4}(?:3103\d{6})?$/, // dairy with an expiry date
  /^(.{13}|.{20})(?:240\d{4})?91.{4}92(?:.{44}|.{88})(?:240.+)?$/, // clothes, footwear, cameras
]

/** Dates, variant and measures have a fixed length, so no separator follows them. */
const FIXED_LENGTH_FIELD = /^(?:1[1-35-7]\d{6}|20\d{2}|3[1-6]\d{8})/

function hasValidCheckDigit(gtin: string): boolean {
  const sum = [...gtin].reduce((total, digit, at) => total + Number(digit) * (at % 2 ? 1 : 3), 0)
  return sum % 10 === 0
}

function stripScannerFraming(text: string): string {
  const code = text.trim().replace(/^(?:\]d2|\]C1|\]Q3|\u00e8)/, '')
  return code.startsWith(GS) ? code.slice(1) : code
}

function serialWithoutSeparators(rest: string): string {
  for (const shape of SHAPES_WITHOUT_SEPARATORS) {
    const serial = shape.exec(rest)?.[1]
    if (serial) return serial
  }
  return rest
}

/** Walks the fields after the GTIN. A serial may hold any digits, so it is never searched for. */
function findSerial(fields: string): string | undefined {
  for (let field of fields.split(GS)) {
    while (FIXED_LENGTH_FIELD.test(field)) field = field.replace(FIXED_LENGTH_FIELD, '')
    if (!field.startsWith('21')) continue
    return fields.includes(GS) ? field.slice(2) : serialWithoutSeparators(field.slice(2))
  }
  return undefined
}

function toReading(code: string, gtin: string, serial: string | undefined): MarkReading {
  if (!hasValidCheckDigit(gtin)) return { ok: false, fault: 'check_digit' }
  if (!serial) return { ok: false, fault: 'no_serial' }
  if (serial.length > MAX_SERIAL_LENGTH) return { ok: false, fault: 'unreadable' }
  return { ok: true, gtin, serial, unit: gtin + serial, code }
}

export function parseMarkCode(text: string): MarkReading {
  if (text.length > MAX_MARK_CODE_LENGTH) return { ok: false, fault: 'unreadable' }
  const code = stripScannerFraming(text)
  if (!/^[!-~]+$/.test(code.replaceAll(GS, ''))) return { ok: false, fault: 'unreadable' }
  if (/^\d{8,14}$/.test(code)) return { ok: false, fault: 'plain_barcode' }
  if (/^00\d{18}$/.test(code)) return { ok: false, fault: 'pallet' }

  const labelled = /^01\d{14}/.test(code)
    ? toReading(code, code.slice(2, 16), findSerial(code.slice(16)))
    : undefined
  if (labelled?.ok) return labelled

  // A tobacco pack has no field labels: GTIN, serial and tail simply follow one another.
  const isPack = code.length === TOBACCO_PACK_LENGTH && /^\d{14}/.test(code) && !code.includes(GS)
  if (isPack && !/^01\d{14}(?:1[0-7]|21)/.test(code)) {
    return toReading(code, code.slice(0, 14), code.slice(14, 21))
  }
  return labelled ?? { ok: false, fault: 'unreadable' }
}

/** UPC-E squeezes the zeros out of a UPC-A; its seventh digit says where they were. */
function expandUpcE(code: string): string {
  const check = code.slice(7)
  const marker = code.charAt(6)
  if (marker <= '2') return `${code.slice(0, 3)}${marker}0000${code.slice(3, 6)}${check}`
  if (marker === '3') return `${code.slice(0, 4)}00000${code.slice(4, 6)}${check}`
  if (marker === '4') return `${code.slice(0, 5)}00000${code.charAt(5)}${check}`
  return `${code.slice(0, 6)}0000${marker}${check}`
}

/**
 * The keys under which a scan or a product's barcode is matched: they name the same product when
 * they share one. A GTIN in any form gives 14 digits; a company's own code stays as it is. Eight
 * digits may be both an EAN-8 and a UPC-E, and then give two keys.
 */
export function barcodeKeys(text: string): string[] {
  const code = stripScannerFraming(text)
  if (/^\d{8,14}$/.test(code)) {
    const readings = /^[01]\d{7}$/.test(code) ? [code, expandUpcE(code)] : [code]
    const gtins = readings.map((digits) => digits.padStart(14, '0')).filter(hasValidCheckDigit)
    return gtins.length > 0 ? gtins : [code.padStart(14, '0')]
  }
  const mark = parseMarkCode(text)
  if (mark.ok) return [mark.gtin]
  // A case label carries a GTIN with a batch or date but no serial.
  if (mark.fault === 'no_serial') return [code.slice(2, 16)]
  return code ? [code] : []
}

export function matchesBarcodes(scanned: string, barcodes: readonly string[]): boolean {
  const keys = barcodeKeys(scanned)
  return barcodes.some((barcode) => barcodeKeys(barcode).some((key) => keys.includes(key)))
}

export const splitsMarkedUnit = (product: { isMarked: boolean } | undefined, qty: number) =>
  !!product?.isMarked && !Number.isInteger(qty)

export type MarkedLine = {
  product: { isMarked: boolean; barcodes: readonly string[] }
  qty: number
  markCodes?: readonly string[] | undefined
}

export type MarkCodesProblem = {
  /** Index into the lines given, from 0. */
  line: number
  reason: 'count' | 'duplicate' | 'not_a_mark' | 'other_product' | 'not_marked'
}

/** The first thing wrong with a document's mark codes, or null. */
export function checkMarkCodes(lines: readonly MarkedLine[]): MarkCodesProblem | null {
  const units = new Set<string>()
  for (const [line, { product, qty, markCodes = [] }] of lines.entries()) {
    if (!product.isMarked) {
      if (markCodes.length > 0) return { line, reason: 'not_marked' }
      continue
    }
    const gtins = new Set(product.barcodes.flatMap(barcodeKeys))
    for (const code of markCodes) {
      const mark = parseMarkCode(code)
      if (!mark.ok) return { line, reason: 'not_a_mark' }
      if (!gtins.has(mark.gtin)) return { line, reason: 'other_product' }
      if (units.has(mark.unit)) return { line, reason: 'duplicate' }
      units.add(mark.unit)
    }
    if (markCodes.length !== qty) return { line, reason: 'count' }
  }
  return null
}
