import type { Routes } from '../types'

declare global {
  interface AppRoutes {
    Customers: undefined
    Customer: { id: string }
    CustomerProposal: { id?: string; customerId?: string }
  }
}

export const customersRoutes: Routes = {}
