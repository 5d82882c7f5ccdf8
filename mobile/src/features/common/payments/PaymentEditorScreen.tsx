import * as React from 'react'

import type { ScreenProps } from '../../../navigation/types'
import { useWorkspace } from '../../../state/session'
import { StoredEditor } from '../documents/StoredEditor'
import { PaymentForm } from './PaymentForm'

export function PaymentEditorScreen(props: ScreenProps<'PaymentEditor'>) {
  const [id] = React.useState(useWorkspace().newId)
  if ('id' in props)
    return (
      <StoredEditor type="payment" id={props.id}>
        {(stored) => <PaymentForm initial={stored} />}
      </StoredEditor>
    )
  const { customerId, orderId = null, amount = 0 } = props
  return <PaymentForm initial={{ id, customerId, orderId, amount, method: 'cashRegister' }} />
}
