import { createBottomTabNavigator, type BottomTabBarProps } from '@react-navigation/bottom-tabs'
import { useIsFocused } from '@react-navigation/native'
import { createNativeStackNavigator } from '@react-navigation/native-stack'
import type * as React from 'react'

import { TabBar } from '../components/ui/TabBar'
import { IsCovered } from '../hooks/useLiveQuery'
import { useWorkspace } from '../state/session'
import { MENUS } from './menus'
import { TABS } from './navigator'
import { RouteScreen } from './RouteScreen'
import { routesFor } from './routeTable'
import { useMenuItems } from './useMenuItems'

const Stack = createNativeStackNavigator()
const Tab = createBottomTabNavigator()

function PhoneScreen(props: React.ComponentProps<typeof RouteScreen>) {
  return (
    <IsCovered value={!useIsFocused()}>
      <RouteScreen {...props} />
    </IsCovered>
  )
}

function RoleTabBar({ state, navigation }: BottomTabBarProps) {
  const items = useMenuItems(MENUS[useWorkspace().me.role].tabs, (name) =>
    navigation.navigate(name),
  )
  return <TabBar items={items} activeKey={state.routes[state.index]?.name ?? ''} />
}

function useRoutes(where: 'tabs' | 'pushed') {
  const { role } = useWorkspace().me
  const tabs: readonly string[] = MENUS[role].tabs
  return [...routesFor(role)].filter(([name]) => tabs.includes(name) === (where === 'tabs'))
}

function Tabs() {
  const isCovered = !useIsFocused()
  return (
    <Tab.Navigator
      screenOptions={{ headerShown: false }}
      tabBar={(props) => (
        <IsCovered value={isCovered}>
          <RoleTabBar {...props} />
        </IsCovered>
      )}
    >
      {useRoutes('tabs').map(([name, definition]) => (
        <Tab.Screen key={name} name={name}>
          {({ route }) => (
            <PhoneScreen definition={definition} params={route.params} isPushed={false} />
          )}
        </Tab.Screen>
      ))}
    </Tab.Navigator>
  )
}

/** The role's tabs, with every other screen pushed over them. */
export function PhoneLayout() {
  return (
    <Stack.Navigator screenOptions={{ headerShown: false }}>
      <Stack.Screen name={TABS} component={Tabs} />
      {useRoutes('pushed').map(([name, definition]) => (
        <Stack.Screen key={name} name={name}>
          {({ route }) => <PhoneScreen definition={definition} params={route.params} isPushed />}
        </Stack.Screen>
      ))}
    </Stack.Navigator>
  )
}
