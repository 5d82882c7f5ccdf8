import { createDrawerNavigator } from '@react-navigation/drawer'
import { NavigationContainer } from '@react-navigation/native'
import * as React from 'react'
import { Platform } from 'react-native'

import { AwaitsFirstSync } from '../components/ui/AwaitsFirstSync'
import { dismissErrorToast } from '../components/ui/toast'
import { LiveAlerts } from '../features/common/inbox/LiveAlerts'
import { RegionContext } from '../hooks/useFormat'
import { useLiveQuery } from '../hooks/useLiveQuery'
import { useWorkspace } from '../state/session'
import { lastSyncTime } from '../storage/queries/syncState'
import type { Workspace } from '../storage/workspace'
import { DeskLayout } from './DeskLayout'
import { navigationHandle, useDeskLayout } from './navigator'
import { PhoneLayout } from './PhoneLayout'
import { SideMenu } from './SideMenu'

const Drawer = createDrawerNavigator()

// A browser's Back button steps back through screens, while its address stays the same.
const browserHistory = {
  enabled: Platform.OS === 'web',
  prefixes: [],
  getPathFromState: () => '/',
  getStateFromPath: () => undefined,
}

function Navigation({ atDesk }: { atDesk: boolean }) {
  const [isReady, setReady] = React.useState(false)
  return (
    <NavigationContainer
      ref={navigationHandle}
      linking={browserHistory}
      documentTitle={{ enabled: false }}
      onReady={() => setReady(true)}
      onStateChange={dismissErrorToast}
    >
      <Drawer.Navigator
        drawerContent={(props) => <SideMenu {...props} />}
        screenOptions={{
          headerShown: false,
          drawerType: atDesk ? 'permanent' : 'front',
          drawerPosition: atDesk ? 'left' : 'right',
          drawerStyle: { width: atDesk ? 260 : 300 },
        }}
      >
        <Drawer.Screen name="Main" component={atDesk ? DeskLayout : PhoneLayout} />
      </Drawer.Navigator>
      {isReady && <LiveAlerts />}
    </NavigationContainer>
  )
}

const isUnsynced = async (workspace: Workspace) => (await lastSyncTime(workspace)) === null

/** Another role, organisation or layout has other screens, so navigation then starts afresh. */
export function WorkspaceShell() {
  const { me, organisation } = useWorkspace()
  const atDesk = useDeskLayout(me.role)
  const { data: awaitsFirstSync = false } = useLiveQuery(isUnsynced)
  return (
    <RegionContext value={organisation}>
      <AwaitsFirstSync value={awaitsFirstSync}>
        <Navigation key={[me.id, me.role, organisation.id, atDesk].join()} atDesk={atDesk} />
      </AwaitsFirstSync>
    </RegionContext>
  )
}
