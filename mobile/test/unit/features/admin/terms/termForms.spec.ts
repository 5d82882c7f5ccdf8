import { expect, test } from 'vitest'

import {
  contractForm,
  moneyText,
  specialPriceForm,
} from '../../../../../src/features/admin/terms/termForms'
import { formatFor } from '../../../../../src/i18n/format'

const OWNED = { id: 'a', customerId: 'shop', validFrom: null, validTo: null, discountPct: '' }
const CONTRACT = { ...OWNED, number: 'D-1', priceTypeId: '', creditLimit: '', paymentTermDays: '' }
const SPECIAL = {
  ...OWNED,
  target: 'productId',
  figure: 'price',
  productId: 'milk',
  groupId: '',
  contractId: '',
  price: '9',
  minQty: '',
}

const faultsOf = (form, values) =>
  form.safeParse(values).error?.issues.map(({ path, message }) => `${path}: ${message}`)

test('typed numbers take a comma or a point, and an empty limit is no limit', () => {
  expect(contractForm.parse({ ...CONTRACT, discountPct: '2,5' })).toMatchObject({
    discountPct: 2.5,
    creditLimit: null,
  })
  expect(contractForm.parse({ ...CONTRACT, creditLimit: '0' }).creditLimit).toBe(0)
  expect(specialPriceForm.parse({ ...SPECIAL, price: '13,75' }).price).toBe(1375)
})

test.each(['en', 'ru'])('an amount opened for editing in %s is saved unchanged', (language) => {
  const creditLimit = moneyText(
    123456789005,
    formatFor(language, { currency: 'USD', timeZone: 'UTC' }),
  )
  expect(contractForm.parse({ ...CONTRACT, creditLimit }).creditLimit).toBe(123456789005)
})

test.each([
  [{ discountPct: '101' }, 'discountPct: Enter a number from 0 to 100'],
  [{ discountPct: '-1' }, 'discountPct: Cannot be negative'],
  [{ creditLimit: '-5' }, 'creditLimit: Cannot be negative'],
  [{ creditLimit: '1,000' }, 'creditLimit: Enter a number, such as 13.75'],
  [{ paymentTermDays: '1.5' }, 'paymentTermDays: Enter a whole number'],
  [{ number: ' ' }, 'number: Fill this in'],
  [
    { validFrom: '2030-02-01', validTo: '2030-01-01' },
    'validTo: The end date is before the start date',
  ],
])('a contract with %o is refused by field', (fields, fault) => {
  expect(faultsOf(contractForm, { ...CONTRACT, ...fields })).toEqual([fault])
})

test("a special price's fault is on the field that is shown", () => {
  const forGroup = { ...SPECIAL, target: 'groupId', figure: 'discountPct' }
  expect(faultsOf(specialPriceForm, forGroup)).toEqual(['groupId: Choose a product or a group'])
  expect(faultsOf(specialPriceForm, { ...forGroup, groupId: 'dairy' })).toEqual([
    'discountPct: Give a price or a discount',
  ])
})
