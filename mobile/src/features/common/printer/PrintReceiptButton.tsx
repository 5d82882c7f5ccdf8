import type { Row } from '@sales/domain/entities/registry'
import { isEditable } from '@sales/domain/rules/lifecycle'
import { useTranslation } from 'react-i18next'

import { AppButton } from '../../../components/ui/AppButton'
import { printPaymentReceipt } from '../../../services/printing/receipts'
import { useCan, useWorkspace } from '../../../state/session'
import { usePrinting } from './usePrinting'

/** Shows nothing for a draft or a rejected payment, or where Bluetooth is denied. */
export function PrintReceiptButton({ payment }: { payment: Row<'payments'> }) {
  const { t } = useTranslation('printing')
  const workspace = useWorkspace()
  const takesPayments = useCan('takePayments')
  const { access, print, busy, preview } = usePrinting((job) =>
    printPaymentReceipt(workspace, job, payment),
  )
  if (!takesPayments || !access || access === 'denied' || isEditable(payment.status)) return null
  return (
    <>
      <AppButton
        kind={payment.receiptPrinted ? 'secondary' : 'main'}
        icon="print-outline"
        label={t(payment.receiptPrinted ? 'printCopy' : 'print')}
        busy={busy}
        onPress={print}
      />
      {preview}
    </>
  )
}
