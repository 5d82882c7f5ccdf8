import { isUnencrypted, PRICE_REGISTERS } from '@sales/domain/protocol/oneC'
import { useFormState, useWatch } from 'react-hook-form'
import { useTranslation } from 'react-i18next'

import { Card } from '../../../components/ui/Card'
import { FormInput } from '../../../components/ui/FormInput'
import { SelectField } from '../../../components/ui/SelectField'
import { SwitchRow } from '../../../components/ui/SwitchRow'
import { useFormField } from '../../../components/ui/useFormField'
import type { OneCControl } from './useOneCForm'

type Props = { control: OneCControl; hasPassword: boolean }

export function AccessFields({ control, hasPassword }: Props) {
  const { t } = useTranslation('oneC')
  const { errors } = useFormState({ control })
  const address = useWatch({ control, name: 'address' })
  const plain = useFormField({ control, name: 'allowPlainHttp' })
  const register = useFormField({ control, name: 'priceRegister' })
  const verbatim = { control, autoCapitalize: 'none', autoCorrect: false } as const
  return (
    <Card className="gap-3">
      <FormInput
        {...verbatim}
        name="address"
        inputMode="url"
        label={t('address')}
        hint={t('addressHint')}
        error={errors.address && t('addressRule')}
      />
      {isUnencrypted(address) && (
        <SwitchRow
          label={t('allowPlainHttp')}
          note={t('allowPlainHttpNote')}
          value={plain.value === true}
          onChange={plain.onChange}
        />
      )}
      <FormInput
        {...verbatim}
        name="user"
        autoComplete="off"
        label={t('user')}
        error={errors.user && t('userRule')}
      />
      <FormInput
        {...verbatim}
        secure
        name="password"
        autoComplete="new-password"
        label={t('password')}
        hint={hasPassword ? t('passwordKept') : undefined}
        error={errors.password && t('passwordRule')}
      />
      <SelectField
        label={t('priceRegister')}
        value={String(register.value)}
        options={PRICE_REGISTERS.map((value) => ({ value, label: value }))}
        onChange={register.onChange}
      />
    </Card>
  )
}
