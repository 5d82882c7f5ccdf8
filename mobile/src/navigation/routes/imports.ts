import type { Routes } from '../types'

declare global {
  interface AppRoutes {
    Imports: undefined
  }
}

export const importsRoutes: Routes = {}
