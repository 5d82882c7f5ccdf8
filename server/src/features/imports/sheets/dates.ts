import { dayValue } from '@sales/domain/protocol/values'
import { monthOf, type Day } from '@sales/domain/rules/calendar'
import { Fault } from '../notes'
import type { Cell } from '../reading/grid'
import { dayOfSerial } from '../reading/xlsx'

// prettier-ignore
const MONTHS = ['jan|янв', 'feb|фев', 'mar|мар', 'apr|апр', 'may|ма[йя]', 'jun|июн', 'jul|июл', 'aug|авг', 'sep|сен', 'oct|окт', 'nov|ноя', 'dec|дек']
  .map((stems) => new RegExp(`^(${stems})`, 'i'))

const TIME = /(T|,?\s+)\d{1,2}:\d{2}.*$/
const YEAR_WORD = /\s*(г\.?|года?)$/i

const monthNumber = (part: string) =>
  /^\d+$/.test(part) ? Number(part) : MONTHS.findIndex((month) => month.test(part)) + 1

const partsOf = (text: string) => text.replace(YEAR_WORD, '').split(/[\s.,/-]+/)

function toDay(year: string, month: string, day: string): Day | undefined {
  const pad = (part: string | number) => String(part).padStart(2, '0')
  const text = `${year.length === 2 ? `20${year}` : year}-${pad(monthNumber(month))}-${pad(day)}`
  return text >= '1900' && dayValue.safeParse(text).success ? text : undefined
}

function findDay(cell: Cell): Day | undefined {
  const text = String(cell).replace(TIME, '')
  // What Excel shows when a date's cell has lost its format: 1954 to 2119.
  if (/^[2-7]\d{4}([.,]\d+)?$/.test(text)) return dayOfSerial(parseInt(text))
  const parts = /^(\d{4})(\d\d)(\d\d)$/.exec(text)?.slice(1) ?? partsOf(text)
  const [first = '', second = '', third = ''] = parts
  if (parts.length !== 3) return undefined
  if (/^\d{4}$/.test(first)) return toDay(first, second, third)
  const dayFirst = toDay(third, second, first)
  if (/^\d+\.\d+\./.test(text)) return dayFirst
  const monthFirst = toDay(third, first, second)
  if (dayFirst && monthFirst && dayFirst !== monthFirst) {
    throw new Fault('ambiguous_date', { value: cell })
  }
  return dayFirst ?? monthFirst
}

export function readDay(cell: Cell): Day {
  const day = findDay(cell)
  if (!day) throw new Fault('not_a_date', { value: cell })
  return day
}

export function readMonth(cell: Cell): string {
  const [first = '', second = '', ...rest] = partsOf(String(cell))
  const [year, month] = first.length === 4 && Number(first) ? [first, second] : [second, first]
  const day = (rest.length === 0 && year.length === 4 && toDay(year, month, '1')) || findDay(cell)
  if (!day) throw new Fault('not_a_month', { value: cell })
  return monthOf(day)
}
