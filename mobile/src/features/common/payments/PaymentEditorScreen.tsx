import { isEditable } from '@sales/domain/rules/lifecycle'
import * as React from 'react'
import { useTranslation } from 'react-i18next'

import { FailureView } from '../../../components/ui/FailureView'
import { LoadingView } from '../../../components/ui/LoadingView'
import { Page } from '../../../components/ui/Page'
import { useLiveQuery } from '../../../hooks/useLiveQuery'
import { ScreenBar } from '../../../navigation/ScreenBar'
import type { ScreenProps } from '../../../navigation/types'
import { useWorkspace } from '../../../state/session'
import { findPayment } from '../../../storage/queries/payments'
import { PaymentForm } from './PaymentForm'

function StoredPaymentEditor({ id }: { id: string }) {
  const { t } = useTranslation()
  const { data: payment, error } = useLiveQuery(findPayment, id)
  if (payment && isEditable(payment.status))
    return <PaymentForm initial={payment} stored={payment} />
  return (
    <Page bar={<ScreenBar title={t('documentType.payment')} />}>
      {payment === undefined && !error ? (
        <LoadingView />
      ) : (
        <FailureView text={t('errors:refusal.not_editable')} />
      )}
    </Page>
  )
}

export function PaymentEditorScreen(props: ScreenProps<'PaymentEditor'>) {
  const [id] = React.useState(useWorkspace().newId)
  if ('id' in props) return <StoredPaymentEditor id={props.id} />
  const { customerId, orderId = null, amount = 0 } = props
  return <PaymentForm initial={{ id, customerId, orderId, amount, method: 'cashRegister' }} />
}
