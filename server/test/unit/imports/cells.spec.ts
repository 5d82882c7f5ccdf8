import { expect, test } from 'vitest'
import { readDay, readMonth } from '../../../src/features/imports/sheets/dates'
import { plainNumber } from '../../../src/features/imports/sheets/numbers'
import { readBarcodes } from '../../../src/features/imports/sheets/words'

const unknownMark = () => undefined

test.each([
  ['13,75', '13.75'],
  ['1 234,50 руб.', '1234.5'],
  ['1.234,5', '1234.5'],
  ['$1,234.50', '1234.5'],
  ['1,234,567', '1234567'],
  ['(20)', '-20'],
  ['−1 000', '-1000'],
  ['0,125', '0.125'],
  ['7.5E+00', '7.5'],
  ['12.300000000000001', '12.3'],
  [100, '100'],
  [0, '0'],
])('the number %s is %s', (cell, plain) => expect(plainNumber(cell, unknownMark)).toBe(plain))

test.each(['1,234', '1 2', '1,2,3', '4.6E+12', 'about 5'])('%s is not taken as a number', (cell) =>
  expect(() => plainNumber(cell, unknownMark)).toThrow(/number/),
)

test.each([
  '2027-04-13',
  '13.04.2027',
  '13.4.27',
  '13/04/2027',
  '4/13/2027',
  '13 апреля 2027 г.',
  '13.04.2027 0:00:00',
  46490,
])('the date %s is 13 April', (cell) => expect(readDay(cell)).toBe('2027-04-13'))

test.each([
  ['03/04/2027', 'ambiguous_date'],
  ['31.02.2027', 'not_a_date'],
])('the date %s is refused', (cell, code) => expect(() => readDay(cell)).toThrow(code))

test.each(['2027-04', '04.2027', 'Апрель 2027', '2027-04-01'])('the month %s is April', (cell) =>
  expect(readMonth(cell)).toBe('2027-04'),
)

test.each([
  4601234567893,
  '4601234567893.0',
  '4,601,234,567,893',
  '4 601 234 567 893,00',
  '4 601234 567893',
])('%s is one barcode', (cell) => expect(readBarcodes(cell)).toEqual(['4601234567893']))

test('a cell may list several barcodes', () =>
  expect(readBarcodes('04601234, 46012345')).toEqual(['04601234', '46012345']))
