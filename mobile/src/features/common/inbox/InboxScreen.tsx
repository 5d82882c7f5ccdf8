import { NOTIFICATION_RETENTION_DAYS } from '@sales/domain/notifications/kinds'
import * as React from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { Band } from '../../../components/ui/Band'
import { FilterChips } from '../../../components/ui/FilterChips'
import { IconButton, type IconAction } from '../../../components/ui/IconButton'
import { Page } from '../../../components/ui/Page'
import { RecordList } from '../../../components/ui/RecordList'
import { useAction } from '../../../hooks/useAction'
import { useLiveQuery } from '../../../hooks/useLiveQuery'
import { usePagedLimit } from '../../../hooks/usePagedLimit'
import { useRefresh } from '../../../hooks/useRefresh'
import { goTo } from '../../../navigation/navigator'
import { ScreenBar } from '../../../navigation/ScreenBar'
import { useWorkspace } from '../../../state/session'
import { markNotificationsRead } from '../../../storage/commands/inbox'
import { listNotifications } from '../../../storage/queries/inbox'
import { countUnreadNotifications } from '../../../storage/queries/unread'
import { DayHeading } from '../chat/DayHeading'
import { BannerNotice } from './BannerNotice'
import { InboxCard } from './InboxCard'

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
