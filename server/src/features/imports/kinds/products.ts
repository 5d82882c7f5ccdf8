import { MAX_QUANTITY } from '@sales/domain/rules/money'
import { stableId, type ImportPlan } from '../plan'
import { loadDirectory } from '../sheets/directory'
import { isNamed, labelFinder } from '../sheets/references'
import type { Sheet } from '../sheets/sheet'
import { foldName, readBarcodes, readCode, readYesNo, splitList } from '../sheets/words'

export async function planProducts(plan: ImportPlan, opening: Promise<Sheet<'products'>>) {
  plan.counted = ['products']
  const loading = loadDirectory(plan.org, 'products', ['sku', 'name'])
  const [sheet, products] = await Promise.all([opening, loading])
  sheet.needs('name', 'sku', 'id')
  const groups = await labelFinder(plan, 'productGroups')

  await sheet.eachRow((row) => {
    row.needs('name', 'sku', 'id')
    const name = row.text('name')
    const sku = row.code('sku')
    const key = row.isFilled('id') ? 'id' : sku ? 'sku' : 'name'
    const id = row.read(key, (cell) => {
      if (key === 'id') return readCode(cell)
      const namesakes = products.matching('name', name ?? '')
      const known = sku
        ? (products.find(['sku'], sku, isNamed(name)) ?? namesakes.find((entry) => !entry.sku))
        : products.find(['name'], name ?? '')
      return known?.id ?? stableId('products', key, foldName(sku ?? name ?? ''))
    })
    const product = {
      id,
      name,
      sku,
      unit: row.text('unit'),
      groupId: row.isFilled('groupId')
        ? row.read('groupId', groups.require)
        : row.read('group', (cell) => groups.findOrAdd(String(cell), row.number)),
      barcodes: row.read('barcodes', readBarcodes),
      photoUrls: row.read('photoUrls', (cell) => splitList(String(cell), /[\s;|]|,(?=\s|http)/)),
      stockQty: row.decimal('stockQty', { min: -MAX_QUANTITY, max: MAX_QUANTITY }),
      basePrice: row.money('basePrice'),
      isMarked: row.read('isMarked', readYesNo),
    }
    if (row.isSound) plan.add('products', row.number, product, key)
  })
}
