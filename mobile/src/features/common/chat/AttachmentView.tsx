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
import { openTarget } from '../inbox/openLink'
import { StoredPhoto } from '../photos/StoredPhoto'

export const SUBJECT_ICONS = {
  customer: 'business-outline',
  product: 'cube-outline',
  document: 'receipt-outline',
} as const

const PHOTO_SIDE = 200

/** Drawn from the reader's own data, so it is always current and shows nothing beyond their scope. */
function SubjectCard({ subject }: { subject: Subject }) {
  const { t } = useTranslation(['chat', 'common'])
  const format = useFormat()
  const { data: found } = useLiveQuery(findSubject, subject)
  const { customer, product, document } = found ?? {}
  let [title, subtitle] = [
    t(`attachment.${subject.kind}`),
    found === null ? t('unavailable') : '',
  ] as string[]
  if (customer)
    [title, subtitle] = [customer.name, t('debt', { amount: format.money(customer.debt) })]
  if (product)
    [title, subtitle] = [
      product.name,
      t('stock', { quantity: format.quantity(product.stockQty, product.unit) }),
    ]
  if (document && subject.kind === 'document') {
    const sum = 'amount' in document ? document.amount : 'total' in document ? document.total : 0
    title = `${t(`common:documentType.${subject.type}`)} ${document.backOfficeNumber ?? ''}`
    subtitle = [document.customerName, sum && format.money(sum)].filter(Boolean).join(' · ')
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
        title={title ?? ''}
        subtitle={subtitle}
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
