import { useTranslation } from 'react-i18next'

import { Page } from '../../../components/ui/Page'
import { RecordList } from '../../../components/ui/RecordList'
import { usePagedLimit } from '../../../hooks/usePagedLimit'
import { useServerQuery } from '../../../hooks/useServerQuery'
import { describeError } from '../../../i18n/describeError'
import { ScreenBar } from '../../../navigation/ScreenBar'
import { fetchAuditLog } from '../../../services/api/admin'
import { AuditCard } from './AuditCard'

export function AuditLogScreen({ subjectId }: { subjectId?: string }) {
  const { t } = useTranslation(['admin', 'shell'])
  const { limit, showMore } = usePagedLimit({ subjectId })
  const { data, error, reload } = useServerQuery(fetchAuditLog, subjectId, limit)
  return (
    <Page
      scroll={false}
      bar={<ScreenBar title={t(subjectId ? 'user.history' : 'shell:screen.AuditLog')} />}
    >
      <RecordList
        items={data?.items}
        error={error && describeError(error)}
        onRefresh={reload}
        onEndReached={() => showMore(data?.items)}
        gap={8}
        keyOf={({ position }) => String(position)}
        empty={{ icon: 'list-outline', title: t('log.empty'), text: t('audit.emptyText') }}
        renderItem={(entry) => <AuditCard entry={entry} names={data?.names ?? {}} />}
      />
    </Page>
  )
}
