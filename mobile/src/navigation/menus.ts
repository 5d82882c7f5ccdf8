import type { Role } from '@sales/domain/rules/access'

import type { IconName } from '../components/ui/Icon'

export const MENU_ICONS = {
  Home: 'home-outline',
  Customers: 'people-outline',
  Catalogue: 'cube-outline',
  Documents: 'receipt-outline',
  Deliveries: 'car-outline',
  Chat: 'chatbubbles-outline',
  Inbox: 'notifications-outline',
  Team: 'people-circle-outline',
  Decisions: 'checkmark-done-outline',
  Dispatch: 'navigate-outline',
  TeamMap: 'map-outline',
  Plan: 'trending-up-outline',
  Shift: 'time-outline',
  Cash: 'wallet-outline',
  Reports: 'clipboard-outline',
  Printer: 'print-outline',
  Users: 'person-add-outline',
  Organisations: 'business-outline',
  SyncHealth: 'pulse-outline',
  AuditLog: 'list-outline',
  Templates: 'create-outline',
  Imports: 'swap-vertical-outline',
  OneC: 'git-network-outline',
  Profile: 'person-outline',
} as const satisfies Partial<Record<keyof AppRoutes, IconName>>

export type MenuRoute = keyof typeof MENU_ICONS

interface RoleMenu {
  tabs: readonly MenuRoute[]
  /** Groups of rows, under the tabs' own. */
  drawer: readonly (readonly MenuRoute[])[]
  shortcuts: readonly MenuRoute[]
}

/** Only the order of things: whether a role has a route at all is the access table's to say. */
export const MENUS: Record<Role, RoleMenu> = {
  agent: {
    tabs: ['Home', 'Customers', 'Catalogue', 'Documents', 'Chat'],
    drawer: [
      ['Shift', 'Plan', 'Cash'],
      ['Inbox', 'Printer', 'Profile'],
    ],
    shortcuts: ['Customers', 'Plan', 'Cash', 'Documents'],
  },
  forwarder: {
    tabs: ['Home', 'Deliveries', 'Documents', 'Chat'],
    drawer: [
      ['Shift', 'Customers', 'Cash'],
      ['Inbox', 'Printer', 'Profile'],
    ],
    shortcuts: ['Deliveries', 'Cash'],
  },
  supervisor: {
    tabs: ['Home', 'Team', 'Customers', 'Documents', 'Chat'],
    drawer: [
      ['Decisions', 'Dispatch', 'TeamMap', 'Plan', 'Reports', 'Catalogue'],
      ['Inbox', 'Profile'],
    ],
    shortcuts: ['Decisions', 'Dispatch', 'TeamMap', 'Plan', 'Reports', 'Catalogue'],
  },
  admin: {
    tabs: ['Home', 'Users', 'Customers', 'Documents', 'Chat'],
    drawer: [
      ['Team', 'Decisions', 'Dispatch', 'TeamMap', 'Plan', 'Reports', 'Catalogue'],
      ['Organisations', 'Imports', 'OneC', 'Templates', 'SyncHealth', 'AuditLog'],
      ['Inbox', 'Profile'],
    ],
    shortcuts: ['Users', 'Imports', 'Decisions', 'SyncHealth', 'Plan', 'Organisations'],
  },
}
