import type { OneCAccess } from '@sales/domain/protocol/oneC'
import { z } from 'zod'

/** Every name of Trade Management 11.5 that we read or write, so that all of them can be checked. */

export const NO_KEY = '00000000-0000-0000-0000-000000000000'

// A folder's attributes are null, and 1C's empty reference and empty date are values of their own.
const orElse = <Value>(schema: z.ZodType<Value>, empty: Value) =>
  schema.nullable().transform((value) => value ?? empty)
const text = orElse(z.string(), '').transform((value) => value.replaceAll('\0', '').trim())
const flag = orElse(z.boolean(), false)
const number = z.union([z.number(), z.string(), z.null()]).transform(Number).pipe(z.number())
const money = number.transform((amount) => Math.round(amount * 100))
const key = z
  .guid()
  .nullable()
  .transform((value) => (value === NO_KEY ? null : value))
const day = text.transform((value) => (value < '1900' ? null : value.slice(0, 10)))

const object = { Ref_Key: z.guid(), DataVersion: z.string(), DeletionMark: flag }
const item = { ...object, Description: text }
const document = { ...object, Number: text, Posted: flag }

function set<Shape extends z.ZodRawShape, const Written extends string = never>(
  name: string,
  read: Shape,
  written: readonly Written[] = [],
  /** The columns that we use of each of its line tables. */
  tables: Record<string, readonly string[]> = {},
) {
  return { name, row: z.object(read), written, tables }
}

/** What is sent to a set: just the fields that are checked, as 1C drops any other in silence. */
export type Written<Set extends { written: readonly string[] }> = Record<
  Set['written'][number],
  unknown
>

const HEAD = [
  'Date',
  'Организация_Key',
  'Контрагент_Key',
  'Валюта_Key',
  'СуммаДокумента',
  'ХозяйственнаяОперация',
  'Комментарий',
] as const
const SALE = [
  ...HEAD,
  'Партнер_Key',
  'Соглашение_Key',
  'Договор_Key',
  'Склад_Key',
  'Менеджер_Key',
  'ЦенаВключаетНДС',
  'НалогообложениеНДС',
] as const
export const GOODS = [
  'LineNumber',
  'Номенклатура_Key',
  'Количество',
  'КоличествоУпаковок',
  'Цена',
  'Сумма',
  'СтавкаНДС_Key',
  'СуммаНДС',
  'СуммаСНДС',
] as const
const PAYMENT = [...HEAD, 'РасшифровкаПлатежа'] as const
const PAYMENT_TABLES = {
  РасшифровкаПлатежа: [
    'LineNumber',
    'Партнер_Key',
    'ОбъектРасчетов_Key',
    'Сумма',
    'ВалютаВзаиморасчетов_Key',
    'СуммаВзаиморасчетов',
  ],
}

const contact = z.object({ Тип: text, Представление: text })
const orderLine = z.object({ Номенклатура_Key: key, Количество: number, Отменено: flag })

/** Kept in step by `DataVersion`. */
export const CATALOGUES = {
  products: set('Catalog_Номенклатура', {
    ...item,
    IsFolder: flag,
    Parent_Key: key,
    Артикул: text,
    ЕдиницаИзмерения_Key: key,
    СтавкаНДС_Key: key,
    ОсобенностьУчета: text,
    ИспользованиеХарактеристик: text,
  }),
  units: set('Catalog_УпаковкиЕдиницыИзмерения', item),
  vatRates: set('Catalog_СтавкиНДС', { ...object, Ставка: number }),
  priceTypes: set('Catalog_ВидыЦен', { ...item, ЦенаВключаетНДС: flag }),
  users: set('Catalog_Пользователи', item),
  partners: set(
    'Catalog_Партнеры',
    {
      ...item,
      Клиент: flag,
      ОсновнойМенеджер_Key: key,
      Комментарий: text,
      КонтактнаяИнформация: orElse(z.array(contact), []),
    },
    ['Description', 'НаименованиеПолное', 'Клиент', 'ОсновнойМенеджер_Key', 'Комментарий'],
    { КонтактнаяИнформация: Object.keys(contact.shape) },
  ),
  counterparties: set('Catalog_Контрагенты', { ...object, ИНН: text, Партнер_Key: key }, [
    'Description',
    'НаименованиеПолное',
    'ИНН',
    'Партнер_Key',
  ]),
  agreements: set('Catalog_СоглашенияСКлиентами', {
    ...item,
    Партнер_Key: key,
    Организация_Key: key,
    Статус: text,
    ВидЦен_Key: key,
    ПроцентРучнойСкидки: number,
    ДатаОкончанияДействия: day,
  }),
  contracts: set('Catalog_ДоговорыКонтрагентов', {
    ...item,
    Номер: text,
    Партнер_Key: key,
    Контрагент_Key: key,
    Организация_Key: key,
    ТипДоговора: text,
    Статус: text,
    ДатаОкончанияДействия: day,
    ОграничиватьСуммуЗадолженности: flag,
    ДопустимаяСуммаЗадолженности: money,
  }),
  debtKeys: set('Catalog_КлючиАналитикиУчетаПоПартнерам', {
    ...object,
    Партнер_Key: key,
    Организация_Key: key,
  }),
}

/** Where the admin chooses the defaults, the agreement aside. */
export const CHOICES = {
  company: set('Catalog_Организации', item),
  warehouse: set('Catalog_Склады', { ...item, IsFolder: flag }),
  currency: set('Catalog_Валюты', item),
  cashDesk: set('Catalog_Кассы', item),
  cardTerminal: set('Catalog_ЭквайринговыеТерминалы', item),
  bankAccount: set('Catalog_БанковскиеСчетаОрганизаций', item),
}

export const pricesIn = (register: OneCAccess['priceRegister']) =>
  set(`InformationRegister_${register}_RecordType`, {
    Номенклатура_Key: key,
    ВидЦены_Key: key,
    Упаковка_Key: key,
    Валюта_Key: key,
    Цена: money,
  })

export const barcodes = set('InformationRegister_ШтрихкодыНоменклатуры', {
  Штрихкод: text,
  Номенклатура_Key: key,
  Упаковка_Key: key,
})

/** Read through `Balance`: the fields that end in it are resources, and the others dimensions. */
export const BALANCES = {
  stock: set('AccumulationRegister_ТоварыНаСкладах', {
    Номенклатура_Key: key,
    Склад_Key: key,
    ВНаличииBalance: number,
    КОтгрузкеBalance: number,
  }),
  debts: set('AccumulationRegister_РасчетыСКлиентами', {
    АналитикаУчетаПоПартнерам_Key: key,
    Валюта_Key: key,
    СуммаBalance: money,
  }),
  dueDebts: set('AccumulationRegister_РасчетыСКлиентамиПоСрокам', {
    АналитикаУчетаПоПартнерам_Key: key,
    Валюта_Key: key,
    РасчетныйДокумент: text,
    ДатаВозникновения: day,
    ДатаПлановогоПогашения: day,
    ДолгBalance: money,
  }),
}

export const DOCUMENT_SETS = {
  order: set(
    'Document_ЗаказКлиента',
    { ...document, Статус: text, ОбъектРасчетов_Key: key, Товары: z.array(orderLine) },
    [...SALE, 'Статус', 'ДатаОтгрузки', 'МаксимальныйКодСтроки', 'Товары'],
    {
      Товары: [
        ...GOODS,
        'КодСтроки',
        'ВариантОбеспечения',
        'Склад_Key',
        'ДатаОтгрузки',
        'Отменено',
      ],
    },
  ),
  shipment: set('Document_РеализацияТоваровУслуг', document),
  shipmentLine: set('Document_РеализацияТоваровУслуг_Товары', {
    Ref_Key: z.guid(),
    LineNumber: number,
    ЗаказКлиента: text,
    Номенклатура_Key: key,
    Количество: number,
  }),
  cashRegister: set(
    'Document_ПриходныйКассовыйОрдер',
    document,
    [...PAYMENT, 'Касса_Key'],
    PAYMENT_TABLES,
  ),
  nonCash: set(
    'Document_ОперацияПоПлатежнойКарте',
    document,
    [...PAYMENT, 'ЭквайринговыйТерминал_Key'],
    PAYMENT_TABLES,
  ),
  bankTransfer: set(
    'Document_ПоступлениеБезналичныхДенежныхСредств',
    document,
    [...PAYMENT, 'БанковскийСчет_Key'],
    PAYMENT_TABLES,
  ),
  return: set(
    'Document_ВозвратТоваровОтКлиента',
    { ...document, ЗаявкаНаВозвратТоваровОтКлиента_Key: key },
    [...SALE, 'ПричинаВозврата', 'СпособКомпенсации', 'Товары'],
    { Товары: GOODS },
  ),
  returnRequest: set(
    'Document_ЗаявкаНаВозвратТоваровОтКлиента',
    { ...document, Статус: text },
    [...SALE, 'Статус', 'ПричинаВозврата', 'СпособКомпенсации', 'ВозвращаемыеТовары'],
    { ВозвращаемыеТовары: GOODS },
  ),
}

export const usedSets = ({ priceRegister }: Pick<OneCAccess, 'priceRegister'>) => [
  ...Object.values({ ...CATALOGUES, ...CHOICES, ...BALANCES, ...DOCUMENT_SETS }),
  pricesIn(priceRegister),
  barcodes,
]
