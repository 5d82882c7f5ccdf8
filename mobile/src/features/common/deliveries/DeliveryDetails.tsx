import type { Row } from '@sales/domain/entities/registry'
import { useTranslation } from 'react-i18next'

import { Card } from '../../../components/ui/Card'
import { LabelValue } from '../../../components/ui/LabelValue'
import { Notice } from '../../../components/ui/Notice'
import { SectionTitle } from '../../../components/ui/SectionTitle'
import { useFormat } from '../../../hooks/useFormat'
import { FlagNotices } from './FlagNotices'
import { GoodsList } from './GoodsList'
import { LinkedOrder } from './LinkedOrder'

export function DeliveryDetails({ document }: { document: Row<'deliveries'> }) {
  const { t } = useTranslation(['deliveries', 'common'])
  const format = useFormat()
  return (
    <>
      <FlagNotices flags={document.flags} />
      {document.outcome === 'failed' ? (
        <Notice tone="waiting" title={t('failedAttempt')} text={document.reason} />
      ) : (
        <Card className="gap-2.5">
          <SectionTitle title={t('handedOver')} icon="cube-outline" />
          <GoodsList lines={document.lines} />
          <LabelValue
            inline
            large
            label={t('deliveredValue')}
            value={format.money(document.total)}
          />
          {!!document.reason && <LabelValue label={t('common:reason')} value={document.reason} />}
        </Card>
      )}
      <LinkedOrder orderId={document.orderId} />
    </>
  )
}
