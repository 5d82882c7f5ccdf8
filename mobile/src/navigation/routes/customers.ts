import { CustomerScreen } from '../../features/common/customers/CustomerScreen'
import { CustomersScreen } from '../../features/common/customers/CustomersScreen'
import type { Routes } from '../types'

declare global {
  interface AppRoutes {
    Customers: undefined
    Customer: { id: string }
    PriceList: { customerId: string; contractId: string }
    CustomerChanges: { id: string }
    /** `id` is a draft to go on with, and `customerId` a customer to correct. */
    CustomerProposal: { id?: string; customerId?: string }
    CustomerEditor: { id?: string }
    ContractEditor: { customerId: string; id?: string }
    SpecialPriceEditor: { customerId: string; id?: string }
    DefaultTerms: undefined
  }
}

export const customersRoutes: Routes = {
  Customers: { screen: CustomersScreen, list: true },
  Customer: { screen: CustomerScreen },
}
