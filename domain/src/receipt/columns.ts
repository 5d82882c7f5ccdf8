import { toPrintable } from './printableText'

/** A 58 mm printer's line in its standard font. */
export const RECEIPT_COLUMNS = 32
export const DIVIDER = '-'.repeat(RECEIPT_COLUMNS)

/** Breaks at spaces, and inside a word only when it is longer than a line. */
export function wrap(text: string): string[] {
  const pieces = toPrintable(text).match(new RegExp(`\\S{1,${RECEIPT_COLUMNS}}`, 'g')) ?? []
  const lines: string[] = []
  for (const piece of pieces) {
    const last = lines.at(-1)
    if (last && last.length + piece.length < RECEIPT_COLUMNS)
      lines[lines.length - 1] = `${last} ${piece}`
    else lines.push(piece)
  }
  return lines
}

export function centre(text: string): string[] {
  return wrap(text).map((line) => line.padStart((RECEIPT_COLUMNS + line.length) >> 1))
}

/** A label at the left and its value at the right, which moves down whole when both don't fit. */
export function spread(label: string, value: string): string[] {
  const left = wrap(label)
  const right = wrap(value)
  const last = left.at(-1) ?? ''
  const [first = ''] = right
  if (right.length === 1 && last.length + first.length < RECEIPT_COLUMNS) {
    return [...left.slice(0, -1), last + first.padStart(RECEIPT_COLUMNS - last.length)]
  }
  return [...left, ...right.map((line) => line.padStart(RECEIPT_COLUMNS))]
}
