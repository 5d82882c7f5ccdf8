import { detailsBody, type ChangeLog } from '@sales/domain/protocol/customerBody'
import { parseMoney } from '@sales/domain/rules/money'
import { DETAIL_FIELDS, detailsOf } from '@sales/domain/rules/proposals'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { AppText } from '../../../components/ui/AppText'
import { Card } from '../../../components/ui/Card'
import { LabelValue } from '../../../components/ui/LabelValue'
import { Page } from '../../../components/ui/Page'
import { RecordList } from '../../../components/ui/RecordList'
import { StatusPill } from '../../../components/ui/StatusPill'
import { useFormat } from '../../../hooks/useFormat'
import { usePagedLimit } from '../../../hooks/usePagedLimit'
import { useServerQuery } from '../../../hooks/useServerQuery'
import { describeError } from '../../../i18n/describeError'
import { ScreenBar } from '../../../navigation/ScreenBar'
import type { ScreenProps } from '../../../navigation/types'
import { fetchChangeLog } from '../../../services/api/customers'
import { isReference } from '../../../storage/queries/terms'
import { useCustomerWords } from './useCustomerWords'

const ACTION_TONES = { created: 'success', changed: 'progress', deleted: 'error' } as const

type Props = { entry: ChangeLog['items'][number]; names: Record<string, string> }

function ChangeCard({ entry, names }: Props) {
  const { t } = useTranslation(['customers', 'common'])
  const format = useFormat()
  const words = useCustomerWords()
  const { list, action, subject, actorName, at, fieldChanges } = entry
  const target =
    list === 'specialPrices' && (names[`productId:${subject}`] ?? names[`groupId:${subject}`])

  function show(field: string, value: unknown): string {
    if (value === null) return ''
    if (typeof value === 'boolean') return t(value ? 'common:yes' : 'common:no')
    if (isReference(field))
      return [value]
        .flat()
        .map((id) => names[`${field}:${id}`] ?? '?')
        .join(', ')
    if (field === 'price' || field === 'creditLimit')
      return format.money(parseMoney(String(value)) ?? 0)
    if (field === 'discountPct') return format.percent(Number(value))
    if (field === 'validFrom' || field === 'validTo') return format.day(String(value))
    const detail = DETAIL_FIELDS.find((name) => name === field)
    if (!detail) return String(value)
    return words.detail(detail, detailsOf(detailsBody.partial().parse({ [field]: value })))
  }

  return (
    <Card className="gap-2" testID="change">
      <View className="flex-row items-start gap-3">
        <View className="flex-1">
          <AppText variant="strong">{`${t(`list.${list}`)}: ${target || subject}`}</AppText>
          <AppText variant="label">{`${actorName ?? t('changes.backOffice')} · ${format.dateTime(at)}`}</AppText>
        </View>
        <StatusPill label={t(`changes.${action}`)} tone={ACTION_TONES[action]} />
      </View>
      {fieldChanges.map(({ field, before, after }) => {
        const shown = { created: [after], changed: [before, after], deleted: [before] }[action]
        const value = shown.map((each) => show(field, each) || '—').join(' → ')
        return (
          <LabelValue
            key={field}
            inline
            label={t(`field.${field}`, { defaultValue: field })}
            value={value}
          />
        )
      })}
    </Card>
  )
}

export function ChangeLogScreen({ id }: ScreenProps<'CustomerChanges'>) {
  const { t } = useTranslation('customers')
  const { limit, showMore } = usePagedLimit({ id })
  const { data, error, reload } = useServerQuery(fetchChangeLog, id, limit)
  return (
    <Page scroll={false} bar={<ScreenBar title={t('changes.title')} />}>
      <RecordList
        items={data?.items}
        error={error && describeError(error)}
        onRetry={reload}
        keyOf={({ position }) => String(position)}
        renderItem={(entry) => <ChangeCard entry={entry} names={data?.names ?? {}} />}
        onEndReached={() => showMore(data?.items)}
        empty={{ icon: 'time-outline', title: t('changes.empty'), text: t('changes.emptyText') }}
      />
    </Page>
  )
}
