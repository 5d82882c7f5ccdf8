import { CODE_PAGE_CHOICES, type CodePage } from './codePages'
import { centre, DIVIDER, RECEIPT_COLUMNS, spread, wrap } from './columns'
import type { PrintLine } from './escpos'

/** Every amount, date and label comes formatted and translated. */
export type PaymentReceipt = {
  organisation: string
  number: string
  customer: string
  /** The goods paid for, when the payment is linked to an order. */
  lines?: readonly { name: string; qty: string; price: string; amount: string }[] | undefined
  /** The order's total and what was returned, so that the payment doesn't read as a wrong sum. */
  subtotals?: readonly { label: string; amount: string }[] | undefined
  total: string
  method: string
  date: string
  isCopy: boolean
  labels: Record<
    'title' | 'number' | 'customer' | 'total' | 'method' | 'date' | 'copy' | 'notFiscal',
    string
  >
}

export type TestReceipt = {
  organisation: string
  date: string
  /** `hint` tells the reader to choose the number whose sample is readable. */
  labels: Record<'title' | 'hint', string>
}

const CYRILLIC_SAMPLE = 'Съешь ещё этих булок №1'

const plain = (texts: string[]): PrintLine[] => texts.map((text) => ({ text, bold: false }))
const bold = (texts: string[]): PrintLine[] => texts.map((text) => ({ text, bold: true }))

function listGoods({ lines = [], subtotals = [] }: PaymentReceipt): string[] {
  if (lines.length === 0) return []
  return [
    ...lines.flatMap((line) => [
      ...wrap(line.name),
      ...spread(`${line.qty} x ${line.price}`, line.amount),
    ]),
    ...subtotals.flatMap(({ label, amount }) => spread(label, amount)),
    DIVIDER,
  ]
}

export function layOutPaymentReceipt(receipt: PaymentReceipt): PrintLine[] {
  const { labels } = receipt
  return [
    ...bold(centre(receipt.organisation)),
    ...plain(centre(labels.title)),
    ...bold(receipt.isCopy ? centre(`*** ${labels.copy} ***`) : []),
    ...plain([
      DIVIDER,
      ...spread(labels.number, receipt.number),
      ...spread(labels.date, receipt.date),
      ...spread(labels.customer, receipt.customer),
      DIVIDER,
      ...listGoods(receipt),
    ]),
    ...bold(spread(labels.total, receipt.total)),
    ...plain([...spread(labels.method, receipt.method), DIVIDER, ...centre(labels.notFiscal)]),
  ]
}

/** Prints a sample in every code page, numbered from 1 in the order of CODE_PAGE_CHOICES. */
export function layOutTestReceipt({ organisation, date, labels }: TestReceipt): PrintLine[] {
  const sample = (codePage: CodePage, at: number): PrintLine => ({
    text: `${at + 1}. ${CYRILLIC_SAMPLE}`,
    bold: false,
    codePage,
  })
  const ruler = Array.from({ length: RECEIPT_COLUMNS }, (_, at) => (at + 1) % 10).join('')
  return [
    ...bold(centre(organisation)),
    ...plain([...centre(labels.title), ...centre(date), ruler, DIVIDER, ...wrap(labels.hint)]),
    ...CODE_PAGE_CHOICES.map(sample),
    ...plain([DIVIDER]),
  ]
}
