import Constants from 'expo-constants'
import * as React from 'react'
import { useTranslation } from 'react-i18next'

import { AppButton } from '../../../components/ui/AppButton'
import { Card } from '../../../components/ui/Card'
import { Divider } from '../../../components/ui/Divider'
import { HeroCard } from '../../../components/ui/HeroCard'
import { LabelValue } from '../../../components/ui/LabelValue'
import { ListRow } from '../../../components/ui/ListRow'
import { Page } from '../../../components/ui/Page'
import { SectionTitle } from '../../../components/ui/SectionTitle'
import { useLiveQuery } from '../../../hooks/useLiveQuery'
import { goTo } from '../../../navigation/navigator'
import { ScreenBar } from '../../../navigation/ScreenBar'
import { useWorkspace } from '../../../state/session'
import { findManagerName } from '../../../storage/queries/users'
import { LanguageSwitch } from './LanguageSwitch'
import { OwnPasswordSheet } from './OwnPasswordSheet'
import { useSignOut } from './useSignOut'

export function ProfileScreen() {
  const { t } = useTranslation(['access', 'common', 'shell'])
  const { me, organisation, api } = useWorkspace()
  const { data: manager } = useLiveQuery(findManagerName, me.id)
  const [changingPassword, setChangingPassword] = React.useState(false)
  const signOut = useSignOut()

  return (
    <Page bar={<ScreenBar title={t('shell:screen.Profile')} />}>
      <HeroCard
        kind="red"
        avatar={me.name}
        title={me.name}
        subtitle={t(`common:role.${me.role}`)}
      />
      <Card className="gap-3">
        <SectionTitle icon="person-outline" title={t('profile.account')} />
        <LabelValue inline label={t('login')} value={me.login} />
        <LabelValue inline label={t('profile.organisation')} value={organisation.name} />
        <LabelValue inline label={t('profile.manager')} value={manager ?? '—'} />
        <LabelValue inline label={t('profile.server')} value={api.url} />
        <LabelValue
          inline
          label={t('profile.version')}
          value={Constants.expoConfig?.version ?? '—'}
        />
      </Card>
      <Card className="gap-3">
        <SectionTitle icon="language-outline" title={t('profile.language')} />
        <LanguageSwitch />
      </Card>
      <Card className="gap-3">
        <ListRow
          icon="notifications-outline"
          hue="amber"
          title={t('profile.notifications')}
          subtitle={t('profile.notificationsNote')}
          onPress={() => goTo('NotificationSettings')}
        />
        <Divider />
        <ListRow
          icon="key-outline"
          hue="indigo"
          title={t('profile.changePassword')}
          subtitle={t('profile.changePasswordNote')}
          onPress={() => setChangingPassword(true)}
        />
      </Card>
      <AppButton
        kind="destructive"
        icon="log-out-outline"
        label={t('signOut.action')}
        onPress={() => void signOut.run()}
      />
      {changingPassword && <OwnPasswordSheet onClose={() => setChangingPassword(false)} />}
    </Page>
  )
}
