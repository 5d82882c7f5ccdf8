import { useTranslation } from 'react-i18next'

import { Card } from '../../../components/ui/Card'
import { useFormat } from '../../../hooks/useFormat'
import { goTo } from '../../../navigation/navigator'
import type { Stop } from '../../../storage/queries/stops'
import { AmountRow } from '../../common/AmountRow'
import { DOCUMENT_LOOKS } from '../../common/documents/documentLooks'

/** Rejected ones are shown too, or their money could be asked for again. */
export function StopDocuments({ stop: { payments, returns } }: { stop: Stop }) {
  const { t } = useTranslation()
  const format = useFormat()
  const documents = [
    ...returns.map((each) => ({
      ...each,
      type: 'return' as const,
      title: t('documentType.return'),
      amount: each.total,
    })),
    ...payments.map((each) => ({
      ...each,
      type: 'payment' as const,
      title: t(`paymentMethod.${each.method}`),
    })),
  ].filter(({ deletedAt }) => !deletedAt)
  if (documents.length === 0) return null
  return (
    <Card className="gap-3">
      {documents.map(({ id, type, title, status, amount }) => (
        <AmountRow
          key={id}
          {...DOCUMENT_LOOKS[type]}
          title={title}
          subtitle={t(`status.${status}`)}
          amount={format.money(amount)}
          onPress={() => goTo('Document', { type, id })}
        />
      ))}
    </Card>
  )
}
