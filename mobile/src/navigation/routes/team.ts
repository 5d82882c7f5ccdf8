import { DecisionsScreen } from '../../features/common/decisions/DecisionsScreen'
import { DispatchScreen } from '../../features/common/dispatch/DispatchScreen'
import { TeamMapScreen } from '../../features/common/map/TeamMapScreen'
import { PlanScreen } from '../../features/common/plan/PlanScreen'
import { ShiftScreen } from '../../features/common/shift/ShiftScreen'
import { MemberScreen } from '../../features/common/team/MemberScreen'
import { ReassignScreen } from '../../features/common/team/ReassignScreen'
import { TeamScreen } from '../../features/common/team/TeamScreen'
import { countDecisions } from '../../storage/queries/decisions'
import { countUnassignedOrders } from '../../storage/queries/dispatch'
import type { Routes } from '../types'

declare global {
  interface AppRoutes {
    Team: undefined
    Member: { id: string }
    Reassign: { agentId?: string }
    Decisions: undefined
    Dispatch: undefined
    Plan: { agentId?: string } | undefined
    TeamMap: { userId?: string; day?: string } | undefined
    Shift: undefined
  }
}

const ability = 'manageTeam'

export const teamRoutes: Routes = {
  Team: { screen: TeamScreen, ability, list: true },
  Member: { screen: MemberScreen, ability },
  Reassign: { screen: ReassignScreen, ability },
  Decisions: { screen: DecisionsScreen, ability, list: true, count: countDecisions },
  Dispatch: { screen: DispatchScreen, ability, count: countUnassignedOrders },
  TeamMap: { screen: TeamMapScreen, ability },
  Plan: { screen: PlanScreen, ability: 'seePrices' },
  Shift: { screen: ShiftScreen, ability: 'workShifts' },
}
