import { Card } from '../../../components/ui/Card'
import { ListRow } from '../../../components/ui/ListRow'
import { useLiveQuery } from '../../../hooks/useLiveQuery'
import { findBuyer } from '../../../storage/queries/orders'

type Props = {
  /** A stored draft still has the name of a customer who has left this phone. */
  draft: { customerId: string; customerName?: string }
  /** In place of the address. */
  note?: string | null
}

/** Whom the document or the terms in an editor are for. */
export function CustomerHeading({ draft, note }: Props) {
  const { data: customer } = useLiveQuery(findBuyer, draft.customerId)
  return (
    <Card padded={false} className="p-3" testID="for-customer">
      <ListRow
        icon="storefront-outline"
        title={customer?.name ?? draft.customerName ?? ''}
        subtitle={note ?? customer?.address}
      />
    </Card>
  )
}
