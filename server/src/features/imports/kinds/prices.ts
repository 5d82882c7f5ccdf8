import { PRICE_TYPE_COLUMN, SKIPPED_COLUMN } from '@sales/domain/protocol/importColumns'
import { IMPORT_LIMITS } from '@sales/domain/protocol/imports'
import type { ImportPlan } from '../plan'
import { Headers, withoutUnit } from '../sheets/headers'
import { labelFinder, productFinder } from '../sheets/references'
import type { Sheet } from '../sheets/sheet'
import type { SheetRow } from '../sheets/sheetRow'

type PriceTypes = Awaited<ReturnType<typeof labelFinder>>

const PRICE_WORD = /^(price|цена)[\s:,]+|\s+(price|цена)$/i
const LIKE_A_NUMBER = /^\D{0,2}\d[\d\s.,']*(E[+-]\d+|\D{0,4})$/i
const CELLS_JUDGED = 500

/**
 * In a list with a column per price type, such a column is one that the admin marks, one named
 * like a known price type, or, where there is no plain price column, any other column of numbers.
 */
function findPriceColumns(sheet: Sheet<'prices'>, priceTypes: PriceTypes) {
  const productHeaders = new Headers('products')
  const hasNumbers = (index: number) => {
    const cells = sheet.sampleOf(index).slice(0, CELLS_JUDGED)
    return cells.filter((cell) => LIKE_A_NUMBER.test(String(cell))).length * 2 > cells.length
  }
  return sheet.plan.columns.flatMap((column, index) => {
    const name = withoutUnit(column.header)
    if (!name || (column.field && column.field !== PRICE_TYPE_COLUMN)) return []
    const known = [column.header, name, name.replace(PRICE_WORD, '')]
      .map(priceTypes.find)
      .find(Boolean)
    if (!column.field && !known) {
      if (productHeaders.fieldOf(name)) column.field = SKIPPED_COLUMN
      if (column.field || sheet.has('price') || !hasNumbers(index)) return []
    }
    column.field = PRICE_TYPE_COLUMN
    return { index, priceTypeId: known ?? priceTypes.findOrAdd(name, sheet.header.number) }
  })
}

export async function planPrices(plan: ImportPlan, opening: Promise<Sheet<'prices'>>) {
  plan.counted = ['prices', 'products']
  const [sheet, products] = await Promise.all([opening, productFinder(plan.org)])
  const priceTypes = await labelFinder(plan, 'priceTypes')
  const namesType = sheet.has('priceType') || sheet.has('priceTypeId')
  const priceColumns = namesType ? [] : findPriceColumns(sheet, priceTypes)
  const baseColumn = namesType || sheet.has('basePrice') ? 'basePrice' : 'price'
  sheet.needs('sku', 'productId', 'product')
  if (namesType || (priceColumns.length === 0 && !sheet.has('basePrice'))) sheet.needs('price')
  if (baseColumn === 'price' && sheet.has('price')) {
    plan.warnings.add('base_prices', { row: sheet.header.number, column: sheet.headerOf('price') })
  }
  const rowLimit = Math.floor(IMPORT_LIMITS.priceCells / priceColumns.length)
  if (rowLimit < IMPORT_LIMITS.rows) await sheet.refuseLongerThan(rowLimit)

  function namedPriceIn(row: SheetRow<'prices'>) {
    row.needs('priceType', 'priceTypeId')
    row.needs('price')
    const priceTypeId = row.isFilled('priceTypeId')
      ? row.read('priceTypeId', priceTypes.require)
      : row.read('priceType', (cell) => priceTypes.findOrAdd(String(cell), row.number))
    return { priceTypeId, price: row.money('price') }
  }

  await sheet.eachRow((row) => {
    const basePrice = row.money(baseColumn)
    const prices = namesType
      ? [namedPriceIn(row)]
      : priceColumns.map(({ index, priceTypeId }) => ({ priceTypeId, price: row.money(index) }))
    // A section's title in a price list has no price, and names no product.
    const isTitle =
      basePrice === undefined && !prices.some(({ price }) => typeof price === 'number')
    if (row.isSound && isTitle) return
    row.needs('sku', 'productId', 'product')
    const productId = products.inRow(row)
    if (!row.isSound || !productId) return
    for (const { priceTypeId, price } of prices) {
      if (!priceTypeId || typeof price !== 'number') continue
      plan.addPrice(row.number, { productId, priceTypeId, price }, 'productId')
    }
    if (basePrice !== undefined) {
      plan.add(
        'products',
        row.number,
        { id: productId, basePrice },
        namesType ? undefined : 'productId',
      )
    }
  })
}
