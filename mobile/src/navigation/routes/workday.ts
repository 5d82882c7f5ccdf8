import { CashScreen } from '../../features/common/cash/CashScreen'
import { PaymentEditorScreen } from '../../features/common/payments/PaymentEditorScreen'
import { DeliveriesScreen } from '../../features/forwarder/deliveries/DeliveriesScreen'
import { DeliveryScreen } from '../../features/forwarder/deliveries/DeliveryScreen'
import { countStopsLeft } from '../../storage/queries/stops'
import type { Routes } from '../types'

declare global {
  interface AppRoutes {
    Deliveries: undefined
    Delivery: { orderId: string }
    Cash: { userId: string } | undefined
    PaymentEditor: { id: string } | { customerId: string; orderId?: string; amount?: number }
  }
}

export const workdayRoutes: Routes = {
  Deliveries: { screen: DeliveriesScreen, ability: 'deliver', count: countStopsLeft },
  Delivery: { screen: DeliveryScreen, ability: 'deliver' },
  Cash: { screen: CashScreen },
  PaymentEditor: { screen: PaymentEditorScreen, ability: 'takePayments' },
}
