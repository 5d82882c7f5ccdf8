import type { Routes } from '../types'

declare global {
  interface AppRoutes {
    Printer: undefined
    Reports: undefined
    Templates: undefined
    ReturnEditor: { id: string } | { customerId: string; orderId?: string }
    ReportEditor: { id: string } | { customerId: string }
  }
}

export const fieldworkRoutes: Routes = {}
