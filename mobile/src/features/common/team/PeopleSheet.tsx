import { matcherOf } from '@sales/domain/rules/search'
import * as React from 'react'
import { useTranslation } from 'react-i18next'

import { RecordList } from '../../../components/ui/RecordList'
import { SearchBand } from '../../../components/ui/SearchBand'
import { Sheet } from '../../../components/ui/Sheet'

/** About what a small phone shows without scrolling. */
const FEW = 8

type Props<Person> = {
  title: string
  people: readonly Person[]
  renderPerson: (person: Person) => React.ReactElement
  header?: React.ReactNode
  footer: React.ReactNode
  onClose: () => void
}

/** A choice among people. More than a few get a search. */
export function PeopleSheet<Person extends { id: string; name: string }>({
  people,
  renderPerson,
  header,
  ...sheet
}: Props<Person>) {
  const { t } = useTranslation(['team', 'common'])
  const [search, setSearch] = React.useState('')

  if (people.length <= FEW) {
    return (
      <Sheet visible {...sheet}>
        {header}
        {people.map((person) => (
          <React.Fragment key={person.id}>{renderPerson(person)}</React.Fragment>
        ))}
      </Sheet>
    )
  }

  const matches = matcherOf(search)
  return (
    <Sheet visible scroll={false} {...sheet}>
      <SearchBand value={search} onChangeText={setSearch} placeholder={t('searchPeople')} />
      <RecordList
        items={people.filter(({ name }) => matches(name))}
        pageKey={search}
        gap={8}
        extraData={renderPerson}
        keyOf={({ id }) => id}
        header={header}
        renderItem={renderPerson}
        searching={search !== ''}
        empty={{ icon: 'people-outline', title: t('common:nothingFound.title') }}
      />
    </Sheet>
  )
}
