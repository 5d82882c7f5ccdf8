import { startCompany } from '@sales/server/test/company'
import { expect, test } from 'vitest'

import { listOffers } from '../../src/storage/queries/catalogue'
import { startPhone } from '../setup/phone'

test('search follows the catalogue as it changes, and matches nothing but its text', async () => {
  const { installation, backOffice } = await startCompany()
  const phone = await (await startPhone(installation)).signIn('agent')
  const found = async (search, filter = {}) =>
    (await listOffers(phone.workspace, { search, limit: 2, ...filter })).map(({ id }) => id)
  expect(await found('MIL')).toEqual(['milk'])

  await backOffice.send({
    products: [
      { id: 'oat', name: 'Oat\tmilk\nbarista' },
      { id: 'almond', name: 'Almond milk' },
      { id: 'soy', name: 'Soy milk', groupId: 'dairy' },
    ],
    deleted: { products: ['milk'] },
  })
  await phone.sync()
  expect(await found('milk')).toEqual(['almond', 'oat'])
  expect(await found('barista oat')).toEqual(['oat'])
  expect(await found('milk', { groupId: 'dairy' })).toEqual(['soy'])
  const [{ ordinal }] = await listOffers(phone.workspace, { ids: ['soy'] })
  expect(await found(String(ordinal))).toEqual([])
})
