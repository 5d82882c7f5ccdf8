import type { AuditEntry, AuditPage } from '@sales/domain/protocol/admin'
import { useTranslation } from 'react-i18next'

import { AppText } from '../../../components/ui/AppText'
import { Card } from '../../../components/ui/Card'
import { Divider } from '../../../components/ui/Divider'
import { ListRow } from '../../../components/ui/ListRow'
import { useFormat } from '../../../hooks/useFormat'
import { changedFields } from './changedFields'

const SHOWN_PER_LIST = 5
const WORDED = {
  role: 'common:role',
  status: 'common:status',
  type: 'common:documentType',
  backOffice: 'organisation.backOffice',
}

type Props = { entry: AuditEntry; names: AuditPage['names'] }

export function AuditCard({ entry, names }: Props) {
  const { t } = useTranslation(['admin', 'common'])
  const format = useFormat()
  const nameOf = new Map(Object.entries(names))
  const labelOf = (field: string) => t(`field.${field}`, { defaultValue: field })

  function word(field: string, value: unknown): string {
    if (value === null || value === '') return '—'
    if (typeof value === 'boolean') return t(value ? 'common:yes' : 'common:no')
    if (Array.isArray(value)) {
      const more = value.length > SHOWN_PER_LIST ? ` +${value.length - SHOWN_PER_LIST}` : ''
      return (
        value
          .slice(0, SHOWN_PER_LIST)
          .map((item) => word(field, item))
          .join('; ') + more || '—'
      )
    }
    if (typeof value === 'object') {
      return Object.entries(value)
        .map(([key, part]) => `${labelOf(key)} ${word(key, part)}`)
        .join(', ')
    }
    const text = String(value)
    const group = Object.entries(WORDED).find(([name]) => name === field)?.[1]
    return group ? t(`${group}.${text}`, { defaultValue: text }) : (nameOf.get(text) ?? text)
  }

  const changes = changedFields(entry)
  const action = t(`audit.action.${entry.action.replace('.', '_')}`, { defaultValue: entry.action })
  const subject = nameOf.get(entry.subjectId)
  return (
    <Card className="gap-1.5">
      <ListRow
        title={subject ? `${action}: ${subject}` : action}
        subtitle={`${entry.actorName ?? t('audit.operator')} · ${format.dateTime(entry.at)}`}
      />
      {changes.length > 0 && <Divider />}
      {changes.map(({ field, from, to }) => (
        <AppText key={field} selectable>
          <AppText tone="muted">{labelOf(field)}: </AppText>
          {from === null ? word(field, to) : `${word(field, from)} → ${word(field, to)}`}
        </AppText>
      ))}
    </Card>
  )
}
