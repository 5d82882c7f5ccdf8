import type { ExchangeRow } from '@sales/domain/protocol/exchange'
import { groupBy } from '@sales/domain/rules/grouping'
import { lessDiscount, sumQuantities } from '@sales/domain/rules/money'
import { living, vatRateOf, type Catalogues } from './catalogues'
import { baseTime, type Link } from './link'
import { guid } from './odata'
import { readBalance } from './registers'
import { BALANCES, barcodes, pricesIn } from './sets'

/** The values of `ОсобенностьУчета` that mean a code on each unit. Others are not about marking. */
const MARKED = new Set([
  'АльтернативныйТабак',
  'Антисептики',
  'БАДы',
  'Велосипеды',
  'Духи',
  'КреслаКоляски',
  'ЛегкаяПромышленность',
  'МолочнаяПродукцияБезВЕТИС',
  'МолочнаяПродукцияПодконтрольнаяВЕТИС',
  'НикотиносодержащаяПродукция',
  'ОбувнаяПродукция',
  'ТабачнаяПродукция',
  'УпакованнаяВода',
  'Фотоаппараты',
  'Шины',
])

export const nameOf = ({ Description }: { Description: string }) => Description.slice(0, 300) || '—'

/** An order would have to name a variant of the others, and ours cannot. */
const sellable = ({ products }: Catalogues) =>
  living(products).filter(
    (row) => !row.IsFolder && row.ИспользованиеХарактеристик === 'НеИспользовать',
  )

export const groupRows = ({ products }: Catalogues) =>
  living(products)
    .filter((row) => row.IsFolder)
    .map((row) => ({ id: row.Ref_Key, name: nameOf(row) }))

export const priceTypeRows = ({ priceTypes }: Catalogues) =>
  living(priceTypes).map((row) => ({ id: row.Ref_Key, name: nameOf(row) }))

export async function productRows(link: Link, all: Catalogues): Promise<ExchangeRow<'products'>[]> {
  const codes = groupBy(
    await link.base.read(barcodes, { order: 'Штрихкод' }),
    (code) => !code.Упаковка_Key && code.Штрихкод && code.Номенклатура_Key,
  )
  const stock = groupBy(
    await readBalance(link, BALANCES.stock, `Склад_Key eq ${guid(link.settings.warehouse)}`),
    (balance) => balance.Номенклатура_Key,
  )
  const groups = new Set(groupRows(all).map(({ id }) => id))
  return sellable(all).map((row) => ({
    id: row.Ref_Key,
    name: nameOf(row),
    sku: row.Артикул.slice(0, 100) || null,
    unit: all.units.get(row.ЕдиницаИзмерения_Key ?? '')?.Description.slice(0, 100) ?? null,
    groupId: groups.has(row.Parent_Key ?? '') ? row.Parent_Key : null,
    barcodes: (codes.get(row.Ref_Key) ?? []).slice(0, 200).map((code) => code.Штрихкод),
    stockQty: sumQuantities(
      (stock.get(row.Ref_Key) ?? []).flatMap((at) => [at.ВНаличииBalance, -at.КОтгрузкеBalance]),
    ),
    isMarked: MARKED.has(row.ОсобенностьУчета),
  }))
}

/** Only of the types that customers buy at. One per pack or in another currency is no unit price. */
export async function priceRows(link: Link, all: Catalogues, priceTypeIds: Iterable<string>) {
  const { base, settings, server } = link
  const products = new Map(sellable(all).map((row) => [row.Ref_Key, row]))
  const rows: ExchangeRow<'prices'>[] = []
  for (const priceTypeId of priceTypeIds) {
    const prices = await base.read(pricesIn(settings.priceRegister), {
      // With no period, the slice would hold prices that are yet to start.
      view: `SliceLast(Period=datetime'${baseTime(link, server.now())}')`,
      filter: `ВидЦены_Key eq ${guid(priceTypeId)}`,
      order: 'Номенклатура_Key',
    })
    const hasVat = all.priceTypes.get(priceTypeId)?.ЦенаВключаетНДС
    for (const { Номенклатура_Key, Упаковка_Key, Валюта_Key, Цена } of prices) {
      const product = products.get(Номенклатура_Key ?? '')
      if (!product || Упаковка_Key || Валюта_Key !== settings.currency || Цена <= 0) continue
      const price = hasVat ? Цена : lessDiscount(Цена, -vatRateOf(all, product))
      rows.push({ productId: product.Ref_Key, priceTypeId, price })
    }
  }
  return rows
}
