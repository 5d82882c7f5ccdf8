import type { Row } from '@sales/domain/entities/registry'
import { Refusal } from '@sales/domain/protocol/refusal'
import { encodeReceipt, type PrintLine } from '@sales/domain/receipt/escpos'
import { layOutPaymentReceipt, layOutTestReceipt } from '@sales/domain/receipt/layout'
import { receiptNumber } from '@sales/domain/receipt/number'
import { lineAmount, totalOf } from '@sales/domain/rules/money'

import type { Format } from '../../i18n/format'
import { i18n } from '../../i18n/i18n'
import { markReceiptPrinted } from '../../storage/commands/receipts'
import type { PrinterChoice } from '../../storage/printerChoice'
import { loadReceiptFacts } from '../../storage/queries/receipts'
import type { Workspace } from '../../storage/workspace'
import type { PrintResult } from '../device/printerTypes'

export interface PrintJob {
  printer: PrinterChoice
  format: Format
  printBytes(printerId: string, bytes: Uint8Array): Promise<PrintResult>
}

async function print({ printer, printBytes }: PrintJob, lines: PrintLine[]) {
  const result = await printBytes(printer.id, encodeReceipt(lines, printer.codePage))
  if (!result.ok) throw new Refusal(`printer_${result.reason}`, 'The receipt was not printed')
}

export async function printPaymentReceipt(
  workspace: Workspace,
  job: PrintJob,
  payment: Row<'payments'>,
) {
  const t = i18n.getFixedT(null, 'printing')
  const { format } = job
  const { isCopy, lines, returned } = await loadReceiptFacts(workspace, payment)
  const receipt = layOutPaymentReceipt({
    organisation: workspace.organisation.name,
    number: receiptNumber(payment),
    customer: payment.customerName,
    lines: lines.map((line) => ({
      name: line.name,
      qty: format.quantity(line.qty, line.unit),
      price: format.amount(line.price),
      amount: format.amount(lineAmount(line)),
    })),
    subtotals: [
      { label: t('receipt.linesTotal'), amount: format.amount(totalOf(lines)) },
      ...(returned > 0 ? [{ label: t('receipt.returned'), amount: format.amount(-returned) }] : []),
    ],
    // A printer's character sets have no currency signs.
    total: `${format.amount(payment.amount)} ${workspace.organisation.currency}`,
    method: i18n.t(`paymentMethod.${payment.method}`),
    date: format.dateTime(payment.postedAt ?? payment.createdAt),
    isCopy,
    labels: t('receipt', { returnObjects: true }),
  })
  await print(job, receipt)
  await markReceiptPrinted(workspace, payment)
}

export function printTestReceipt({ organisation, now }: Workspace, job: PrintJob) {
  const labels = i18n.t('printing:testReceipt', { returnObjects: true })
  const date = job.format.dateTime(now().toISOString())
  return print(job, layOutTestReceipt({ organisation: organisation.name, date, labels }))
}
