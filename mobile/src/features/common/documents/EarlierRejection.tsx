import type { DocumentRow } from '@sales/domain/entities/entity'
import { useTranslation } from 'react-i18next'

import { Notice } from '../../../components/ui/Notice'
import { describeRejection } from './describeRejection'

type Props = { draft: Pick<DocumentRow, 'id'> & Partial<DocumentRow> }

/** Keeps the reason in view while a rejected document is being mended. */
export function EarlierRejection({ draft: { error = null, errorCode = null } }: Props) {
  const { t } = useTranslation('documents')
  if (error === null && errorCode === null) return null
  return (
    <Notice
      tone="waiting"
      title={t('rejectedEarlier')}
      text={describeRejection({ error, errorCode })}
    />
  )
}
