import { MINUTE_MS } from '@sales/domain/rules/calendar'
import * as React from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { AppButton } from '../../../components/ui/AppButton'
import { AppText } from '../../../components/ui/AppText'
import { Card } from '../../../components/ui/Card'
import { EmptyView } from '../../../components/ui/EmptyView'
import { FailureView } from '../../../components/ui/FailureView'
import { LoadingView } from '../../../components/ui/LoadingView'
import { Tag } from '../../../components/ui/Tag'
import { TintedIcon } from '../../../components/ui/TintedIcon'
import { Touchable } from '../../../components/ui/Touchable'
import { useFormat } from '../../../hooks/useFormat'
import { useLiveQuery } from '../../../hooks/useLiveQuery'
import { goTo } from '../../../navigation/navigator'
import { useWorkspace } from '../../../state/session'
import { memberEvents, type DayEvent } from '../../../storage/queries/memberDay'
import { todayIn } from '../../../storage/workspace'
import { DOCUMENT_LOOKS } from '../documents/documentLooks'
import { DayStepper } from './DayStepper'

const SHIFT_LOOKS = {
  shiftStarted: { icon: 'play', hue: 'success' },
  shiftEnded: { icon: 'stop', hue: 'neutral' },
} as const

export function MemberEvents({ userId }: { userId: string }) {
  const { t } = useTranslation('team')
  const [day, setDay] = React.useState(todayIn(useWorkspace()))
  const { data: events, error } = useLiveQuery(memberEvents, userId, day)
  return (
    <>
      <DayStepper day={day} onChange={setDay} />
      {!events && (error ? <FailureView /> : <LoadingView />)}
      {events?.length === 0 && (
        <EmptyView
          icon="time-outline"
          hue="idle"
          title={t('member.noDay')}
          text={t('member.noDayText')}
        />
      )}
      {!!events?.length && (
        <Card testID="member-day">
          {events.map((event, index) => (
            <EventRow key={event.key} event={event} isLast={index === events.length - 1} />
          ))}
        </Card>
      )}
      <AppButton
        kind="secondary"
        icon="map-outline"
        label={t('member.track')}
        onPress={() => goTo('TeamMap', { userId, day })}
      />
    </>
  )
}

function EventRow({ event, isLast }: { event: DayEvent; isLast: boolean }) {
  const { t } = useTranslation('team')
  const format = useFormat()
  const document = event.kind === 'document' ? event.document : null
  const look =
    event.kind === 'document' ? DOCUMENT_LOOKS[event.document.type] : SHIFT_LOOKS[event.kind]
  return (
    <Touchable
      onPress={
        document ? () => goTo('Document', { type: document.type, id: document.id }) : undefined
      }
      className="min-h-11 flex-row gap-2.5"
    >
      <AppText variant="label" className="min-w-9 pt-2">
        {format.time(event.at)}
      </AppText>
      <View className="items-center">
        <TintedIcon name={look.icon} hue={look.hue} size={32} shape="circle" />
        {!isLast && <View className="w-0.5 grow bg-line" />}
      </View>
      <View className={`flex-1 gap-0.5 ${isLast ? '' : 'pb-4'}`}>
        {event.kind === 'document' ? (
          <DocumentEvent event={event} />
        ) : (
          <AppText variant="strong" className="pt-1.5">
            {t(`member.${event.kind}`)}
          </AppText>
        )}
      </View>
    </Touchable>
  )
}

function DocumentEvent({ event }: { event: Extract<DayEvent, { kind: 'document' }> }) {
  const { t } = useTranslation(['team', 'common'])
  const format = useFormat()
  const { document, at, until, reason, failed } = event
  const minutes = until && Math.max(1, Math.round((Date.parse(until) - Date.parse(at)) / MINUTE_MS))
  const facts = [
    failed
      ? t('member.failedDelivery')
      : t(`common:documentType.${document.orderType ?? document.type}`),
    minutes && t('member.minutes', { number: minutes }),
    document.amount !== null && format.money(document.amount),
  ]
  return (
    <>
      <AppText variant="strong" tone={failed ? 'error' : 'main'}>
        {facts.filter(Boolean).join(' · ')}
      </AppText>
      <AppText variant="label">{document.customerName}</AppText>
      {!!reason && (
        <AppText variant="label" tone="waiting">
          {reason}
        </AppText>
      )}
      {document.status === 'rejected' && <Tag tone="error" label={t('common:status.rejected')} />}
    </>
  )
}
