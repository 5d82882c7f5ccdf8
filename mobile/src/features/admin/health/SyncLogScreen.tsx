import {
  SYNC_LOG_DAYS,
  SYNC_SOURCES,
  type SyncLogEntry,
  type SyncSource,
} from '@sales/domain/protocol/admin'
import * as React from 'react'
import { useTranslation } from 'react-i18next'

import { AppText } from '../../../components/ui/AppText'
import { Band } from '../../../components/ui/Band'
import { Card } from '../../../components/ui/Card'
import { FilterChips } from '../../../components/ui/FilterChips'
import { ListRow } from '../../../components/ui/ListRow'
import { Page } from '../../../components/ui/Page'
import { RecordList } from '../../../components/ui/RecordList'
import { useFormat } from '../../../hooks/useFormat'
import { usePagedLimit } from '../../../hooks/usePagedLimit'
import { useServerQuery } from '../../../hooks/useServerQuery'
import { describeError } from '../../../i18n/describeError'
import { ScreenBar } from '../../../navigation/ScreenBar'
import { fetchSyncLog } from '../../../services/api/admin'

type Shown = 'all' | 'errors' | SyncSource

function Entry({ entry }: { entry: SyncLogEntry }) {
  const { t } = useTranslation(['admin', 'common'])
  const format = useFormat()
  const { source, action, userName, at, error, syncCounts, times } = entry
  const what = t([`log.action.${action}`, `common:documentType.${action}`], {
    defaultValue: action,
  })
  const counts = Object.entries(syncCounts ?? {}).map(
    ([name, count]) => `${t(`log.count.${name}`, { defaultValue: name })}: ${count}`,
  )
  return (
    <Card className="gap-2">
      <ListRow
        icon={error ? 'alert-circle-outline' : 'checkmark-circle-outline'}
        hue={error ? 'error' : 'success'}
        title={`${t(`log.source.${source}`)} · ${what}`}
        subtitle={[format.dateTime(at), userName].filter(Boolean).join(' · ')}
        trailing={times > 1 ? `×${times}` : undefined}
      />
      <AppText selectable tone={error ? 'error' : 'body'}>
        {error ?? (counts.join(' · ') || t('log.noChange'))}
      </AppText>
    </Card>
  )
}

export function SyncLogScreen({ userId }: { userId?: string }) {
  const { t } = useTranslation(['admin', 'common'])
  const [shown, setShown] = React.useState<Shown>('all')
  const filter = {
    userId,
    errorsOnly: shown === 'errors',
    source: SYNC_SOURCES.find((each) => each === shown),
  }
  const { limit, pageKey, showMore } = usePagedLimit(filter)
  const { data, error, reload } = useServerQuery(fetchSyncLog, filter, limit)
  return (
    <Page
      scroll={false}
      bar={
        <ScreenBar
          title={t('log.title')}
          actions={[{ icon: 'refresh', label: t('common:refresh'), onPress: reload }]}
        />
      }
      band={
        <Band>
          <FilterChips<Shown>
            value={shown}
            onChange={setShown}
            options={[
              { value: 'all', label: t('common:all') },
              { value: 'errors', label: t('log.errors') },
              ...SYNC_SOURCES.map((source) => ({
                value: source,
                label: t(`log.source.${source}`),
              })),
            ]}
          />
        </Band>
      }
    >
      <RecordList
        pageKey={pageKey}
        items={data}
        error={error && describeError(error)}
        onRefresh={reload}
        onEndReached={() => showMore(data)}
        gap={8}
        keyOf={({ id }) => id}
        empty={{
          icon: 'pulse-outline',
          title: t('log.empty'),
          text: t('log.emptyText', { days: SYNC_LOG_DAYS }),
        }}
        renderItem={(entry) => <Entry entry={entry} />}
      />
    </Page>
  )
}
