import { goodsDue } from '@sales/domain/rules/delivery'
import { useTranslation } from 'react-i18next'

import { Card } from '../../../components/ui/Card'
import { Divider } from '../../../components/ui/Divider'
import { LabelValue } from '../../../components/ui/LabelValue'
import { Notice } from '../../../components/ui/Notice'
import { Page } from '../../../components/ui/Page'
import { SectionTitle } from '../../../components/ui/SectionTitle'
import { useFormat } from '../../../hooks/useFormat'
import { useLiveQuery } from '../../../hooks/useLiveQuery'
import { ScreenBar } from '../../../navigation/ScreenBar'
import type { ScreenProps } from '../../../navigation/types'
import { findStop } from '../../../storage/queries/stops'
import { useAskManagerAction } from '../../common/chat/useAskManagerAction'
import { FlagNotices } from '../../common/deliveries/FlagNotices'
import { GoodsList } from '../../common/deliveries/GoodsList'
import { describeRejection } from '../../common/documents/describeRejection'
import { PendingPage } from '../../common/PendingPage'
import { StopActions } from './StopActions'
import { StopCard } from './StopCard'
import { StopDocuments } from './StopDocuments'

export function DeliveryScreen({ orderId }: ScreenProps<'Delivery'>) {
  const { t } = useTranslation(['deliveries', 'common'])
  const format = useFormat()
  const ask = useAskManagerAction({ kind: 'document', type: 'order', id: orderId })
  const { data: stop, error } = useLiveQuery(findStop, orderId)
  const title = t('common:documentType.delivery')
  if (!stop) {
    const gone = { icon: 'car-outline', title: t('gone'), text: t('goneText') } as const
    return <PendingPage title={title} data={stop} error={error} gone={gone} />
  }

  const { order, state, delivery, failedAttempt, unfinished, isOpen } = stop
  const rejected = unfinished?.postedAt ? unfinished : null
  return (
    <Page
      bar={<ScreenBar title={title} actions={ask ? [ask] : []} />}
      footer={<StopActions stop={stop} />}
    >
      <StopCard stop={stop} isOpened />
      {state === 'cancelled' && (
        <Notice tone="error" title={t('doNotDeliver')} text={order.error} />
      )}
      {isOpen && rejected && (
        <Notice tone="error" title={t('rejected')} text={describeRejection(rejected)} />
      )}
      {isOpen && failedAttempt && (
        <Notice
          tone="waiting"
          title={`${t('failedAttempt')}: ${format.dateTime(failedAttempt.postedAt ?? failedAttempt.createdAt)}`}
          text={failedAttempt.reason}
        />
      )}
      <FlagNotices flags={delivery?.flags ?? []} />
      {!!order.comment && (
        <Notice
          icon="chatbox-outline"
          title={t('commentBy', { name: order.authorName })}
          text={order.comment}
        />
      )}
      <Card className="gap-2.5">
        <SectionTitle title={t(delivery ? 'handedOver' : 'goods')} icon="cube-outline" />
        <GoodsList lines={delivery?.lines ?? goodsDue(order.lines)} />
        {!!delivery?.reason && <LabelValue label={t('common:reason')} value={delivery.reason} />}
        <Divider />
        <LabelValue
          inline
          label={t(delivery ? 'deliveredValue' : 'common:total')}
          value={format.money(stop.value)}
        />
        {stop.returned > 0 && (
          <LabelValue
            inline
            label={t('returned')}
            value={format.money(stop.returned)}
            tone="waiting"
          />
        )}
        {stop.paid > 0 && (
          <LabelValue inline label={t('paid')} value={format.money(stop.paid)} tone="success" />
        )}
      </Card>
      <StopDocuments stop={stop} />
    </Page>
  )
}
