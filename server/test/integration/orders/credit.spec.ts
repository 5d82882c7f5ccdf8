import { moneyToWire } from '@sales/domain/rules/money'
import fc from 'fast-check'
import { expect, test } from 'vitest'
import { ok, startCompany } from '../../setup/company'

const worth = (agent, price, fields = {}) =>
  agent.order({ lines: [{ productId: 'milk', qty: 1, price }], ...fields })
const owing = (debt) => ({ customers: [{ id: 'shop', debt }] })

test('debt 900, limit 1,000: 100.01 is blocked with its figures, and 100 passes', async () => {
  const { agent, backOffice } = await startCompany()
  await backOffice.send(owing('900.00'))
  const refused = await agent.upload('order', worth(agent, '100.01'))
  expect(refused.code).toBe('credit_limit')
  expect(refused.body.error.message).toMatch(/1000\.00.*900\.00.*100\.01.*0\.01 over/)
  expect(ok(await agent.upload('order', worth(agent, '100.00'))).status).toBe('sent')
})

test('an order that is not invoiced yet outlasts a debt figure of 0', async () => {
  const { agent, backOffice } = await startCompany()
  const first = worth(agent, '800.00')
  ok(await agent.upload('order', first))
  await backOffice.accept(first, { invoiced: false })
  await backOffice.send(owing('0.00'))
  expect((await agent.upload('order', worth(agent, '300.00'))).body.error.message).toContain(
    '100.00 over',
  )
})

test('a rejected order posted again meets the credit that another has taken since', async () => {
  const { agent, backOffice } = await startCompany()
  const [a, b] = [worth(agent, '800.00'), worth(agent, '800.00')]
  ok(await agent.upload('order', a))
  await backOffice.reject(a)
  ok(await agent.upload('order', b))
  await backOffice.accept(b)
  expect((await agent.upload('order', { ...a, revision: 2 })).code).toBe('credit_limit')
})

test('no order of arrival lets parallel orders past a limit, or refuses one that fits', async () => {
  const { agent, backOffice, hire } = await startCompany()
  const agents = [agent, await hire('second', 'agent')]
  let run = 0
  const arrival = fc.record({
    total: fc.integer({ min: 1, max: 70_000 }),
    by: fc.nat(1),
    repeated: fc.boolean(),
    answered: fc.boolean(),
  })

  await fc.assert(
    fc.asyncProperty(
      fc.nat(60_000),
      fc.array(arrival, { minLength: 4, maxLength: 10 }),
      async (debt, arrivals) => {
        const id = `customer-${run++}`
        await backOffice.send({
          customers: [{ id, name: id, debt: moneyToWire(debt), agentLogins: ['agent', 'second'] }],
          contracts: [{ id, customerId: id, number: id, creditLimit: '1000.00' }],
        })
        const outcomes = await Promise.all(
          arrivals.map(async ({ total, by, repeated, answered }) => {
            const body = worth(agents[by], moneyToWire(total), { customerId: id, contractId: id })
            const replies = await Promise.all(
              (repeated ? [body, body] : [body]).map((each) => agents[by].upload('order', each)),
            )
            const taken = replies.some(({ status }) => status < 300)
            if (!taken) expect(replies[0].code).toBe('credit_limit')
            if (taken && answered) await backOffice.accept(body)
            return { total, taken }
          }),
        )
        const used = outcomes.reduce((sum, { total, taken }) => sum + (taken ? total : 0), debt)
        expect(used).toBeLessThanOrEqual(100_000)
        for (const { total } of outcomes.filter(({ taken }) => !taken))
          expect(used + total).toBeGreaterThan(100_000)
      },
    ),
    { seed: 4, numRuns: 15 },
  )
})
