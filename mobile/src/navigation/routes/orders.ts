import type { DocumentType } from '@sales/domain/protocol/documents'

import { OrderEditorScreen } from '../../features/agent/orders/OrderEditorScreen'
import { CatalogueScreen } from '../../features/common/catalogue/CatalogueScreen'
import { ProductScreen } from '../../features/common/catalogue/ProductScreen'
import { DocumentScreen } from '../../features/common/documents/DocumentScreen'
import { DocumentsScreen } from '../../features/common/documents/DocumentsScreen'
import { countNeedingAttention } from '../../storage/queries/documents'
import type { Routes } from '../types'

declare global {
  interface AppRoutes {
    Catalogue: undefined
    Product: { id: string; contractId?: string }
    Documents: undefined
    Document: { type: DocumentType; id: string }
    OrderEditor: { id: string } | { customerId: string; fill?: 'usual' | 'last' }
  }
}

export const ordersRoutes: Routes = {
  Catalogue: { screen: CatalogueScreen, ability: 'seePrices', list: true },
  Product: { screen: ProductScreen },
  Documents: { screen: DocumentsScreen, list: true, count: countNeedingAttention },
  Document: { screen: DocumentScreen },
  OrderEditor: { screen: OrderEditorScreen, ability: 'takeOrders' },
}
