import type { DocumentRow } from '@sales/domain/entities/entity'
import type { OrderLine } from '@sales/domain/entities/orders'
import type { Row } from '@sales/domain/entities/registry'
import { SHEET_LANGUAGES, type SheetLanguage } from '@sales/domain/protocol/imports'
import { Refusal } from '@sales/domain/protocol/refusal'
import { dayValue, idValue } from '@sales/domain/protocol/values'
import type { Day } from '@sales/domain/rules/calendar'
import { orderValue } from '@sales/domain/rules/credit'
import type { Status } from '@sales/domain/rules/lifecycle'
import { lineAmount, type Money } from '@sales/domain/rules/money'
import { soldQtyOf } from '@sales/domain/rules/ordering'
import type { Cell } from 'write-excel-file/node'
import { z } from 'zod'
import type { Database } from '../../storage/schema'
import { writeWorkbook } from './writeWorkbook'

const MAX_EXPORT_ROWS = 100_000

// prettier-ignore
const TITLES = {
  en: {
    documents: ['Documents', 'Type', 'Number', 'Date', 'Status', 'Customer', 'Author', 'Amount', 'Id'],
    lines: ['Lines', 'Document', 'Product', 'Quantity', 'Unit', 'Price', 'Amount', 'Type', 'Date', 'Status', 'Customer', 'Product id', 'Document id'],
    customers: ['Customers', 'Name', 'Tax id', 'Address', 'Debt', 'Id'],
    debts: ['Debts', 'Customer', 'Number', 'Date', 'Due date', 'Amount', 'Id'],
  },
  ru: {
    documents: ['Документы', 'Тип', 'Номер', 'Дата', 'Статус', 'Клиент', 'Автор', 'Сумма', 'Идентификатор'],
    lines: ['Строки', 'Документ', 'Товар', 'Количество', 'Единица', 'Цена', 'Сумма', 'Тип', 'Дата', 'Статус', 'Клиент', 'Код товара', 'Код документа'],
    customers: ['Клиенты', 'Наименование', 'ИНН', 'Адрес', 'Долг', 'Идентификатор'],
    debts: ['Долги', 'Клиент', 'Номер', 'Дата', 'Срок оплаты', 'Сумма', 'Идентификатор'],
  },
}

type DocumentKind = Row<'orders'>['type'] | Row<'payments'>['method'] | 'return'

const WORDS: Record<DocumentKind | Status, Record<SheetLanguage, string>> = {
  order: { en: 'order', ru: 'заказ' },
  presale: { en: 'pre-sale', ru: 'предзаказ' },
  return: { en: 'return', ru: 'возврат' },
  cashRegister: { en: 'cash payment', ru: 'оплата наличными' },
  nonCash: { en: 'non-cash payment', ru: 'безналичная оплата' },
  bankTransfer: { en: 'bank transfer', ru: 'банковский перевод' },
  draft: { en: 'draft', ru: 'черновик' },
  queued: { en: 'queued', ru: 'в очереди' },
  sent: { en: 'sent', ru: 'отправлен' },
  accepted: { en: 'accepted', ru: 'принят' },
  rejected: { en: 'rejected', ru: 'отклонён' },
  delivered: { en: 'delivered', ru: 'доставлен' },
}

// A string is always written as a text cell, so what a user typed never becomes a formula.
const money = (amount: Money): Cell => ({ value: amount / 100, format: '#,##0.00' })
const date = (day: Day | null): Cell =>
  day ? { value: new Date(day), format: 'yyyy-mm-dd' } : null

const sheetOf = ([name = '', ...titles]: string[], rows: Cell[][]) => ({ name, titles, rows })

export const exportRequest = z
  .object({
    orgId: idValue,
    from: dayValue,
    to: dayValue,
    language: z.enum(SHEET_LANGUAGES).default('en'),
  })
  .refine(({ from, to }) => from <= to, {
    path: ['to'],
    error: 'The end date is before the start date',
  })

/** Orders, payments and returns posted within the range, with customers and debts as they stand. */
export async function exportOf(
  db: Database,
  { orgId, from, to, language }: z.output<typeof exportRequest>,
) {
  const within = <Name extends 'orders' | 'payments' | 'returns'>(entity: Name) =>
    db
      .selectFrom(entity as 'orders')
      .selectAll()
      .where('orgId', '=', orgId)
      .where('postedDay', '>=', from)
      .where('postedDay', '<=', to)
      .orderBy('postedAt')
      .limit(MAX_EXPORT_ROWS + 1)
      .$castTo<Row<Name>>()
      .execute()
  const [orders, payments, returns] = [
    await within('orders'),
    await within('payments'),
    await within('returns'),
  ]
  const customers = await db
    .selectFrom('customers')
    .selectAll()
    .where('orgId', '=', orgId)
    .orderBy('name')
    .execute()
  const debts = await db
    .selectFrom('debts')
    .selectAll()
    .where('orgId', '=', orgId)
    .orderBy('dueDate')
    .execute()

  const particulars = (row: DocumentRow): Cell[] => [
    date(row.postedDay),
    WORDS[row.status][language],
    row.customerName,
  ]
  const summary = (kind: DocumentKind, row: DocumentRow, amount: Money): Cell[] => [
    WORDS[kind][language],
    row.backOfficeNumber,
    ...particulars(row),
    row.authorName,
    money(amount),
    row.id,
  ]
  const linesOf = (kind: DocumentKind, row: DocumentRow & { lines: OrderLine[] }) =>
    row.lines.map((line): Cell[] => {
      const qty = soldQtyOf(line)
      return [
        row.backOfficeNumber,
        line.name,
        qty,
        line.unit,
        money(line.price),
        money(lineAmount({ ...line, qty })),
        WORDS[kind][language],
        ...particulars(row),
        line.productId,
        row.id,
      ]
    })
  const documents = [
    ...orders.map((order) => summary(order.type, order, orderValue(order))),
    ...payments.map((payment) => summary(payment.method, payment, payment.amount)),
    ...returns.map((row) => summary('return', row, row.total)),
  ]
  const lines = [
    ...orders.flatMap((order) => linesOf(order.type, order)),
    ...returns.flatMap((row) => linesOf('return', row)),
  ]
  if (documents.length + lines.length > MAX_EXPORT_ROWS) {
    throw new Refusal(
      'too_large',
      `An export takes at most ${MAX_EXPORT_ROWS} rows. Choose a shorter range`,
      { reason: 'export_too_large' },
    )
  }
  const names = new Map(customers.map(({ id, name }) => [id, name]))
  const titles = TITLES[language]
  return writeWorkbook([
    sheetOf(titles.documents, documents),
    sheetOf(titles.lines, lines),
    sheetOf(
      titles.customers,
      customers.map((row) => [row.name, row.taxId, row.address, money(row.debt), row.id]),
    ),
    sheetOf(
      titles.debts,
      debts.map((row) => [
        names.get(row.customerId),
        row.number,
        date(row.date),
        date(row.dueDate),
        money(row.amount),
        row.id,
      ]),
    ),
  ])
}
