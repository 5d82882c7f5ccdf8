import { DOCUMENT_TYPES, type DocumentType } from '@sales/domain/protocol/documents'
import { STATUSES, type Status } from '@sales/domain/rules/lifecycle'
import * as React from 'react'
import { useTranslation } from 'react-i18next'

import { FilterChips } from '../../../components/ui/FilterChips'
import { Notice } from '../../../components/ui/Notice'
import { OptionRow } from '../../../components/ui/OptionRow'
import { Page } from '../../../components/ui/Page'
import { RecordList } from '../../../components/ui/RecordList'
import { SearchBand } from '../../../components/ui/SearchBand'
import { Sheet } from '../../../components/ui/Sheet'
import { useLiveQuery } from '../../../hooks/useLiveQuery'
import { usePagedLimit } from '../../../hooks/usePagedLimit'
import { useRefresh } from '../../../hooks/useRefresh'
import { ScreenBar } from '../../../navigation/ScreenBar'
import { useCan } from '../../../state/session'
import { countOwnUnsent } from '../../../storage/queries/day'
import { countOwnRejected, listDocuments } from '../../../storage/queries/documents'
import { DocumentCard } from './DocumentCard'
import { DOCUMENT_LOOKS } from './documentLooks'
import { SendNowButton } from './SendNowButton'

export function DocumentsScreen() {
  const { t } = useTranslation(['documents', 'common'])
  const [search, setSearch] = React.useState('')
  const [status, setStatus] = React.useState<Status | 'all'>('all')
  const [type, setType] = React.useState<DocumentType | null>(null)
  const [choosingType, setChoosingType] = React.useState(false)
  const filter = {
    search: React.useDeferredValue(search),
    statuses: status === 'all' ? undefined : [status],
    types: type ? [type] : undefined,
  }
  const { limit, pageKey, showMore } = usePagedLimit(filter)
  const { data: documents, error } = useLiveQuery(listDocuments, { ...filter, limit })
  const unsent = useLiveQuery(countOwnUnsent).data?.queued ?? 0
  const { data: rejected = 0 } = useLiveQuery(countOwnRejected)

  // Managers post nothing, and others' documents reach them only once sent.
  const statuses = useCan('manageTeam')
    ? STATUSES.filter((each) => each !== 'draft' && each !== 'queued')
    : STATUSES

  const band = (
    <SearchBand
      value={search}
      onChangeText={setSearch}
      placeholder={t('search')}
      filter={{
        icon: 'funnel-outline',
        label: t('filterByType'),
        dot: type !== null,
        onPress: () => setChoosingType(true),
      }}
    >
      <FilterChips
        options={[
          { value: 'all', label: t('common:all') },
          ...statuses.map((value) => ({ value, label: t(`common:status.${value}`) })),
        ]}
        value={status}
        onChange={setStatus}
      />
    </SearchBand>
  )
  const showsRejected = rejected > 0 && status === 'all'
  const header = (unsent > 0 || showsRejected) && (
    <>
      {showsRejected && (
        <Notice
          tone="error"
          title={t('toFix', { count: rejected })}
          onPress={() => setStatus('rejected')}
        />
      )}
      {unsent > 0 && (
        <Notice
          tone="waiting"
          icon="cloud-upload-outline"
          title={t('unsent', { count: unsent })}
          text={t('sendsItself')}
        >
          <SendNowButton />
        </Notice>
      )}
    </>
  )

  return (
    <Page scroll={false} bar={<ScreenBar title={t('title')} />} band={band}>
      <RecordList
        pageKey={pageKey}
        items={documents}
        error={error}
        keyOf={({ id }) => id}
        renderItem={(document) => <DocumentCard document={document} />}
        header={header}
        searching={Boolean(search)}
        empty={
          status === 'all' && !type
            ? { icon: 'receipt-outline', title: t('empty.title'), text: t('empty.text') }
            : { icon: 'funnel-outline', title: t('noneSuch.title'), text: t('noneSuch.text') }
        }
        onEndReached={() => showMore(documents)}
        {...useRefresh()}
      />
      <Sheet
        visible={choosingType}
        title={t('filterByType')}
        onClose={() => setChoosingType(false)}
      >
        {[null, ...DOCUMENT_TYPES].map((each) => (
          <OptionRow
            key={each}
            label={each ? t(`common:documentType.${each}`) : t('allTypes')}
            icon={each ? DOCUMENT_LOOKS[each].icon : 'albums-outline'}
            selected={each === type}
            onPress={() => {
              setType(each)
              setChoosingType(false)
            }}
          />
        ))}
      </Sheet>
    </Page>
  )
}
