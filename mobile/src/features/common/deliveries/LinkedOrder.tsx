import { orderValue } from '@sales/domain/rules/credit'

import { Card } from '../../../components/ui/Card'
import { useFormat } from '../../../hooks/useFormat'
import { useLiveQuery } from '../../../hooks/useLiveQuery'
import { goTo } from '../../../navigation/navigator'
import { findLinkedOrder } from '../../../storage/queries/payments'
import { AmountRow } from '../AmountRow'
import { useDocumentTitle } from '../documents/useDocumentTitle'

/** Shows nothing where the order is out of the reader's sight. */
export function LinkedOrder({ orderId }: { orderId: string | null }) {
  const format = useFormat()
  const titleOf = useDocumentTitle()
  const { data: order } = useLiveQuery(findLinkedOrder, orderId)
  if (!order) return null
  return (
    <Card>
      <AmountRow
        icon="cart-outline"
        title={titleOf(order)}
        subtitle={format.date(order.postedAt ?? order.createdAt)}
        amount={format.money(orderValue(order))}
        onPress={() => goTo('Document', { type: 'order', id: order.id })}
      />
    </Card>
  )
}
