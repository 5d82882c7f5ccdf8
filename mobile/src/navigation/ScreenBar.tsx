import { DrawerActions } from '@react-navigation/native'
import * as React from 'react'
import { useTranslation } from 'react-i18next'

import { HomeBar } from '../components/ui/HomeBar'
import type { IconAction } from '../components/ui/IconButton'
import { TopBar } from '../components/ui/TopBar'
import { useLiveQuery } from '../hooks/useLiveQuery'
import { useWideLayout } from '../hooks/useWideLayout'
import { useWorkspace } from '../state/session'
import { countUnreadNotifications } from '../storage/queries/unread'
import { goBack, goTo, IsPushed, navigationHandle, useDeskLayout } from './navigator'
import { SyncBanner } from './SyncBanner'

/** The bell and the drawer's button. A side menu has both already. */
function useShellActions(): IconAction[] {
  const { t } = useTranslation()
  const atDesk = useDeskLayout(useWorkspace().me.role)
  const { data: unread = 0 } = useLiveQuery(countUnreadNotifications)
  if (atDesk) return []
  const inbox = t('shell:screen.Inbox')
  return [
    {
      icon: 'notifications-outline',
      label: unread > 0 ? t('withCount', { label: inbox, number: unread }) : inbox,
      dot: unread > 0,
      onPress: () => goTo('Inbox'),
      testID: 'bell',
    },
    {
      icon: 'menu',
      label: t('menu'),
      onPress: () => navigationHandle.dispatch(DrawerActions.openDrawer()),
    },
  ]
}

type Props = { title: string; actions?: readonly IconAction[] }

/** Every screen's top: a way back where it was pushed, else the bell and menu, and sync's state. */
export function ScreenBar({ title, actions = [] }: Props) {
  const isPushed = React.useContext(IsPushed)
  const shellActions = useShellActions()
  return (
    <>
      <TopBar
        title={title}
        onBack={isPushed ? goBack : undefined}
        actions={isPushed ? actions : [...actions, ...shellActions]}
      />
      <SyncBanner />
    </>
  )
}

/** A small phone cuts a longer greeting in the middle of the name. */
const LONGEST_GREETING = 14

export function GreetingBar() {
  const { t } = useTranslation()
  const { me, organisation } = useWorkspace()
  const wide = useWideLayout()
  const name = me.name.replace(/ .*/, '')
  const greeting = t('shell:greeting', { name })
  return (
    <>
      <HomeBar
        name={me.name}
        greeting={wide || greeting.length <= LONGEST_GREETING ? greeting : name}
        organisation={organisation.name}
        roleName={t(`role.${me.role}`)}
        actions={useShellActions()}
      />
      <SyncBanner />
    </>
  )
}
