import type { Row } from '@sales/domain/entities/registry'
import {
  NOTIFICATION_RETENTION_DAYS,
  type NotificationKind,
} from '@sales/domain/notifications/kinds'
import * as React from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { AppText } from '../../../components/ui/AppText'
import { Band } from '../../../components/ui/Band'
import { Card } from '../../../components/ui/Card'
import { FilterChips } from '../../../components/ui/FilterChips'
import { IconButton, type IconAction } from '../../../components/ui/IconButton'
import { Page } from '../../../components/ui/Page'
import { RecordList } from '../../../components/ui/RecordList'
import { TintedIcon } from '../../../components/ui/TintedIcon'
import { useAction } from '../../../hooks/useAction'
import { useFormat } from '../../../hooks/useFormat'
import { useLiveQuery } from '../../../hooks/useLiveQuery'
import { usePagedLimit } from '../../../hooks/usePagedLimit'
import { useRefresh } from '../../../hooks/useRefresh'
import { describeNotification } from '../../../i18n/describeNews'
import { goTo } from '../../../navigation/navigator'
import { ScreenBar } from '../../../navigation/ScreenBar'
import { useWorkspace } from '../../../state/session'
import { markNotificationsRead } from '../../../storage/commands/inbox'
import { listNotifications } from '../../../storage/queries/inbox'
import { countUnreadNotifications } from '../../../storage/queries/unread'
import { DayHeading } from '../chat/DayHeading'
import { BannerNotice } from './BannerNotice'
import { openLink } from './openLink'

type Look = Pick<React.ComponentProps<typeof TintedIcon>, 'name' | 'hue'>

const LOOKS: Record<NotificationKind, Look> = {
  document_accepted: { name: 'checkmark-circle-outline', hue: 'emerald' },
  document_rejected: { name: 'close-circle-outline', hue: 'red' },
  order_changed: { name: 'create-outline', hue: 'amber' },
  order_delivered: { name: 'car-outline', hue: 'emerald' },
  delivery_failed: { name: 'car-outline', hue: 'red' },
  credit_decided: { name: 'card-outline', hue: 'indigo' },
  customers_assigned: { name: 'people-outline', hue: 'blue' },
  prices_changed: { name: 'pricetag-outline', hue: 'violet' },
  contract_expiring: { name: 'calendar-outline', hue: 'amber' },
  debt_overdue: { name: 'alarm-outline', hue: 'red' },
  plan_published: { name: 'trending-up-outline', hue: 'indigo' },
  report_reviewed: { name: 'clipboard-outline', hue: 'emerald' },
  deliveries_assigned: { name: 'car-outline', hue: 'blue' },
  credit_requested: { name: 'card-outline', hue: 'amber' },
  price_below_rule: { name: 'pricetag-outline', hue: 'red' },
  document_flagged: { name: 'flag-outline', hue: 'amber' },
  report_submitted: { name: 'clipboard-outline', hue: 'cyan' },
  device_refused: { name: 'phone-portrait-outline', hue: 'red' },
  sign_in_locked: { name: 'lock-closed-outline', hue: 'red' },
  exchange_stalled: { name: 'pulse-outline', hue: 'red' },
}

function InboxCard({ notification }: { notification: Row<'notifications'> }) {
  const { t } = useTranslation('inbox')
  const format = useFormat()
  const workspace = useWorkspace()
  const { id, kind, link, readAt, createdAt } = notification
  const { title, body } = describeNotification(notification, format)
  const open = useAction(async () => {
    await markNotificationsRead(workspace, id)
    await openLink(workspace, link)
  })
  return (
    <Card
      tone={readAt ? undefined : 'waiting'}
      className="flex-row gap-3"
      testID="notification"
      onPress={open.run}
    >
      <TintedIcon {...(LOOKS[kind] ?? { name: 'notifications-outline' })} />
      <View className="flex-1 gap-0.5">
        <View className="flex-row items-center gap-2">
          <AppText variant="strong" className="flex-1">
            {title}
          </AppText>
          <AppText variant="caption" tone="body">
            {format.time(createdAt)}
          </AppText>
          {!readAt && (
            <View
              role="img"
              aria-label={t('isUnread')}
              className="h-2.5 w-2.5 rounded-full bg-brand"
            />
          )}
        </View>
        <AppText tone="body" numberOfLines={8}>
          {body}
        </AppText>
      </View>
    </Card>
  )
}

export function InboxScreen() {
  const { t } = useTranslation(['inbox', 'common', 'shell'])
  const workspace = useWorkspace()
  const refresh = useRefresh()
  const [filter, setFilter] = React.useState<'all' | 'unread'>('all')
  const { limit, pageKey, showMore } = usePagedLimit({ filter })
  const { data: items, error } = useLiveQuery(listNotifications, {
    unreadOnly: filter === 'unread',
    limit,
  })
  const { data: unread = 0 } = useLiveQuery(countUnreadNotifications)
  const markAll = useAction(() => markNotificationsRead(workspace))
  const settings: IconAction = {
    icon: 'options-outline',
    label: t('settings.title'),
    onPress: () => goTo('NotificationSettings'),
  }
  return (
    <Page
      scroll={false}
      bar={<ScreenBar title={t('shell:screen.Inbox')} actions={[settings]} />}
      band={
        <Band>
          <View className="flex-row items-center gap-2">
            <View className="flex-1">
              <FilterChips
                value={filter}
                onChange={setFilter}
                options={[
                  { value: 'all', label: t('common:all') },
                  { value: 'unread', label: t('unread'), count: unread || undefined },
                ]}
              />
            </View>
            <IconButton
              kind="soft"
              hue="deep"
              icon="checkmark-done"
              label={t('markAll')}
              disabled={unread === 0}
              onPress={markAll.run}
            />
          </View>
        </Band>
      }
    >
      <RecordList
        key={pageKey}
        items={items}
        error={error}
        gap={8}
        keyOf={({ id }) => id}
        header={<BannerNotice />}
        renderItem={(item, index) => (
          <>
            <DayHeading at={item.createdAt} neighbourAt={items?.[index - 1]?.createdAt} />
            <InboxCard notification={item} />
          </>
        )}
        empty={{
          icon: 'notifications-outline',
          title: t(`empty.${filter}`),
          text: t('empty.text', { days: NOTIFICATION_RETENTION_DAYS }),
        }}
        onEndReached={() => showMore(items)}
        {...refresh}
      />
    </Page>
  )
}
