import * as React from 'react'
import { useFormContext } from 'react-hook-form'
import { useTranslation } from 'react-i18next'

import { Card } from '../../../components/ui/Card'
import { FieldError } from '../../../components/ui/FieldError'
import { FormInput } from '../../../components/ui/FormInput'
import { ListRow } from '../../../components/ui/ListRow'
import { SegmentedTabs } from '../../../components/ui/SegmentedTabs'
import { SelectField } from '../../../components/ui/SelectField'
import { useFormField } from '../../../components/ui/useFormField'
import { useFormat } from '../../../hooks/useFormat'
import { useLiveQuery } from '../../../hooks/useLiveQuery'
import { findOffer, listProductGroups } from '../../../storage/queries/catalogue'
import { listContractNumbers } from '../../../storage/queries/terms'
import { ProductPicker } from '../../common/catalogue/ProductPicker'
import { ValidityField } from './TermFields'

export function SpecialPriceFields({ customerId }: { customerId: string }) {
  const { t } = useTranslation('customers')
  const { control, setValue } = useFormContext()
  const { currencySign } = useFormat()
  const [picking, setPicking] = React.useState(false)
  const target = useFormField({ control, name: 'target' })
  const figure = useFormField({ control, name: 'figure' })
  const product = useFormField({ control, name: 'productId' })
  const group = useFormField({ control, name: 'groupId' })
  const contract = useFormField({ control, name: 'contractId' })
  const { data: groups = [] } = useLiveQuery(listProductGroups)
  const { data: contracts = [] } = useLiveQuery(listContractNumbers, customerId)
  const { data: chosen } = useLiveQuery(findOffer, product.value)
  const isForProduct = target.value === 'productId'
  const tabs = (fields: readonly ('productId' | 'groupId' | 'price' | 'discountPct')[]) =>
    fields.map((value) => ({ value, label: t(`field.${value}`) }))

  function handleFigure(kind: string) {
    setValue(kind === 'price' ? 'discountPct' : 'price', '')
    figure.onChange(kind)
  }

  function handleTarget(kind: string) {
    if (kind === 'groupId') handleFigure('discountPct')
    target.onChange(kind)
  }

  return (
    <>
      <Card className="gap-3">
        <SegmentedTabs
          options={tabs(['productId', 'groupId'])}
          value={target.value}
          onChange={handleTarget}
        />
        {isForProduct ? (
          <ListRow
            icon="cube-outline"
            title={chosen?.name ?? t('form.chooseProduct')}
            subtitle={chosen?.sku}
            onPress={() => setPicking(true)}
          />
        ) : (
          <SelectField
            label={t('field.groupId')}
            value={group.value}
            options={groups.map(({ id, name }) => ({ value: id, label: name }))}
            onChange={group.onChange}
            error={group.error}
          />
        )}
        {isForProduct && <FieldError text={product.error} />}
        {isForProduct && (
          <SegmentedTabs
            options={tabs(['price', 'discountPct'])}
            value={figure.value}
            onChange={handleFigure}
          />
        )}
        <FormInput
          key={figure.value}
          number
          control={control}
          name={figure.value}
          label={t(figure.value === 'price' ? 'field.price' : 'field.discountPct')}
          suffix={figure.value === 'price' ? currencySign : '%'}
        />
        <FormInput
          number
          control={control}
          name="minQty"
          label={t('field.minQty')}
          hint={t('form.minQtyHint')}
        />
      </Card>
      <Card className="gap-3">
        <SelectField
          label={t('field.contractId')}
          value={contract.value}
          onChange={contract.onChange}
          options={[
            { value: '', label: t('form.anyContract') },
            ...contracts.map(({ id, number }) => ({ value: id, label: number })),
          ]}
        />
        <ValidityField name="validFrom" />
        <ValidityField name="validTo" />
      </Card>
      <ProductPicker
        visible={picking}
        contractId={contract.value || contracts[0]?.id}
        onPick={({ id }) => {
          product.onChange(id)
          setPicking(false)
        }}
        onClose={() => setPicking(false)}
      />
    </>
  )
}
