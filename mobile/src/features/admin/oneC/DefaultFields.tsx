import {
  ONE_C_DEFAULTS,
  PULL_MINUTES,
  type OneCDefault,
  type OneCReport,
} from '@sales/domain/protocol/oneC'
import { useFormState } from 'react-hook-form'
import { useTranslation } from 'react-i18next'

import { Card } from '../../../components/ui/Card'
import { FormInput } from '../../../components/ui/FormInput'
import { SectionTitle } from '../../../components/ui/SectionTitle'
import { SelectField } from '../../../components/ui/SelectField'
import { SwitchRow } from '../../../components/ui/SwitchRow'
import { useFormField } from '../../../components/ui/useFormField'
import type { OneCControl } from './useOneCForm'

type Props = { control: OneCControl; choices: OneCReport['choices'] }

const UNUSED = 'unused'

function DefaultField({ control, choices, name }: Props & { name: OneCDefault }) {
  const { t } = useTranslation('oneC')
  const { value, onChange, error } = useFormField({ control, name })
  const unused = name === 'cardTerminal' || name === 'bankAccount' ? UNUSED : null
  return (
    <SelectField
      label={t(name)}
      value={typeof value === 'string' ? value : unused}
      options={[...choices[name], ...(unused ? [{ value: unused, label: t('unused') }] : [])]}
      onChange={(key) => onChange(key === UNUSED ? null : key)}
      error={error && t('choiceRule')}
    />
  )
}

export function DefaultFields({ control, choices }: Props) {
  const { t } = useTranslation(['oneC', 'admin'])
  const { errors } = useFormState({ control })
  const period = useFormField({ control, name: 'pullMinutes' })
  const discount = useFormField({ control, name: 'discountFromAgreement' })
  return (
    <Card className="gap-3">
      <SectionTitle title={t('defaults')} />
      {ONE_C_DEFAULTS.map((name) => (
        <DefaultField key={name} control={control} choices={choices} name={name} />
      ))}
      <FormInput
        control={control}
        name="timeZone"
        autoCapitalize="none"
        autoCorrect={false}
        label={t('timeZone')}
        error={errors.timeZone && t('admin:organisation.zoneRule')}
      />
      <SelectField
        label={t('pullMinutes')}
        value={String(period.value)}
        options={PULL_MINUTES.map((minutes) => ({
          value: String(minutes),
          label: t('every', { minutes }),
        }))}
        onChange={(minutes) => period.onChange(Number(minutes))}
      />
      <SwitchRow
        label={t('discount')}
        note={t('discountNote')}
        value={discount.value === true}
        onChange={discount.onChange}
      />
    </Card>
  )
}
