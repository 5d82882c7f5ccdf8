import { expect, test } from 'vitest'
import { concernsOf, urgencyOf } from '../../../src/rules/attention'

const at = (time: string, day = 16) => `2026-04-${day}T${time}:00.000Z`
const noon = { today: '2026-04-16', dayStart: at('00:00'), now: at('12:00') }
const fine = {
  active: true,
  shift: { startedAt: at('09:00'), endedAt: null },
  contact: { lastContactAt: at('11:50'), checkedAt: at('12:00') },
  calls: { planned: 5, done: 0 },
  planPercent: 31,
  waitingCount: 0,
  holdsWork: true,
}
const quiet = { lastContactAt: at('11:15'), checkedAt: at('12:00') }

test.each([
  ['an ordinary day', {}, []],
  ['45 minutes of silence on shift', { contact: quiet }, ['silent']],
  [
    'silence after the shift',
    { contact: quiet, shift: { ...fine.shift, endedAt: at('11:00') } },
    [],
  ],
  [
    "the manager's own lost signal",
    { contact: { lastContactAt: at('09:30'), checkedAt: at('09:31') } },
    [],
  ],
  ['no shift, with visits planned', { shift: null }, ['notStarted']],
  ['no shift on a free day', { shift: null, calls: { planned: 0, done: 0 } }, []],
  ["yesterday's shift", { shift: { startedAt: at('09:00', 15), endedAt: null } }, ['leftOpen']],
  [
    '20 points behind at mid-month',
    { planPercent: 30, waitingCount: 1 },
    ['waiting', 'behindPlan'],
  ],
  ['deactivated with customers', { active: false, planPercent: 0 }, ['orphaned']],
  ['deactivated with nothing', { active: false, holdsWork: false, contact: quiet }, []],
])('%s', (_name, changes, concerns) => {
  expect(concernsOf({ ...fine, ...changes }, noon)).toEqual(concerns)
})

test('nobody is late before ten', () => {
  expect(concernsOf({ ...fine, shift: null }, { ...noon, now: at('09:59') })).toEqual([])
})

test('one pressing concern outranks several lesser ones', () => {
  expect(urgencyOf(['silent'])).toBeGreaterThan(urgencyOf(['waiting', 'leftOpen', 'behindPlan']))
})
