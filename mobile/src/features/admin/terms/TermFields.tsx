import { useFormContext } from 'react-hook-form'
import { useTranslation } from 'react-i18next'

import { DayField } from '../../../components/ui/DayField'
import { FormInput } from '../../../components/ui/FormInput'
import { SelectField } from '../../../components/ui/SelectField'
import { useFormField } from '../../../components/ui/useFormField'
import { useFormat } from '../../../hooks/useFormat'
import { useLiveQuery } from '../../../hooks/useLiveQuery'
import { listPriceTypes } from '../../../storage/queries/terms'

export function TermFields() {
  const { t } = useTranslation('customers')
  const { control } = useFormContext()
  const { currencySign } = useFormat()
  const { data: priceTypes = [] } = useLiveQuery(listPriceTypes)
  const { value, onChange } = useFormField({ control, name: 'priceTypeId' })
  return (
    <>
      <SelectField
        label={t('field.priceTypeId')}
        value={value}
        onChange={onChange}
        options={[
          { value: '', label: t('basePrice') },
          ...priceTypes.map(({ id, name }) => ({ value: id, label: name })),
        ]}
      />
      <FormInput
        number
        control={control}
        name="discountPct"
        label={t('field.discountPct')}
        suffix="%"
      />
      <FormInput
        number
        control={control}
        name="creditLimit"
        label={t('field.creditLimit')}
        hint={t('form.limitHint')}
        suffix={currencySign}
      />
      <FormInput
        control={control}
        name="paymentTermDays"
        label={t('field.paymentTermDays')}
        inputMode="numeric"
      />
    </>
  )
}

export function ValidityField({ name }: { name: 'validFrom' | 'validTo' }) {
  const { t } = useTranslation('customers')
  const { control } = useFormContext()
  const { value, onChange, error } = useFormField({ control, name })
  return (
    <DayField
      label={t(`field.${name}`)}
      {...{ value, onChange, error }}
      onClear={() => onChange(null)}
    />
  )
}
