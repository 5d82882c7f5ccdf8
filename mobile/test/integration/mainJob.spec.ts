import { startCompany } from '@sales/server/test/company'
import { expect, test } from 'vitest'

import { findDocument } from '../../src/storage/documents'
import { queueOrder } from '../setup/orders'
import { startPhone } from '../setup/phone'

test('an order posted offline survives a killed app, goes up by itself and is accepted', async () => {
  const { installation, backOffice } = await startCompany()
  const phone = await startPhone(installation, { live: true })
  await phone.signIn('agent')
  expect(await phone.ids('products')).toEqual(['curd', 'milk'])
  expect(await phone.rows('customers')).toMatchObject([
    { id: 'shop', blocked: false, contacts: [] },
  ])

  phone.network.setOffline(true)
  const id = await queueOrder(phone)
  const order = () => findDocument(phone.workspace, 'order', id)
  await phone.relaunch()
  await expect.poll(() => phone.engine.status.getState().online).toBe(false)
  expect(await order()).toMatchObject({ status: 'queued', total: 28500 })

  phone.network.setOffline(false)
  await expect.poll(order, { timeout: 20_000 }).toMatchObject({ status: 'sent' })
  await backOffice.accept({ id, revision: 1 }, { backOfficeNumber: 'ZK-7' })
  await expect
    .poll(order, { timeout: 20_000 })
    .toMatchObject({ status: 'accepted', backOfficeNumber: 'ZK-7' })
  expect(await phone.rows('customers')).toMatchObject([{ debt: 28500 }])
})
