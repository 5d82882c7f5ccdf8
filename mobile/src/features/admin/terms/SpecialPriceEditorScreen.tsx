import { zodResolver } from '@hookform/resolvers/zod'
import type { Row } from '@sales/domain/entities/registry'
import * as React from 'react'
import { useForm } from 'react-hook-form'
import { useTranslation } from 'react-i18next'

import { useFormat } from '../../../hooks/useFormat'
import { useLiveQuery } from '../../../hooks/useLiveQuery'
import type { ScreenProps } from '../../../navigation/types'
import { saveRow } from '../../../services/api/customers'
import { useWorkspace } from '../../../state/session'
import { findEditedSpecialPrice } from '../../../storage/queries/terms'
import { CustomerHeading } from '../../common/customers/CustomerHeading'
import { PendingPage } from '../../common/PendingPage'
import { EditorPage } from './EditorPage'
import { SpecialPriceFields } from './SpecialPriceFields'
import { moneyText, numberText, specialPriceForm } from './termForms'

type Props = { customerId: string; row: Row<'specialPrices'> | undefined }

function SpecialPriceForm({ customerId, row }: Props) {
  const { t } = useTranslation('customers')
  const workspace = useWorkspace()
  const format = useFormat()
  const [id] = React.useState(() => row?.id ?? workspace.newId())
  const form = useForm({
    resolver: zodResolver(specialPriceForm),
    defaultValues: {
      id,
      customerId,
      target: row?.groupId ? ('groupId' as const) : ('productId' as const),
      figure: row?.price === null ? ('discountPct' as const) : ('price' as const),
      contractId: row?.contractId ?? '',
      productId: row?.productId ?? '',
      groupId: row?.groupId ?? '',
      price: moneyText(row?.price, format),
      discountPct: numberText(row?.discountPct, format),
      minQty: numberText(row?.minQty, format),
      validFrom: row?.validFrom ?? null,
      validTo: row?.validTo ?? null,
    },
  })
  return (
    <EditorPage
      title={t(row ? 'list.specialPrices' : 'newSpecialPrice')}
      form={form}
      onSave={(special) => saveRow(workspace, 'specialPrices', special)}
      deletable={row && { list: 'specialPrices', id }}
    >
      <CustomerHeading draft={{ customerId }} />
      <SpecialPriceFields customerId={customerId} />
    </EditorPage>
  )
}

export function SpecialPriceEditorScreen({ customerId, id }: ScreenProps<'SpecialPriceEditor'>) {
  const { t } = useTranslation('customers')
  const loaded = useLiveQuery(findEditedSpecialPrice, id)
  if (!loaded.data) return <PendingPage title={t('list.specialPrices')} {...loaded} />
  return <SpecialPriceForm customerId={customerId} row={loaded.data.row} />
}
