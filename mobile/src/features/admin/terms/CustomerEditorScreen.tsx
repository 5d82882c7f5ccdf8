import type { Row } from '@sales/domain/entities/registry'
import { detailsOf, tidyDetails } from '@sales/domain/rules/proposals'
import * as React from 'react'
import { useController } from 'react-hook-form'
import { useTranslation } from 'react-i18next'

import { Card } from '../../../components/ui/Card'
import { FormInput } from '../../../components/ui/FormInput'
import { SwitchRow } from '../../../components/ui/SwitchRow'
import { useLiveQuery } from '../../../hooks/useLiveQuery'
import { replaceWith } from '../../../navigation/navigator'
import type { ScreenProps } from '../../../navigation/types'
import { saveRow } from '../../../services/api/customers'
import { useWorkspace } from '../../../state/session'
import { findEditedCustomer } from '../../../storage/queries/terms'
import { DetailFields, type CustomerValues } from '../../common/customers/DetailFields'
import { DuplicateNotices } from '../../common/customers/DuplicateNotices'
import { useDetailsForm } from '../../common/customers/useDetailsForm'
import { PendingPage } from '../../common/PendingPage'
import { EditorPage } from './EditorPage'

function CustomerForm({ row }: { row: Row<'customers'> | undefined }) {
  const { t } = useTranslation('customers')
  const workspace = useWorkspace()
  const [id] = React.useState(() => row?.id ?? workspace.newId())
  const block = { blocked: row?.blocked ?? false, blockReason: row?.blockReason ?? null }
  const values = { ...detailsOf(row ?? { name: '' }), ...block }
  const { form, duplicates, confirmDistinct } = useDetailsForm(id, values, !row)
  const { value: isBlocked = false, onChange } = useController({
    control: form.control,
    name: 'blocked',
  }).field

  async function handleSave({ blocked, blockReason, ...details }: CustomerValues) {
    const reason = (blocked && blockReason?.trim()) || null
    const customer = { id, ...tidyDetails(details), blocked, blockReason: reason }
    return (await confirmDistinct()) && saveRow(workspace, 'customers', customer)
  }

  return (
    <EditorPage
      title={t(row ? 'editCustomer' : 'newCustomer')}
      form={form}
      onSave={handleSave}
      afterSave={row ? undefined : () => replaceWith('Customer', { id })}
      deletable={row && { list: 'customers', id }}
    >
      <DetailFields control={form.control} />
      <Card className="gap-3">
        <SwitchRow
          label={t('field.blocked')}
          note={t('block.text')}
          value={isBlocked}
          onChange={onChange}
        />
        {isBlocked && (
          <FormInput control={form.control} name="blockReason" label={t('field.blockReason')} />
        )}
      </Card>
      <DuplicateNotices duplicates={duplicates} />
    </EditorPage>
  )
}

export function CustomerEditorScreen({ id }: ScreenProps<'CustomerEditor'>) {
  const { t } = useTranslation('customers')
  const loaded = useLiveQuery(findEditedCustomer, id)
  if (!loaded.data) return <PendingPage title={t('list.customers')} {...loaded} />
  return <CustomerForm key={loaded.data.row?.id} row={loaded.data.row} />
}
