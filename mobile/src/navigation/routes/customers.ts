import { ContractEditorScreen } from '../../features/admin/terms/ContractEditorScreen'
import { CustomerEditorScreen } from '../../features/admin/terms/CustomerEditorScreen'
import { DefaultTermsScreen } from '../../features/admin/terms/DefaultTermsScreen'
import { SpecialPriceEditorScreen } from '../../features/admin/terms/SpecialPriceEditorScreen'
import { ProposalScreen } from '../../features/agent/proposals/ProposalScreen'
import { ChangeLogScreen } from '../../features/common/customers/ChangeLogScreen'
import { CustomerScreen } from '../../features/common/customers/CustomerScreen'
import { CustomersScreen } from '../../features/common/customers/CustomersScreen'
import { PriceListScreen } from '../../features/common/customers/PriceListScreen'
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
  PriceList: { screen: PriceListScreen, ability: 'seePrices' },
  CustomerChanges: { screen: ChangeLogScreen, ability: 'manageTeam' },
  CustomerProposal: { screen: ProposalScreen, ability: 'proposeCustomers' },
  CustomerEditor: { screen: CustomerEditorScreen, ability: 'administer' },
  ContractEditor: { screen: ContractEditorScreen, ability: 'administer' },
  SpecialPriceEditor: { screen: SpecialPriceEditorScreen, ability: 'administer' },
  DefaultTerms: { screen: DefaultTermsScreen, ability: 'administer' },
}
