import type { Routes } from '../types'

declare global {
  interface AppRoutes {
    Profile: undefined
    Users: undefined
    Organisations: undefined
    SyncHealth: undefined
    AuditLog: undefined
  }
}

export const accessRoutes: Routes = {}
