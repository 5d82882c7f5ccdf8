import { AuditLogScreen } from '../../features/admin/audit/AuditLogScreen'
import { SyncHealthScreen } from '../../features/admin/health/SyncHealthScreen'
import { SyncLogScreen } from '../../features/admin/health/SyncLogScreen'
import { OrganisationEditor } from '../../features/admin/organisations/OrganisationEditor'
import { OrganisationsScreen } from '../../features/admin/organisations/OrganisationsScreen'
import { UserEditor } from '../../features/admin/users/UserEditor'
import { UserScreen } from '../../features/admin/users/UserScreen'
import { UsersScreen } from '../../features/admin/users/UsersScreen'
import { ProfileScreen } from '../../features/common/profile/ProfileScreen'
import type { Routes } from '../types'

declare global {
  interface AppRoutes {
    Profile: undefined
    Users: undefined
    User: { id: string }
    UserEditor: { id: string } | undefined
    Organisations: undefined
    OrganisationEditor: { id: string } | undefined
    SyncHealth: undefined
    SyncLog: { userId: string } | undefined
    AuditLog: { subjectId: string } | undefined
  }
}

const ability = 'administer'

export const accessRoutes: Routes = {
  Profile: { screen: ProfileScreen },
  Users: { screen: UsersScreen, ability, list: true },
  User: { screen: UserScreen, ability },
  UserEditor: { screen: UserEditor, ability },
  Organisations: { screen: OrganisationsScreen, ability, list: true },
  OrganisationEditor: { screen: OrganisationEditor, ability },
  SyncHealth: { screen: SyncHealthScreen, ability, list: true },
  SyncLog: { screen: SyncLogScreen, ability },
  AuditLog: { screen: AuditLogScreen, ability },
}
