import type { Routes } from '../types'

declare global {
  interface AppRoutes {
    Chat: undefined
    Inbox: undefined
  }
}

export const chatRoutes: Routes = {}
