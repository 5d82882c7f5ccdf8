import type { Routes } from '../types'

declare global {
  interface AppRoutes {
    Deliveries: undefined
    Delivery: { orderId: string }
    Cash: { userId: string } | undefined
    PaymentEditor: { id: string } | { customerId: string; orderId?: string; amount?: number }
  }
}

export const workdayRoutes: Routes = {}
