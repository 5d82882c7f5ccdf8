import { OneCScreen } from '../../features/admin/oneC/OneCScreen'
import type { Routes } from '../types'

declare global {
  interface AppRoutes {
    OneC: undefined
  }
}

export const oneCRoutes: Routes = { OneC: { screen: OneCScreen, ability: 'administer' } }
