import * as React from 'react'
import { useTranslation } from 'react-i18next'

import { FilterChips } from '../../../components/ui/FilterChips'
import type { IconAction } from '../../../components/ui/IconButton'
import { Page } from '../../../components/ui/Page'
import { RecordList } from '../../../components/ui/RecordList'
import { SearchBand } from '../../../components/ui/SearchBand'
import { useLiveQuery } from '../../../hooks/useLiveQuery'
import { useRefresh } from '../../../hooks/useRefresh'
import { goTo } from '../../../navigation/navigator'
import { ScreenBar } from '../../../navigation/ScreenBar'
import { useCan, useWorkspace } from '../../../state/session'
import { CUSTOMER_FILTERS, type CustomerFilter } from '../../../storage/queries/customers'
import { listDocuments } from '../../../storage/queries/documents'
import { DocumentCard } from '../documents/DocumentCard'
import { CustomerRow } from './CustomerRow'
import { DEFAULT_OPTIONS, ListOptionsSheet } from './ListOptionsSheet'
import { useCustomerList } from './useCustomerList'

const OPEN_PROPOSALS = {
  types: ['customer'],
  statuses: ['draft', 'queued', 'sent', 'rejected'],
  limit: 3,
} as const

export function CustomersScreen() {
  const { t } = useTranslation('customers')
  const [search, setSearch] = React.useState('')
  const [filters, setFilters] = React.useState<CustomerFilter[]>([])
  const [options, setOptions] = React.useState(DEFAULT_OPTIONS)
  const [choosing, setChoosing] = React.useState(false)
  const { items, error, pageKey, showMore } = useCustomerList({ search, filters, ...options })
  const proposes = useCan('proposeCustomers')
  const { data: proposals = [] } = useLiveQuery(listDocuments, {
    ...OPEN_PROPOSALS,
    authorId: useWorkspace().me.id,
  })
  const administers = useCan('administer')
  const offered = useCan('seePrices') ? CUSTOMER_FILTERS : (['overdue'] as const)
  const isNarrowed = Boolean(options.category || options.agentId)
  const showsLastOrder = options.sort === 'lastOrder' || filters.includes('quiet')

  const filter: IconAction = {
    icon: 'options-outline',
    label: t('options'),
    dot: isNarrowed,
    onPress: () => setChoosing(true),
  }
  const add: IconAction = {
    icon: 'add',
    label: t('newCustomer'),
    onPress: () => goTo(proposes ? 'CustomerProposal' : 'CustomerEditor', {}),
  }
  const importFile = {
    label: t('empty.import'),
    onPress: () => goTo('FileImport', { kind: 'customers' }),
  }
  const barActions: IconAction[] = administers
    ? [
        {
          icon: 'settings-outline',
          label: t('defaults.title'),
          onPress: () => goTo('DefaultTerms'),
        },
      ]
    : []

  function handleFilter(pressed: CustomerFilter) {
    setFilters(
      filters.includes(pressed)
        ? filters.filter((each) => each !== pressed)
        : [...filters, pressed],
    )
  }

  return (
    <Page
      scroll={false}
      bar={<ScreenBar title={t('title')} actions={barActions} />}
      band={
        <SearchBand
          value={search}
          onChangeText={setSearch}
          placeholder={t('searchHint')}
          filter={filter}
          action={proposes || administers ? add : undefined}
        >
          <FilterChips
            options={offered.map((value) => ({ value, label: t(`filter.${value}`) }))}
            value={filters}
            onChange={handleFilter}
          />
        </SearchBand>
      }
    >
      <RecordList
        pageKey={pageKey}
        {...useRefresh()}
        items={items}
        error={error}
        header={
          proposes &&
          search === '' &&
          proposals.length > 0 &&
          proposals.map((document) => <DocumentCard key={document.id} document={document} />)
        }
        keyOf={({ id }) => id}
        renderItem={(customer) => (
          <CustomerRow customer={customer} showsLastOrder={showsLastOrder} />
        )}
        searching={search !== ''}
        onEndReached={showMore}
        empty={
          filters.length > 0 || isNarrowed
            ? { icon: 'funnel-outline', title: t('empty.filtered'), text: t('empty.loosen') }
            : {
                icon: 'people-outline',
                title: t('empty.title'),
                text: t(administers ? 'empty.add' : 'empty.wait'),
                action: administers ? importFile : undefined,
              }
        }
      />
      {choosing && (
        <ListOptionsSheet
          options={options}
          onChange={setOptions}
          onClose={() => setChoosing(false)}
        />
      )}
    </Page>
  )
}
