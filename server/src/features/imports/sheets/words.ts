import { foldForSearch } from '@sales/domain/rules/search'
import { Fault } from '../notes'
import type { Cell } from '../reading/grid'

/** Names match whatever their letter case and spacing. */
export const foldName = (text: string) =>
  /^[\w.-]*$/.test(text)
    ? text.toLowerCase()
    : foldForSearch(text.normalize())
        .replace(/\s\s+|[^\S ]/g, ' ')
        .trim()

export const splitList = (text: string, separator = /[,;|\n]/) =>
  [...new Set(text.split(separator).map((item) => item.trim()))].filter(Boolean)

/** `="007"` and `'007` keep Excel from dropping zeros; a long code taken for a number gains `.0`. */
export const unwrapCode = (cell: Cell) =>
  String(cell).replace(/^="(.*)"$|^'(\d+)$|^(\d{8,})[.,]00?$/, '$1$2$3')

/** A code is text: its leading zeros stay, and one that Excel has rounded is refused. */
export function readCode(cell: Cell): string {
  const isMangled = typeof cell === 'number' ? cell >= 1e15 : /^\d([.,]\d+)?E\+\d+$/i.test(cell)
  if (isMangled) throw new Fault('mangled_code', { value: cell })
  return unwrapCode(cell)
}

/** One barcode that a number format has split into thousands, or as it is printed under the bars. */
const SPACED_BARCODE = /^(\d{1,3}([ .,]\d{3}){2,}|\d \d{6} \d{6})$/

export function readBarcodes(cell: Cell): string[] {
  const text = readCode(cell).replace(/(?<=\d{3})[.,]00?$/, '')
  if (SPACED_BARCODE.test(text)) return [text.replace(/\D/g, '')]
  return splitList(text, /[\s,;|]/).map(readCode)
}

const YES = ['yes', 'y', 'true', 't', '1', '+', 'x', 'да', 'д', 'истина', '✓']
const NO = ['no', 'n', 'false', 'f', '0', 'нет', 'н', 'ложь']

export function readYesNo(cell: Cell): boolean {
  const word = foldName(String(cell))
  if (!YES.includes(word) && !NO.includes(word)) throw new Fault('not_yes_or_no', { value: cell })
  return YES.includes(word)
}

/** Reads one of a few words, each given with its other spellings. */
export function optionReader<Option extends string>(spellings: Record<Option, string[]>) {
  const options = Object.keys(spellings) as Option[]
  return (cell: Cell): Option => {
    const word = foldName(String(cell))
    const found = options.find((option) => option === word || spellings[option].includes(word))
    if (!found) throw new Fault('not_an_option', { value: cell, options: options.join(', ') })
    return found
  }
}

// prettier-ignore
const WEEKDAYS = [/^(1$|mo|пн|пон)/, /^(2$|tu|вт)/, /^(3$|we|ср)/, /^(4$|th|чт|чет)/, /^(5$|fr|пт|пят)/, /^(6$|sa|сб|суб)/, /^(7$|su|вс|вос)/]

/** `1,3,5`, `Mon Thu` or `пн-пт`. In a Russian Excel `1,3` is a number, so a point separates too. */
export function readWeekdays(cell: Cell): number[] {
  const text = foldName(String(cell)).replace(/\s*[-–]\s*/g, '-')
  const days = splitList(text, /[\s,;./|[\]]/).flatMap((item) => {
    const ends = item.split('-').map((end) => WEEKDAYS.findIndex((day) => day.test(end)) + 1)
    const [from = 0, to = from] = ends
    if (from === 0 || to < from || ends.length > 2) {
      throw new Fault('not_an_option', { value: item, options: '1–7, Mon–Sun, Пн–Вс' })
    }
    return Array.from({ length: to - from + 1 }, (_, step) => from + step)
  })
  return [...new Set(days)].sort()
}
