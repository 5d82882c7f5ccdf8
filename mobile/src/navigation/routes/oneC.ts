import type { Routes } from '../types'

declare global {
  interface AppRoutes {
    OneC: undefined
  }
}

export const oneCRoutes: Routes = {}
