import type { PlanTarget } from '@sales/domain/protocol/team'
import { useTranslation } from 'react-i18next'

import { useLiveQuery } from '../../../hooks/useLiveQuery'
import { findTarget } from '../../../storage/queries/plan'
import { ProductPicker } from '../catalogue/ProductPicker'
import { CustomerPicker } from '../customers/CustomerPicker'
import { TargetSheet } from './TargetSheet'

export type TargetSubject = Pick<PlanTarget, 'kind' | 'refId'>

type Props = {
  subject: Omit<PlanTarget, 'targetAmount'>
  onPick: (refId: string) => void
  onClose: () => void
}

/** Asks for the product or customer, where there is none yet, and then for the amount. */
export function TargetEditor({ subject, onPick, onClose }: Props) {
  if (subject.kind === 'total' || subject.refId)
    return <Amount subject={subject} onClose={onClose} />
  if (subject.kind === 'customer')
    return <CustomerPicker visible onPick={onPick} onClose={onClose} />
  return <ProductPicker visible onPick={({ id }) => onPick(id)} onClose={onClose} />
}

function Amount({ subject, onClose }: Omit<Props, 'onPick'>) {
  const { t } = useTranslation('plan')
  const { data: found } = useLiveQuery(findTarget, subject)
  if (!found) return null
  const target = { ...subject, targetAmount: found.targetAmount }
  return <TargetSheet title={found.name ?? t('unknown')} target={target} onClose={onClose} />
}
