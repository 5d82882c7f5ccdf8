import { AGEING_BANDS } from '@sales/domain/rules/ageing'
import { type Quote } from '@sales/domain/rules/pricing'
import Papa from 'papaparse'

import type { Format } from '../../../i18n/format'
import { i18n } from '../../../i18n/i18n'
import { listOffers, type Offer } from '../../../storage/queries/catalogue'
import { findStatement, type CustomerCard } from '../../../storage/queries/customerCard'
import type { Workspace } from '../../../storage/workspace'
import { volumeTiers } from '../catalogue/volumeTiers'

type Cell = string | null | undefined

const t = i18n.getFixedT(null, ['customers', 'common'])

/** Whatever a spreadsheet would take for a formula. A negative amount is left a number. */
const FORMULA = /^(?!-\d+[.,]\d\d$)\s*[=+\-@]|^[\t\r]/
const BYTE_ORDER_MARK = '\uFEFF'

/** A spreadsheet that writes decimals with a comma expects semicolons between cells. */
function sheetFor({ organisation }: Workspace, { customer, today }: CustomerCard, format: Format) {
  const mark = format.editable(0.5).charAt(1)
  return {
    amount: format.editableAmount,
    file(title: string, rows: Cell[][]) {
      const heading = [
        [title, organisation.name],
        [t('common:customer'), customer.name],
        [t('common:date'), today],
        [t('statement.currency'), organisation.currency],
      ]
      const options = { delimiter: mark === ',' ? ';' : ',', escapeFormulae: FORMULA }
      return {
        name: `${title} ${customer.name} ${today}.csv`,
        mimeType: 'text/csv',
        content: BYTE_ORDER_MARK + Papa.unparse([...heading, ...rows], options),
      }
    },
  }
}

/** One row for each price, so a product with tiers has several and one with no price has none. */
export async function priceListFile(
  workspace: Workspace,
  card: CustomerCard,
  format: Format,
  { contractId, reasonOf }: { contractId: string; reasonOf(offer: Offer, quote: Quote): string },
) {
  const { amount, file } = sheetFor(workspace, card, format)
  const rows = (await listOffers(workspace, { contractId })).flatMap((offer) => {
    const tiers = volumeTiers(offer)
    return [...(offer.quote ? [{ minQty: 1, quote: offer.quote }] : []), ...tiers].map(
      ({ minQty, quote }) => [
        ...[offer.sku, offer.name, offer.unit, format.editable(minQty)],
        ...[amount(quote.price), quote.special?.validTo, reasonOf(offer, quote)],
      ],
    )
  })
  const columns = [
    'priceList.sku',
    'priceList.product',
    'priceList.unit',
    'field.minQty',
    'field.price',
    'field.validTo',
    'priceList.basis',
  ] as const
  return file(t('priceList.title'), [
    [t('list.contracts'), card.contracts.find(({ id }) => id === contractId)?.number],
    [],
    columns.map((key) => t(key)),
    ...rows,
  ])
}

export async function statementFile(workspace: Workspace, card: CustomerCard, format: Format) {
  const { amount, file } = sheetFor(workspace, card, format)
  const { customer, ageing, today } = card
  const { from, opening, entries } = await findStatement(workspace, customer)
  const columns = ['document', 'number', 'charged', 'credited', 'balance'] as const
  return file(t('statement.title'), [
    [],
    [t('common:date'), ...columns.map((column) => t(`statement.${column}`))],
    [from, t('statement.opening'), '', '', '', amount(opening)],
    ...entries.map(({ day, type, number, move, balance }) => [
      ...[day, t(`common:documentType.${type}`), number],
      ...(move < 0 ? ['', amount(-move)] : [amount(move), '']),
      amount(balance),
    ]),
    [today, t('statement.closing'), '', '', '', amount(customer.debt)],
    [],
    [
      t('invoices.title'),
      t('common:date'),
      t('statement.dueDate'),
      t('common:amount'),
      t('statement.unpaid'),
    ],
    ...ageing.open.map((invoice) => [
      ...[invoice.number, invoice.date, invoice.dueDate],
      ...[invoice.amount, invoice.unpaid].map(amount),
    ]),
    [],
    [t('ageing')],
    ...AGEING_BANDS.map((band) => [t(`band.${band}`), amount(ageing.bands[band])]),
  ])
}
