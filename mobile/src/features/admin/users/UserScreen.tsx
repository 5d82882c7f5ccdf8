import { can } from '@sales/domain/rules/access'
import { useTranslation } from 'react-i18next'

import { AppButton } from '../../../components/ui/AppButton'
import { Card } from '../../../components/ui/Card'
import { confirm } from '../../../components/ui/confirm'
import { HeroCard } from '../../../components/ui/HeroCard'
import { LabelValue } from '../../../components/ui/LabelValue'
import { ListRow } from '../../../components/ui/ListRow'
import { Notice } from '../../../components/ui/Notice'
import { Page } from '../../../components/ui/Page'
import { useAction } from '../../../hooks/useAction'
import { useFormat } from '../../../hooks/useFormat'
import { useLiveQuery } from '../../../hooks/useLiveQuery'
import { useServerQuery } from '../../../hooks/useServerQuery'
import { goTo } from '../../../navigation/navigator'
import { ScreenBar } from '../../../navigation/ScreenBar'
import type { ScreenProps } from '../../../navigation/types'
import { changeUser, fetchAccount } from '../../../services/api/admin'
import { useSessionState, useWorkspace } from '../../../state/session'
import { findManagerName } from '../../../storage/queries/users'
import { PendingPage } from '../../common/PendingPage'
import { DeviceCard } from './DeviceCard'
import { EntryCard } from './EntryCard'

export function UserScreen({ id }: ScreenProps<'User'>) {
  const { t } = useTranslation(['admin', 'common'])
  const format = useFormat()
  const workspace = useWorkspace()
  const organisations = useSessionState(({ profile }) => profile?.organisations)
  const query = useServerQuery(fetchAccount, id)
  const { data: manager } = useLiveQuery(findManagerName, id)
  const user = query.data

  const setActive = useAction(async (active: boolean) => {
    const warning = user?.unsent ? ` ${t('device.unsentWarning', { count: user.unsent })}` : ''
    const agreed =
      active ||
      (await confirm({
        title: t('user.deactivateQuestion', { name: user?.name ?? '' }),
        text: t('user.deactivateText') + warning,
        confirmLabel: t('user.deactivate'),
        destructive: true,
      }))
    if (!agreed) return
    await changeUser(workspace, id, { active })
    query.reload()
  })

  if (user?.id !== id) return <PendingPage title={t('user.title')} {...query} />
  const edit = {
    icon: 'create-outline',
    label: t('common:edit'),
    onPress: () => goTo('UserEditor', { id }),
  } as const
  const memberOf = (organisations ?? []).filter((org) => user.orgIds.includes(org.id))

  return (
    <Page
      bar={<ScreenBar title={t('user.title')} actions={user.shared ? [] : [edit]} />}
      onRefresh={query.reload}
    >
      <HeroCard
        kind={user.active ? 'red' : 'pale'}
        avatar={user.name}
        title={user.name}
        subtitle={t(`common:role.${user.role}`)}
      >
        <LabelValue inline label={t('field.login')} value={user.login} />
        <LabelValue inline label={t('field.supervisorId')} value={manager ?? '—'} />
        <LabelValue
          inline
          label={t('field.orgIds')}
          value={memberOf.map(({ name }) => name).join(', ')}
        />
      </HeroCard>
      {user.shared && (
        <Notice tone="neutral" icon="lock-closed-outline" title={t('refusal.shared_user')} />
      )}
      {!user.active && (
        <Notice tone="neutral" title={t('users.inactive')} text={t('user.inactiveText')} />
      )}
      {!!user.lockedUntil && (
        <Notice
          tone="waiting"
          title={t('user.lockedUntil', { time: format.time(user.lockedUntil) })}
        />
      )}
      {user.active && !user.shared && <EntryCard user={user} onChanged={query.reload} />}
      <DeviceCard user={user} onChanged={query.reload} />
      <Card className="gap-3">
        {can(user.role, 'workShifts') && (
          <ListRow
            icon="today-outline"
            hue="emerald"
            title={t('user.day')}
            onPress={() => goTo('Member', { id })}
          />
        )}
        <ListRow
          icon="pulse-outline"
          hue="cyan"
          title={t('log.title')}
          onPress={() => goTo('SyncLog', { userId: id })}
        />
        <ListRow
          icon="list-outline"
          hue="violet"
          title={t('user.history')}
          onPress={() => goTo('AuditLog', { subjectId: id })}
        />
      </Card>
      {!user.shared && (
        <AppButton
          kind={user.active ? 'destructive' : 'success'}
          label={t(user.active ? 'user.deactivate' : 'user.activate')}
          busy={setActive.busy}
          onPress={() => void setActive.run(!user.active)}
        />
      )}
    </Page>
  )
}
