import { MAX_MESSAGE_LENGTH } from '@sales/domain/protocol/chat'
import * as React from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { AppButton } from '../../../components/ui/AppButton'
import { AppText } from '../../../components/ui/AppText'
import { Card } from '../../../components/ui/Card'
import { CheckRow } from '../../../components/ui/CheckRow'
import { Icon } from '../../../components/ui/Icon'
import { Input } from '../../../components/ui/Input'
import { LabelValue } from '../../../components/ui/LabelValue'
import { ListRow } from '../../../components/ui/ListRow'
import { Page } from '../../../components/ui/Page'
import { SectionTitle } from '../../../components/ui/SectionTitle'
import { SwitchRow } from '../../../components/ui/SwitchRow'
import { Tag } from '../../../components/ui/Tag'
import { useAction } from '../../../hooks/useAction'
import { useFormat } from '../../../hooks/useFormat'
import { useLeaveGuard } from '../../../hooks/useLeaveGuard'
import { useLiveQuery } from '../../../hooks/useLiveQuery'
import { useSelection } from '../../../hooks/useSelection'
import { ScreenBar } from '../../../navigation/ScreenBar'
import { useWorkspace } from '../../../state/session'
import { queueAnnouncement } from '../../../storage/commands/messages'
import {
  listAnnouncements,
  listThreads,
  type AnnouncementSummary,
} from '../../../storage/queries/threads'
import { PeopleSheet } from '../team/PeopleSheet'

function AnnouncementCard({ announcement }: { announcement: AnnouncementSummary }) {
  const { t } = useTranslation('chat')
  const format = useFormat()
  const { text, sentAt, readers } = announcement
  const [open, setOpen] = React.useState(false)
  const read = readers.filter(({ readAt }) => readAt).length
  return (
    <Card className="gap-2" testID="announcement" onPress={() => setOpen(!open)}>
      <AppText variant="large" numberOfLines={open ? undefined : 3}>
        {text}
      </AppText>
      <View className="flex-row flex-wrap items-center gap-2">
        <AppText variant="label" tone="muted" className="flex-1">
          {sentAt ? format.dateTime(sentAt) : t('state.queued')}
        </AppText>
        <Tag
          tone={read === readers.length ? 'success' : 'waiting'}
          label={t('announce.readBy', { read, total: readers.length })}
        />
        <Icon name={open ? 'chevron-up' : 'chevron-down'} size={18} hue="idle" />
      </View>
      {open &&
        readers.map(({ threadId, name, readAt }) => (
          <LabelValue
            key={threadId}
            inline
            label={name}
            tone={readAt ? 'success' : 'muted'}
            value={readAt ? format.dateTime(readAt) : t('announce.unread')}
          />
        ))}
    </Card>
  )
}

export function AnnouncementsScreen() {
  const { t } = useTranslation(['chat', 'common'])
  const workspace = useWorkspace()
  const { data: announcements = [] } = useLiveQuery(listAnnouncements)
  const { data: threads = [] } = useLiveQuery(listThreads)
  const [text, setText] = React.useState('')
  const [toEveryone, setToEveryone] = React.useState(true)
  const [choosing, setChoosing] = React.useState(false)
  useLeaveGuard(text.trim() !== '')
  const team = threads
    .filter(({ closed, isWithManager }) => !closed && !isWithManager)
    .map(({ id, partner }) => ({ id, name: partner.name }))
    .sort((a, b) => a.name.localeCompare(b.name))
  const chosen = useSelection(team.map(({ id }) => id))
  const recipients = team.filter(({ id }) => toEveryone || chosen.ticked.has(id))
  const threadIds = recipients.map(({ id }) => id)
  const send = useAction(async () => {
    await queueAnnouncement(workspace, text, threadIds)
    setText('')
  })

  return (
    <Page bar={<ScreenBar title={t('announce.title')} />}>
      <Card className="gap-3">
        <Input
          multiline
          label={t('announce.one')}
          hint={t('announce.hint')}
          maxLength={MAX_MESSAGE_LENGTH}
          value={text}
          onChangeText={setText}
        />
        <SwitchRow
          label={t('announce.everyone')}
          value={toEveryone}
          onChange={(isOn) => {
            setToEveryone(isOn)
            setChoosing(!isOn)
          }}
        />
        {!toEveryone && (
          <ListRow
            icon="people-outline"
            title={t('announce.recipients')}
            subtitle={recipients.map(({ name }) => name).join(', ')}
            onPress={() => setChoosing(true)}
          />
        )}
        <AppButton
          icon="megaphone-outline"
          label={t('announce.send', { count: threadIds.length })}
          disabled={text.trim() === '' || threadIds.length === 0}
          busy={send.busy}
          onPress={send.run}
        />
      </Card>
      {announcements.length > 0 && <SectionTitle title={t('announce.sent')} />}
      {announcements.map((announcement) => (
        <AnnouncementCard key={announcement.id} announcement={announcement} />
      ))}
      {choosing && (
        <PeopleSheet
          title={t('announce.recipients')}
          onClose={() => setChoosing(false)}
          footer={<AppButton label={t('common:done')} onPress={() => setChoosing(false)} />}
          people={team}
          renderPerson={({ id, name }) => (
            <CheckRow
              label={name}
              value={chosen.ticked.has(id)}
              onChange={(isOn) => chosen.set([id], isOn)}
            />
          )}
        />
      )}
    </Page>
  )
}
