import * as React from 'react'
import { useTranslation } from 'react-i18next'

import { RecordList } from '../../../components/ui/RecordList'
import { SearchBand } from '../../../components/ui/SearchBand'
import { Sheet } from '../../../components/ui/Sheet'
import { CustomerRow } from './CustomerRow'
import { useCustomerList } from './useCustomerList'

type Props = { visible: boolean; onPick: (customerId: string) => void; onClose: () => void }

function Choices({ onPick }: Pick<Props, 'onPick'>) {
  const { t } = useTranslation('customers')
  const [search, setSearch] = React.useState('')
  const { items, error, pageKey, showMore } = useCustomerList({ search })
  return (
    <>
      <SearchBand value={search} onChangeText={setSearch} placeholder={t('searchHint')} />
      <RecordList
        pageKey={pageKey}
        items={items}
        error={error}
        keyOf={({ id }) => id}
        renderItem={(customer) => (
          <CustomerRow customer={customer} onPress={() => onPick(customer.id)} />
        )}
        searching={search !== ''}
        onEndReached={showMore}
        empty={{ icon: 'people-outline', title: t('empty.title'), text: t('empty.wait') }}
      />
    </>
  )
}

/** It stays open until its owner closes it. */
export function CustomerPicker({ visible, onPick, onClose }: Props) {
  const { t } = useTranslation('customers')
  return (
    <Sheet visible={visible} title={t('pick')} onClose={onClose} scroll={false}>
      <Choices onPick={onPick} />
    </Sheet>
  )
}
