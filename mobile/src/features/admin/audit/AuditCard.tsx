import type { AuditEntry, AuditPage } from '@sales/domain/protocol/admin'
import { useTranslation } from 'react-i18next'

import { AppText } from '../../../components/ui/AppText'
import { Card } from '../../../components/ui/Card'
import { Divider } from '../../../components/ui/Divider'
import { ListRow } from '../../../components/ui/ListRow'
import { useFormat } from '../../../hooks/useFormat'
import { describeAudit } from './describeAudit'

type Props = { entry: AuditEntry; names: AuditPage['names'] }

export function AuditCard({ entry, names }: Props) {
  const { t } = useTranslation('admin')
  const format = useFormat()
  const { title, lines } = describeAudit(entry, names, format)
  return (
    <Card className="gap-1.5">
      <ListRow
        title={title}
        subtitle={`${format.dateTime(entry.at)} · ${entry.actorName ?? t('audit.operator')}`}
      />
      {lines.length > 0 && <Divider />}
      {lines.map(({ label, value }, index) => (
        <AppText key={index} selectable>
          <AppText tone="muted">{label}: </AppText>
          {value}
        </AppText>
      ))}
    </Card>
  )
}
