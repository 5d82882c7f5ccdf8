import { useTranslation } from 'react-i18next'

import { Notice } from '../../../components/ui/Notice'
import { useLiveQuery } from '../../../hooks/useLiveQuery'
import { goTo } from '../../../navigation/navigator'
import { useWorkspace } from '../../../state/session'
import { listDocuments } from '../../../storage/queries/documents'
import { describeRejection } from '../documents/describeRejection'

export function useRejectedDocuments() {
  const authorId = useWorkspace().me.id
  return useLiveQuery(listDocuments, { statuses: ['rejected'], authorId, limit: 100 }).data
}

/** Opens the newest; mending or deleting it brings up the next. */
export function RejectedNotice({
  documents,
}: {
  documents: ReturnType<typeof useRejectedDocuments>
}) {
  const { t } = useTranslation('day')
  const newest = documents?.[0]
  if (!newest) return null
  return (
    <Notice
      tone="error"
      title={t('rejected', { count: documents.length })}
      text={[newest.customerName, describeRejection(newest)].filter(Boolean).join(': ')}
      onPress={() => goTo('Document', { type: newest.type, id: newest.id })}
    />
  )
}
