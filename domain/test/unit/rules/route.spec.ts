import { expect, test } from 'vitest'
import { planRoute } from '../../../src/rules/route'

const at = (id, lat, isPlanned = true) => ({
  id,
  name: id,
  isPlanned,
  geo: lat && { lat, lon: 44 },
})
const customers = [at('a', 41.1), at('b', 41.4), at('c', 41.2), at('d', null), at('x', 41.5, false)]
const states = (visits) => planRoute(customers, visits).map(({ id, state }) => `${id} ${state}`)

test('the route goes on to the nearest customer, and those with no position come last', () => {
  expect(states([])).toEqual(['a next', 'c remaining', 'b remaining', 'd remaining'])
  expect(states([{ customerId: 'x', startedAt: '1', endedAt: '2' }])).toEqual([
    'x done',
    'b next',
    'c remaining',
    'a remaining',
    'd remaining',
  ])
})

test('nothing is next during a visit, and a customer visited twice is listed once', () => {
  const visits = [
    { customerId: 'a', startedAt: '5', endedAt: null },
    { customerId: 'a', startedAt: '1', endedAt: '2' },
    { customerId: 'b', startedAt: '3', endedAt: '4' },
  ]
  expect(states(visits)).toEqual(['b done', 'a current', 'c remaining', 'd remaining'])
})
