import type { DocumentType } from '@sales/domain/protocol/documents'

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

export const ordersRoutes: Routes = {}
