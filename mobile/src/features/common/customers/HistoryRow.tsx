import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { AppText } from '../../../components/ui/AppText'
import { StatusPill } from '../../../components/ui/StatusPill'
import { useFormat } from '../../../hooks/useFormat'
import { goTo } from '../../../navigation/navigator'
import type { DocumentSummary } from '../../../storage/queries/documents'
import { AmountRow } from '../AmountRow'
import { DOCUMENT_LOOKS } from '../documents/documentLooks'

/** A document in its own customer's history, where only a status other than accepted is news. */
export function HistoryRow({ document }: { document: DocumentSummary }) {
  const { t } = useTranslation()
  const format = useFormat()
  const { id, type, orderType, status, amount, backOfficeNumber, at, authorName, noOrderReason } =
    document
  return (
    <AmountRow
      {...DOCUMENT_LOOKS[type]}
      title={[t(`documentType.${orderType ?? type}`), backOfficeNumber].filter(Boolean).join(' ')}
      subtitle={`${format.date(at)} · ${authorName}`}
      amount={amount === null ? null : format.money(amount)}
      onPress={() => goTo('Document', { type, id })}
    >
      {!!noOrderReason && (
        <AppText variant="label" tone="waiting" numberOfLines={2}>
          {t('customers:history.noOrder', { reason: noOrderReason })}
        </AppText>
      )}
      {status !== 'accepted' && (
        <View className="flex-row">
          <StatusPill status={status} />
        </View>
      )}
    </AmountRow>
  )
}
