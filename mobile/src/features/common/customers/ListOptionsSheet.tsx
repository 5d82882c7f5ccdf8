import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { AppButton } from '../../../components/ui/AppButton'
import { FieldLabel } from '../../../components/ui/FieldLabel'
import { OptionRow } from '../../../components/ui/OptionRow'
import { SelectField } from '../../../components/ui/SelectField'
import { Sheet } from '../../../components/ui/Sheet'
import { useLiveQuery } from '../../../hooks/useLiveQuery'
import { useCan } from '../../../state/session'
import {
  CUSTOMER_SORTS,
  listAgents,
  listCategories,
  type CustomerSearch,
} from '../../../storage/queries/customers'

type ListOptions = Required<Pick<CustomerSearch, 'sort' | 'category' | 'agentId'>>
export const DEFAULT_OPTIONS: ListOptions = { sort: 'name', category: '', agentId: '' }

type Props = { options: ListOptions; onChange: (options: ListOptions) => void; onClose: () => void }

export function ListOptionsSheet({ options, onChange, onClose }: Props) {
  const { t } = useTranslation(['customers', 'common'])
  const managesTeam = useCan('manageTeam')
  const { data: categories = [] } = useLiveQuery(listCategories)
  const { data: agents = [] } = useLiveQuery(listAgents)
  const all = { value: '', label: t('common:all') }
  return (
    <Sheet
      visible
      title={t('options')}
      onClose={onClose}
      footer={<AppButton label={t('common:done')} onPress={onClose} />}
    >
      <View role="radiogroup" aria-label={t('sortBy')} className="gap-2">
        <FieldLabel text={t('sortBy')} />
        {CUSTOMER_SORTS.map((sort) => (
          <OptionRow
            key={sort}
            label={t(`sort.${sort}`)}
            selected={sort === options.sort}
            onPress={() => onChange({ ...options, sort })}
          />
        ))}
      </View>
      <SelectField
        label={t('field.category')}
        value={options.category}
        options={[all, ...categories.map((value) => ({ value, label: value }))]}
        onChange={(category) => onChange({ ...options, category })}
      />
      {managesTeam && (
        <SelectField
          label={t('common:role.agent')}
          value={options.agentId}
          options={[all, ...agents.map(({ id, name }) => ({ value: id, label: name }))]}
          onChange={(agentId) => onChange({ ...options, agentId })}
        />
      )}
      <AppButton kind="link" label={t('reset')} onPress={() => onChange(DEFAULT_OPTIONS)} />
    </Sheet>
  )
}
