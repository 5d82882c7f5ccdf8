import { PROTOCOL_HEADER, PROTOCOL_VERSION } from '@sales/domain/protocol/version'
import { MINUTE_MS } from '@sales/domain/rules/calendar'
import { startCompany } from '@sales/server/test/company'
import { expect, test } from 'vitest'

import { findDocument } from '../../../src/storage/documents'
import { queueOrder } from '../../setup/orders'
import { startPhone } from '../../setup/phone'

test('an old price is not flagged while the replies that held the new one are lost', async () => {
  const { installation, backOffice } = await startCompany()
  const phone = await (await startPhone(installation)).signIn('agent')
  async function pull(fate) {
    installation.advanceClock(MINUTE_MS)
    phone.network.fateOf = ({ path }) => (path === '/sync' ? fate : 'pass')
    await phone.engine.pull()
    phone.network.fateOf = () => 'pass'
    installation.advanceClock(MINUTE_MS)
  }
  async function flagsOfOldPrice() {
    const id = await queueOrder(phone, { qty: 1 })
    await phone.engine.upload()
    return (await backOffice.waiting()).find((item) => item.id === id).flags
  }

  installation.advanceClock(MINUTE_MS)
  await backOffice.send({ prices: [{ productId: 'milk', priceTypeId: 'wholesale', price: 120 }] })
  await pull('lose_reply')
  await pull('lose_reply')
  expect(await flagsOfOldPrice()).toEqual([])

  await pull('pass')
  await backOffice.send({ products: [{ id: 'milk', stockQty: 7 }] })
  await pull('lose_reply')
  expect(await flagsOfOldPrice()).toEqual(['price_below_rule'])
})

test.each([408, 429, 503])(
  'a %i with a code unknown to the app rejects nothing',
  async (status) => {
    const { installation } = await startCompany()
    const phone = await (await startPhone(installation)).signIn('agent')
    const id = await queueOrder(phone)
    phone.network.fateOf = () => ({
      status,
      headers: { [PROTOCOL_HEADER]: PROTOCOL_VERSION, 'content-type': 'application/json' },
      body: JSON.stringify({ error: { code: 'newer_code', message: 'Not now' } }),
    })
    await phone.engine.upload()
    expect((await findDocument(phone.workspace, 'order', id)).status).toBe('queued')
  },
)
