import type { DocumentRow } from '@sales/domain/entities/entity'
import type { Row } from '@sales/domain/entities/registry'
import { countedDelivery } from '@sales/domain/rules/delivery'
import { lineAmount, totalOf, type Money } from '@sales/domain/rules/money'
import { vatRateOf, type Catalogues } from './catalogues'
import { baseTime, keyFor, type Link } from './link'
import { contractRows, counterpartiesByPartner, matchUsers } from './partners'
import { DOCUMENT_SETS, NO_KEY, type GOODS, type Written } from './sets'

// No form runs behind OData, so sums, VAT and defaults are all worked out here. Each function
// gives a document's body, or the reason why 1C could not take it.

type Sets = typeof DOCUMENT_SETS
type Line = { productId: string; name: string; qty: number; price: Money }

const decimal = (amount: Money) => amount / 100

async function partiesOf(
  link: Link,
  all: Catalogues,
  document: DocumentRow,
  contractId?: string | null,
) {
  const partner = all.partners.get(document.customerId)
  if (!partner) return `${document.customerName} is not a customer in 1C`
  const terms = contractId ?? (await contractRows(link, all, [partner]))[0]?.id ?? ''
  const [contractKey = '', agreementKey = ''] = terms.split(':')
  const contract = all.contracts.get(contractKey)
  const counterparty =
    contract?.Контрагент_Key ?? counterpartiesByPartner(all).get(partner.Ref_Key)?.[0]?.Ref_Key
  if (!counterparty) return `${document.customerName} has no counterparty in 1C`
  const agreement = all.agreements.has(agreementKey) ? agreementKey : link.settings.agreement
  return { partner, counterparty, agreement, contract: contract?.Ref_Key ?? NO_KEY }
}

function headOf(link: Link, document: DocumentRow, counterparty: string, comment?: string | null) {
  const now = link.server.now().toISOString()
  return {
    Date: baseTime(link, document.postedAt && document.postedAt < now ? document.postedAt : now),
    Организация_Key: link.settings.company,
    Контрагент_Key: counterparty,
    Валюта_Key: link.settings.currency,
    Комментарий: [comment, `${document.authorName}, ${document.id}`].filter(Boolean).join('\n'),
  }
}

async function saleOf(
  link: Link,
  all: Catalogues,
  document: DocumentRow & { comment?: string | null },
  lines: readonly Line[],
  contractId?: string | null,
) {
  const parties = await partiesOf(link, all, document, contractId)
  if (typeof parties === 'string') return parties
  const stranger = lines.find(({ productId }) => !all.products.has(productId))
  if (stranger) return `${stranger.name} is not a product in 1C`

  const goods = lines.map((line, index): Record<(typeof GOODS)[number], unknown> => {
    const product = all.products.get(line.productId)
    const rate = vatRateOf(all, product)
    const amount = lineAmount(line)
    return {
      LineNumber: String(index + 1),
      Номенклатура_Key: line.productId,
      Количество: line.qty,
      КоличествоУпаковок: line.qty,
      Цена: decimal(line.price),
      Сумма: decimal(amount),
      СтавкаНДС_Key: product?.СтавкаНДС_Key ?? NO_KEY,
      СуммаНДС: decimal(Math.round((amount * rate) / (100 + rate))),
      СуммаСНДС: decimal(amount),
    }
  })
  const head = {
    ...headOf(link, document, parties.counterparty, document.comment),
    СуммаДокумента: decimal(totalOf(lines)),
    Партнер_Key: parties.partner.Ref_Key,
    Соглашение_Key: parties.agreement,
    Договор_Key: parties.contract,
    Склад_Key: link.settings.warehouse,
    Менеджер_Key:
      (await managerFor(link, all, document)) ?? parties.partner.ОсновнойМенеджер_Key ?? NO_KEY,
    ЦенаВключаетНДС: true,
    НалогообложениеНДС: 'ПродажаОблагаетсяНДС',
  }
  return { head, goods }
}

export async function managerFor(link: Link, all: Catalogues, { authorId }: DocumentRow) {
  return [...(await matchUsers(link, all))].find(([, user]) => user.id === authorId)?.[0]
}

export async function orderBody(link: Link, all: Catalogues, order: Row<'orders'>) {
  const sale = await saleOf(link, all, order, order.lines, order.contractId)
  if (typeof sale === 'string') return sale
  const ДатаОтгрузки = `${order.deliveryDate}T00:00:00`
  return {
    ...sale.head,
    ХозяйственнаяОперация: 'РеализацияКлиенту',
    Статус: 'КОбеспечению',
    ДатаОтгрузки,
    МаксимальныйКодСтроки: sale.goods.length,
    Товары: sale.goods.map((line, index) => ({
      ...line,
      КодСтроки: index + 1,
      ВариантОбеспечения: 'КОбеспечению',
      Склад_Key: link.settings.warehouse,
      ДатаОтгрузки,
    })),
  } satisfies Written<Sets['order']>
}

const orderBehind = ({ server, orgId }: Link, orderId: string | null) =>
  server.db
    .selectFrom('orders')
    .select(['id', 'revision', 'contractId'])
    .where('orgId', '=', orgId)
    .where('id', '=', orderId ?? '')
    .executeTakeFirst()

export async function paymentBody(link: Link, all: Catalogues, payment: Row<'payments'>) {
  const { settings, base } = link
  const order = await orderBehind(link, payment.orderId)
  const parties = await partiesOf(link, all, payment, order?.contractId)
  if (typeof parties === 'string') return parties
  const inOneC =
    order && (await base.find(DOCUMENT_SETS.order, keyFor(link, order.id, order.revision)))
  const amount = decimal(payment.amount)
  const body = {
    ...headOf(link, payment, parties.counterparty),
    СуммаДокумента: amount,
    ХозяйственнаяОперация: 'ПоступлениеОплатыОтКлиента',
    РасшифровкаПлатежа: [
      {
        LineNumber: '1',
        Партнер_Key: parties.partner.Ref_Key,
        ОбъектРасчетов_Key: (inOneC?.Posted && inOneC.ОбъектРасчетов_Key) || NO_KEY,
        Сумма: amount,
        ВалютаВзаиморасчетов_Key: settings.currency,
        СуммаВзаиморасчетов: amount,
      },
    ],
  }
  const { cashDesk, cardTerminal, bankAccount } = settings
  if (payment.method === 'cashRegister') {
    return { ...body, Касса_Key: cashDesk } satisfies Written<Sets['cashRegister']>
  }
  if (payment.method === 'nonCash') {
    if (!cardTerminal) return 'No card terminal is chosen in the 1C connection'
    return { ...body, ЭквайринговыйТерминал_Key: cardTerminal } satisfies Written<Sets['nonCash']>
  }
  if (!bankAccount) return 'No bank account is chosen in the 1C connection'
  return { ...body, БанковскийСчет_Key: bankAccount } satisfies Written<Sets['bankTransfer']>
}

const TAKING_BACK = {
  ХозяйственнаяОперация: 'ВозвратТоваровОтКлиента',
  СпособКомпенсации: 'ОставитьВКачествеАванса',
}

export async function returnBody(link: Link, all: Catalogues, goods: Row<'returns'>) {
  const order = await orderBehind(link, goods.orderId)
  const sale = await saleOf(link, all, goods, goods.lines, order?.contractId)
  if (typeof sale === 'string') return sale
  return {
    ...sale.head,
    ...TAKING_BACK,
    ПричинаВозврата: goods.reason ?? '',
    Товары: sale.goods,
  } satisfies Written<Sets['return']>
}

export async function returnRequestBody(
  link: Link,
  all: Catalogues,
  order: Row<'orders'>,
  lines: readonly Line[],
) {
  const deliveries = await link.server.db
    .selectFrom('deliveries')
    .selectAll()
    .where('orgId', '=', link.orgId)
    .where('orderId', '=', order.id)
    .execute()
  const delivery = countedDelivery(deliveries)
  const comment = `Недопоставка по заказу ${order.backOfficeNumber}`
  const request = { ...order, comment, postedAt: null }
  const sale = await saleOf(link, all, request, lines, order.contractId)
  if (typeof sale === 'string') return sale
  return {
    ...sale.head,
    ...TAKING_BACK,
    Статус: 'КВозврату',
    ПричинаВозврата: delivery?.reason ?? comment,
    ВозвращаемыеТовары: sale.goods,
  } satisfies Written<Sets['returnRequest']>
}
