import { expect, test } from 'vitest'
import { countOneMore, isAnswered, readTypedAnswer } from '../../../src/rules/survey'

test('no and 0 are answers, while blanks are not', () => {
  expect([false, 0, ' ', [], null].map(isAnswered)).toEqual([true, true, false, false, false])
})

test('a typed number may be negative, and anything else is kept as typed', () => {
  expect(['-18,5', '1 200', '-0', '', '1x'].map(readTypedAnswer)).toEqual([
    -18.5,
    1200,
    0,
    null,
    '1x',
  ])
})

test('a marked unit is counted once, however it is framed, and a plain barcode each time', () => {
  const beer = { id: 'beer', name: 'Beer', unit: null }
  const counted = countOneMore([], beer, '010487021676000721qKkdi+S\u001d93U3g5')
  expect(countOneMore(counted, beer, ']d2010487021676000721qKkdi+S93U3g5')).toBeNull()
  const twice = countOneMore(countOneMore(counted, beer, '4870216760007'), beer, '4870216760007')
  expect(twice).toMatchObject([{ qty: 3 }])
})
