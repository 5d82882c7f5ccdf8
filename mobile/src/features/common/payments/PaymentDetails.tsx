import type { Row } from '@sales/domain/entities/registry'
import { useTranslation } from 'react-i18next'

import { AppText } from '../../../components/ui/AppText'
import { Card } from '../../../components/ui/Card'
import { FittedFigure } from '../../../components/ui/FittedFigure'
import { Notice } from '../../../components/ui/Notice'
import { Tag } from '../../../components/ui/Tag'
import { TintedIcon } from '../../../components/ui/TintedIcon'
import { useFormat } from '../../../hooks/useFormat'
import { FlagNotices } from '../deliveries/FlagNotices'
import { LinkedOrder } from '../deliveries/LinkedOrder'
import { PrintReceiptButton } from '../printer/PrintReceiptButton'
import { METHOD_ICONS } from './methodIcons'

export function PaymentDetails({ document }: { document: Row<'payments'> }) {
  const { t } = useTranslation()
  const format = useFormat()
  const { method, status } = document
  return (
    <>
      <FlagNotices flags={document.flags} />
      <Card className="items-center gap-1.5">
        <TintedIcon name={METHOD_ICONS[method]} hue="emerald" size={48} shape="circle" />
        <FittedFigure centred value={format.money(document.amount)} testID="payment-amount" />
        <AppText tone="muted">{t(`paymentMethod.${method}`)}</AppText>
        {document.receiptPrinted && (
          <Tag tone="success" icon="print-outline" label={t('payments:printed')} />
        )}
      </Card>
      <PrintReceiptButton payment={document} />
      {status === 'rejected' && method === 'cashRegister' && (
        <Notice
          tone="waiting"
          icon="wallet-outline"
          title={t('payments:cashStays')}
          text={t('payments:cashStaysText')}
        />
      )}
      <LinkedOrder orderId={document.orderId} />
    </>
  )
}
