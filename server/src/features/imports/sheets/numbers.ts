import { Fault } from '../notes'
import type { Cell } from '../reading/grid'

export type DecimalMark = '.' | ','

const PLAIN = /^-?\d+(\.\d{1,2})?$/
const CURRENCY = String.raw`(?:\p{Sc}|руб\.?|р\.?|сум|сўм|so['ʻ‘’]?m|тг|грн|RUB|RUR|UZS|KZT|USD|EUR|GBP)`
const AROUND = new RegExp(String.raw`^${CURRENCY}\s*|\s*${CURRENCY}$`, 'giu')
const GROUPED = /^\d{1,3}(?:([\s'’.,])\d{3}(?:\1\d{3})*)$/
/** One mark before exactly three digits: 1,234 is a thousand in English and a fraction in Russian. */
const TWO_WAYS = /^[1-9]\d{0,2}[.,]\d{3}$/

function splitSign(text: string) {
  const bare = text.replace(AROUND, '')
  const digits = bare.replace(/^[-−–+]\s*|^\((.*)\)$/, '$1').replace(AROUND, '')
  return { sign: /^[-−–(]/.test(bare) ? '-' : '', digits }
}

/** The decimal mark that a cell proves its column to use, if it proves one. */
export function markProvedBy(cell: Cell): DecimalMark | undefined {
  if (typeof cell === 'number') return undefined
  const { digits } = splitSign(cell)
  const marks = digits.match(/[.,]/g) ?? []
  const last = marks.at(-1) as DecimalMark | undefined
  if (!last || TWO_WAYS.test(digits)) return undefined
  if (marks.length === 1 || marks[0] !== last) return last
  return last === '.' ? ',' : '.'
}

/**
 * Any usual spelling of a number as plain digits, such as `-1234.5`. `markInUse` is asked only
 * about a spelling that reads two ways.
 */
export function plainNumber(cell: Cell, markInUse: () => DecimalMark | undefined): string {
  if (typeof cell === 'number') return cell.toFixed(10).replace(/\.?0+$/, '')
  if (PLAIN.test(cell)) return cell
  // An exponent is taken only where it hides no digits: 7.5E+00, but not 1.23457E+11.
  const [, shown = '', exponent] = /^-?\d(?:[.,](\d+))?E([+-]?\d\d?)$/i.exec(cell) ?? []
  if (exponent && Number(exponent) <= shown.length)
    return plainNumber(Number(cell.replace(',', '.')), markInUse)
  const { sign, digits } = splitSign(cell)
  const mark = TWO_WAYS.test(digits) ? markInUse() : (markProvedBy(digits) ?? '.')
  if (!mark) throw new Fault('ambiguous_number', { value: cell })
  const [whole = '', fraction = '', ...more] = digits.split(mark)
  const isWellFormed = /^\d*$/.test(whole) || GROUPED.test(whole)
  if (!isWellFormed || !/^\d*$/.test(fraction) || more.length > 0 || whole + fraction === '') {
    throw new Fault('not_a_number', { value: cell })
  }
  const plain = `${sign}${whole.replace(/\D/g, '') || 0}.${fraction}`
  // A program that prints floats leaves 12.300000000000001 for 12.3.
  if (fraction.length > 10) return plainNumber(Number(Number(plain).toPrecision(15)), markInUse)
  return plain.replace(/\.?0*$/, '')
}

export const decimalsOf = (plain: string) => plain.split('.')[1]?.replace(/0+$/, '').length ?? 0

/** Plain digits as hundredths, with halves rounded up. */
export function toHundredths(plain: string): number {
  const [whole = '', fraction = ''] = plain.replace('-', '').split('.')
  const size =
    Number(whole + fraction.padEnd(2, '0').slice(0, 2)) + Number(fraction.charAt(2) >= '5')
  return plain.startsWith('-') && size > 0 ? -size : size
}
