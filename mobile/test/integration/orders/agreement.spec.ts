import { addDays } from '@sales/domain/rules/calendar'
import { moneyToWire, parseMoney } from '@sales/domain/rules/money'
import { ok, startCompany } from '@sales/server/test/company'
import fc from 'fast-check'
import { expect, test } from 'vitest'

import { postOrder } from '../../../src/storage/commands/postOrder'
import { createDraft, postDocument } from '../../../src/storage/documents'
import { exposuresOf, findAccount } from '../../../src/storage/queries/exposure'
import { todayIn } from '../../../src/storage/workspace'
import { startSelling } from '../../setup/drafting'
import { queueOrder } from '../../setup/orders'
import { startPhone } from '../../setup/phone'

const maybe = (arbitrary) => fc.option(arbitrary, { freq: 2 })
const money = fc.integer({ min: 1, max: 99_999 }).map(moneyToWire)
const percent = fc.nat(10_000).map((hundredths) => hundredths / 100)
const productId = fc.constantFrom('milk', 'curd')

test('phone and server agree on every price, and on which products have none', async () => {
  const { phone, draft, order, change } = await startSelling()
  const today = todayIn(phone.workspace)
  const day = (min, max) => maybe(fc.integer({ min, max }).map((days) => addDays(today, days)))
  const special = fc.record({
    offer: fc.oneof(
      fc.record({ productId, price: money }),
      fc.record({ productId, discountPct: percent }),
      fc.record({ groupId: fc.constant('dairy'), discountPct: percent }),
    ),
    contractId: maybe(fc.constantFrom('chosen', 'other')),
    minQty: maybe(fc.constantFrom(2.5, 5, 10)),
    validFrom: day(-2, 1),
    days: maybe(fc.nat(3)),
  })
  const rules = fc.record({
    priceTypeId: maybe(fc.constantFrom('wholesale', 'retail')),
    discountPct: percent,
    listPrice: money,
    specials: fc.array(special, { maxLength: 8 }),
    product: productId,
    qty: fc.constantFrom(0.333, 1, 2.5, 5, 9.999, 10),
  })
  let run = 0
  const seen = new Set()

  await fc.assert(
    fc.asyncProperty(rules, async ({ listPrice, specials, product, qty, ...terms }) => {
      const customerId = `c${run++}`
      await change({
        prices: [{ productId: 'milk', priceTypeId: 'wholesale', price: listPrice }],
        customers: [{ id: customerId, name: customerId, agentLogins: ['agent'] }],
        contracts: [
          { id: `${customerId}-chosen`, customerId, number: 'A', ...terms },
          { id: `${customerId}-other`, customerId, number: 'B' },
        ],
        specialPrices: specials.map(({ offer, contractId, days, ...rest }, index) => ({
          ...offer,
          ...rest,
          id: `${customerId}-${index}`,
          customerId,
          contractId: contractId && `${customerId}-${contractId}`,
          validTo: days === null ? null : addDays(rest.validFrom ?? addDays(today, -1), days),
        })),
      })
      const drafted = await draft({ [product]: qty }, customerId).catch(
        ({ code }) => void expect(code).toBe('no_price'),
      )
      if (drafted) await postOrder(phone.workspace, drafted)
      const id =
        drafted ??
        (await queueOrder(phone, {
          customerId,
          contractId: `${customerId}-chosen`,
          productId: product,
          qty,
        }))
      await phone.sync()
      const { status, errorCode, lines } = await order(id)
      seen.add(status)
      if (drafted) expect([status, lines[0].expectedPrice]).toEqual(['sent', lines[0].price])
      else expect(errorCode).toBe('no_price')
    }),
    { seed: 2, numRuns: 40 },
  )
  expect(seen).toEqual(new Set(['sent', 'rejected']))
})

test.each([false, true])(
  'phone and server agree on exposure (cashFreesCredit: %s)',
  async (cashFreesCredit) => {
    const { installation, backOffice, admin, agent, orgId } = await startCompany()
    ok(await admin.patch(`/admin/organisations/${orgId}`, { cashFreesCredit }))
    const phone = await (await startPhone(installation)).signIn('agent')
    const step = fc.record({
      kind: fc.constantFrom('order', 'order', 'cashRegister', 'bankTransfer'),
      amount: fc.integer({ min: 1, max: 50_000 }),
      answers: fc.subarray(['uninvoiced', 'cut', 'accepted', 'rejected']),
      debtFigure: fc.option(money, { freq: 2 }),
    })
    const RESULTS = {
      uninvoiced: { invoiced: false },
      cut: { invoiced: false, lines: [{ productId: 'milk', qty: 1 }] },
      accepted: {},
    }
    let run = 0

    await fc.assert(
      fc.asyncProperty(fc.array(step, { minLength: 2, maxLength: 5 }), async (steps) => {
        const customerId = `c${run++}`
        const contract = { id: customerId, customerId, number: 'A' }
        await backOffice.send({
          customers: [{ id: customerId, name: customerId, agentLogins: ['agent'] }],
          contracts: [contract],
        })
        for (const { kind, amount, answers, debtFigure } of steps) {
          const { workspace } = phone
          const id = await (kind === 'order'
            ? queueOrder(phone, { customerId, contractId: customerId, price: amount })
            : createDraft(workspace, 'payment', { customerId, method: kind, amount }))
          if (kind !== 'order') await postDocument(workspace, 'payment', id)
          await phone.sync()
          for (const answer of answers) {
            if (answer === 'rejected') await backOffice.reject({ id, revision: 1 })
            else
              await backOffice.accept({ id, revision: 1 }, kind === 'order' ? RESULTS[answer] : {})
          }
          if (debtFigure)
            await backOffice.send({ customers: [{ id: customerId, debt: debtFigure }] })
        }
        // The server states its own figure when it refuses an order.
        await backOffice.send({ contracts: [{ ...contract, creditLimit: '0.00' }] })
        const lines = [{ productId: 'milk', qty: 1, price: '99999.00' }]
        await phone.sync()
        const probe = await phone.workspace.api
          .post(
            '/documents/order',
            agent.order({ customerId, contractId: customerId, lines }),
            undefined,
          )
          .catch((refusal) => refusal)
        const onServer = parseMoney(/and (\S+) of it is used/.exec(probe.message)[1])

        expect((await findAccount(phone.workspace, customerId)).exposure).toBe(onServer)
        const inList = await exposuresOf(phone.workspace, await phone.rows('customers'))
        expect(inList.get(customerId)).toBe(onServer)
      }),
      { seed: 3, numRuns: 12 },
    )
  },
)
