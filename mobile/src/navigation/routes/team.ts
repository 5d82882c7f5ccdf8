import type { Routes } from '../types'

declare global {
  interface AppRoutes {
    Team: undefined
    Member: { id: string }
    Decisions: undefined
    Dispatch: undefined
    Plan: undefined
    TeamMap: undefined
    Shift: undefined
  }
}

export const teamRoutes: Routes = {}
