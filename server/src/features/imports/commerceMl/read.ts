import { IMPORT_LIMITS } from '@sales/domain/protocol/imports'
import { MAX_MONEY, sumQuantities } from '@sales/domain/rules/money'
import { Fault } from '../notes'
import type { ImportFile, ImportPlan } from '../plan'
import { decodeText, inChunks, tidy } from '../reading/text'
import { childOf, childrenOf, readXml, type XmlElement } from '../reading/xml'
import { plainNumber, toHundredths } from '../sheets/numbers'

/** By the Russian classifier's code, which is all that newer files give. */
const UNITS = new Map(
  Object.entries({ 796: 'шт', 166: 'кг', 163: 'г', 112: 'л', '006': 'м', 715: 'пар', 778: 'упак' }),
)

const textOf = (element: XmlElement | undefined, name: string) =>
  tidy(childOf(element, name)?.text ?? '') || undefined
const textsOf = (element: XmlElement | undefined, name: string) =>
  childrenOf(element, name)
    .map(({ text }) => tidy(text))
    .filter(Boolean)

function numberIn(text: string, { line, name }: XmlElement) {
  try {
    return plainNumber(text.trim(), () => (text.includes(',') ? ',' : '.'))
  } catch {
    throw new Fault('not_a_number', { value: text }, { row: line, column: name })
  }
}

function stockOf(offer: XmlElement) {
  const rests = childrenOf(childOf(offer, 'Остатки'), 'Остаток')
  const figures = textOf(offer, 'Количество')
    ? textsOf(offer, 'Количество')
    : [
        ...offer.children.flatMap(({ attributes }) => attributes.КоличествоНаСкладе || []),
        ...rests.flatMap(
          (rest) =>
            textOf(rest, 'Количество') ??
            childrenOf(rest, 'Склад').flatMap((store) => textsOf(store, 'Количество')),
        ),
      ]
  return figures.length > 0
    ? sumQuantities(figures.map((figure) => Number(numberIn(figure, offer))))
    : undefined
}

function unitOf(item: XmlElement) {
  const { Код: code = '', НаименованиеПолное: fullName } =
    childOf(item, 'БазоваяЕдиница')?.attributes ?? {}
  const text = textOf(item, 'БазоваяЕдиница')
  return UNITS.get(text ?? code.trim()) ?? text ?? (fullName?.trim() || undefined)
}

function idOf(element: XmlElement) {
  const id = textOf(element, 'Ид')
  if (!id) throw new Fault('required', {}, { row: element.line, column: 'Ид' })
  return id
}

function readItem(item: XmlElement) {
  const variant = textOf(item, 'ИдХарактеристики')
  const id = idOf(item)
  const barcodes = [
    ...textsOf(item, 'Штрихкод'),
    ...textsOf(childOf(item, 'Штрихкоды'), 'Штрихкод'),
  ]
  const status = item.attributes.Статус ?? textOf(item, 'Статус') ?? ''
  return {
    id: variant && !id.includes('#') ? `${id}#${variant}` : id,
    line: item.line,
    isDeleted: /^Удал[её]н/.test(status) || textOf(item, 'ПометкаУдаления') === 'true',
    groupId: textOf(childOf(item, 'Группы'), 'Ид'),
    picturePaths: textsOf(item, 'Картинка'),
    details: {
      name: textOf(item, 'Наименование'),
      sku: textOf(item, 'Артикул'),
      unit: unitOf(item),
      barcodes: barcodes.length > 0 ? barcodes : undefined,
    },
  }
}

/** Groups and price types go straight into the plan; products and offers are returned. */
export async function readCommerceMl(plan: ImportPlan, { bytes, encoding }: ImportFile) {
  const { currency } = plan.org.organisation
  function noteTerms(element: XmlElement, priceType: string) {
    const place = { row: element.line, column: element.name }
    const value = textOf(element, 'Валюта')
      ?.replace(/^(руб\.?|RUR|643)$/i, 'RUB')
      .toUpperCase()
    if (value && value !== currency)
      plan.warnings.addOnce('other_currency', value, place, { value, currency })
    if (textOf(childOf(element, 'Налог'), 'УчтеноВСумме') === 'false')
      plan.warnings.addOnce('without_vat', priceType, place)
  }
  function pricesOf(offer: XmlElement) {
    return childrenOf(childOf(offer, 'Цены'), 'Цена').flatMap((element) => {
      const [priceTypeId, value] = [textOf(element, 'ИдТипаЦены'), textOf(element, 'ЦенаЗаЕдиницу')]
      if (!priceTypeId || !value) return []
      noteTerms(element, priceTypeId)
      const price = toHundredths(numberIn(value, element))
      if (price >= 0 && price <= MAX_MONEY) return { priceTypeId, price }
      throw new Fault(
        'out_of_range',
        { value, min: 0, max: MAX_MONEY / 100 },
        { row: element.line, column: 'Цена' },
      )
    })
  }
  function addGroup(group: XmlElement) {
    plan.add('productGroups', group.line, { id: idOf(group), name: textOf(group, 'Наименование') })
    childrenOf(childOf(group, 'Группы'), 'Группа').forEach(addGroup)
  }

  type Item = ReturnType<typeof readItem>
  const products: Item[] = []
  const offers: (Item & { stockQty?: number; prices: ReturnType<typeof pricesOf> })[] = []
  const take = (read: (element: XmlElement) => unknown) => (element: XmlElement) => {
    const limit = IMPORT_LIMITS.rows
    if (products.length + offers.length >= limit) throw new Fault('too_many_rows', { limit })
    try {
      read(element)
    } catch (error) {
      plan.errors.addFault(error)
    }
  }
  const declared = /<\?xml[^>]*encoding\s*=\s*["']([^"']+)/.exec(
    bytes.toString('latin1', 0, 200),
  )?.[1]
  const root = await readXml(decodeText(inChunks(bytes), encoding ?? declared), {
    'Группы/Группа': take(addGroup),
    'ТипыЦен/ТипЦены': take((type) => {
      const name = textOf(type, 'Наименование')
      plan.add('priceTypes', type.line, { id: idOf(type), name })
      noteTerms(type, name ?? idOf(type))
    }),
    'Товары/Товар': take((item) => products.push(readItem(item))),
    'Предложения/Предложение': take((offer) =>
      offers.push({ ...readItem(offer), stockQty: stockOf(offer), prices: pricesOf(offer) }),
    ),
    Документ({ line, name }) {
      throw new Fault('orders_file', {}, { row: line, column: name })
    },
  })
  if (root !== 'КоммерческаяИнформация') throw new Fault('not_commerceml')
  return { products, offers }
}
