import { inTurns } from '../pacing'
import type { ImportFile, ImportPlan } from '../plan'
import { loadDirectory } from '../sheets/directory'
import { SLICE_ROWS, type ProductMark } from '../slices'
import { loadMarks } from './marks'
import { readCommerceMl } from './read'

const parentIdOf = (id: string) => id.split('#')[0] ?? id

export async function planCommerceMl(plan: ImportPlan, file: ImportFile) {
  const { org, warnings } = plan
  plan.counted = ['products']
  const { products, offers } = await readCommerceMl(plan, file)
  const stored = (await loadDirectory(org, 'products', ['unit', 'groupId', 'photoUrls'])).byId
  const groups = (await loadDirectory(org, 'productGroups')).byId
  const priceTypes = (await loadDirectory(org, 'priceTypes')).byId
  const planned = plan.rowsOf('products')
  const marks = await loadMarks(org)
  const newMarks = new Map<string, ProductMark>()
  const markOf = (id: string) => newMarks.get(id) ?? marks.get(id)
  const mark = (id: string, isDeleted: boolean, picturePaths: string[] = []) =>
    newMarks.set(id, { id, isDeleted, picturePaths })
  const isKnown = (id: string) => stored.has(id) || planned.has(id)
  const isDeleted = (id: string) =>
    newMarks.get(id)?.isDeleted ?? (!stored.has(id) && marks.get(id)?.isDeleted)

  for await (const items of inTurns(products)) {
    for (const { id, line, groupId, picturePaths, details, isDeleted: isMarked } of items) {
      mark(id, isMarked, picturePaths)
      if (isMarked) continue
      const hasGroup = !groupId || groups.has(groupId) || plan.rowsOf('productGroups').has(groupId)
      if (!hasGroup) warnings.addOnce('unknown_group', groupId, { row: line, column: 'Группы' })
      plan.add('products', line, { id, ...details, groupId: hasGroup ? groupId : undefined })
    }
  }
  // A product that the catalogue brings back may have its variants again.
  for (const { id, isDeleted: was } of marks.values()) {
    const parentId = parentIdOf(id)
    if (was && !newMarks.has(id) && planned.has(parentId) && marks.get(parentId)?.isDeleted)
      mark(id, false)
  }

  for await (const items of inTurns(offers)) {
    for (const { id, line, details, stockQty, prices, isDeleted: isMarked } of items) {
      const place = { row: line, column: 'Ид' }
      const parentId = parentIdOf(id)
      if (isMarked) mark(id, true)
      else if (isDeleted(id) || isDeleted(parentId))
        warnings.add('deleted_offer', place, { value: id })
      else if (!isKnown(id) && !details.name) warnings.add('unknown_offer', place, { value: id })
      else {
        // The catalogue describes a product; only a variant or a stranger is described by its offer.
        plan.add('products', line, {
          id,
          stockQty,
          ...(id !== parentId || !isKnown(id) ? details : {}),
        })
        if (id !== parentId) {
          const { unit, groupId, photoUrls } = stored.get(parentId) ?? {}
          plan.add('products', line, {
            id,
            unit,
            groupId,
            photoUrls: stored.get(id)?.photoUrls.length ? undefined : photoUrls,
          })
          const parent = planned.get(parentId)?.row as
            { unit?: string; groupId?: string } | undefined
          plan.add('products', line, { id, unit: parent?.unit, groupId: parent?.groupId })
          mark(id, false, markOf(parentId)?.picturePaths)
        }
        for (const { priceTypeId, price } of prices) {
          if (!priceTypes.has(priceTypeId) && !plan.rowsOf('priceTypes').has(priceTypeId)) {
            warnings.addOnce('unnamed_price_type', priceTypeId, place)
            plan.add('priceTypes', line, { id: priceTypeId, name: priceTypeId })
          }
          plan.addPrice(line, { productId: id, priceTypeId, price })
        }
      }
    }
  }

  const isGone = (id: string) => [id, parentIdOf(id)].some((each) => newMarks.get(each)?.isDeleted)
  for (const id of planned.keys()) if (isGone(id)) planned.delete(id)
  plan.prices.dropProducts(isGone)
  for await (const ids of inTurns([...stored.keys()].filter(isGone), SLICE_ROWS / 5)) {
    plan.tally.deleted += ids.length
    plan.slices.push({ changes: { deleted: { products: ids } } })
  }
  for await (const batch of inTurns([...newMarks.values()], SLICE_ROWS)) {
    const changed = batch.filter(
      (entry) => JSON.stringify(entry) !== JSON.stringify(marks.get(entry.id)),
    )
    if (changed.length > 0) plan.slices.push({ marks: changed })
  }
}
