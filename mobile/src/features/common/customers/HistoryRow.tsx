import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { AppText } from '../../../components/ui/AppText'
import { ListRow } from '../../../components/ui/ListRow'
import { StatusPill } from '../../../components/ui/StatusPill'
import { useFormat } from '../../../hooks/useFormat'
import { goTo } from '../../../navigation/navigator'
import type { DocumentSummary } from '../../../storage/queries/documents'
import { DOCUMENT_LOOKS } from '../documents/documentLooks'

/** A document in its own customer's history, where only a status other than accepted is news. */
export function HistoryRow({ document }: { document: DocumentSummary }) {
  const { t } = useTranslation()
  const format = useFormat()
  const { id, type, orderType, status, amount, backOfficeNumber, at, authorName } = document
  return (
    <ListRow
      icon={DOCUMENT_LOOKS[type].icon}
      hue={DOCUMENT_LOOKS[type].hue}
      title={[t(`documentType.${orderType ?? type}`), backOfficeNumber].filter(Boolean).join(' ')}
      subtitle={`${format.date(at)} · ${authorName}`}
      chevron={false}
      trailing={
        <View className="items-end gap-1">
          {amount !== null && <AppText variant="strong">{format.money(amount)}</AppText>}
          {status !== 'accepted' && <StatusPill status={status} />}
        </View>
      }
      onPress={() => goTo('Document', { type, id })}
    />
  )
}
