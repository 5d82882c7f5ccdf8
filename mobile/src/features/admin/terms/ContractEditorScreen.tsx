import { zodResolver } from '@hookform/resolvers/zod'
import type { Row } from '@sales/domain/entities/registry'
import * as React from 'react'
import { useForm } from 'react-hook-form'
import { useTranslation } from 'react-i18next'

import { Card } from '../../../components/ui/Card'
import { FormInput } from '../../../components/ui/FormInput'
import { useFormat } from '../../../hooks/useFormat'
import { useLiveQuery } from '../../../hooks/useLiveQuery'
import type { ScreenProps } from '../../../navigation/types'
import { saveRow } from '../../../services/api/customers'
import { useWorkspace } from '../../../state/session'
import { findEditedContract } from '../../../storage/queries/terms'
import { CustomerHeading } from '../../common/customers/CustomerHeading'
import { PendingPage } from '../../common/PendingPage'
import { EditorPage } from './EditorPage'
import { TermFields, ValidityField } from './TermFields'
import { contractForm, termValues } from './termForms'

type Props = { customerId: string; row: Row<'contracts'> | undefined }

function ContractForm({ customerId, row }: Props) {
  const { t } = useTranslation('customers')
  const workspace = useWorkspace()
  const format = useFormat()
  const [id] = React.useState(() => row?.id ?? workspace.newId())
  const { number = '', validFrom = null, validTo = null } = row ?? {}
  const form = useForm({
    resolver: zodResolver(contractForm),
    defaultValues: { id, customerId, number, validFrom, validTo, ...termValues(row, format) },
  })
  return (
    <EditorPage
      title={t(row ? 'list.contracts' : 'newContract')}
      form={form}
      onSave={(contract) => saveRow(workspace, 'contracts', contract)}
      deletable={row && { list: 'contracts', id }}
    >
      <CustomerHeading draft={{ customerId }} />
      <Card className="gap-3">
        <FormInput control={form.control} name="number" label={t('field.number')} />
        <TermFields />
        <ValidityField name="validFrom" />
        <ValidityField name="validTo" />
      </Card>
    </EditorPage>
  )
}

export function ContractEditorScreen({ customerId, id }: ScreenProps<'ContractEditor'>) {
  const { t } = useTranslation('customers')
  const loaded = useLiveQuery(findEditedContract, id)
  if (!loaded.data) return <PendingPage title={t('list.contracts')} {...loaded} />
  return <ContractForm customerId={customerId} row={loaded.data.row} />
}
