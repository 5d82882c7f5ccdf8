import type { SheetKind, SheetLanguage } from './imports'

/** The English label, the Russian label, then other headers that people use. */
type Labels = readonly [string, string, ...string[]]

/** A header can be mapped to one of these in place of a field. */
export const SKIPPED_COLUMN = 'skip'
export const PRICE_TYPE_COLUMN = 'priceTypeColumn'

// prettier-ignore
const LABELS = {
  id: ['Id', 'Идентификатор', 'ид', 'code', 'код', 'guid'],
  sku: ['SKU', 'Артикул', 'article', 'item code', 'product sku', 'артикул товара', 'арт'],
  product: ['Product', 'Товар', 'product name', 'item', 'номенклатура', 'наименование товара'],
  productId: ['Product id', 'Код товара', 'product code', 'ид товара'],
  group: ['Group', 'Группа', 'product group', 'group name', 'category', 'группа товаров', 'категория'],
  groupId: ['Group id', 'Код группы'],
  priceType: ['Price type', 'Тип цены', 'price type name', 'price list', 'тип цен', 'вид цены', 'вид цен'],
  priceTypeId: ['Price type id', 'Код типа цены'],
  basePrice: ['Base price', 'Базовая цена'],
  price: ['Price', 'Цена'],
  customer: ['Customer', 'Клиент', 'customer name', 'client', 'контрагент', 'покупатель', 'наименование клиента'],
  customerId: ['Customer id', 'Код клиента', 'customer code', 'код контрагента'],
  taxId: ['Tax id', 'ИНН', 'customer tax id', 'tin', 'inn', 'tax number', 'инн клиента', 'стир'],
  discountPct: ['Discount, %', 'Скидка, %', 'процент скидки'],
  validFrom: ['Valid from', 'Действует с', 'start date', 'from', 'дата начала', 'начало'],
  validTo: ['Valid to', 'Действует до', 'end date', 'valid until', 'to', 'действует по', 'дата окончания', 'окончание', 'срок действия'],
} as const

const { sku, product, productId, group, groupId, priceType, priceTypeId, price } = LABELS
const { id, customer, customerId, taxId, discountPct, validFrom, validTo, basePrice } = LABELS
const NAME = ['Name', 'Наименование', 'название'] as const

/** Each kind's columns, by field name. A header may be the field name or any of its labels. */
// prettier-ignore
const SHEET_COLUMNS = {
  users: {
    login: ['Login', 'Логин', 'username'],
    name: ['Name', 'Имя', 'full name', 'фио', 'сотрудник', 'наименование'],
    role: ['Role', 'Роль', 'должность'],
    password: ['Password', 'Пароль'],
    supervisor: ['Manager', 'Руководитель', 'supervisor login', 'supervisor id', 'manager login', 'супервайзер'],
    messengerChatId: ['Telegram chat id', 'Чат Telegram', 'chat id', 'telegram'],
    active: ['Active', 'Активен'],
  },
  products: {
    sku,
    name: [...NAME, ...product],
    unit: ['Unit', 'Единица', 'uom', 'ед', 'ед. изм.', 'единица измерения'],
    group,
    barcodes: ['Barcodes', 'Штрихкоды', 'barcode', 'ean', 'gtin', 'штрихкод'],
    stockQty: ['Stock', 'Остаток', 'stock quantity', 'quantity', 'qty', 'остатки', 'количество', 'кол-во'],
    basePrice: [...basePrice, ...price],
    isMarked: ['Marked', 'Маркировка', 'маркируемый', 'маркированный'],
    id: [...id, ...productId],
    groupId,
    photoUrls: ['Picture addresses', 'Адреса фото', 'photo url', 'photos', 'фото'],
  },
  prices: { sku, product: [...product, ...NAME], priceType, price, productId: [...productId, ...id], priceTypeId, basePrice },
  customers: {
    name: [...NAME, ...customer],
    taxId,
    address: ['Address', 'Адрес'],
    contactName: ['Contact', 'Контактное лицо', 'contact person', 'контакт'],
    phone: ['Phone', 'Телефон', 'contact phone', 'тел'],
    category: ['Category', 'Категория'],
    visitDays: ['Visit days', 'Дни посещения', 'дни визитов', 'дни посещений'],
    agentLogins: ['Agents', 'Агенты', 'agent', 'agent login', 'агент', 'логин агента', 'торговый представитель'],
    debt: ['Debt', 'Долг', 'задолженность'],
    blocked: ['Blocked', 'Заблокирован', 'блокировка'],
    blockReason: ['Block reason', 'Причина блокировки'],
    geo: ['Coordinates', 'Координаты'],
    id: [...id, ...customerId],
    lat: ['Latitude', 'Широта'],
    lon: ['Longitude', 'Долгота', 'lng'],
    contacts: ['Contacts', 'Контакты'],
  },
  contracts: {
    customer, taxId,
    number: ['Number', 'Номер', 'contract', 'contract number', 'contract no', 'договор', 'номер договора', '№ договора'],
    priceType, discountPct,
    creditLimit: ['Credit limit', 'Кредитный лимит', 'limit', 'лимит', 'лимит кредита'],
    paymentTermDays: ['Payment term, days', 'Отсрочка, дней', 'payment term', 'payment terms', 'отсрочка', 'отсрочка платежа', 'срок оплаты'],
    validFrom, validTo, id, customerId, priceTypeId,
  },
  'special-prices': {
    customer, taxId,
    contract: ['Contract', 'Договор', 'contract number', 'номер договора'],
    sku, group,
    price: [...price, 'special price', 'спеццена', 'специальная цена'],
    discountPct,
    minQty: ['Minimum quantity', 'От количества', 'min quantity', 'минимальное количество', 'мин. количество', 'мин. кол-во'],
    validFrom, validTo, id, customerId,
    contractId: ['Contract id', 'Код договора'],
    product: [...product, ...NAME],
    productId, groupId,
  },
  debts: {
    customer, taxId,
    number: ['Number', 'Номер', 'invoice', 'invoice number', 'document', 'накладная', 'документ', 'номер накладной', 'номер документа'],
    date: ['Date', 'Дата', 'invoice date', 'дата документа'],
    dueDate: ['Due date', 'Срок оплаты', 'due', 'оплатить до'],
    amount: ['Amount', 'Сумма', 'debt', 'долг', 'сумма долга'],
    id, customerId,
  },
  plans: {
    agent: ['Agent', 'Агент', 'agent login', 'agent id', 'login', 'логин', 'логин агента'],
    month: ['Month', 'Месяц', 'period', 'период'],
    sku, customer,
    targetAmount: ['Target', 'План', 'amount', 'plan', 'сумма', 'цель'],
    kind: ['Kind', 'Вид', 'type', 'тип', 'вид плана'],
    refId: ['Product or customer', 'Товар или клиент', 'ref'],
    product, productId, taxId, customerId,
  },
} as const satisfies Record<SheetKind, Record<string, Labels>>

export type FieldOf<Kind extends SheetKind> = keyof (typeof SHEET_COLUMNS)[Kind] & string

export const columnsOf = (kind: SheetKind): Record<string, Labels> => SHEET_COLUMNS[kind]

/** All that a header can be mapped to. */
export const meaningsOf = (kind: SheetKind): string[] => [
  SKIPPED_COLUMN,
  ...(kind === 'prices' ? [PRICE_TYPE_COLUMN] : []),
  ...Object.keys(columnsOf(kind)),
]

export function columnLabel(kind: SheetKind, field: string, language: SheetLanguage): string {
  return columnsOf(kind)[field]?.[language === 'ru' ? 1 : 0] ?? field
}
