import { expect, test } from 'vitest'

import { formatFor } from '../../../src/i18n/format'

const en = formatFor('en', { currency: 'USD', timeZone: 'Asia/Tashkent' })
const ru = formatFor('ru', { currency: 'UZS', timeZone: 'Asia/Tashkent' })
const spaced = (text) => text.replace(/\s/g, ' ')

test.each([
  [0, '$0.00', '0,00 UZS'],
  [-5, '−$0.05', '−0,05 UZS'],
  [171_900, '$1,719.00', '1 719,00 UZS'],
  [999_999_999_999_999, '$9,999,999,999,999.99', '9 999 999 999 999,99 UZS'],
])('%d hundredths are shown exactly', (hundredths, english, russian) => {
  expect(en.money(hundredths)).toBe(english)
  expect(spaced(ru.money(hundredths))).toBe(russian)
})

test('an amount goes into a field ungrouped, with every digit', () => {
  expect(en.editableAmount(999_999_999_999_999)).toBe('9999999999999.99')
  expect(ru.editableAmount(150_050)).toBe('1500,50')
})

test('quantities and percentages take the decimal mark of the language', () => {
  expect(spaced(ru.quantity(1250.125, 'кг'))).toBe('1 250,125 кг')
  expect([en.percent(7.5), ru.percent(7.5), ru.editable(1250.5)]).toEqual([
    '7.5%',
    '7,5%',
    '1250,5',
  ])
})

test("a moment is shown in the organisation's zone", () => {
  expect(en.dateTime('2027-01-31T18:59:00Z')).toBe('31 Jan 2027, 23:59')
  expect(en.dateTime('2027-01-31T19:00:00Z')).toBe('1 Feb 2027, 00:00')
})

test('a calendar day is the same in every zone', () => {
  const west = formatFor('en', { currency: 'USD', timeZone: 'America/Los_Angeles' })
  expect(west.day('2027-03-01')).toBe('1 Mar 2027')
})

test('weekdays and months have their names', () => {
  expect([en.weekday(1), ru.weekday(7, 'long'), ru.month('2027-05')]).toEqual([
    'Mon',
    'Воскресенье',
    'Май 2027',
  ])
})

test.each([
  [-10, 'just now', 'только что'],
  [5, '5 min ago', '5 мин назад'],
  [60, '1 h ago', '1 ч назад'],
  [2 * 1440, '2 days ago', '2 дня назад'],
  [11 * 1440, '11 days ago', '11 дней назад'],
  [21 * 1440, '21 days ago', '21 день назад'],
])('%d minutes back reads naturally', (minutes, english, russian) => {
  const moment = '2027-01-01T00:00:00Z'
  const now = Date.parse(moment) + minutes * 60_000
  expect([en.ago(moment, now), ru.ago(moment, now)]).toEqual([english, russian])
})
