import * as React from 'react'
import { useTranslation } from 'react-i18next'

import { FilterChips } from '../../../components/ui/FilterChips'
import type { IconAction } from '../../../components/ui/IconButton'
import { RecordList } from '../../../components/ui/RecordList'
import { SearchBand } from '../../../components/ui/SearchBand'
import { useLiveQuery } from '../../../hooks/useLiveQuery'
import { usePagedLimit } from '../../../hooks/usePagedLimit'
import { useRefresh } from '../../../hooks/useRefresh'
import { useWorkspace } from '../../../state/session'
import { listOffers, listProductGroups, type Offer } from '../../../storage/queries/catalogue'
import { prepareProductSearch } from '../../../storage/queries/productIndex'

type Props = {
  contractId?: string | null
  renderOffer: (offer: Offer) => React.ReactElement
  action?: IconAction
  header?: React.ReactNode
}

const ALL_GROUPS = ''

/** The searchable catalogue, for a Page or a Sheet that does not scroll by itself. */
export function OfferList({ contractId, renderOffer, action, header }: Props) {
  const { t } = useTranslation(['catalogue', 'common'])
  const [search, setSearch] = React.useState('')
  const [groupId, setGroupId] = React.useState(ALL_GROUPS)
  const filter = { search: React.useDeferredValue(search), groupId }
  const { limit, pageKey, showMore } = usePagedLimit(filter)
  const { data: groups = [] } = useLiveQuery(listProductGroups)
  const { data: offers, error } = useLiveQuery(listOffers, { ...filter, contractId, limit })
  const workspace = useWorkspace()
  const hasLoaded = offers !== undefined

  React.useEffect(() => {
    if (hasLoaded) prepareProductSearch(workspace)
  }, [workspace, hasLoaded])

  return (
    <>
      <SearchBand value={search} onChangeText={setSearch} placeholder={t('search')} action={action}>
        {groups.length > 1 && (
          <FilterChips
            options={[
              { value: ALL_GROUPS, label: t('common:all') },
              ...groups.map(({ id, name }) => ({ value: id, label: name })),
            ]}
            value={groupId}
            onChange={setGroupId}
          />
        )}
      </SearchBand>
      <RecordList
        pageKey={pageKey}
        items={offers}
        error={error}
        keyOf={({ id }) => id}
        renderItem={renderOffer}
        gap={8}
        header={header}
        searching={Boolean(search || groupId)}
        empty={{ icon: 'cube-outline', title: t('empty.title'), text: t('empty.text') }}
        onEndReached={() => showMore(offers)}
        {...useRefresh()}
      />
    </>
  )
}
