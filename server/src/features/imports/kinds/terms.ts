import { MAX_QUANTITY } from '@sales/domain/rules/money'
import { Fault } from '../notes'
import { stableId } from '../plan'
import { readDay } from '../sheets/dates'
import { loadDirectory } from '../sheets/directory'
import { customerFinder, labelFinder, productFinder } from '../sheets/references'
import type { Sheet } from '../sheets/sheet'
import { foldName, readCode } from '../sheets/words'

const PERCENT = { max: 100, decimals: 4 }

export async function planContracts(sheet: Sheet<'contracts'>) {
  const { plan } = sheet
  plan.counted = ['contracts']
  if (!sheet.has('id')) {
    sheet.needs('customer', 'taxId', 'customerId')
    sheet.needs('number')
  }
  const customers = await customerFinder(plan.org)
  const priceTypes = await labelFinder(plan, 'priceTypes')
  const contracts = await loadDirectory(plan.org, 'contracts', ['customerId', 'number'])

  await sheet.eachRow((row) => {
    const id = row.code('id')
    if (!id) {
      row.needs('customer', 'taxId', 'customerId')
      row.needs('number')
    }
    const customerId = customers.inRow(row)
    const number = row.code('number')
    const folded = foldName(number ?? '')
    const known = contracts
      .matching('customerId', customerId ?? '')
      .find((entry) => entry.customerId === customerId && foldName(entry.number) === folded)
    const contract = {
      id: id ?? known?.id ?? stableId('contracts', customerId, folded),
      customerId,
      number,
      priceTypeId: row.read(
        row.isFilled('priceTypeId') ? 'priceTypeId' : 'priceType',
        priceTypes.require,
      ),
      discountPct: row.decimal('discountPct', PERCENT),
      creditLimit: row.money('creditLimit'),
      paymentTermDays: row.decimal('paymentTermDays', { max: 3650, decimals: 0 }),
      validFrom: row.read('validFrom', readDay),
      validTo: row.read('validTo', readDay),
    }
    if (row.isSound) plan.add('contracts', row.number, contract, id ? 'id' : 'number')
  })
}

const SCOPE = ['customerId', 'contractId', 'productId', 'groupId', 'minQty', 'validFrom'] as const

/** Two special prices with the same scope are the same one, whatever they give. */
const scopeOf = (special: Partial<Record<(typeof SCOPE)[number], unknown>>) =>
  stableId('specialPrices', ...SCOPE.map((field) => special[field] || null))

export async function planSpecialPrices(sheet: Sheet<'special-prices'>) {
  const { plan } = sheet
  plan.counted = ['specialPrices']
  if (!sheet.has('id')) {
    sheet.needs('customer', 'taxId', 'customerId')
    sheet.needs('sku', 'group', 'product', 'productId', 'groupId')
    sheet.needs('price', 'discountPct')
  }
  const customers = await customerFinder(plan.org)
  const products = await productFinder(plan.org)
  const groups = await labelFinder(plan, 'productGroups')
  const contracts = await loadDirectory(plan.org, 'contracts', ['number', 'customerId'])
  const specials = await loadDirectory(plan.org, 'specialPrices', SCOPE)
  const idByScope = new Map([...specials.byId.values()].map((entry) => [scopeOf(entry), entry.id]))

  await sheet.eachRow((row) => {
    const id = row.code('id')
    if (!id) row.needs('customer', 'taxId', 'customerId')
    const customerId = customers.inRow(row)
    const contractId = row.read(row.isFilled('contractId') ? 'contractId' : 'contract', (cell) => {
      const value = readCode(cell)
      const named = contracts.matching('number', value)
      const contract =
        named.find((entry) => entry.customerId === customerId) ??
        contracts.byId.get(value) ??
        named[0]
      if (!contract) throw new Fault('not_found', { value })
      return contract.id
    })
    const productId = products.inRow(row)
    const groupId = row.read(row.isFilled('groupId') ? 'groupId' : 'group', groups.require)
    const price = row.money('price')
    const discountPct = row.decimal('discountPct', PERCENT)
    // Giving one of a pair takes the other away.
    const special = {
      customerId,
      contractId,
      productId: productId ?? (groupId ? null : undefined),
      groupId: groupId ?? (productId ? null : undefined),
      price: price ?? (typeof discountPct === 'number' ? null : undefined),
      discountPct: discountPct ?? (typeof price === 'number' ? null : undefined),
      minQty: row.decimal('minQty', { max: MAX_QUANTITY }),
      validFrom: row.read('validFrom', readDay),
      validTo: row.read('validTo', readDay),
    }
    if (!row.isSound) return
    const scope = scopeOf(special)
    const identified = { id: id ?? idByScope.get(scope) ?? scope, ...special }
    plan.add('specialPrices', row.number, identified, id ? 'id' : 'productId')
  })
}
