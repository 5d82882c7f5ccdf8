import type { Cell } from '../reading/grid'
import { stableId, type ImportPlan, type OrgReader } from '../plan'
import { loadDirectory } from './directory'
import { foldName, readCode } from './words'

/** A row of any kind of sheet that has these columns. */
interface RowWith<Field extends string> {
  number: number
  isFilled: (field: Field) => boolean
  text: (field: Field) => string | null | undefined
  read: <Value>(field: Field, reader: (cell: Cell) => Value) => Value | null | undefined
}

export const isNamed = (name: string | null | undefined) => (entry: { name: string }) =>
  foldName(entry.name) === foldName(name ?? '')

/** A price list names the same product or price type in row after row. */
function remembering<Value>(find: (cell: Cell) => Value) {
  const found = new Map<Cell, Value>()
  return (cell: Cell) => {
    const known = found.get(cell)
    if (known !== undefined) return known
    const value = find(cell)
    found.set(cell, value)
    return value
  }
}

/** Finds a row's product by its id, SKU or name. */
export async function productFinder(org: OrgReader) {
  const products = await loadDirectory(org, 'products', ['sku', 'name'])
  const byAny = remembering((cell) => products.require(['id', 'sku', 'name'], readCode(cell)).id)
  const soleWithSku = remembering((cell) => {
    const matches = products.matching('sku', readCode(cell))
    return matches.length === 1 ? matches[0]?.id : undefined
  })
  function inRow(row: RowWith<'productId' | 'sku' | 'product'>) {
    if (row.isFilled('productId')) return row.read('productId', byAny)
    if (!row.isFilled('sku')) return row.read('product', byAny)
    const narrow = (entry: { name: string }) => isNamed(row.text('product'))(entry)
    return row.read(
      'sku',
      (cell) => soleWithSku(cell) ?? products.require(['sku'], readCode(cell), narrow).id,
    )
  }
  return { byAny, inRow }
}

/** Finds a row's customer by its id, tax id or name. Outlets of one company share a tax id. */
export async function customerFinder(org: OrgReader) {
  const customers = await loadDirectory(org, 'customers', ['taxId', 'name', 'debt'])
  const byAny = (cell: Cell) => customers.require(['id', 'taxId', 'name'], readCode(cell)).id
  function inRow(row: RowWith<'customerId' | 'taxId' | 'customer'>) {
    if (row.isFilled('customerId')) return row.read('customerId', byAny)
    if (!row.isFilled('taxId')) return row.read('customer', byAny)
    const narrow = isNamed(row.text('customer'))
    return row.read('taxId', (cell) => customers.require(['taxId'], readCode(cell), narrow).id)
  }
  return { customers, byAny, inRow }
}

/** Finds a group or a price type by its id or name. These have no file of their own. */
export async function labelFinder(plan: ImportPlan, list: 'productGroups' | 'priceTypes') {
  const labels = await loadDirectory(plan.org, list, ['name'])
  const find = remembering((name) => labels.find(['id', 'name'], String(name))?.id)
  const require = (cell: Cell) => labels.require(['id', 'name'], String(cell)).id
  function findOrAdd(name: string, rowNumber: number): string {
    const known = find(name)
    if (known) return known
    const label = { id: stableId(list, foldName(name)), name }
    labels.add(label)
    plan.add(list, rowNumber, label)
    if (list === 'priceTypes') plan.warnings.addOnce('new_price_type', name, { row: rowNumber })
    return label.id
  }
  return { find, require, findOrAdd }
}

/** Finds a member by their login, id or name. */
export async function userFinder(org: OrgReader) {
  const users = await loadDirectory(org, 'users', ['login', 'name', 'role'])
  return (cell: Cell) => users.require(['login', 'id', 'name'], String(cell))
}
