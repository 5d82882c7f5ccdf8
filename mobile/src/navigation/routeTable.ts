import { can, type Role } from '@sales/domain/rules/access'

import { AdminHome } from '../features/admin/home/AdminHome'
import { AgentHome } from '../features/agent/home/AgentHome'
import { ForwarderHome } from '../features/forwarder/home/ForwarderHome'
import { SupervisorHome } from '../features/supervisor/home/SupervisorHome'
import { accessRoutes } from './routes/access'
import { chatRoutes } from './routes/chat'
import { customersRoutes } from './routes/customers'
import { fieldworkRoutes } from './routes/fieldwork'
import { importsRoutes } from './routes/imports'
import { oneCRoutes } from './routes/oneC'
import { ordersRoutes } from './routes/orders'
import { teamRoutes } from './routes/team'
import { workdayRoutes } from './routes/workday'
import type { RouteDefinition, RouteName, Routes } from './types'

const HOMES = {
  agent: AgentHome,
  forwarder: ForwarderHome,
  supervisor: SupervisorHome,
  admin: AdminHome,
}

const ROUTES: Routes = {
  ...accessRoutes,
  ...customersRoutes,
  ...ordersRoutes,
  ...workdayRoutes,
  ...teamRoutes,
  ...chatRoutes,
  ...fieldworkRoutes,
  ...importsRoutes,
  ...oneCRoutes,
}

type RoleRoutes = ReadonlyMap<RouteName, RouteDefinition>

export function routesFor(role: Role): RoleRoutes {
  const all = Object.entries({ Home: { screen: HOMES[role] }, ...ROUTES }) as [
    RouteName,
    RouteDefinition,
  ][]
  return new Map(all.filter(([, { ability }]) => !ability || can(role, ability)))
}
