import { zodResolver } from '@hookform/resolvers/zod'
import { EDITED_LISTS } from '@sales/domain/protocol/customerBody'
import { useForm, useWatch } from 'react-hook-form'
import { useTranslation } from 'react-i18next'
import { z } from 'zod'

import { confirm } from '../../../components/ui/confirm'
import { useLiveQuery } from '../../../hooks/useLiveQuery'
import { useWorkspace } from '../../../state/session'
import { listLikelyDuplicates } from '../../../storage/queries/proposals'
import type { CustomerValues } from './DetailFields'
import { checkedBy } from './formRules'

const resolver = zodResolver(
  z.custom<CustomerValues>().superRefine(checkedBy(EDITED_LISTS.customers.row.omit({ id: true }))),
)

/** A customer's form, which looks out for duplicates where the customer is a new one. */
export function useDetailsForm(id: string, defaultValues: CustomerValues, isNew: boolean) {
  const { t } = useTranslation('customers')
  const workspace = useWorkspace()
  const form = useForm<CustomerValues>({ resolver, defaultValues })
  const [taxId, contacts] = useWatch({ control: form.control, name: ['taxId', 'contacts'] })
  const identity = isNew ? { taxId, contacts } : { taxId: null, contacts: [] }
  const { data: duplicates = [] } = useLiveQuery(listLikelyDuplicates, identity, id)

  async function confirmDistinct(): Promise<boolean> {
    const [first] = await listLikelyDuplicates(workspace, identity, id)
    if (!first) return true
    return confirm({
      icon: 'copy-outline',
      title: t('duplicate.title', { name: first.name }),
      text: t(`duplicate.${first.sameAs}`),
      confirmLabel: t('duplicate.anyway'),
    })
  }
  return { form, duplicates, confirmDistinct }
}
