import { useTranslation } from 'react-i18next'

import { StatusPill } from '../../../components/ui/StatusPill'
import { useFormat } from '../../../hooks/useFormat'
import { goTo } from '../../../navigation/navigator'
import { useWorkspace } from '../../../state/session'
import type { DocumentSummary } from '../../../storage/queries/documents'
import { AmountRow } from '../AmountRow'
import { DOCUMENT_LOOKS } from '../documents/documentLooks'
import { useDocumentTitle } from '../documents/useDocumentTitle'

/** A document in its own customer's history, where only a status other than accepted is news. */
export function HistoryRow({ document }: { document: DocumentSummary }) {
  const { t } = useTranslation()
  const format = useFormat()
  const titleOf = useDocumentTitle()
  const { id, type, status, amount, at, authorName, noOrderReason } = document
  const isMine = document.authorId === useWorkspace().me.id
  const notes = [
    format.date(at),
    !isMine && authorName,
    noOrderReason && t('customers:history.noOrder', { reason: noOrderReason }),
  ]
  return (
    <AmountRow
      {...DOCUMENT_LOOKS[type]}
      title={titleOf(document)}
      subtitle={notes.filter(Boolean).join(' · ')}
      amount={amount === null ? null : format.money(amount)}
      status={status !== 'accepted' && <StatusPill status={status} />}
      onPress={() => goTo('Document', { type, id })}
    />
  )
}
