import { MAX_CONTACTS, type CustomerDetails } from '@sales/domain/entities/customers'
import { useController, useFieldArray, type Control } from 'react-hook-form'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { AppButton } from '../../../components/ui/AppButton'
import { Card } from '../../../components/ui/Card'
import { FieldLabel } from '../../../components/ui/FieldLabel'
import { FilterChips } from '../../../components/ui/FilterChips'
import { FormInput } from '../../../components/ui/FormInput'
import { IconButton } from '../../../components/ui/IconButton'
import { ListRow } from '../../../components/ui/ListRow'
import { SectionTitle } from '../../../components/ui/SectionTitle'
import { toast } from '../../../components/ui/toast'
import { useAction } from '../../../hooks/useAction'
import { useFormat } from '../../../hooks/useFormat'
import { useLiveQuery } from '../../../hooks/useLiveQuery'
import { getCurrentFix, requestLocationAccess } from '../../../services/device/location'
import { listCategories } from '../../../storage/queries/customers'
import { positionText } from './useCustomerWords'

const WEEK = [1, 2, 3, 4, 5, 6, 7]

export type CustomerValues = CustomerDetails & { blocked?: boolean; blockReason?: string | null }
type Props = { control: Control<CustomerValues> }

function PositionField({ control }: Props) {
  const { t } = useTranslation(['customers', 'common'])
  const { value, onChange } = useController({ control, name: 'geo' }).field
  const locate = useAction(async () => {
    const fix = (await requestLocationAccess()) === 'granted' ? await getCurrentFix() : null
    if (fix) onChange({ lat: fix.lat, lon: fix.lon })
    else toast(t('form.noPosition'), { tone: 'error' })
  })
  const clear = t('common:clearField', { label: t('field.geo') })
  return (
    <>
      {value && (
        <ListRow
          icon="location-outline"
          hue="blue"
          title={positionText(value)}
          subtitle={t('field.geo')}
          trailing={
            <IconButton kind="soft" icon="close" label={clear} onPress={() => onChange(null)} />
          }
        />
      )}
      <AppButton
        kind="secondary"
        small
        icon="locate-outline"
        label={t('form.locate')}
        busy={locate.busy}
        onPress={locate.run}
      />
    </>
  )
}

function ContactFields({ control }: Props) {
  const { t } = useTranslation('customers')
  const { fields, append, remove } = useFieldArray({ control, name: 'contacts' })
  return (
    <Card className="gap-3">
      <SectionTitle icon="call-outline" title={t('field.contacts')} />
      {fields.map(({ id }, index) => (
        <View key={id} className="flex-row items-center gap-2">
          <View className="flex-1 gap-2">
            <FormInput
              control={control}
              name={`contacts.${index}.name`}
              label={t('form.contactName')}
            />
            <FormInput
              control={control}
              name={`contacts.${index}.phone`}
              label={t('form.phone')}
              inputMode="tel"
            />
          </View>
          <IconButton
            kind="destructive"
            icon="trash-outline"
            label={t('form.removeContact')}
            onPress={() => remove(index)}
          />
        </View>
      ))}
      {fields.length < MAX_CONTACTS && (
        <AppButton
          kind="secondary"
          small
          icon="add"
          label={t('form.addContact')}
          onPress={() => append({ name: '', phone: '' })}
        />
      )}
    </Card>
  )
}

/** The same fields serve an agent's proposal and an admin's editor. */
export function DetailFields({ control }: Props) {
  const { t } = useTranslation('customers')
  const format = useFormat()
  const { data: categories = [] } = useLiveQuery(listCategories)
  const category = useController({ control, name: 'category' }).field
  const { value: days, onChange: setDays } = useController({ control, name: 'visitDays' }).field
  const toggleDay = (pressed: number) =>
    setDays(WEEK.filter((day) => days.includes(day) !== (day === pressed)))
  return (
    <>
      <Card className="gap-3">
        <FormInput control={control} name="name" label={t('field.name')} />
        <FormInput
          control={control}
          name="taxId"
          label={t('field.taxId')}
          autoCapitalize="characters"
          autoCorrect={false}
        />
        <FormInput control={control} name="address" label={t('field.address')} />
        <PositionField control={control} />
      </Card>
      <ContactFields control={control} />
      <Card className="gap-2">
        <FormInput control={control} name="category" label={t('field.category')} />
        <FilterChips
          options={categories.map((value) => ({ value, label: value }))}
          value={category.value}
          onChange={category.onChange}
        />
        <FieldLabel text={t('field.visitDays')} />
        <FilterChips
          wrap
          options={WEEK.map((day) => ({ value: String(day), label: format.weekday(day) }))}
          value={days.map(String)}
          onChange={(day) => toggleDay(Number(day))}
        />
      </Card>
    </>
  )
}
