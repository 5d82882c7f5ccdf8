import type { DocumentRow } from '@sales/domain/entities/entity'
import { useTranslation } from 'react-i18next'

import { AppText } from '../../../components/ui/AppText'
import { Notice } from '../../../components/ui/Notice'
import { useFormat } from '../../../hooks/useFormat'
import type { OutboxEntry } from '../../../storage/outbox'
import { describeRejection } from './describeRejection'
import { SendNowButton } from './SendNowButton'

type Props = {
  document: DocumentRow
  failure: Pick<OutboxEntry, 'refId' | 'lastError' | 'retryAt'> | null
}

/** What a document is waiting for, or what went wrong with it. */
export function DocumentProgress({ document, failure }: Props) {
  const { t } = useTranslation('documents')
  const format = useFormat()
  const { status, waitsFor } = document

  if (status === 'rejected') return <Notice tone="error" title={describeRejection(document)} />
  if (status === 'sent')
    return waitsFor && <Notice icon="time-outline" title={t(`waitsFor.${waitsFor}`)} />
  if (status !== 'queued') return null
  if (!failure) {
    return (
      <Notice
        tone="waiting"
        icon="cloud-upload-outline"
        title={t('queued')}
        text={t('sendsItself')}
      >
        <SendNowButton />
      </Notice>
    )
  }
  const nextTry = failure.retryAt && t('nextTry', { time: format.time(failure.retryAt) })
  return (
    <Notice
      tone="error"
      title={t(failure.refId === document.id ? 'sendFailed' : 'heldUp')}
      text={[t('keptOnDevice'), nextTry].filter(Boolean).join(' ')}
    >
      {!!failure.lastError && (
        <AppText selectable variant="label" tone="body">
          {t('forSupport', { error: failure.lastError })}
        </AppText>
      )}
      <SendNowButton />
    </Notice>
  )
}
