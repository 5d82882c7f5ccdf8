import type { Row } from '@sales/domain/entities/registry'
import { MINUTE_MS } from '@sales/domain/rules/calendar'
import { useTranslation } from 'react-i18next'

import { AppButton } from '../../../components/ui/AppButton'
import { Card } from '../../../components/ui/Card'
import { LabelValue } from '../../../components/ui/LabelValue'
import { useFormat } from '../../../hooks/useFormat'
import { canOpenMaps, openInMaps } from '../../../services/device/outsideApps'
import { positionText } from '../customers/useCustomerWords'
import { leaveFor } from './leaveFor'
import { VisitControls } from './VisitControls'

export function VisitDetails({ document }: { document: Row<'visits'> }) {
  const { t } = useTranslation('day')
  const format = useFormat()
  const { startedAt, endedAt, geo, noOrderReason } = document
  if (!endedAt) return <VisitControls customerId={document.customerId} />
  const minutes = Math.ceil((Date.parse(endedAt) - Date.parse(startedAt)) / MINUTE_MS)
  return (
    <Card className="gap-3">
      <LabelValue
        inline
        label={t('visit.time')}
        value={`${format.time(startedAt)} – ${format.time(endedAt)}`}
      />
      <LabelValue inline label={t('visit.length')} value={t('visit.minutes', { minutes })} />
      <LabelValue
        inline
        label={t('visit.position')}
        value={geo ? positionText(geo) : t('visit.noPosition')}
      />
      {!!noOrderReason && <LabelValue label={t('visit.whyNoOrder')} value={noOrderReason} />}
      {geo && canOpenMaps && (
        <AppButton
          small
          kind="secondary"
          icon="map-outline"
          label={t('openInMaps')}
          onPress={() => leaveFor(openInMaps({ name: document.customerName, geo }))}
        />
      )}
    </Card>
  )
}
