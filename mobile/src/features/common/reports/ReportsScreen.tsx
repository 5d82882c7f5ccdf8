import * as React from 'react'
import { useTranslation } from 'react-i18next'

import { Band } from '../../../components/ui/Band'
import { ListRow } from '../../../components/ui/ListRow'
import { Page } from '../../../components/ui/Page'
import { Picture } from '../../../components/ui/Picture'
import { RecordList } from '../../../components/ui/RecordList'
import { SegmentedTabs } from '../../../components/ui/SegmentedTabs'
import { Tag } from '../../../components/ui/Tag'
import { useFormat } from '../../../hooks/useFormat'
import { useLiveQuery } from '../../../hooks/useLiveQuery'
import { usePagedLimit } from '../../../hooks/usePagedLimit'
import { useRefresh } from '../../../hooks/useRefresh'
import { goTo } from '../../../navigation/navigator'
import { ScreenBar } from '../../../navigation/ScreenBar'
import { listReports, type ReportFilter } from '../../../storage/queries/reports'
import { ListedCard } from '../ListedCard'
import { PhotoPicture } from '../photos/StoredPhoto'

const THUMBNAIL_SIDE = 56

export function ReportsScreen() {
  const { t } = useTranslation(['reports', 'common', 'shell'])
  const format = useFormat()
  const refresh = useRefresh()
  const [filter, setFilter] = React.useState<ReportFilter>('toReview')
  const { limit, pageKey, showMore } = usePagedLimit({ filter })
  const { data, error } = useLiveQuery(listReports, filter, limit)
  const options = [
    { value: 'toReview', label: t('toReview') },
    { value: 'all', label: t('common:all') },
  ] as const
  return (
    <Page
      scroll={false}
      bar={<ScreenBar title={t('shell:screen.Reports')} />}
      band={
        <Band>
          <SegmentedTabs options={options} value={filter} onChange={setFilter} />
        </Band>
      }
    >
      <RecordList
        key={pageKey}
        {...refresh}
        items={data}
        error={error}
        keyOf={({ id }) => id}
        onEndReached={() => showMore(data)}
        empty={{ icon: 'clipboard-outline', title: t(`empty.${filter}`), text: t('emptyText') }}
        renderItem={({
          id,
          customerName,
          templateName,
          authorName,
          postedAt,
          photoIds,
          reviewedAt,
        }) => (
          <ListedCard
            id={id}
            className="gap-2"
            onPress={() => goTo('Document', { type: 'outlet-report', id })}
          >
            <ListRow
              leading={
                photoIds[0] ? (
                  <PhotoPicture key={photoIds[0]} id={photoIds[0]} label="" side={THUMBNAIL_SIDE} />
                ) : (
                  <Picture source={null} icon="clipboard-outline" size={THUMBNAIL_SIDE} />
                )
              }
              chevron
              title={customerName}
              subtitle={`${templateName} · ${authorName}\n${postedAt ? format.dateTime(postedAt) : ''}`}
            />
            {!!reviewedAt && <Tag tone="success" icon="checkmark" label={t('reviewed')} />}
          </ListedCard>
        )}
      />
    </Page>
  )
}
