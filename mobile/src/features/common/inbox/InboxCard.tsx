import type { Row } from '@sales/domain/entities/registry'
import { type NotificationKind } from '@sales/domain/notifications/kinds'
import * as React from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { AppText } from '../../../components/ui/AppText'
import { Card } from '../../../components/ui/Card'
import { TintedIcon } from '../../../components/ui/TintedIcon'
import { useAction } from '../../../hooks/useAction'
import { useFormat } from '../../../hooks/useFormat'
import { describeNotification } from '../../../i18n/describeNews'
import { useWorkspace } from '../../../state/session'
import { markNotificationsRead } from '../../../storage/commands/inbox'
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

export function InboxCard({ notification }: { notification: Row<'notifications'> }) {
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
