import { can, type Role } from '@sales/domain/rules/access'
import {
  CommonActions,
  createNavigationContainerRef,
  StackActions,
  type ParamListBase,
} from '@react-navigation/native'
import * as React from 'react'

import { useWideLayout } from '../hooks/useWideLayout'
import type { RouteName } from './types'

export const navigationHandle = createNavigationContainerRef<ParamListBase>()

/** The phone layout's first screen, which holds the tabs. */
export const TABS = 'Tabs'

/** Managers at a desk get a side menu, and lists beside what they open, instead of tabs. */
export function useDeskLayout(role: Role): boolean {
  return useWideLayout() && can(role, 'manageTeam')
}

/** Whether the screen was opened over another, and so has a way back. */
export const IsPushed = React.createContext(false)

type Destination<Name extends RouteName> = undefined extends AppRoutes[Name]
  ? [name: Name, params?: AppRoutes[Name]]
  : [name: Name, params: AppRoutes[Name]]

function stackState() {
  return navigationHandle.getRootState()?.routes[0]?.state
}

/** Opens a screen from anywhere, whether this role has it as a tab or not. */
export function goTo<Name extends RouteName>(...[name, params]: Destination<Name>) {
  const stack = stackState()
  const action = stack?.routeNames?.includes(name)
    ? CommonActions.navigate(name, params)
    : StackActions.popTo(TABS, { screen: name, params })
  navigationHandle.dispatch({ ...action, target: stack?.key })
}

/** Puts a screen in the place of the present one, as a posted document takes its editor's. */
export function replaceWith<Name extends RouteName>(...[name, params]: Destination<Name>) {
  navigationHandle.dispatch({ ...StackActions.replace(name, params), target: stackState()?.key })
}

/** Makes a screen the only one, as the side menu does. */
export function startAt(name: RouteName) {
  const action = CommonActions.reset({ routes: [{ name }] })
  navigationHandle.dispatch({ ...action, target: stackState()?.key })
}

export function goBack() {
  if (navigationHandle.canGoBack()) navigationHandle.goBack()
}
