import type { Attachment } from '@sales/domain/entities/chat'
import type { Subject } from '@sales/domain/protocol/chat'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { Card } from '../../../components/ui/Card'
import { ListRow } from '../../../components/ui/ListRow'
import { StatusPill } from '../../../components/ui/StatusPill'
import { useFormat } from '../../../hooks/useFormat'
import { useLiveQuery } from '../../../hooks/useLiveQuery'
import { findSubject } from '../../../storage/queries/messages'
import { CreditRequestCard } from '../credit/CreditRequestCard'
import { useDocumentTitle } from '../documents/useDocumentTitle'
import { openTarget } from '../inbox/openLink'
import { StoredPhoto } from '../photos/StoredPhoto'

export const SUBJECT_ICONS = {
  customer: 'storefront-outline',
  product: 'cube-outline',
  document: 'receipt-outline',
} as const

const PHOTO_SIDE = 200

/** Drawn from the reader's own data, so it is always current and shows nothing beyond their scope. */
function SubjectCard({ subject }: { subject: Subject }) {
  const { t } = useTranslation(['chat', 'common'])
  const format = useFormat()
  const titleOf = useDocumentTitle()
  const { data: found } = useLiveQuery(findSubject, subject)
  const { customer, product, document } = found ?? {}
  function describe() {
    if (customer)
      return { title: customer.name, subtitle: t('debt', { amount: format.money(customer.debt) }) }
    if (product) {
      const quantity = format.quantity(product.stockQty, product.unit)
      return { title: product.name, subtitle: t('stock', { quantity }) }
    }
    if (document && subject.kind === 'document') {
      const sum = 'amount' in document ? document.amount : 'total' in document ? document.total : 0
      return {
        title: titleOf({ type: subject.type, ...document }),
        subtitle: [document.customerName, sum && format.money(sum)].filter(Boolean).join(' · '),
      }
    }
    return {
      title: t(`attachment.${subject.kind}`),
      subtitle: found === null ? t('unavailable') : null,
    }
  }

  return (
    <Card
      padded={false}
      className="gap-1 p-2.5"
      testID="subject-card"
      onPress={found ? () => openTarget(subject) : undefined}
    >
      <ListRow
        icon={found === null ? 'lock-closed-outline' : SUBJECT_ICONS[subject.kind]}
        hue={found ? 'brand' : 'idle'}
        {...describe()}
        chevron={!!found}
      />
      {document && (
        <View className="flex-row">
          <StatusPill status={document.status} />
        </View>
      )}
    </Card>
  )
}

export function AttachmentView({ attachment }: { attachment: Attachment }) {
  if (attachment.kind === 'photo') return <StoredPhoto id={attachment.id} size={PHOTO_SIDE} />
  if (attachment.kind === 'credit') return <CreditRequestCard request={attachment} inThread />
  return <SubjectCard subject={attachment} />
}
