import { useDrawerStatus, type DrawerContentComponentProps } from '@react-navigation/drawer'
import { useTranslation } from 'react-i18next'

import { DrawerPanel } from '../components/ui/DrawerPanel'
import type { MenuItem } from '../components/ui/MenuItem'
import { useSession, useSessionState, useWorkspace } from '../state/session'
import { MENUS } from './menus'
import { goTo, startAt, useDeskLayout } from './navigator'
import { useMenuItems } from './useMenuItems'

function Rows({ navigation, state }: DrawerContentComponentProps) {
  const { t } = useTranslation()
  const session = useSession()
  const { me, organisation } = useWorkspace()
  const hasOthers = useSessionState(({ profile }) => (profile?.organisations.length ?? 0) > 1)
  const atDesk = useDeskLayout(me.role)
  const { tabs, drawer } = MENUS[me.role]
  // A desk has no bell, so the inbox and its count stay in sight at the top.
  const groups = atDesk
    ? [
        [...tabs, 'Inbox' as const],
        ...drawer.map((names) => names.filter((name) => name !== 'Inbox')),
      ]
    : drawer
  const items = useMenuItems(groups.flat(), (name) => {
    if (atDesk) return startAt(name)
    navigation.closeDrawer()
    goTo(name)
  })
  const switching: MenuItem = {
    key: 'switch',
    label: t('shell:switchOrganisation'),
    icon: 'swap-horizontal-outline',
    onPress: () => void session.chooseOrganisation(null),
  }
  const [main] = state.routes
  return (
    <DrawerPanel
      title={me.name}
      subtitle={`${t(`role.${me.role}`)} · ${organisation.name}`}
      activeKey={main?.state?.routes[0]?.name ?? 'Home'}
      sections={[
        ...groups.map((names) => items.filter(({ key }) => names.some((name) => name === key))),
        hasOthers ? [switching] : [],
      ]}
    />
  )
}

/** A closed drawer draws nothing, so that its rows take neither focus nor queries. */
export function SideMenu(props: DrawerContentComponentProps) {
  const isOpen = useDrawerStatus() === 'open'
  const atDesk = useDeskLayout(useWorkspace().me.role)
  return isOpen || atDesk ? <Rows {...props} /> : null
}
