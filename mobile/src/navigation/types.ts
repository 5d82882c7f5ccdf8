import type { Ability } from '@sales/domain/rules/access'
import type * as React from 'react'

import type { Workspace } from '../storage/workspace'

declare global {
  /** Every screen's parameters. Each file in `routes/` adds its own. */
  interface AppRoutes {
    Home: undefined
  }
  // eslint-disable-next-line @typescript-eslint/no-namespace -- React Navigation's own typing hook
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type
    interface RootParamList extends AppRoutes {}
  }
}

export type RouteName = keyof AppRoutes

/** A screen takes its route's parameters as its props. */
export type ScreenProps<Name extends RouteName> = AppRoutes[Name] extends undefined
  ? object
  : NonNullable<AppRoutes[Name]>

export interface RouteDefinition<Name extends RouteName = RouteName> {
  screen: React.ComponentType<ScreenProps<Name>>
  /** A role without it has no such route, menu row or tab. */
  ability?: Ability
  /** On a wide window, a list stays in view beside whatever it opens. */
  list?: boolean
  /** The figure on its tab and menu row. */
  count?: (workspace: Workspace) => Promise<number>
}

export type Routes = { [Name in RouteName]?: RouteDefinition<Name> }
